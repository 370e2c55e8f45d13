import { addDays, formatBangkokTime, getBangkokTime, getDateKey } from '@chaikha/domain';
import { screen } from '@testing-library/react-native';

import { createId, createResidentWithHome, listDocuments, office } from '../support';
import { launchAs, pressControl } from '../support/phone';

test('with 18:00 to 19:00 approved, another unit cannot book 18:30 but can book 19:00', async () => {
  const resident = await createResidentWithHome();
  const { projectId, unitId } = resident;
  const otherUnit = await office.createUnit({ projectId, label: 'B-0407' });
  const facility = await office.createFacility({ projectId, name: 'Tennis court', slotMinutes: 30 });
  const dateKey = addDays(getDateKey(Date.now()), 2);
  const getIsoTime = (clockTime: string) => new Date(getBangkokTime(dateKey, clockTime)).toISOString();
  await office.createBooking({
    facilityId: facility.id,
    unitId: otherUnit.id,
    start: getIsoTime('18:00'),
    end: getIsoTime('19:00'),
  });
  await launchAs(resident);

  await pressControl('Book');
  await pressControl(/Tennis court/);
  await pressControl(formatBangkokTime(getBangkokTime(dateKey), 'en', 'dddd D MMMM'), 'radio');

  expect(await screen.findByRole('radio', { name: '18:30, taken' })).toBeDisabled();
  await expect(
    resident.createBooking({ bookingId: createId(), facilityId: facility.id, unitId, start: getIsoTime('18:30') }),
  ).rejects.toMatchObject({ details: { reason: 'booking_overlap' } });

  await pressControl('19:00', 'radio');
  await pressControl('Request booking');

  expect(await screen.findByText('19:00–19:30')).toBeOnTheScreen();
  expect(await listDocuments('bookings', { unitId })).toMatchObject([{ status: 'pending' }]);
});
