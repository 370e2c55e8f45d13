import { defineCallable } from '../core/callable';
import type { ServerServices } from '../core/services';
import { defineDailyJob, defineWriteTrigger } from '../core/trigger';
import { updateInvoiceStatuses } from './invoice-statuses';
import { handlePaymentReportChange } from './report-decision';
import { submitPaymentReport } from './submit-report';

export function createBillFunctions({ blobStore }: ServerServices) {
  return {
    // The handler checks the session in each of its two transactions.
    submitPaymentReport: defineCallable('submitPaymentReport', (input, request) =>
      submitPaymentReport(blobStore, input, request),
    ),
    onPaymentReportWritten: defineWriteTrigger('paymentReports/{reportId}', handlePaymentReportChange),
    updateInvoiceStatusesDaily: defineDailyJob('00:05', updateInvoiceStatuses),
  };
}
