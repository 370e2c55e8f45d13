import type { Invoice } from '@chaikha/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getSelectedInvoices } from '../invoice-selection';
import { createReportSchema, formatAmountDue, type ReportValues } from './report-values';
import { useReportDraft } from './useReportDraft';
import { useReportSubmission } from './useReportSubmission';

export interface ReportFormOptions {
  initialValues: ReportValues;
  /** Whether the home's draft replaces `initialValues`; otherwise the form only offers it. */
  shouldRestoreDraft: boolean;
  payableInvoices: Invoice[];
}

export function useReportForm({ initialValues, shouldRestoreDraft, payableInvoices }: ReportFormOptions) {
  const { t } = useTranslation();
  const draft = useReportDraft();
  const submission = useReportSubmission(draft.discard);
  const [isRestored, setIsRestored] = useState(shouldRestoreDraft && draft.values !== undefined);
  const [isEdited, setIsEdited] = useState(isRestored);

  const form = useForm({
    resolver: zodResolver(createReportSchema(payableInvoices, t)),
    defaultValues: (shouldRestoreDraft && draft.values) || initialValues,
  });
  const values = useWatch({ control: form.control, compute: (currentValues) => currentValues });

  function changeValues(change: Partial<ReportValues>) {
    const nextValues = { ...form.getValues(), ...change };
    form.reset(nextValues, { keepIsSubmitted: true, keepErrors: true });
    draft.save(nextValues);
    setIsEdited(true);
    if (submission.error) submission.reset();
    if (form.formState.isSubmitted) void form.trigger();
  }

  function selectInvoices(ids: string[]) {
    const invoices = getSelectedInvoices(ids, payableInvoices);
    changeValues({
      invoiceIds: invoices.map(({ id }) => id),
      ...(!values.isAmountFixed && { amountText: formatAmountDue(invoices) }),
    });
  }

  function restoreDraft() {
    form.reset(draft.values);
    setIsRestored(true);
    setIsEdited(true);
  }

  function resetForm() {
    draft.discard();
    form.reset(initialValues);
    setIsRestored(false);
    setIsEdited(false);
  }

  return {
    values,
    errors: form.formState.errors,
    isEdited,
    isRestored,
    draft,
    submission,
    changeValues,
    selectInvoices,
    restoreDraft,
    resetForm,
    submitReport: form.handleSubmit(submission.submit),
    submitDuplicate: form.handleSubmit((input) => submission.submit({ ...input, isDuplicateConfirmed: true })),
  };
}
