import { deleteApp, type FirebaseApp } from 'firebase/app';

import { waitForListenRequests } from './network';

let runningApp: { firebaseApp: FirebaseApp; unmount(): void } | undefined;

export function registerRunningApp(app: NonNullable<typeof runningApp>) {
  runningApp = app;
}

/** Ends the app as the system does: only what is already in storage survives. */
export async function closeApp() {
  const app = runningApp;
  runningApp = undefined;
  if (!app) return;
  app.unmount();
  // The emulator evaluates a listener on every commit until it is removed, even after its session has ended.
  await waitForListenRequests();
  await deleteApp(app.firebaseApp);
}
