// The office's own access to the emulators' shared project, for what its staff actions do not cover.
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { DEMO_PROJECT_ID, LOOPBACK_HOST } from '../../../dev/environment';
import { createMediaClient } from '../../../dev/office/media-client';
import { exchangeCustomToken, FUNCTIONS_URL, ports } from '../../support';

process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.firestore}`;
process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.auth}`;
process.env.METADATA_SERVER_DETECTION = 'none';

const app = initializeApp({ projectId: DEMO_PROJECT_ID });

export const firestore = getFirestore(app);
export const officeMedia = createMediaClient(FUNCTIONS_URL, async () =>
  exchangeCustomToken(await getAuth(app).createCustomToken('office', { isOffice: true })),
);

afterAll(() => deleteApp(app));
