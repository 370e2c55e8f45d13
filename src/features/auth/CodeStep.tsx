import { normalizeTypedText, SIGN_IN_CODE_LENGTH, SIGN_IN_RESEND_SECONDS } from '@chaikha/domain';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isTransientError, useIsOnline } from '@/api';
import {
  AppText,
  Button,
  CodeInput,
  DetailScreen,
  ErrorNotice,
  FormIntro,
  Notice,
  ScrollContent,
  useToast,
} from '@/components';

import { useSignInCodeRequest, useSignInCodeVerification } from './sign-in';

function ResendButton({
  requestedAt,
  isLoading,
  onPress,
}: {
  requestedAt: number;
  isLoading: boolean;
  onPress(): void;
}) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [currentTime, setCurrentTime] = useState(Date.now);
  const seconds = SIGN_IN_RESEND_SECONDS - Math.floor(Math.max(0, currentTime - requestedAt) / 1000);
  const isWaiting = seconds > 0;

  useEffect(() => {
    if (!isWaiting) return;
    const timer = setInterval(() => setCurrentTime(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isWaiting]);

  return (
    <Button
      variant="text"
      label={isWaiting ? t('auth.code.resendIn', { seconds }) : t('auth.code.resend')}
      isLoading={isLoading}
      isDisabled={isWaiting || !isOnline}
      onPress={onPress}
    />
  );
}

export function CodeStep({ email, requestedAt, onBack }: { email: string; requestedAt: number; onBack(): void }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { showSuccess } = useToast();
  const codeRequest = useSignInCodeRequest();
  const verification = useSignInCodeVerification(email);
  const [code, setCode] = useState('');
  const [isIncomplete, setIsIncomplete] = useState(false);
  const isBusy = verification.isPending || verification.isSuccess;

  function submitCode(signInCode: string) {
    if (signInCode.length === SIGN_IN_CODE_LENGTH) verification.mutate(signInCode);
    else setIsIncomplete(true);
  }

  function handleChangeText(text: string) {
    const digits = normalizeTypedText(text).replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
    if (isBusy || digits === code) return;
    setCode(digits);
    setIsIncomplete(false);
    verification.reset();
    if (digits.length === SIGN_IN_CODE_LENGTH) submitCode(digits);
  }

  function handleCodeResent() {
    handleChangeText('');
    showSuccess(t('auth.code.resent'));
  }

  const footer = (
    <Button
      label={isTransientError(verification.error) ? t('common.retry') : t('auth.signIn')}
      isLoading={isBusy}
      isDisabled={!isOnline}
      onPress={() => submitCode(code)}
    />
  );

  return (
    <DetailScreen title={t('auth.signIn')} onBack={onBack} footer={footer}>
      <ScrollContent>
        <FormIntro icon="mail-open-outline" title={t('auth.code.title')} message={t('auth.code.message', { email })} />
        <CodeInput
          label={t('auth.code.label')}
          length={SIGN_IN_CODE_LENGTH}
          value={code}
          onChangeText={handleChangeText}
          isInvalid={isIncomplete || (verification.isError && !isTransientError(verification.error))}
          keyboardType="number-pad"
          autoComplete="one-time-code"
        />
        {isIncomplete && <Notice tone="error" message={t('auth.code.incomplete')} />}
        <ErrorNotice error={codeRequest.error ?? verification.error} />
        <AppText variant="caption" color="muted" align="center">
          {t('auth.code.spamHint')}
        </AppText>
        <ResendButton
          requestedAt={requestedAt}
          isLoading={codeRequest.isPending}
          onPress={() => codeRequest.mutate(email, { onSuccess: handleCodeResent })}
        />
      </ScrollContent>
    </DetailScreen>
  );
}
