import type { Locale } from '@chaikha/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, ListRow, RowCard } from '@/components';
import { useServices } from '@/services';
import { SignOutDialog } from '@/session';
import { type Appearance, preferencesChanged, useClientDispatch, useClientSelector } from '@/store';

import { PreferenceRow } from './PreferenceRow';

/** The settings that a user has with or without a home. */
export function AccountSections() {
  const { t } = useTranslation();
  const { device } = useServices();
  const dispatch = useClientDispatch();
  const preferences = useClientSelector((state) => state.preferences);
  const [isSigningOut, setIsSigningOut] = useState(false);

  return (
    <>
      <RowCard>
        <PreferenceRow<Locale | null>
          icon="language-outline"
          title={t('settings.language.title')}
          options={[
            { value: null, label: t('settings.sameAsPhone') },
            { value: 'th', label: t('settings.language.th') },
            { value: 'en', label: t('settings.language.en') },
          ]}
          selectedValue={preferences.locale}
          onSelect={(locale) => dispatch(preferencesChanged({ locale }))}
        />
        <PreferenceRow<Appearance>
          icon="moon-outline"
          title={t('settings.appearance.title')}
          options={[
            { value: 'system', label: t('settings.sameAsPhone') },
            { value: 'light', label: t('settings.appearance.light') },
            { value: 'dark', label: t('settings.appearance.dark') },
          ]}
          selectedValue={preferences.appearance}
          onSelect={(appearance) => dispatch(preferencesChanged({ appearance }))}
        />
      </RowCard>
      <RowCard>
        <ListRow
          icon="shield-checkmark-outline"
          title={t('privacy.title')}
          onPress={() => router.navigate('/privacy')}
        />
        <ListRow
          icon="log-out-outline"
          title={t('auth.signOut.action')}
          trailing={null}
          onPress={() => setIsSigningOut(true)}
        />
        <ListRow
          icon="trash-outline"
          tone="error"
          title={t('settings.deletion.title')}
          onPress={() => router.navigate('/delete-account')}
        />
      </RowCard>
      <AppText selectable variant="caption" color="muted" align="center">
        {t('settings.version', { version: device.appVersion })}
      </AppText>
      <SignOutDialog isVisible={isSigningOut} onDismiss={() => setIsSigningOut(false)} />
    </>
  );
}
