import { useTranslation } from 'react-i18next';

import { DetailScreen, ScrollContent } from '@/components';

import { AccountSections } from './AccountSections';
import { ProfileCard } from './ProfileCard';

/** Stands in for the Settings tab while the user has no home. */
export function AccountScreen() {
  const { t } = useTranslation();
  return (
    <DetailScreen title={t('settings.accountTitle')}>
      <ScrollContent>
        <ProfileCard />
        <AccountSections />
      </ScrollContent>
    </DetailScreen>
  );
}
