// Runs the functions in the test's process, on the isolated project. No trigger fires there, so a test decides when,
// how often and in which order each event is delivered.
import './isolated-project';

import type { BlobStore, ServerServices } from '../../../functions/src/core/services';
import type { DocumentChange } from '../../../functions/src/core/trigger';
import { createFunctions } from '../../../functions/src/create-functions';

export const blobs = new Map<string, Buffer>();
export const sendMail = jest.fn();

export const blobStore: BlobStore = {
  write: async (key, content) => void blobs.set(key, content),
  read: async (key) => blobs.get(key) ?? null,
  remove: async (key) => void blobs.delete(key),
};

export const SIGN_IN_LIMITS = { dailyRequestsPerAddressAndIp: 2, dailyRequestsPerAddress: 3, dailyRequestsPerIp: 4 };

export const services: ServerServices = {
  mailer: { send: sendMail },
  blobStore,
  isMediaCorsEnabled: false,
  getSignInLimits: () => SIGN_IN_LIMITS,
  getHashKey: () => 'test-hash-key',
};

export const functions = createFunctions(services);

beforeEach(() => {
  sendMail.mockReset();
});

export async function runTrigger(name: string, change: DocumentChange): Promise<void> {
  const snapshot = change.after.exists ? change.after : change.before;
  await functions[name].run({ data: name.endsWith('Written') ? change : snapshot, document: snapshot.ref.path });
}
