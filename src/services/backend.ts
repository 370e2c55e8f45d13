import { FUNCTIONS_REGION } from '@chaikha/domain';
import type { FirebaseApp } from 'firebase/app';
import { initializeAuth, type Persistence } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

import type { Backend } from './types';

export function createBackend(app: FirebaseApp, persistence: Persistence): Backend {
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
    mediaUrl: `https://${FUNCTIONS_REGION}-${app.options.projectId}.cloudfunctions.net/media`,
  };
}
