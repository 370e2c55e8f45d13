import { expect } from '@playwright/test';

import { DEMO_RESIDENTS } from '../../dev/seed/accounts';
import { createResidentWithHome, PHOTO_JPEG_PATH } from '../support';
import { captureScreens, captureStates, chooseFiles, openRoute, signIn } from '../support/browser';
import { createComments, createPosts } from '../support/community';

captureScreens('feed', async ({ page, t, pressControl, saveScreenshot }) => {
  await signIn(page, DEMO_RESIDENTS[0].email);
  await pressControl('common.tabs.community', 'tab');
  await saveScreenshot('feed');
  await page
    .getByRole('button', { name: t('photos.view', { number: 1 }) })
    .first()
    .click();
  await saveScreenshot('photo-viewer-gallery');
  await pressControl('common.close');

  await page.getByRole('button', { name: t('community.comments.count', { count: 4 }) }).click();
  await saveScreenshot('post');
  await page.getByRole('button', { name: t('moderation.options.post', { name: 'Niran P.' }) }).click();
  await saveScreenshot('post-actions');
  await pressControl('moderation.report.action');
  await pressControl('moderation.report.reasons.spam', 'radio');
  await saveScreenshot('report-content');
  await page.getByRole('button', { name: t('moderation.report.submit') }).click({ trial: true });
  await page.getByRole('button', { name: t('common.close') }).click({ position: { x: 8, y: 8 } });
  await pressControl('common.back');

  await pressControl('community.newPost.title');
  await saveScreenshot('community-guidelines');
  await pressControl('community.guidelines.accept');
  await page.getByLabel(t('community.newPost.label')).fill('แบ่งมะม่วงจากสวนที่บ้านค่ะ มารับได้ที่ล็อบบี้');
  await pressControl('photos.add');
  await chooseFiles(page, t('photos.gallery'), [PHOTO_JPEG_PATH, PHOTO_JPEG_PATH]);
  await page.getByRole('button', { name: t('photos.remove', { number: 2 }) }).waitFor();
  await saveScreenshot('new-post');
  await pressControl('community.guidelines.title');
  await saveScreenshot('community-guidelines-sheet');
});

captureScreens('blocked users', async ({ page, t, pressControl, saveScreenshot, saveToastScreenshot }) => {
  const name = 'ประภัสสรวรรณ ศรีสุวรรณไพศาลกุล ณ อยุธยา';
  const resident = await createResidentWithHome();
  const neighbour = await createResidentWithHome({ projectId: resident.projectId, displayName: name });
  await createPosts(neighbour, [{ text: 'ลดราคาครีมบำรุงผิว สัปดาห์นี้เท่านั้น' }]);
  await signIn(page, resident.email);
  await pressControl('common.tabs.community', 'tab');
  await page.getByRole('button', { name: t('moderation.options.post', { name }) }).click();
  await pressControl('moderation.block.action');
  await saveScreenshot('block-dialog');

  await pressControl('moderation.block.confirm');
  await saveToastScreenshot('block-done', t('moderation.block.done', { name }));
  await openRoute(page, '/blocked-users');
  await saveScreenshot('blocked-users');
});

captureStates('hidden post', async ({ page, t, pressControl, saveScreenshot }) => {
  const resident = await createResidentWithHome();
  await createPosts(resident, [{ text: 'Big discount on skincare, this week only!', hidden: true }]);
  await signIn(page, resident.email);
  await pressControl('common.tabs.community', 'tab');
  await page.getByText(t('moderation.hidden.title')).waitFor();
  await saveScreenshot('feed-hidden-post');
});

captureStates('long feed', async ({ page, t, pressControl, saveScreenshot }) => {
  const resident = await createResidentWithHome();
  const postIds = await createPosts(
    resident,
    Array.from({ length: 12 }, (_, index) => ({ text: `Post ${index + 1}` })),
  );
  await createComments(
    postIds[0],
    resident,
    Array.from({ length: 25 }, (_, index) => ({ text: `Comment ${index + 1}` })),
  );
  await signIn(page, resident.email);
  await pressControl('common.tabs.community', 'tab');
  await page.getByText('Post 12').hover();
  await page.mouse.wheel(0, 400);
  await saveScreenshot('feed-scrolled');
  const positionBeforeInsert = await page.getByText('Post 8').boundingBox();

  await createPosts(resident, [{ text: 'A newer post', createdAt: new Date() }]);
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('A newer post'));
  expect((await page.getByText('Post 8').boundingBox())?.y).toBeCloseTo(positionBeforeInsert!.y, -1);

  await openRoute(page, `/posts/${postIds[0]}`);
  await page.getByText('Comment 6', { exact: true }).waitFor();
  await saveScreenshot('post-earlier-comments');
  await pressControl('community.comments.earlier');
  await expect(page.getByText('Comment 1', { exact: true })).toBeInViewport();

  await page.getByLabel(t('community.comments.placeholder')).fill('The last word');
  await pressControl('chat.send');
  await expect(page.getByText('The last word').and(page.locator('div'))).toBeInViewport();
});
