import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api';
import { AppText, Button, DetailScreen, DiscardGuard, ScrollContent } from '@/components';
import { DisplayNameField, useDisplayNameForm } from '@/features/auth';

import { useAccountExit } from './useAccountExit';

export function EditNameScreen() {
  const { t } = useTranslation();
  const exitScreen = useAccountExit();
  const isOnline = useIsOnline();
  const form = useDisplayNameForm({ successMessage: t('settings.profile.saved'), onDone: exitScreen });
  const { isBusy, isDone } = form.submission;

  return (
    <DetailScreen
      title={t('settings.profile.editName')}
      onBack={exitScreen}
      footer={<Button label={t('common.save')} isLoading={isBusy} isDisabled={!isOnline} onPress={form.submitName} />}
    >
      <ScrollContent>
        <DisplayNameField form={form} />
        <AppText variant="caption" color="muted">
          {t('settings.profile.hint')}
        </AppText>
      </ScrollContent>
      <DiscardGuard isEdited={form.fieldState.isDirty && !isDone} />
    </DetailScreen>
  );
}
