import { useEffect } from 'react';

import { type Brightness, useServices } from '@/services';
import { useIsScreenVisible } from '@/session';

// Requests run one at a time. A maximize() that overtook the previous restore would save the maximum as the level to
// return to, and leave the phone there.
let requestQueue = Promise.resolve();

/** Returns the function that restores the brightness, which may be called before `maximize` has resolved. */
function acquireMaximumBrightness(brightness: Brightness): () => void {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  requestQueue = requestQueue
    .then(async () => {
      const restoreBrightness = await brightness.maximize();
      await released;
      await restoreBrightness();
    })
    .catch((error) => console.warn('The screen brightness could not be changed.', error));
  return release;
}

/** Keeps the display at maximum brightness while the caller is mounted and its screen is visible. */
export function useMaximumBrightness() {
  const { brightness } = useServices();
  const isScreenVisible = useIsScreenVisible();
  useEffect(() => (isScreenVisible ? acquireMaximumBrightness(brightness) : undefined), [brightness, isScreenVisible]);
}
