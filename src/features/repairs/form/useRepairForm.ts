import { CALLABLE_INPUT_SCHEMAS } from '@chaikha/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm, useWatch } from 'react-hook-form';
import type { z } from 'zod';

import { useApi } from '@/api';
import { useClientId } from '@/services';
import { useDraft, useHome } from '@/session';

import { useRepairs } from '../queries';

const repairFormSchema = CALLABLE_INPUT_SCHEMAS.createRepairRequest.omit({ unitId: true });
type RepairValues = z.infer<typeof repairFormSchema>;

export function useRepairForm() {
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

  const mutation = useMutation({
    async mutationFn(request: RepairValues) {
      const photoKeys = await Promise.all(request.photoKeys.map((key) => mediaStore.upload(key, 'repair', home.id)));
      await callFunction('createRepairRequest', { ...request, unitId: home.unitId, photoKeys });
    },
  });

  // The list shows the commit even when the response was lost.
  const repairs = useRepairs().data ?? [];
  const isSubmitted = mutation.isSuccess || repairs.some(({ id }) => id === values.repairId);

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
    submitRequest: form.handleSubmit((request) => mutation.mutate(request)),
    mutation,
    isSubmitted,
    draft,
  };
}
