import { DEMO_RESIDENTS } from '../../dev/seed/accounts';
import { createEstate, createResidentWithHome } from '../support';
import { captureScreens, captureStates, signIn } from '../support/browser';

captureScreens('news', async ({ page, t, pressControl, saveScreenshot }) => {
  await signIn(page, DEMO_RESIDENTS[0].email);
  await page.getByRole('button', { name: /^Annual general meeting/ }).scrollIntoViewIfNeeded();
  await saveScreenshot('home-announcements');

  await page.getByRole('button', { name: `${t('common.seeAll')}: ${t('news.tabs.announcements')}` }).click();
  await saveScreenshot('news-announcements');
  await page.getByRole('button', { name: /^Water off on Saturday/ }).click();
  await saveScreenshot('announcement');
  await pressControl('common.back');

  await pressControl('news.tabs.regulations', 'tab');
  await saveScreenshot('news-regulations');
  await pressControl('news.tabs.contacts', 'tab');
  await saveScreenshot('news-contacts');
});

captureStates('news states', async ({ page, pressControl, saveScreenshot }) => {
  const { unitId } = await createEstate({
    emergencyContacts: [
      { label: 'สำนักงานนิติบุคคลอาคารชุด (จันทร์–เสาร์ 08:30–17:30 น.)', phone: '๐๒-๑๒๓-๔๕๖๗-๙ ต่อ ๑๒' },
      { label: 'Technician on call', phone: '081-234-5678, 089-876-5432' },
      { label: 'Lobby intercom', phone: 'Ext. 101' },
    ],
  });
  await signIn(page, (await createResidentWithHome({ unitId })).email);
  await pressControl('dashboard.emergencyContacts');
  await saveScreenshot('news-contacts-free-text');

  await page.evaluate(() => {
    window.open = () => {
      throw new Error('No app handles tel: links.');
    };
  });
  await page.getByRole('button', { name: /Technician on call/ }).click();
  await saveScreenshot('news-cannot-dial');
});

captureStates('news tabs in English at 320 px', async ({ page, pressControl, saveScreenshot }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await signIn(page, DEMO_RESIDENTS[0].email);
  await pressControl('dashboard.shortcuts.news');
  await saveScreenshot('news-narrow');
});
