import { DAY_MS, HOUR_MS } from '@chaikha/domain';

import { DEMO_RESIDENTS } from '../../dev/seed/accounts';
import { createResidentWithHome, office } from '../support';
import { captureScreens, captureStates, signIn } from '../support/browser';

captureScreens('vehicles', async ({ page, tap, capture }) => {
  await signIn(page, DEMO_RESIDENTS[0].email);
  await tap('dashboard.shortcuts.vehicles');
  await capture('vehicles');

  await page.getByRole('button', { name: /8กท 1156/ }).click();
  await capture('vehicle');
});

captureStates('vehicle states', async ({ page, t, tap, capture }) => {
  const now = Date.now();
  const { email, unitId } = await createResidentWithHome({ moveInAt: now - 7 * DAY_MS });
  await signIn(page, email);
  await tap('dashboard.shortcuts.vehicles');
  await capture('vehicles-empty');

  await office.logVehicleEntry({ unitId, plate: 'ป้ายแดง ก-0042 กรุงเทพมหานคร (รถส่งของ)', entryAt: now - HOUR_MS });
  await office.logVehicleEntry({ unitId, plate: 'ฮร 907', entryAt: now - 2 * DAY_MS, exitAt: now - 3 * HOUR_MS });
  await office.logVehicleEntry({ unitId, entryAt: now - 3 * DAY_MS });
  await page.getByText(t('vehicles.status.exitUnknown')).waitFor();
  await page.context().setOffline(true);
  await capture('vehicles-offline');

  await tap('vehicles.status.inside');
  await capture('vehicle-no-photo');
});
