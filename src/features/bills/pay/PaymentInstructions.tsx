import { calculateOutstandingSatang, formatBaht, type Invoice, type PaymentAccount } from '@chaikha/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AppText, Notice, SectionTitle } from '@/components';

import { InvoiceChecklist } from '../InvoiceChecklist';
import { hasRejection } from '../reports/rejections';
import { BankAccountCard } from './BankAccountCard';
import { PaymentCard } from './PaymentCard';
import { RejectionNotice } from './RejectionNotice';
import type { PaymentDetails } from './usePaymentDetails';

interface PaymentInstructionsProps extends PaymentDetails {
  account: PaymentAccount;
  selectedInvoices: Invoice[];
  /** The amount in the QR that the resident last saved or shared. */
  exportedSatang: number | undefined;
  onSelect(invoiceIds: string[]): void;
  onQrExport(): void;
}

export function PaymentInstructions({ balance, rejections, account, payee, ...props }: PaymentInstructionsProps) {
  const { t } = useTranslation();
  const { selectedInvoices, exportedSatang } = props;
  const hasSelection = selectedInvoices.length > 0;
  const hasChoice = balance.payableInvoices.length > 1 || rejections.length > 0 || !hasSelection;
  const isExportOutdated =
    exportedSatang !== undefined && exportedSatang !== calculateOutstandingSatang(selectedInvoices);

  return (
    <>
      <PaymentCard
        invoices={selectedInvoices}
        payeeName={account.payeeName}
        payee={payee}
        onQrExport={props.onQrExport}
      />
      {isExportOutdated && (
        <Notice tone="warning" message={t('pay.qrOutdated', { amount: formatBaht(exportedSatang) })} />
      )}
      {account.promptPay && !payee && (
        <Notice
          tone="warning"
          message={t('pay.qrUnavailable')}
          action={{ label: t('paymentReports.detail.askOffice'), onPress: () => router.navigate('/office-chat') }}
        />
      )}
      {rejections.map((rejection) => (
        <RejectionNotice key={rejection.report.id} {...rejection} />
      ))}
      {hasChoice && (
        <>
          <SectionTitle title={t('pay.invoices')} />
          <InvoiceChecklist
            invoices={balance.payableInvoices}
            selectedIds={selectedInvoices.map(({ id }) => id)}
            getSubtitle={(invoice) => (hasRejection(invoice, rejections) ? t('pay.rejectedInvoice') : undefined)}
            onChange={props.onSelect}
          />
        </>
      )}
      {balance.pendingSatang > 0 && (
        <Notice tone="info" message={t('pay.pendingExcluded', { amount: formatBaht(balance.pendingSatang) })} />
      )}
      {hasSelection && account.accountNumber ? (
        <BankAccountCard bankName={account.bankName} accountNumber={account.accountNumber} hasQr={payee !== null} />
      ) : null}
      {hasSelection && (payee || account.accountNumber) ? (
        <AppText variant="caption" color="muted" align="center">
          {t(payee ? 'pay.qrHint' : 'pay.bankHint')}
        </AppText>
      ) : null}
    </>
  );
}
