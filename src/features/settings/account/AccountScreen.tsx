import { useTranslation } from 'react-i18next';

import { DetailScreen, ScrollContent } from '@/components';

import { AccountSections } from './AccountSections';
import { ProfileCard } from './ProfileCard';
import { useAccountExit } from './useAccountExit';

/** Stands in for the Settings tab while the user has no home. */
export function AccountScreen() {
  const { t } = useTranslation();
  const exitScreen = useAccountExit();
  return (
    <DetailScreen title={t('settings.accountTitle')} onBack={exitScreen}>
      <ScrollContent>
        <ProfileCard />
        <AccountSections />
      </ScrollContent>
    </DetailScreen>
  );
}
