import {
  calculateOutstandingSatang,
  DAY_MS,
  formatBaht,
  MAX_TRANSFER_AGE_DAYS,
  MINUTE_MS,
  parseAmountInput,
} from '@chaikha/domain';
import { useTranslation } from 'react-i18next';

import { getErrorReason, useIsOnline } from '@/api';
import {
  Button,
  ConfirmationDialog,
  DateTimeFields,
  DiscardGuard,
  ErrorNotice,
  FieldError,
  Notice,
  ScrollContent,
  SectionTitle,
  TextField,
} from '@/components';
import { useCurrentTime } from '@/i18n';
import { HomeDetailScreen } from '@/session';

import { getSelectedInvoices } from '../invoice-selection';
import { InvoiceChecklist } from '../InvoiceChecklist';
import { SlipField } from './SlipField';
import { type ReportFormOptions, useReportForm } from './useReportForm';

function AmountDifferenceNote({ differenceSatang }: { differenceSatang: number }) {
  const { t } = useTranslation();
  if (differenceSatang === 0) return null;
  const key = differenceSatang < 0 ? 'shortNote' : 'excessNote';
  return (
    <Notice
      tone="warning"
      message={t(`paymentReports.form.${key}`, { amount: formatBaht(Math.abs(differenceSatang)) })}
    />
  );
}

export function ReportForm(options: ReportFormOptions) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const currentTime = useCurrentTime().getTime();
  const { values, errors, draft, submission, changeValues, ...form } = useReportForm(options);

  const { payableInvoices } = options;
  const selectedInvoices = getSelectedInvoices(values.invoiceIds, payableInvoices);
  const amountSatang = parseAmountInput(values.amountText);
  const hasLostInvoice = selectedInvoices.length < values.invoiceIds.length && !submission.isDone;
  const isDuplicate = getErrorReason(submission.error) === 'slip_already_reported';

  const footer = (
    <>
      {Object.keys(errors).length > 0 && <FieldError message={t('common.checkFields')} />}
      <ErrorNotice error={isDuplicate ? null : submission.error} />
      <Button
        label={
          amountSatang
            ? t('paymentReports.form.submitAmount', { amount: formatBaht(amountSatang) })
            : t('paymentReports.form.submit')
        }
        isLoading={submission.isBusy}
        isDisabled={!isOnline}
        onPress={form.submitReport}
      />
    </>
  );

  return (
    <HomeDetailScreen title={t('bills.reportPayment')} footer={footer}>
      <ScrollContent>
        {draft.values && !form.isEdited && (
          <Notice
            tone="info"
            message={t('paymentReports.draft.available')}
            action={{ label: t('common.continue'), onPress: form.restoreDraft }}
          />
        )}
        {form.isRestored && (
          <Notice
            tone="info"
            message={t('paymentReports.draft.restored')}
            action={{ label: t('paymentReports.draft.startOver'), onPress: form.resetForm }}
          />
        )}
        <SectionTitle title={t('paymentReports.form.invoices')} />
        {payableInvoices.length > 0 && (
          <InvoiceChecklist invoices={payableInvoices} selectedIds={values.invoiceIds} onChange={form.selectInvoices} />
        )}
        {hasLostInvoice && <Notice tone="warning" message={t('paymentReports.form.invoiceChanged')} />}
        <FieldError message={errors.invoiceIds?.message} />

        <SectionTitle title={t('paymentReports.form.transfer')} />
        <TextField
          label={t('paymentReports.form.amount')}
          prefix="฿"
          inputMode="decimal"
          value={values.amountText}
          onChangeText={(text) => changeValues({ amountText: text, isAmountFixed: true })}
          error={errors.amountText?.message}
        />
        {amountSatang !== null && selectedInvoices.length > 0 && (
          <AmountDifferenceNote differenceSatang={amountSatang - calculateOutstandingSatang(selectedInvoices)} />
        )}
        <DateTimeFields
          labels={{ date: t('paymentReports.form.date'), time: t('paymentReports.form.time') }}
          value={values.transferAt}
          minimumDate={currentTime - MAX_TRANSFER_AGE_DAYS * DAY_MS}
          maximumDate={currentTime + MINUTE_MS - 1}
          onChange={(time) => changeValues({ transferAt: time })}
          error={errors.transferAt?.message}
        />

        <SectionTitle title={t('paymentReports.form.slip')} />
        <SlipField
          slipKey={values.slipKey}
          // Android may kill the app while the camera is open, so even an unchanged form becomes a draft.
          onPickStart={() => changeValues({})}
          onChange={(key) => changeValues({ slipKey: key })}
          error={errors.slipKey?.message}
        />
      </ScrollContent>

      <DiscardGuard isEdited={form.isEdited && !submission.isDone} onDiscard={draft.discard} />
      <ConfirmationDialog
        isVisible={isDuplicate}
        icon="copy-outline"
        title={t('paymentReports.form.duplicateTitle')}
        message={t('paymentReports.form.duplicateMessage')}
        confirmLabel={t('paymentReports.form.duplicateConfirm')}
        onConfirm={form.submitDuplicate}
        onDismiss={submission.reset}
      />
    </HomeDetailScreen>
  );
}
