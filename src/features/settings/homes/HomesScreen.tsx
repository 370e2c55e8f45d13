import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AppText, Button, DetailScreen, RowCard, ScrollContent } from '@/components';
import { useSession } from '@/session';

import { HomeRow } from './HomeRow';

export function HomesScreen() {
  const { t } = useTranslation();
  const { memberships } = useSession();
  return (
    <DetailScreen title={t('settings.homes.title')}>
      <ScrollContent>
        <AppText color="muted">{t('settings.homes.intro')}</AppText>
        <RowCard>
          {memberships.map((home) => (
            <HomeRow
              key={home.id}
              home={home}
              onPress={() => router.navigate({ pathname: '/homes/[membershipId]', params: { membershipId: home.id } })}
            />
          ))}
        </RowCard>
        <Button
          variant="secondary"
          icon="add"
          label={t('memberships.switcher.add')}
          onPress={() => router.navigate('/join-home')}
        />
      </ScrollContent>
    </DetailScreen>
  );
}
