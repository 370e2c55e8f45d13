import { calculateRemainingSatang, compareDueDates, getInvoiceStatus, type Invoice } from './invoices';
import { convertToBaht, convertToSatang } from './money';
import type { PaymentReport } from './payments';

type DecidedReport = Pick<PaymentReport, 'id' | 'unitId' | 'status' | 'amount' | 'approvedAmount' | 'receiptId'>;

export type InvoiceUpdate = Pick<Invoice, 'id' | 'status' | 'paidAmount'> & {
  activeReportId: string | null;
  receiptIds: string[];
};

export interface Settlement {
  /** In baht, oldest due date first; only invoices that received money. */
  allocations: NonNullable<PaymentReport['allocations']>;
  /** Only invoices that received money or that the report held. */
  invoiceUpdates: InvoiceUpdate[];
}

function getInvoiceUpdate(
  invoice: Invoice,
  report: DecidedReport,
  allocatedSatang: number,
  currentTime: Date,
): InvoiceUpdate {
  const activeReportId = invoice.activeReportId === report.id ? null : (invoice.activeReportId ?? null);
  const isCovered = calculateRemainingSatang(invoice) === allocatedSatang;
  const openStatus = activeReportId ? 'pending' : getInvoiceStatus({ ...invoice, status: 'unpaid' }, currentTime);
  const receiptIds = new Set(invoice.receiptIds);
  if (allocatedSatang > 0 && report.receiptId) receiptIds.add(report.receiptId);

  return {
    id: invoice.id,
    status: isCovered ? 'paid' : openStatus,
    paidAmount: convertToBaht(convertToSatang(invoice.paidAmount) + allocatedSatang),
    activeReportId,
    receiptIds: [...receiptIds],
  };
}

/**
 * Applies the office's decision on `report` to the current state of its `invoices`. An approval pays them oldest due
 * date first, at most what remains on each; either decision releases those that the report holds.
 */
export function calculateSettlement(
  report: DecidedReport,
  invoices: readonly Invoice[],
  currentTime: Date,
): Settlement {
  const settlement: Settlement = { allocations: [], invoiceUpdates: [] };
  let availableSatang = report.status === 'approved' ? convertToSatang(report.approvedAmount ?? report.amount) : 0;

  for (const invoice of [...invoices].sort(compareDueDates)) {
    // The office may have moved the invoice to another unit since the report was submitted.
    const payableSatang = invoice.unitId === report.unitId ? calculateRemainingSatang(invoice) : 0;
    const allocatedSatang = Math.max(0, Math.min(availableSatang, payableSatang));
    availableSatang -= allocatedSatang;

    if (allocatedSatang > 0) {
      settlement.allocations.push({ invoiceId: invoice.id, amount: convertToBaht(allocatedSatang) });
    }
    if (allocatedSatang > 0 || invoice.activeReportId === report.id) {
      settlement.invoiceUpdates.push(getInvoiceUpdate(invoice, report, allocatedSatang, currentTime));
    }
  }
  return settlement;
}
