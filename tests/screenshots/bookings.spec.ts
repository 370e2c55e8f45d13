import { addDays, getBangkokTime, getDateKey } from '@chaikha/domain';
import { expect } from '@playwright/test';

import { DEMO_RESIDENTS } from '../../dev/seed/accounts';
import { createResidentWithHome, office, waitForDocuments } from '../support';
import { captureScreens, captureStates, openRoute, signIn, test } from '../support/browser';

captureScreens('bookings', async ({ page, t, tap, capture }) => {
  await signIn(page, DEMO_RESIDENTS[0].email);
  await tap('dashboard.shortcuts.book');
  await capture('facilities');

  await page.getByRole('button', { name: 'Tennis court' }).last().click();
  await page
    .getByRole('radiogroup', { name: t('bookings.slots.days') })
    .getByRole('radio')
    .nth(1)
    .click();
  await page.getByRole('radio', { name: '19:00' }).click();
  await capture('facility');
  await tap('common.back');

  await page.getByRole('button', { name: 'Rooftop barbecue' }).click();
  await page.getByText(t('errors.booking_limit_reached')).waitFor();
  await capture('facility-limit-reached');

  await tap('bookings.slots.viewBookings');
  await capture('my-bookings');
  await tap('bookings.status.pending');
  await capture('booking');
  await tap('bookings.cancel.action');
  await capture('booking-cancel-dialog');
  await tap('bookings.cancel.keep');
  await tap('common.back');

  await tap('bookings.list.past.tab', 'tab');
  await capture('my-bookings-past');
  await tap('bookings.status.rejected');
  await capture('booking-rejected');
});

captureStates('booking states', async ({ page, t, tap, capture }) => {
  const resident = await createResidentWithHome();
  await signIn(page, resident.email);
  await tap('dashboard.shortcuts.book');
  await capture('facilities-empty');
  await tap('bookings.list.title');
  await capture('my-bookings-empty');
  await tap('bookings.list.book');

  const facility = await office.createFacility({ projectId: resident.projectId, openFrom: '17:00' });
  const dateKey = addDays(getDateKey(Date.now()), 12);
  await page.getByRole('button', { name: 'Badminton court' }).click();
  await tap('bookings.slots.chooseDate');
  await page.locator('input[type=date]').fill(dateKey);
  await tap('common.done');
  await page.getByRole('radio', { name: '19:00' }).click();
  const start = getBangkokTime(dateKey, '19:00');
  const booking = await office.createBooking({ facilityId: facility.id, unitId: resident.unitId, start });
  await page.getByText(t('errors.booking_overlap')).waitFor();
  await capture('facility-slot-taken');

  await page.getByRole('radio', { name: '20:00' }).click();
  await page.context().setOffline(true);
  await capture('facility-offline');
  await page.context().setOffline(false);

  await openRoute(page, `/bookings/${booking.id}`);
  await page.getByText(t('bookings.detail.notBooker')).waitFor();
  await capture('booking-by-office');

  await openRoute(page, '/facilities/deleted');
  await page.getByText(t('common.gone.title')).waitFor();
  await capture('facility-gone');
});

test.describe('a phone in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  captureStates('booking in Bangkok time', async ({ page, t, tap, capture }) => {
    const resident = await createResidentWithHome();
    await office.createFacility({ projectId: resident.projectId });
    const dateKey = addDays(getDateKey(Date.now()), 2);
    // 05:00 in Bangkok is the previous afternoon in Los Angeles.
    await page.clock.setSystemTime(getBangkokTime(dateKey, '05:00'));
    await signIn(page, resident.email);
    await tap('dashboard.shortcuts.book');
    await page.getByRole('button', { name: 'Badminton court' }).click();
    await page.getByRole('radio', { name: '06:00' }).click();
    await expect(page.getByText(t('common.bangkokTime'))).toBeVisible();
    await capture('facility-abroad');

    await tap('bookings.slots.request');

    const [booking] = await waitForDocuments('bookings', { unitId: resident.unitId });
    expect(booking.start.toMillis()).toBe(getBangkokTime(dateKey, '06:00'));
  });
});
