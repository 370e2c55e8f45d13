import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';

import { firestore } from '../core/database';

/** Returns the project's submitted and approved payment reports whose slip has `fingerprint`. */
export async function findDuplicateReports(
  transaction: Transaction,
  projectId: string,
  fingerprint: string,
): Promise<DocumentSnapshot[]> {
  const slipChecks = await transaction.get(
    firestore.collection('slipChecks').where('projectId', '==', projectId).where('fingerprint', '==', fingerprint),
  );
  if (slipChecks.empty) return [];

  const reports = await transaction.getAll(...slipChecks.docs.map(({ id }) => firestore.doc(`paymentReports/${id}`)));
  return reports.filter((report) => report.exists && report.get('status') !== 'rejected');
}
