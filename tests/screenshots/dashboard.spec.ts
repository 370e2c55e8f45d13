import { DEMO_RESIDENTS } from '../../dev/seed/accounts';
import { captureScreens, signIn } from '../support/browser';

captureScreens('Home', async ({ page, t, saveScreenshot }) => {
  await signIn(page, DEMO_RESIDENTS[0].email);
  await page.getByText('฿3,000.00').waitFor();
  await saveScreenshot('home');

  await page.getByRole('button', { name: t('memberships.switcher.open', { home: '' }) }).click();
  await saveScreenshot('home-switcher');
});
