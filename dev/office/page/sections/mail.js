import { createCard, createRow, createText } from '../components.js';
import { formatTime } from '../format.js';

export function renderMail(messages) {
  const rows = messages.map(({ to, subject, text, receivedAt }) =>
    createRow({ title: subject, caption: `To ${to} · ${formatTime(receivedAt)}`, details: [createText(text.trim())] }),
  );
  return [
    createCard({
      title: 'Sent by the app',
      rows,
      emptyText: 'No mail yet. Sign-in codes and notifications arrive here and go nowhere else.',
    }),
  ];
}
