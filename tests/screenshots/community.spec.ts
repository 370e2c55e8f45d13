import { expect, type Route } from '@playwright/test';

import { DEMO_RESIDENTS } from '../../dev/seed/accounts';
import { createResidentWithHome, FUNCTIONS_URL, PHOTO_JPEG_PATH } from '../support';
import { captureScreens, captureStates, chooseFiles, openRoute, signIn } from '../support/browser';
import { createComments, createPosts } from '../support/community';

captureScreens('feed', async ({ page, t, tap, capture }) => {
  await signIn(page, DEMO_RESIDENTS[0].email);
  await tap('common.tabs.community', 'tab');
  await capture('feed');

  await page.getByRole('button', { name: t('community.comments.count', { count: 4 }) }).click();
  await capture('post');
  await page.getByRole('button', { name: t('moderation.options.post', { name: 'Niran P.' }) }).click();
  await capture('post-actions');
  await tap('moderation.report.action');
  await tap('moderation.report.reasons.spam', 'radio');
  await capture('report-content');
  await page.getByRole('button', { name: t('common.close') }).click({ position: { x: 8, y: 8 } });
  await tap('common.back');

  await tap('community.newPost.title');
  await capture('community-guidelines');
  await tap('community.guidelines.accept');
  await page.getByLabel(t('community.newPost.label')).fill('แบ่งมะม่วงจากสวนที่บ้านค่ะ มารับได้ที่ล็อบบี้');
  await tap('photos.add');
  await chooseFiles(page, t('photos.gallery'), [PHOTO_JPEG_PATH, PHOTO_JPEG_PATH]);
  await page.getByRole('button', { name: t('photos.remove', { number: 2 }) }).waitFor();
  await capture('new-post');
});

captureScreens('blocked users', async ({ page, t, tap, capture }) => {
  const name = 'ประภัสสรวรรณ ศรีสุวรรณไพศาลกุล ณ อยุธยา';
  const resident = await createResidentWithHome();
  const neighbour = await createResidentWithHome({ projectId: resident.projectId, displayName: name });
  await createPosts(neighbour, [{ text: 'ลดราคาครีมบำรุงผิว สัปดาห์นี้เท่านั้น' }]);
  await signIn(page, resident.email);
  await tap('common.tabs.community', 'tab');
  await page.getByRole('button', { name: t('moderation.options.post', { name }) }).click();
  await tap('moderation.block.action');
  await capture('block-dialog');

  await tap('moderation.block.confirm');
  await openRoute(page, '/blocked-users');
  await page.getByText(t('moderation.block.done', { name })).waitFor({ state: 'hidden' });
  await capture('blocked-users');
});

captureStates('feed states', async ({ page, t, tap, capture }) => {
  const resident = await createResidentWithHome();
  await signIn(page, resident.email);
  await tap('common.tabs.community', 'tab');
  await capture('feed-empty');

  await createPosts(resident, [{ text: 'Big discount on skincare, this week only!', hidden: true }]);
  await page.getByText(t('moderation.hidden.title')).waitFor();
  await page.context().setOffline(true);
  await capture('feed-offline-hidden-post');
  await page.context().setOffline(false);

  await tap('community.newPost.title');
  await tap('community.guidelines.accept');
  await tap('photos.add');
  await chooseFiles(page, t('photos.gallery'), [PHOTO_JPEG_PATH, PHOTO_JPEG_PATH]);
  const heldUpload = new Promise<Route>((resolve) => page.route(`${FUNCTIONS_URL}/media/**`, resolve, { times: 1 }));
  await page.getByRole('button', { name: t('community.newPost.submit'), exact: true }).click();
  await page.getByText(t('community.newPost.uploading', { number: 1, total: 2 })).waitFor();
  await capture('new-post-uploading', { isLoading: true });
  await (await heldUpload).continue();

  await page.getByRole('button', { name: /Comment$/ }).click();
  await page.getByText(t('community.newPost.published')).waitFor({ state: 'hidden' });
  await capture('post-no-comments');

  await openRoute(page, '/posts/deleted');
  await page.getByText(t('common.gone.title')).waitFor();
  await capture('post-gone');

  await openRoute(page, '/blocked-users');
  await capture('blocked-users-empty');
});

captureStates('long feed', async ({ page, t, tap, capture }) => {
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
  await tap('common.tabs.community', 'tab');
  await page.getByText('Post 12').hover();
  await page.mouse.wheel(0, 400);
  await capture('feed-scrolled');
  const positionBeforeInsert = await page.getByText('Post 8').boundingBox();

  await createPosts(resident, [{ text: 'A newer post', createdAt: new Date() }]);
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('A newer post'));
  expect((await page.getByText('Post 8').boundingBox())?.y).toBeCloseTo(positionBeforeInsert!.y, -1);

  await openRoute(page, `/posts/${postIds[0]}`);
  await page.getByText('Comment 6', { exact: true }).waitFor();
  await capture('post-earlier-comments');
  await tap('community.comments.earlier');
  await expect(page.getByText('Comment 1', { exact: true })).toBeInViewport();

  await page.getByLabel(t('community.comments.placeholder')).fill('The last word');
  await tap('chat.send');
  await expect(page.getByText('The last word').and(page.locator('div'))).toBeInViewport();
});
