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
import { useEffect, useEffectEvent, useState } from 'react';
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
import { HomeDetailScreen } from '@/session';

import { getSelectedInvoices } from '../invoice-selection';
import { InvoiceChecklist } from '../InvoiceChecklist';
import { createReportSchema, formatAmountDue, type ReportValues } from './report-values';
import { SlipField } from './SlipField';
import { useReportDraft } from './useReportDraft';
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
  initialValues: ReportValues;
  /** Whether the home's draft replaces `initialValues`; otherwise the form only offers it. */
  shouldRestoreDraft: boolean;
  payableInvoices: Invoice[];
}

export function ReportForm({ initialValues, shouldRestoreDraft, payableInvoices }: ReportFormProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const currentTime = useCurrentTime().getTime();
  const { showSuccess } = useToast();
  const draft = useReportDraft();
  const [isRestored, setIsRestored] = useState(shouldRestoreDraft && draft.values !== undefined);
  const [isEdited, setIsEdited] = useState(isRestored);

  const form = useForm({
    resolver: zodResolver(createReportSchema(payableInvoices, t)),
    defaultValues: (shouldRestoreDraft && draft.values) || initialValues,
  });
  const invoiceIds = useController({ control: form.control, name: 'invoiceIds' });
  const amountText = useController({ control: form.control, name: 'amountText' });
  const transferAt = useController({ control: form.control, name: 'transferAt' });
  const slipKey = useController({ control: form.control, name: 'slipKey' });
  const { mutation, isSubmitted } = useReportSubmission();

  const selectedInvoices = getSelectedInvoices(invoiceIds.field.value, payableInvoices);
  const amountSatang = parseAmountInput(amountText.field.value);
  const hasLostInvoice = selectedInvoices.length < invoiceIds.field.value.length && !isSubmitted;
  const isDuplicate = getErrorReason(mutation.error) === 'slip_already_reported';

  function changeValues(change: Partial<ReportValues>) {
    const values = { ...form.getValues(), ...change };
    form.reset(values, { keepIsSubmitted: true, keepErrors: true });
    draft.save(values);
    setIsEdited(true);
    if (mutation.isError) mutation.reset();
    if (form.formState.isSubmitted) void form.trigger();
  }

  function selectInvoices(ids: string[]) {
    const invoices = getSelectedInvoices(ids, payableInvoices);
    changeValues({
      invoiceIds: invoices.map(({ id }) => id),
      ...(!form.getValues('isAmountFixed') && { amountText: formatAmountDue(invoices) }),
    });
  }

  function restoreDraft() {
    form.reset(draft.values);
    setIsRestored(true);
    setIsEdited(true);
  }

  function startOver() {
    draft.discard();
    form.reset(initialValues);
    setIsRestored(false);
    setIsEdited(false);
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
        {draft.values && !isEdited && (
          <Notice
            tone="info"
            message={t('paymentReports.draft.available')}
            action={{ label: t('common.continue'), onPress: restoreDraft }}
          />
        )}
        {isRestored && (
          <Notice
            tone="info"
            message={t('paymentReports.draft.restored')}
            action={{ label: t('paymentReports.draft.startOver'), onPress: startOver }}
          />
        )}
        <SectionTitle title={t('paymentReports.form.invoices')} />
        {payableInvoices.length > 0 && (
          <InvoiceChecklist invoices={payableInvoices} selectedIds={invoiceIds.field.value} onChange={selectInvoices} />
        )}
        {hasLostInvoice && <Notice tone="warning" message={t('paymentReports.form.invoiceChanged')} />}
        <FieldError message={invoiceIds.fieldState.error?.message} />

        <SectionTitle title={t('paymentReports.form.transfer')} />
        <TextField
          label={t('paymentReports.form.amount')}
          prefix="฿"
          inputMode="decimal"
          value={amountText.field.value}
          onChangeText={(text) => changeValues({ amountText: text, isAmountFixed: true })}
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
          // Android may kill the app while the camera is open, so even an unchanged form becomes a draft.
          onPickStart={() => changeValues({})}
          onChange={(key) => changeValues({ slipKey: key })}
          error={slipKey.fieldState.error?.message}
        />
      </ScrollContent>

      <DiscardGuard isEdited={isEdited && !isSubmitted} onDiscard={draft.discard} />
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
