import { emailSchema } from '@chaikha/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { isTransientError, useIsOnline } from '@/api';
import { Button, DetailScreen, ErrorNotice, FormIntro, ScrollContent, TextField } from '@/components';

import { useSignInCodeRequest } from './sign-in';

const resolver = zodResolver(z.object({ email: emailSchema }));

export function EmailStep({ initialEmail }: { initialEmail: string }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const codeRequest = useSignInCodeRequest();
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { email: initialEmail } });
  const { field, fieldState } = useController({ control, name: 'email' });

  const submitEmail = handleSubmit(({ email }) => codeRequest.mutate(email));
  const footer = (
    <Button
      label={isTransientError(codeRequest.error) ? t('common.retry') : t('auth.email.send')}
      isLoading={codeRequest.isPending}
      isDisabled={!isOnline}
      onPress={submitEmail}
    />
  );

  return (
    <DetailScreen title={t('auth.signIn')} onBack={() => router.dismissTo('/welcome')} footer={footer}>
      <ScrollContent>
        <FormIntro icon="mail-outline" title={t('auth.email.title')} message={t('auth.email.message')} />
        <TextField
          label={t('auth.email.label')}
          value={field.value}
          onChangeText={field.onChange}
          error={fieldState.error && t('auth.email.invalid')}
          autoFocus
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          inputMode="email"
          enterKeyHint="send"
          onSubmitEditing={() => !codeRequest.isPending && submitEmail()}
        />
        <ErrorNotice error={codeRequest.error} />
        <Button variant="text" label={t('privacy.title')} onPress={() => router.navigate('/privacy')} />
      </ScrollContent>
    </DetailScreen>
  );
}
