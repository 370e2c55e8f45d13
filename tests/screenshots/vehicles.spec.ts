import { DAY_MS, HOUR_MS } from '@chaikha/domain';

import { DEMO_RESIDENTS } from '../../dev/seed/accounts';
import { createResidentWithHome, office } from '../support';
import { captureScreens, captureStates, signIn } from '../support/browser';

captureScreens('vehicles', async ({ page, pressControl, saveScreenshot }) => {
  await signIn(page, DEMO_RESIDENTS[0].email);
  await pressControl('dashboard.shortcuts.vehicles');
  await saveScreenshot('vehicles');

  await page.getByRole('button', { name: /8กท 1156/ }).click();
  await saveScreenshot('vehicle');
});

captureStates('vehicle states', async ({ page, t, pressControl, saveScreenshot }) => {
  const now = Date.now();
  const { email, unitId } = await createResidentWithHome({ moveInAt: now - 7 * DAY_MS });
  await office.logVehicleEntry({ unitId, plate: 'ป้ายแดง ก-0042 กรุงเทพมหานคร (รถส่งของ)', entryAt: now - HOUR_MS });
  await office.logVehicleEntry({ unitId, plate: 'ฮร 907', entryAt: now - 2 * DAY_MS, exitAt: now - 3 * HOUR_MS });
  await office.logVehicleEntry({ unitId, entryAt: now - 3 * DAY_MS });
  await signIn(page, email);
  await pressControl('dashboard.shortcuts.vehicles');
  await page.getByText(t('vehicles.status.exitUnknown')).waitFor();
  await saveScreenshot('vehicles-incomplete-visits');

  await pressControl('vehicles.status.inside');
  await saveScreenshot('vehicle-no-photo');
});
