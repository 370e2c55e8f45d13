import { GrpcStatus } from 'firebase-admin/firestore';

import { firestore } from './support/documents';
import { createMember } from './support/members';
import { expectRefusal } from './support/refusals';
import { buildRepairInput } from './support/requests';

/** The SDK rejects with this error once all attempts of a contended transaction have failed. */
function abortNextTransaction() {
  const error = Object.assign(new Error('Too much contention on these documents.'), { code: GrpcStatus.ABORTED });
  jest.spyOn(firestore, 'runTransaction').mockRejectedValueOnce(error);
}

test('a callable whose transaction is aborted is refused with server_busy', async () => {
  const member = await createMember();
  abortNextTransaction();

  await expectRefusal(member.callFunction('createRepairRequest', buildRepairInput(member.unitId)), 'server_busy');
});
