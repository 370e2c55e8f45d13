import {
  addDays,
  convertToBaht,
  convertToSatang,
  dateKeySchema,
  documentIdSchema,
  getDateKey,
  type Invoice,
  invoiceSchema,
} from '@chaikha/domain';
import { z } from 'zod';

import { defineAction } from '../action';
import { parseDocument } from '../documents';
import { isImportedSchema, newIdSchema, requiredTextSchema } from '../input-schemas';
import { OfficeError } from '../office-error';

const PAYMENT_TERM_DAYS = 14;

const itemsSchema = z.array(z.object({ desc: requiredTextSchema, amount: z.number() })).min(1);

function calculateTotal(items: Invoice['items']): number {
  const totalSatang = items.reduce((sum, item) => sum + convertToSatang(item.amount), 0);
  if (totalSatang <= 0) throw new OfficeError('amount_invalid', 'The items must add up to more than zero.');
  return convertToBaht(totalSatang);
}

function createFeeItems(total: number): Invoice['items'] {
  return [{ desc: 'Common-area fee', amount: total }];
}

export const issueInvoice = defineAction(
  z.object({
    id: newIdSchema,
    unitId: documentIdSchema,
    period: invoiceSchema.shape.period.default(() => getDateKey(Date.now()).slice(0, 7)),
    dueDate: dateKeySchema.default(() => addDays(getDateKey(Date.now()), PAYMENT_TERM_DAYS)),
    items: itemsSchema.optional(),
    /** The amount of a single common-area fee item, used when `items` is absent. */
    total: z.number().default(1500),
    paidAmount: z.number().nonnegative().default(0),
    status: z.enum(['unpaid', 'overdue', 'paid']).default('unpaid'),
    receiptIds: z.array(documentIdSchema).optional(),
    isImported: isImportedSchema,
  }),
  async ({ id, total, items = createFeeItems(total), ...invoice }, { firestore }) => {
    await firestore.doc(`invoices/${id}`).create({ ...invoice, items, total: calculateTotal(items) });
    return { id };
  },
);

export const editInvoice = defineAction(
  z.object({
    invoiceId: documentIdSchema,
    dueDate: dateKeySchema.optional(),
    items: itemsSchema.optional(),
    /** Replaces the items with a single common-area fee, when `items` is absent. */
    total: z.number().optional(),
  }),
  (input, { firestore }) =>
    firestore.runTransaction(async (transaction) => {
      const snapshot = await transaction.get(firestore.doc(`invoices/${input.invoiceId}`));
      const invoice = parseDocument(invoiceSchema, snapshot);
      if (invoice.status === 'paid') throw new OfficeError('invoice_already_paid', 'A paid invoice cannot be edited.');

      const items = input.items ?? (input.total === undefined ? invoice.items : createFeeItems(input.total));
      const total = calculateTotal(items);
      const status = total <= invoice.paidAmount ? 'paid' : undefined;
      transaction.update(snapshot.ref, { items, total, status, dueDate: input.dueDate });
    }),
);

export const deleteInvoice = defineAction(
  z.object({ invoiceId: documentIdSchema }),
  async ({ invoiceId }, { firestore }) => {
    await firestore.doc(`invoices/${invoiceId}`).delete();
  },
);
