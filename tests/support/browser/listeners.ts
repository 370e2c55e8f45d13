import type { Page } from '@playwright/test';

const LISTEN_URL = '**/Listen/channel**';

/**
 * Never delivers a request to listen to `collectionId`. The SDK sends its requests in order, so every later listener
 * waits too, while the connection stays open.
 */
export async function holdListeners(page: Page, collectionId: string) {
  await page.route(LISTEN_URL, async (route) => {
    if (!route.request().postData()?.includes(collectionId)) await route.fallback();
  });
}

/** Points each new list listener, except those of `allowedCollectionIds`, at a collection that the rules deny. */
export async function refuseListListeners(page: Page, allowedCollectionIds: string[] = []) {
  await page.route(LISTEN_URL, (route) => {
    const postData = route
      .request()
      .postData()
      ?.replace(/(?<=collectionId%22%3A%22)\w+/g, (id) => (allowedCollectionIds.includes(id) ? id : `denied_${id}`));
    return route.fallback({ postData });
  });
}
