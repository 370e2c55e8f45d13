import { formatBangkokTime, type Invoice, projectSchema, unitSchema } from '@chaikha/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { randomInt } from 'node:crypto';

import type { OfficeContext } from './action';
import { parseDocument } from './documents';
import { renderReceiptPdf } from './receipt-pdf';

interface ReceiptDraft {
  id: string;
  unitId: string;
  /** In baht. */
  amount: number;
  issuedAt: Date;
  paymentMethod: 'transfer' | 'cash';
  periods: Invoice['period'][];
  isImported?: boolean;
}

/**
 * Uploads the receipt's PDF, then creates the receipt in one transaction with `writeRelatedRecords`. The PDF is deleted
 * again when that transaction fails.
 */
export async function issueReceipt(
  { firestore, media }: OfficeContext,
  draft: ReceiptDraft,
  writeRelatedRecords: (transaction: Transaction) => Promise<void>,
): Promise<void> {
  const { id, unitId, amount, issuedAt, isImported } = draft;
  const unit = parseDocument(unitSchema, await firestore.doc(`units/${unitId}`).get());
  const project = parseDocument(projectSchema, await firestore.doc(`projects/${unit.projectId}`).get());
  const number = `RC-${formatBangkokTime(issuedAt, 'en', 'YYMM')}-${randomInt(10_000, 100_000)}`;

  const pdf = await renderReceiptPdf({ ...draft, number, project, unitLabel: unit.label });
  const pdfKey = await media.uploadFile(pdf, { kind: 'receipt', unitId });
  try {
    await firestore.runTransaction(async (transaction) => {
      await writeRelatedRecords(transaction);
      transaction.create(firestore.doc(`receipts/${id}`), { unitId, number, amount, issuedAt, pdfKey, isImported });
    });
  } catch (error) {
    await media.deleteFile(pdfKey);
    throw error;
  }
}
