import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { DetailScreen, EmptyState, ScrollContent } from '@/components';
import { useClientSelector } from '@/store';

export function NotFoundScreen() {
  const { t } = useTranslation();
  const isSignedIn = useClientSelector((state) => state.session.identity !== null);
  const openStartScreen = () => router.dismissTo(isSignedIn ? '/' : '/welcome');

  return (
    <DetailScreen title={t('common.appName')} onBack={openStartScreen}>
      <ScrollContent>
        <EmptyState
          icon="compass-outline"
          title={t('common.notFound.title')}
          message={t('common.notFound.message')}
          action={{ label: t('common.notFound.action'), onPress: openStartScreen }}
        />
      </ScrollContent>
    </DetailScreen>
  );
}
