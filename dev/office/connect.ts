import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';

import { DEMO_PROJECT_ID } from '../environment';
import type { OfficeContext } from './action';
import * as actions from './actions';
import { createEmulatorClient, type EmulatorAddress } from './emulator-client';
import { createMediaClient } from './media-client';

type Actions = typeof actions;

/** The staff actions, bound to one connection. */
export type Office = { [Name in keyof Actions]: (input: Parameters<Actions[Name]>[1]) => ReturnType<Actions[Name]> };

export function connectOffice(address: EmulatorAddress) {
  // firebase-admin takes the emulators' addresses from the environment only.
  process.env.FIRESTORE_EMULATOR_HOST = `${address.host}:${address.ports.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${address.host}:${address.ports.auth}`;
  process.env.METADATA_SERVER_DETECTION = 'none';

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
