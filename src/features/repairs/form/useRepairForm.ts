import { CALLABLE_INPUT_SCHEMAS } from '@chaikha/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { useApi } from '@/api';
import { useSubmission } from '@/components';
import { useClientId } from '@/services';
import { useDraft, useHome } from '@/session';

import { useRepairs } from '../queries';

const repairFormSchema = CALLABLE_INPUT_SCHEMAS.createRepairRequest.omit({ unitId: true });
type RepairValues = z.infer<typeof repairFormSchema>;

export function useRepairForm() {
  const { t } = useTranslation();
  const home = useHome();
  const { callFunction, mediaStore } = useApi();
  const draft = useDraft<RepairValues>('repair');
  const newRepairId = useClientId();

  const form = useForm({
    resolver: zodResolver(repairFormSchema),
    // The draft keeps `repairId`, so that a retry after a restart creates no second request.
    defaultValues: draft.values ?? { repairId: newRepairId, location: 'home', description: '', photoKeys: [] },
  });
  const values = useWatch({ control: form.control, compute: (currentValues) => currentValues });

  const repairs = useRepairs().data ?? [];
  const submission = useSubmission({
    async sendRequest(request: RepairValues) {
      const photoKeys = await Promise.all(request.photoKeys.map((key) => mediaStore.upload(key, 'repair', home.id)));
      await callFunction('createRepairRequest', { ...request, unitId: home.unitId, photoKeys });
    },
    isCommitted: repairs.some(({ id }) => id === values.repairId),
    successMessage: t('repairs.form.submitted'),
    onDone() {
      draft.discard();
      router.replace({ pathname: '/repairs/[repairId]', params: { repairId: values.repairId } });
    },
  });

  function changeValues(change: Partial<RepairValues>) {
    const nextValues = { ...form.getValues(), ...change };
    form.reset(nextValues, { keepIsSubmitted: true, keepErrors: true });
    draft.save(nextValues, nextValues.photoKeys);
    if (form.formState.isSubmitted) void form.trigger();
  }

  return {
    values,
    errors: form.formState.errors,
    changeValues,
    submitRequest: form.handleSubmit(submission.submit),
    submission,
    draft,
  };
}
