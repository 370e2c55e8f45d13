import { getOfficeChatId, getRoomChatId, MINUTE_MS } from '@chaikha/domain';
import { expect } from '@playwright/test';

import { drawPackage } from '../../dev/seed/images/package';
import { encodePhotos } from '../../dev/seed/images/render';
import { DEMO_RESIDENTS } from '../../dev/seed/accounts';
import { createResidentWithHome, FUNCTIONS_URL, office, PHOTO_JPEG_PATH } from '../support';
import { captureScreens, captureStates, chooseFiles, openRoute, signIn } from '../support/browser';
import { createMessages } from '../support/community';

captureScreens('office chat', async ({ page, t, pressControl, saveScreenshot }) => {
  const resident = await createResidentWithHome({ displayName: 'Mali S.' });
  const { membershipId } = resident;
  await createMessages(getOfficeChatId(membershipId), resident, [
    {
      text: 'Hello, the corridor light outside my door has been flickering since last night.',
      createdAt: new Date(Date.now() - 25 * MINUTE_MS),
    },
  ]);
  await office.sendOfficeMessage({
    membershipId,
    text: 'Thank you. A technician can come at 14:00 today.',
    isImported: true,
  });
  const photos = await encodePhotos([drawPackage('brown'), drawPackage('white')]);
  await office.sendOfficeMessage({ membershipId, text: 'Is this your package too?', photos, isImported: true });
  await signIn(page, resident.email);
  await pressControl('dashboard.shortcuts.officeChat');
  await saveScreenshot('office-chat');

  await page.context().setOffline(true);
  await page.getByLabel(t('chat.placeholder'), { exact: true }).fill('Yes, I’ll collect it tonight.');
  await pressControl('chat.send');
  await saveScreenshot('office-chat-queued');
});

captureScreens('chat room', async ({ page, t, pressControl, saveScreenshot }) => {
  await signIn(page, DEMO_RESIDENTS[0].email);
  await pressControl('common.tabs.community', 'tab');
  await pressControl('community.tabs.room', 'tab');
  await saveScreenshot('chat-room');

  await page.getByRole('button', { name: t('moderation.options.message', { name: 'Niran P.' }) }).click();
  await saveScreenshot('message-actions');
});

captureStates('office chat states', async ({ page, t, pressControl, saveScreenshot }) => {
  const resident = await createResidentWithHome();
  await signIn(page, resident.email);
  await pressControl('dashboard.shortcuts.officeChat');
  await pressControl('photos.add');
  await chooseFiles(page, t('photos.gallery'), [PHOTO_JPEG_PATH, PHOTO_JPEG_PATH]);
  await page.getByRole('button', { name: t('photos.remove', { number: 2 }) }).waitFor();
  await page.getByLabel(t('chat.placeholder'), { exact: true }).fill('The lift is stuck again. '.repeat(81));
  await saveScreenshot('office-chat-too-long');

  await page.route(`${FUNCTIONS_URL}/media/**`, (route) =>
    route.fulfill({ status: 429, json: { reason: 'media_quota_exceeded' } }),
  );
  await page.getByLabel(t('chat.placeholder'), { exact: true }).fill('The lift is stuck again.');
  await pressControl('chat.send');
  await page.getByText(t('chat.notSent')).waitFor();
  await saveScreenshot('office-chat-refused');
});

captureStates('chat room history', async ({ page, t, saveScreenshot }) => {
  const resident = await createResidentWithHome();
  const neighbour = await createResidentWithHome({ projectId: resident.projectId, displayName: 'Niran P.' });
  const messages = Array.from({ length: 60 }, (_, index) => ({ text: `Message ${index + 1}` }));
  await createMessages(getRoomChatId(resident.projectId), neighbour, messages);
  await signIn(page, resident.email);
  await openRoute(page, '/community?tab=room');
  const oldestLoadedMessage = page.getByText('Message 42', { exact: true });
  await oldestLoadedMessage.waitFor();

  await page.getByTestId('message-list').evaluate((list) => (list.scrollTop = list.scrollHeight));
  const positionBeforePaging = await oldestLoadedMessage.boundingBox();
  await page.getByText('Message 40', { exact: true }).waitFor();
  expect(await oldestLoadedMessage.boundingBox()).toEqual(positionBeforePaging);

  await office.sendRoomMessage({ projectId: resident.projectId, text: 'The pool reopens at 16:00.' });
  await page.getByRole('button', { name: t('chat.newMessages', { count: 1 }) }).waitFor();
  await saveScreenshot('chat-room-history');

  await page.getByRole('button', { name: t('chat.newMessages', { count: 1 }) }).click();
  await expect(page.getByText('The pool reopens at 16:00.')).toBeInViewport();
});
