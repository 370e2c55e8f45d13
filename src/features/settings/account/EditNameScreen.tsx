import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api';
import { AppText, Button, DetailScreen, DiscardGuard, ScrollContent, useToast } from '@/components';
import { DisplayNameField, useDisplayNameForm } from '@/features/auth';

import { useAccountExit } from './useAccountExit';

export function EditNameScreen() {
  const { t } = useTranslation();
  const exitScreen = useAccountExit();
  const { showSuccess } = useToast();
  const isOnline = useIsOnline();
  const form = useDisplayNameForm();
  const { isPending, isSuccess } = form.saving;

  const handleSaved = useEffectEvent(() => {
    showSuccess(t('settings.profile.saved'));
    exitScreen();
  });
  useEffect(() => {
    if (isSuccess) handleSaved();
  }, [isSuccess]);

  return (
    <DetailScreen
      title={t('settings.profile.editName')}
      onBack={exitScreen}
      footer={<Button label={t('common.save')} isLoading={isPending} isDisabled={!isOnline} onPress={form.submit} />}
    >
      <ScrollContent>
        <DisplayNameField form={form} />
        <AppText variant="caption" color="muted">
          {t('settings.profile.hint')}
        </AppText>
      </ScrollContent>
      <DiscardGuard isEdited={form.fieldState.isDirty && !isSuccess} />
    </DetailScreen>
  );
}
