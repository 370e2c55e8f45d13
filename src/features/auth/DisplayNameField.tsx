import { isBlankText, MAX_DISPLAY_NAME_LENGTH, normalizeDisplayName } from '@chaikha/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useIsOnline } from '@/api';
import { ErrorNotice, type SubmissionOptions, TextField, useSubmission } from '@/components';
import { useSession, useUserUpdater } from '@/session';

const displayNameSchema = z
  .string()
  .transform(normalizeDisplayName)
  .pipe(
    z
      .string()
      .max(MAX_DISPLAY_NAME_LENGTH)
      .refine((name) => !isBlankText(name)),
  );
const resolver = zodResolver(z.object({ displayName: displayNameSchema }));

export function useDisplayNameForm(options?: Pick<SubmissionOptions<unknown, void>, 'successMessage' | 'onDone'>) {
  const { user } = useSession();
  const updateUser = useUserUpdater();
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { displayName: user.displayName } });
  const { field, fieldState } = useController({ control, name: 'displayName' });
  const submission = useSubmission({ ...options, sendRequest: updateUser });

  return { field, fieldState, submission, submitName: handleSubmit(submission.submit) };
}

export function DisplayNameField({ form }: { form: ReturnType<typeof useDisplayNameForm> }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { error } = form.fieldState;
  const message = t(error?.type === 'too_big' ? 'auth.profile.tooLong' : 'auth.profile.empty', {
    limit: MAX_DISPLAY_NAME_LENGTH,
  });

  return (
    <>
      <TextField
        label={t('auth.profile.label')}
        value={form.field.value}
        onChangeText={form.field.onChange}
        error={error && message}
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => isOnline && form.submitName()}
      />
      <ErrorNotice error={form.submission.error} />
    </>
  );
}
