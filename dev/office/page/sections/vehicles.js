import { runAction } from '../api.js';
import { createCard, createPhotos, createRow } from '../components.js';
import { createUnitField, PHOTOS_FIELD } from '../fields.js';
import { formatTime } from '../format.js';
import { createFormButton } from '../forms.js';

function createVisitRow({ id: visitId, unitLabel, plate, entryAt, exitAt, photoKeys }) {
  const exitButton = createFormButton({
    label: 'Log exit',
    description: `${plate} leaves now.`,
    onSubmit: () => runAction('logVehicleExit', { visitId }).then(() => 'Exit logged.'),
  });
  return createRow({
    leading: createPhotos(photoKeys),
    title: `${unitLabel} · ${plate}`,
    status: exitAt ? 'left' : 'inside',
    caption: `In ${formatTime(entryAt)}${exitAt ? ` · out ${formatTime(exitAt)}` : ''}`,
    actions: [!exitAt && exitButton],
  });
}

export function renderVehicles({ units, visits }) {
  const entryButton = createFormButton({
    label: 'Log entry',
    variant: 'primary',
    fields: [createUnitField(units), { name: 'plate', label: 'Plate' }, PHOTOS_FIELD],
    onSubmit: (values) => runAction('logVehicleEntry', values).then(() => 'Entry logged.'),
  });
  return [
    createCard({
      title: 'Gate log',
      actions: [entryButton],
      rows: visits.map(createVisitRow),
      emptyText: 'No visitors yet.',
    }),
  ];
}
