import { runAction } from '../api.js';
import { createCard, createPhotos, createRow } from '../components.js';
import { createUnitField, PHOTOS_FIELD } from '../fields.js';
import { formatTime } from '../format.js';
import { createFormButton } from '../forms.js';

function createCollectButton(label, pickupToken) {
  return createFormButton({
    label,
    submitLabel: 'Mark collected',
    description: 'The resident’s QR contains this token. A scanner types it into the field.',
    fields: [{ name: 'pickupToken', label: 'Pickup token', value: pickupToken, autocomplete: 'off' }],
    onSubmit: (values) => runAction('collectPackage', values).then(() => 'Package collected.'),
  });
}

function createPackageRow({ unitLabel, carrier, status, photoKeys, arrivedAt, collectedAt, pickupToken }) {
  return createRow({
    leading: createPhotos(photoKeys),
    title: `${unitLabel} · ${carrier}`,
    status,
    caption: `Arrived ${formatTime(arrivedAt)}${collectedAt ? ` · collected ${formatTime(collectedAt)}` : ''}`,
    actions: [pickupToken && createCollectButton('Simulate scan', pickupToken)],
  });
}

export function renderPackages({ units, packages }) {
  const logButton = createFormButton({
    label: 'Log package',
    variant: 'primary',
    fields: [createUnitField(units), { name: 'carrier', label: 'Carrier' }, PHOTOS_FIELD],
    onSubmit: (values) => runAction('logPackage', values).then(() => 'Package logged.'),
  });
  return [
    createCard({
      title: 'Waiting',
      actions: [createCollectButton('Collect by token'), logButton],
      rows: packages.filter((record) => record.status === 'waiting').map(createPackageRow),
      emptyText: 'No packages waiting.',
    }),
    createCard({
      title: 'Collected',
      rows: packages.filter((record) => record.status === 'collected').map(createPackageRow),
      emptyText: 'No packages collected yet.',
    }),
  ];
}
