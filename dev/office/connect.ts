import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';

import { DEMO_PROJECT_ID, type EmulatorAddress, getAdminEnvironment } from '../environment';
import type { OfficeContext } from './action';
import * as actions from './actions';
import { createEmulatorClient } from './emulator-client';
import { createMediaClient } from './media-client';

type Actions = typeof actions;

/** The staff actions, bound to one connection. */
export type Office = { [Name in keyof Actions]: (input: Parameters<Actions[Name]>[1]) => ReturnType<Actions[Name]> };

export function connectOffice(address: EmulatorAddress) {
  Object.assign(process.env, getAdminEnvironment(address));

  const app = initializeApp({ projectId: DEMO_PROJECT_ID }, randomUUID());
  const firestore = getFirestore(app);
  firestore.settings({ ignoreUndefinedProperties: true });

  const emulators = createEmulatorClient(address);
  const media = createMediaClient(emulators.functionsUrl, async () =>
    emulators.exchangeCustomToken(await getAuth(app).createCustomToken('office', { isOffice: true })),
  );
  const context: OfficeContext = { firestore, media };
  const office = Object.fromEntries(
    Object.entries(actions).map(([name, action]) => [name, (input: never) => action(context, input)]),
  ) as Office;

  return { ...context, office, emulators, close: () => deleteApp(app) };
}

export type OfficeConnection = ReturnType<typeof connectOffice>;
