import { addMonths, calculateOutstandingSatang, convertToSatang, type Invoice } from '@chaikha/domain';

export const HISTORY_MONTH_COUNT = 12;

export interface MonthlyFee {
  period: string;
  invoiceCount: number;
  totalSatang: number;
  outstandingSatang: number;
}

/** One entry for each of the twelve months from `firstPeriod`, including months without an invoice. */
export function calculateMonthlyFees(invoices: readonly Invoice[], firstPeriod: string): MonthlyFee[] {
  return Array.from({ length: HISTORY_MONTH_COUNT }, (_, index) => {
    const period = addMonths(firstPeriod, index);
    const periodInvoices = invoices.filter((invoice) => invoice.period === period);
    return {
      period,
      invoiceCount: periodInvoices.length,
      totalSatang: periodInvoices.reduce((sum, { total }) => sum + convertToSatang(total), 0),
      outstandingSatang: calculateOutstandingSatang(periodInvoices),
    };
  });
}

/** Returns the chart's gridlines in baht, from the top down to 0, at a round step and reaching at least `maxBaht`. */
export function calculateAxisValues(maxBaht: number): number[] {
  const minStep = Math.max(1, maxBaht / 4);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = ([1, 2, 5].find((factor) => factor * magnitude >= minStep) ?? 10) * magnitude;
  const stepCount = Math.max(1, Math.ceil(maxBaht / step));
  return Array.from({ length: stepCount + 1 }, (_, index) => (stepCount - index) * step);
}
