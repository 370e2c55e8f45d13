import type { Balance, PaymentReport } from '@chaikha/domain';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueryResult } from '@/api';
import { QueryContent, ScrollContent, SkeletonRows } from '@/components';
import { useCurrentTime } from '@/i18n';
import { HomeDetailScreen, useHome } from '@/session';

import { getSelectedInvoices } from '../invoice-selection';
import { NothingDueState } from '../NothingDueState';
import { useBalance, usePaymentReport } from '../queries';
import { formatAmountDue, getResubmissionValues, type ReportValues } from './report-values';
import { ReportForm } from './ReportForm';

type ReportParams = {
  /** Comma-separated; defaults to every payable invoice. */
  invoiceIds?: string;
  /** The amount that Pay showed; defaults to what remains on the invoices. */
  amount?: string;
  previousReportId?: string;
};

function PlaceholderScreen({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  return <HomeDetailScreen title={t('bills.reportPayment')}>{children}</HomeDetailScreen>;
}

function PendingScreen({ query }: { query: QueryResult<unknown> }) {
  return (
    <PlaceholderScreen>
      <QueryContent query={query} skeleton={<SkeletonRows />} />
    </PlaceholderScreen>
  );
}

function NewReport({ balance, previousReport }: { balance: Balance; previousReport?: PaymentReport }) {
  const { t } = useTranslation();
  const { invoiceIds, amount } = useLocalSearchParams<ReportParams>();
  const currentTime = useCurrentTime();
  // Decided once: submitting makes the invoices pending, which must not replace the form before it has finished.
  const [hadPayableInvoices] = useState(balance.payableInvoices.length > 0);
  const { payableInvoices } = balance;
  const invoices = invoiceIds ? getSelectedInvoices(invoiceIds.split(','), payableInvoices) : payableInvoices;
  const initialValues: ReportValues = {
    previousReportId: null,
    invoiceIds: invoices.map(({ id }) => id),
    amountText: amount ?? formatAmountDue(invoices),
    isAmountFixed: amount !== undefined,
    transferAt: currentTime.getTime(),
    slipKey: null,
    ...(previousReport && getResubmissionValues(previousReport)),
  };

  if (!hadPayableInvoices && payableInvoices.length === 0) {
    return (
      <PlaceholderScreen>
        <ScrollContent>
          <NothingDueState title={t('paymentReports.form.nothingDueTitle')} />
        </ScrollContent>
      </PlaceholderScreen>
    );
  }
  // The invoices or the amount that a link names win over an earlier draft.
  const shouldRestoreDraft = !invoiceIds && !previousReport;
  return (
    <ReportForm
      initialValues={initialValues}
      shouldRestoreDraft={shouldRestoreDraft}
      payableInvoices={payableInvoices}
    />
  );
}

function Resubmission({ balance, previousReportId }: { balance: Balance; previousReportId: string }) {
  const query = usePaymentReport(previousReportId);
  return query.data ? <NewReport balance={balance} previousReport={query.data} /> : <PendingScreen query={query} />;
}

export function ReportPaymentScreen() {
  const home = useHome();
  const { previousReportId } = useLocalSearchParams<ReportParams>();
  const query = useBalance(home);

  if (!query.data) return <PendingScreen query={query} />;
  if (previousReportId) return <Resubmission balance={query.data} previousReportId={previousReportId} />;
  return <NewReport key={home.id} balance={query.data} />;
}
