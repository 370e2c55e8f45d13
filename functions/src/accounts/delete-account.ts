import type { CallableInput } from '@chaikha/domain';

import { getAddressRecords } from '../auth/address-records';
import type { CallContext } from '../core/callable';
import { firestore } from '../core/database';

/** Deletes the access and address records in one transaction. The job document's trigger does the unbounded work. */
export async function deleteAccount(
  { shouldDeleteContent }: CallableInput<'deleteAccount'>,
  { transaction, caller: { userId }, currentTime }: CallContext,
): Promise<void> {
  const user = await transaction.get(firestore.doc(`users/${userId}`));
  const accessRecords = await Promise.all([
    transaction.get(firestore.collection('sessions').where('userId', '==', userId)),
    transaction.get(firestore.collection('devices').where('userId', '==', userId)),
    transaction.get(firestore.collection('memberships').where('userId', '==', userId)),
    transaction.get(firestore.collection('projectMembers').where('userId', '==', userId)),
  ]);

  for (const record of accessRecords.flatMap(({ docs }) => docs)) transaction.delete(record.ref);
  for (const reference of Object.values(getAddressRecords(user.get('email')))) transaction.delete(reference);
  transaction.set(user.ref, { deletedAt: currentTime });
  transaction.create(firestore.doc(`accountDeletions/${userId}`), { shouldDeleteContent, createdAt: currentTime });
}
