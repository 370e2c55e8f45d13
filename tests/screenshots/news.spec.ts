import { DEMO_RESIDENTS } from '../../dev/seed/accounts';
import { createEstate, createResidentWithHome, office } from '../support';
import { captureScreens, captureStates, signIn } from '../support/browser';

captureScreens('news', async ({ page, t, tap, capture }) => {
  await signIn(page, DEMO_RESIDENTS[0].email);
  await page.getByRole('button', { name: /^Annual general meeting/ }).scrollIntoViewIfNeeded();
  await capture('home-announcements');

  await page.getByRole('button', { name: `${t('common.seeAll')}: ${t('news.tabs.announcements')}` }).click();
  await capture('news-announcements');
  await page.getByRole('button', { name: /^Water off on Saturday/ }).click();
  await capture('announcement');
  await tap('common.back');

  await tap('news.tabs.regulations', 'tab');
  await capture('news-regulations');
  await tap('news.tabs.contacts', 'tab');
  await capture('news-contacts');
});

captureStates('news states', async ({ page, tap, capture }) => {
  const { projectId, unitId } = await createEstate({ emergencyContacts: [] });
  await signIn(page, (await createResidentWithHome({ unitId })).email);
  await capture('home-no-announcements');
  await tap('dashboard.shortcuts.news');
  await capture('news-empty');
  await tap('news.tabs.contacts', 'tab');
  await capture('news-contacts-empty');

  await office.updateProject({
    projectId,
    emergencyContacts: [
      { label: 'สำนักงานนิติบุคคลอาคารชุด (จันทร์–เสาร์ 08:30–17:30 น.)', phone: '๐๒-๑๒๓-๔๕๖๗-๙ ต่อ ๑๒' },
      { label: 'Technician on call', phone: '081-234-5678, 089-876-5432' },
      { label: 'Lobby intercom', phone: 'Ext. 101' },
    ],
  });
  await page.getByText('Lobby intercom').waitFor();
  await page.context().setOffline(true);
  await capture('news-contacts-offline');

  await page.evaluate(() => {
    window.open = () => {
      throw new Error('No app handles tel: links.');
    };
  });
  await page.getByRole('button', { name: /Technician on call/ }).click();
  await capture('news-cannot-dial');
});

captureStates('news tabs in English at 320 px', async ({ page, tap, capture }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await signIn(page, DEMO_RESIDENTS[0].email);
  await tap('dashboard.shortcuts.news');
  await capture('news-narrow');
});
