import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api';
import { Button, DetailScreen, FormIntro, ListRow, RowCard, ScrollContent } from '@/components';
import { SignOutDialog, useSession } from '@/session';

import { DisplayNameField, useDisplayNameForm } from './DisplayNameField';

export function CreateProfileScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { user } = useSession();
  const form = useDisplayNameForm();
  const [isSigningOut, setIsSigningOut] = useState(false);

  return (
    <DetailScreen
      title={t('auth.profile.screenTitle')}
      subtitle={t('auth.signedInAs', { email: user.email })}
      onBack={() => setIsSigningOut(true)}
      footer={
        <Button
          label={t('common.continue')}
          isLoading={form.submission.isBusy}
          isDisabled={!isOnline}
          onPress={form.submitName}
        />
      }
    >
      <ScrollContent>
        <FormIntro icon="person-outline" title={t('auth.profile.title')} message={t('auth.profile.message')} />
        <DisplayNameField form={form} />
        <RowCard>
          <ListRow
            icon="shield-checkmark-outline"
            title={t('privacy.title')}
            subtitle={t('auth.profile.privacySummary')}
            onPress={() => router.navigate('/privacy')}
          />
        </RowCard>
      </ScrollContent>
      <SignOutDialog isVisible={isSigningOut} onDismiss={() => setIsSigningOut(false)} />
    </DetailScreen>
  );
}
