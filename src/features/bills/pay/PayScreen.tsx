import { calculateOutstandingSatang, formatAmount, type Invoice, MAX_REPORT_INVOICE_COUNT } from '@chaikha/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '@/api';
import {
  Button,
  Card,
  EmptyState,
  HeaderOverlap,
  QueryPlaceholder,
  ScrollContent,
  SkeletonBar,
  SkeletonGroup,
} from '@/components';
import { HomeDetailScreen, useHome } from '@/session';
import { spacing } from '@/theme';

import { getSelectedInvoices } from '../invoice-selection';
import { NothingDueState } from '../NothingDueState';
import { hasRejection } from '../reports/rejections';
import { PaymentInstructions } from './PaymentInstructions';
import { type PaymentDetails, usePaymentDetails } from './usePaymentDetails';

interface Selection {
  invoiceIds: string[];
  /** The amount in the QR that the resident saved or shared for `invoiceIds`, which is what they will have paid. */
  exportedSatang?: number;
}

/** Leaves out invoices with a rejected report, whose money may already have been sent. */
function getDefaultInvoices({ balance, rejections }: PaymentDetails, requestedIds: string[] | undefined): Invoice[] {
  const invoices = requestedIds ? getSelectedInvoices(requestedIds, balance.payableInvoices) : balance.payableInvoices;
  return invoices.filter((invoice) => !hasRejection(invoice, rejections)).slice(0, MAX_REPORT_INVOICE_COUNT);
}

function PaySkeleton() {
  return (
    <HeaderOverlap>
      <SkeletonGroup>
        <Card style={styles.skeleton}>
          <SkeletonBar width="50%" height={12} />
          <SkeletonBar width="55%" height={32} />
          <SkeletonBar width={200} height={200} />
          <SkeletonBar width="45%" />
        </Card>
      </SkeletonGroup>
    </HeaderOverlap>
  );
}

function HomePayScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const requestedIds = useLocalSearchParams<{ invoiceIds?: string }>().invoiceIds?.split(',');
  const query = usePaymentDetails();
  const details = query.data;
  const [selection, setSelection] = useState<Selection>();

  function getInvoices(): Invoice[] {
    if (!details?.account) return [];
    return selection
      ? getSelectedInvoices(selection.invoiceIds, details.balance.payableInvoices)
      : getDefaultInvoices(details, requestedIds);
  }
  const invoices = getInvoices();
  const invoiceIds = invoices.map(({ id }) => id);
  const dueSatang = calculateOutstandingSatang(invoices);

  function renderContent() {
    if (!isOnline) {
      return (
        <EmptyState
          icon="cloud-offline-outline"
          tone="neutral"
          title={t('pay.offlineTitle')}
          message={t('pay.offlineMessage')}
        />
      );
    }
    if (!details) return <QueryPlaceholder query={query} skeleton={<PaySkeleton />} />;
    if (details.balance.payableInvoices.length === 0) return <NothingDueState title={t('pay.nothingDueTitle')} />;
    if (!details.account) {
      return (
        <EmptyState
          icon="business-outline"
          title={t('pay.noAccountTitle')}
          message={t('pay.noAccountMessage')}
          action={{ label: t('paymentReports.detail.askOffice'), onPress: () => router.navigate('/office-chat') }}
        />
      );
    }
    return (
      <PaymentInstructions
        {...details}
        account={details.account}
        selectedInvoices={invoices}
        exportedSatang={selection?.exportedSatang}
        onSelect={(ids) => setSelection({ invoiceIds: ids })}
        onQrExport={() => setSelection({ invoiceIds, exportedSatang: dueSatang })}
      />
    );
  }

  function openReportForm() {
    const amount = formatAmount(selection?.exportedSatang ?? dueSatang);
    router.navigate({ pathname: '/report-payment', params: { invoiceIds: invoiceIds.join(','), amount } });
  }

  const footer = !!details?.account && details.balance.payableInvoices.length > 0 && (
    <Button label={t('pay.paid')} isDisabled={invoices.length === 0} onPress={openReportForm} />
  );

  return (
    <HomeDetailScreen title={t('pay.title')} updatedAt={query.updatedAt} footer={footer}>
      <ScrollContent>{renderContent()}</ScrollContent>
    </HomeDetailScreen>
  );
}

export function PayScreen() {
  return <HomePayScreen key={useHome().id} />;
}

const styles = StyleSheet.create({ skeleton: { alignItems: 'center', gap: spacing.lg } });
