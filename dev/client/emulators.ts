import { FUNCTIONS_REGION } from '@chaikha/domain';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import {
  connectFirestoreEmulator as connectLiteEmulator,
  getFirestore as getLiteFirestore,
} from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';

import type { Backend } from '@/services';

import { DEMO_PROJECT_ID, type Ports } from '../environment';

export const DEMO_FIREBASE_OPTIONS = { projectId: DEMO_PROJECT_ID, apiKey: 'demo-api-key', appId: 'demo-app' };

/** Call before the backend's first request. */
export function connectToEmulators(backend: Backend, host: string, ports: Ports): Backend {
  connectAuthEmulator(backend.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(backend.firestore, host, ports.firestore);
  connectLiteEmulator(getLiteFirestore(backend.firestore.app), host, ports.firestore);
  connectFunctionsEmulator(backend.functions, host, ports.functions);
  return { ...backend, mediaUrl: `http://${host}:${ports.functions}/${DEMO_PROJECT_ID}/${FUNCTIONS_REGION}/media` };
}
