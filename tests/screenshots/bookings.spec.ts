import { addDays, getBangkokTime, getDateKey } from '@chaikha/domain';
import { expect } from '@playwright/test';

import { DEMO_RESIDENTS } from '../../dev/seed/accounts';
import { createResidentWithHome, office, waitForDocuments } from '../support';
import { captureScreens, captureStates, openRoute, signIn, test } from '../support/browser';

captureScreens('bookings', async ({ page, t, pressControl, saveScreenshot }) => {
  await signIn(page, DEMO_RESIDENTS[0].email);
  await pressControl('dashboard.shortcuts.book');
  await saveScreenshot('facilities');

  await page.getByRole('button', { name: 'Tennis court' }).last().click();
  await page
    .getByRole('radiogroup', { name: t('bookings.slots.days') })
    .getByRole('radio')
    .nth(1)
    .click();
  await page.getByRole('radio', { name: '19:00' }).click();
  await saveScreenshot('facility');
  await pressControl('common.back');

  await page.getByRole('button', { name: 'Rooftop barbecue' }).click();
  await page.getByText(t('errors.booking_limit_reached')).waitFor();
  await saveScreenshot('facility-limit-reached');

  await pressControl('bookings.slots.viewBookings');
  await saveScreenshot('my-bookings');
  await pressControl('bookings.status.pending');
  await saveScreenshot('booking');
  await pressControl('bookings.cancel.action');
  await saveScreenshot('booking-cancel-dialog');
  await pressControl('bookings.cancel.keep');
  await pressControl('common.back');

  await pressControl('bookings.list.past.tab', 'tab');
  await saveScreenshot('my-bookings-past');
  await pressControl('bookings.status.rejected');
  await saveScreenshot('booking-rejected');
});

captureStates('booking states', async ({ page, t, pressControl, saveScreenshot }) => {
  const resident = await createResidentWithHome();
  const facility = await office.createFacility({ projectId: resident.projectId, openFrom: '17:00' });
  const dateKey = addDays(getDateKey(Date.now()), 12);
  await signIn(page, resident.email);
  await pressControl('dashboard.shortcuts.book');
  await page.getByRole('button', { name: 'Badminton court' }).click();
  await pressControl('bookings.slots.chooseDate');
  await page.locator('input[type=date]').fill(dateKey);
  await pressControl('common.done');
  await page.getByRole('radio', { name: '19:00' }).click();
  const start = getBangkokTime(dateKey, '19:00');
  const booking = await office.createBooking({ facilityId: facility.id, unitId: resident.unitId, start });
  await page.getByText(t('errors.booking_overlap')).waitFor();
  await saveScreenshot('facility-slot-taken');

  await openRoute(page, `/bookings/${booking.id}`);
  await page.getByText(t('bookings.detail.notBooker')).waitFor();
  await saveScreenshot('booking-by-office');
});

test.describe('a phone in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  captureStates('booking in Bangkok time', async ({ page, t, pressControl, saveScreenshot }) => {
    const resident = await createResidentWithHome();
    await office.createFacility({ projectId: resident.projectId });
    const dateKey = addDays(getDateKey(Date.now()), 2);
    // 05:00 in Bangkok is the previous afternoon in Los Angeles.
    await page.clock.setSystemTime(getBangkokTime(dateKey, '05:00'));
    await signIn(page, resident.email);
    await pressControl('dashboard.shortcuts.book');
    await page.getByRole('button', { name: 'Badminton court' }).click();
    await page.getByRole('radio', { name: '06:00' }).click();
    await expect(page.getByText(t('common.bangkokTime'))).toBeVisible();
    await saveScreenshot('facility-abroad');

    await pressControl('bookings.slots.request');

    const [booking] = await waitForDocuments('bookings', { unitId: resident.unitId });
    expect(booking.start.toMillis()).toBe(getBangkokTime(dateKey, '06:00'));
  });
});
