import { deleteApp, type FirebaseApp } from 'firebase/app';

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
  await deleteApp(app.firebaseApp);
}
