import { runAction } from '../api.js';
import { createCaption, createCard, createPhotos, createRow, createText } from '../components.js';
import { formatEnumValue, formatTime, getDateKey } from '../format.js';
import { createFormButton } from '../forms.js';

function getStatusChanges(currentStatus) {
  const visitField = { name: 'scheduledAt', label: 'Visit', type: 'datetime-local', value: `${getDateKey(1)}T10:00` };
  const reasonField = { name: 'declineReason', label: 'Reason, shown to the resident', rows: 3 };
  return [
    { status: 'scheduled', label: currentStatus === 'scheduled' ? 'Reschedule' : 'Schedule', fields: [visitField] },
    { status: 'in_progress', label: 'Start' },
    { status: 'done', label: 'Finish' },
    { status: 'declined', label: 'Decline', variant: 'danger', fields: [reasonField] },
  ];
}

function describeLatestChange({ timeline, rating }) {
  const { scheduledAt, declineReason } = timeline.at(-1);
  if (scheduledAt) return `Visit on ${formatTime(scheduledAt)}`;
  return rating ? `Rated ${rating} of 5` : declineReason;
}

function createRepairRow(repair) {
  const title = `${repair.unitLabel} · ${formatEnumValue(repair.category)}`;
  return createRow({
    leading: createPhotos(repair.photoKeys),
    title,
    status: repair.status,
    caption: `${formatEnumValue(repair.location)} · ${formatTime(repair.createdAt)}`,
    details: [createText(repair.description), createCaption(describeLatestChange(repair))],
    actions: getStatusChanges(repair.status)
      .filter(({ status }) => repair.nextStatuses.includes(status))
      .map(({ status, ...form }) =>
        createFormButton({
          ...form,
          title: `${form.label} this repair`,
          description: `${title}. The home’s residents are notified.`,
          onSubmit: (values) =>
            runAction('setRepairStatus', { repairId: repair.id, status, ...values }).then(() => 'Repair updated.'),
        }),
      ),
  });
}

export function renderRepairs({ repairs }) {
  return [
    createCard({
      title: 'Open',
      rows: repairs.filter((repair) => repair.nextStatuses.length > 0).map(createRepairRow),
      emptyText: 'No open requests. Residents can send them while repairs are on in Project settings.',
    }),
    createCard({
      title: 'Closed',
      rows: repairs.filter((repair) => repair.nextStatuses.length === 0).map(createRepairRow),
      emptyText: 'No closed requests.',
    }),
  ];
}
