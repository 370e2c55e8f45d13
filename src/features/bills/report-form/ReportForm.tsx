import {
  calculateOutstandingSatang,
  DAY_MS,
  formatBaht,
  type Invoice,
  MAX_TRANSFER_AGE_DAYS,
  MINUTE_MS,
  parseAmountInput,
} from '@chaikha/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useController, useForm } from 'react-hook-form';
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
  useToast,
} from '@/components';
import { useCurrentTime } from '@/i18n';
import { HomeDetailScreen, useDraft } from '@/session';

import { InvoiceChecklist } from '../InvoiceChecklist';
import { createReportSchema, getAmountText, getSelectedInvoices, type ReportValues } from './report-values';
import { SlipField } from './SlipField';
import { useReportSubmission } from './useReportSubmission';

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

interface ReportFormProps {
  /** Distinguishes the drafts of different entry points. */
  draftName: string;
  initialValues: ReportValues;
  payableInvoices: Invoice[];
}

export function ReportForm({ draftName, initialValues, payableInvoices }: ReportFormProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const currentTime = useCurrentTime().getTime();
  const { showSuccess } = useToast();
  const draft = useDraft<ReportValues>(draftName);

  const form = useForm({
    resolver: zodResolver(createReportSchema(payableInvoices, t)),
    defaultValues: draft.values ?? initialValues,
  });
  const invoiceIds = useController({ control: form.control, name: 'invoiceIds' });
  const amountText = useController({ control: form.control, name: 'amountText' });
  const transferAt = useController({ control: form.control, name: 'transferAt' });
  const slipKey = useController({ control: form.control, name: 'slipKey' });
  const { mutation, isSubmitted } = useReportSubmission();

  const selectedInvoices = getSelectedInvoices(invoiceIds.field.value, payableInvoices);
  const shownAmountText = getAmountText(amountText.field.value, selectedInvoices);
  const amountSatang = parseAmountInput(shownAmountText);
  const isDuplicate = getErrorReason(mutation.error) === 'slip_already_reported';

  function changeValues(change: Partial<ReportValues>) {
    const values = { ...form.getValues(), ...change };
    form.reset(values, { keepIsSubmitted: true, keepErrors: true });
    draft.save(values, values.slipKey ? [values.slipKey] : []);
    if (form.formState.isSubmitted) void form.trigger();
  }

  const finishReport = useEffectEvent(() => {
    draft.discard();
    showSuccess(t('paymentReports.form.submitted'));
    router.dismissTo('/bills');
    router.push('/payment-reports');
  });
  useEffect(() => {
    if (isSubmitted) finishReport();
  }, [isSubmitted]);

  const footer = (
    <>
      {Object.keys(form.formState.errors).length > 0 && <FieldError message={t('common.checkFields')} />}
      <ErrorNotice error={isDuplicate ? null : mutation.error} />
      <Button
        label={
          amountSatang
            ? t('paymentReports.form.submitAmount', { amount: formatBaht(amountSatang) })
            : t('paymentReports.form.submit')
        }
        isLoading={mutation.isPending || isSubmitted}
        isDisabled={!isOnline}
        onPress={form.handleSubmit((submission) => mutation.mutate(submission))}
      />
    </>
  );

  return (
    <HomeDetailScreen title={t('bills.reportPayment')} footer={footer}>
      <ScrollContent>
        <SectionTitle title={t('paymentReports.form.invoices')} />
        {payableInvoices.length > 0 ? (
          <InvoiceChecklist
            invoices={payableInvoices}
            selectedIds={invoiceIds.field.value}
            onChange={(ids) => changeValues({ invoiceIds: ids })}
          />
        ) : (
          <Notice tone="info" message={t('paymentReports.form.nothingDueMessage')} />
        )}
        <FieldError message={invoiceIds.fieldState.error?.message} />

        <SectionTitle title={t('paymentReports.form.transfer')} />
        <TextField
          label={t('paymentReports.form.amount')}
          prefix="฿"
          inputMode="decimal"
          value={shownAmountText}
          onChangeText={(text) => changeValues({ amountText: text })}
          error={amountText.fieldState.error?.message}
        />
        {amountSatang !== null && selectedInvoices.length > 0 && (
          <AmountDifferenceNote differenceSatang={amountSatang - calculateOutstandingSatang(selectedInvoices)} />
        )}
        <DateTimeFields
          labels={{ date: t('paymentReports.form.date'), time: t('paymentReports.form.time') }}
          value={transferAt.field.value}
          minimumDate={currentTime - MAX_TRANSFER_AGE_DAYS * DAY_MS}
          maximumDate={currentTime + MINUTE_MS - 1}
          onChange={(time) => changeValues({ transferAt: time })}
          error={transferAt.fieldState.error?.message}
        />

        <SectionTitle title={t('paymentReports.form.slip')} />
        <SlipField
          slipKey={slipKey.field.value}
          onChange={(key) => changeValues({ slipKey: key })}
          error={slipKey.fieldState.error?.message}
        />
      </ScrollContent>

      <DiscardGuard isEdited={draft.values !== undefined && !isSubmitted} onDiscard={draft.discard} />
      <ConfirmationDialog
        isVisible={isDuplicate}
        icon="copy-outline"
        title={t('paymentReports.form.duplicateTitle')}
        message={t('paymentReports.form.duplicateMessage')}
        confirmLabel={t('paymentReports.form.duplicateConfirm')}
        onConfirm={form.handleSubmit((submission) => mutation.mutate({ ...submission, isDuplicateConfirmed: true }))}
        onDismiss={mutation.reset}
      />
    </HomeDetailScreen>
  );
}
