// The office's own access to the emulators' shared project, for what its staff actions do not cover. connectOffice is
// not used because it imports fontkit, an ES module that Jest cannot load.
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { DEMO_PROJECT_ID, getAdminEnvironment, LOOPBACK_HOST } from '../../../dev/environment';
import { createMediaClient } from '../../../dev/office/media-client';
import { exchangeCustomToken, FUNCTIONS_URL, ports } from '../../support';

Object.assign(process.env, getAdminEnvironment({ host: LOOPBACK_HOST, ports }));

const app = initializeApp({ projectId: DEMO_PROJECT_ID });

export const officeFirestore = getFirestore(app);
export const officeMedia = createMediaClient(FUNCTIONS_URL, async () =>
  exchangeCustomToken(await getAuth(app).createCustomToken('office', { isOffice: true })),
);

afterAll(() => deleteApp(app));
