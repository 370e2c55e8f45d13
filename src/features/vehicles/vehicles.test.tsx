import { DAY_MS, MINUTE_MS } from '@chaikha/domain';
import { screen, waitFor } from '@testing-library/react-native';

import { PAGE_SIZE } from '@/api';
import { createDocuments, createResidentWithHome, office, PHOTO_BASE64 } from '@tests/support';
import { getDeliveredCount, launchAs, openLink, pressControl, scrollListTo } from '@tests/support/phone';

const createResidentWithHistory = () => createResidentWithHome({ moveInAt: Date.now() - 7 * DAY_MS });

test('visits are listed newest first under their Bangkok day', async () => {
  const resident = await createResidentWithHome({ moveInAt: '2024-01-01T00:00:00+07:00' });
  await createDocuments('vehicleVisits', [
    { unitId: resident.unitId, plate: 'กข 1', entryAt: new Date('2024-02-29T06:00:00+07:00') },
    { unitId: resident.unitId, plate: 'กข 3', entryAt: new Date('2024-03-01T00:00:00+07:00') },
    { unitId: resident.unitId, plate: 'กข 2', entryAt: new Date('2024-02-29T23:59:00+07:00') },
  ]);
  await launchAs(resident);

  await pressControl('Vehicles');

  await screen.findByText('กข 1');
  const texts = screen.getAllByText(/ 2024$|^กข/).map(({ props }) => props.children);
  expect(texts).toEqual(['1 Mar 2024', 'กข 3', '29 Feb 2024', 'กข 2', 'กข 1']);
});

test('an open visit shows its photo, and its exit as soon as the gate logs it', async () => {
  const resident = await createResidentWithHistory();
  const entryAt = Date.now() - 90 * MINUTE_MS;
  const { id } = await office.logVehicleEntry({ unitId: resident.unitId, entryAt, photos: [PHOTO_BASE64] });
  await launchAs(resident);
  await pressControl('Vehicles');
  await pressControl(/Still inside/);
  await screen.findByTestId('media-image');

  await office.logVehicleExit({ visitId: id, exitAt: entryAt + 77 * MINUTE_MS });

  expect(await screen.findByText('1 h 17 min')).toBeOnTheScreen();
});

test('the list reads one page, and the next one at its end', async () => {
  const resident = await createResidentWithHistory();
  await createDocuments(
    'vehicleVisits',
    Array.from({ length: 3 * PAGE_SIZE }, (_, index) => ({
      unitId: resident.unitId,
      plate: `กข ${index}`,
      entryAt: new Date(Date.now() - index * MINUTE_MS),
    })),
  );
  await launchAs(resident);

  await pressControl('Vehicles');
  await screen.findByText('กข 0');
  expect(getDeliveredCount('vehicleVisits')).toBe(PAGE_SIZE);

  scrollListTo(1200);
  await waitFor(() => expect(getDeliveredCount('vehicleVisits')).toBe(2 * PAGE_SIZE));
});

test("a new occupant sees the previous one's visit neither in the list nor by link", async () => {
  const resident = await createResidentWithHome();
  const { id } = await office.logVehicleEntry({ unitId: resident.unitId, entryAt: Date.now() - DAY_MS });
  await launchAs(resident);

  await pressControl('Vehicles');
  expect(await screen.findByText('No visitor vehicles yet')).toBeOnTheScreen();

  await openLink(`chaikha://vehicles/${id}`);
  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});
