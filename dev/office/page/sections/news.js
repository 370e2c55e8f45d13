import { runAction } from '../api.js';
import { createCard, createRow, createText } from '../components.js';
import { formatTime } from '../format.js';
import { createFormButton } from '../forms.js';

export function renderNews({ announcements }, { projectId }) {
  function createAnnouncementCard(type, title, publishLabel) {
    const publishButton = createFormButton({
      label: publishLabel,
      variant: 'primary',
      description: 'Every resident of this project is notified.',
      fields: [
        { name: 'title', label: 'Title' },
        { name: 'body', label: 'Text', rows: 8 },
      ],
      onSubmit: (values) => runAction('publishAnnouncement', { projectId, type, ...values }).then(() => 'Published.'),
    });
    const rows = announcements
      .filter((record) => record.type === type)
      .map((record) =>
        createRow({ title: record.title, caption: formatTime(record.publishedAt), details: [createText(record.body)] }),
      );
    return createCard({ title, actions: [publishButton], rows, emptyText: 'Nothing published yet.' });
  }

  return [
    createAnnouncementCard('news', 'Announcements', 'Publish announcement'),
    createAnnouncementCard('regulation', 'Regulations', 'Publish regulation'),
  ];
}
