import type { HomeMember, Membership } from '@chaikha/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { QueryResult } from '@/api';
import { AppText, Avatar, QueryPlaceholder, RowCard, SectionTitle, SkeletonRows, StaleDataNotice } from '@/components';
import { useDateFormatter } from '@/i18n';
import { homeSelected, useClientDispatch } from '@/store';

import { ActionRow } from '../ActionRow';

function MemberRow({ home, member }: { home: Membership; member: HomeMember }) {
  const { t } = useTranslation();
  const { formatFullDate } = useDateFormatter();
  const dispatch = useClientDispatch();
  const name = member.displayName;

  function openRemovalRequest() {
    dispatch(homeSelected(home.id));
    const text = t('settings.people.removalMessage', { name, unit: home.unitLabel });
    router.navigate({ pathname: '/office-chat', params: { text } });
  }

  const removalButton = {
    variant: 'text',
    label: t('settings.people.requestRemoval'),
    accessibilityLabel: t('settings.people.requestRemovalOf', { name }),
    onPress: openRemovalRequest,
  } as const;

  return (
    <ActionRow
      leading={<Avatar name={name} />}
      title={member.isCurrentUser ? t('settings.people.you', { name }) : name}
      subtitle={t(`memberships.role.${member.role}`)}
      detail={t('settings.people.joined', { date: formatFullDate(member.joinedAt) })}
      button={member.isCurrentUser ? undefined : removalButton}
    />
  );
}

export function HomeMembers({ home, query }: { home: Membership; query: QueryResult<HomeMember[]> }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('settings.people.title')} />
      <StaleDataNotice query={query} />
      {query.data ? (
        <>
          <RowCard>
            {query.data.map((member, index) => (
              <MemberRow key={index} home={home} member={member} />
            ))}
          </RowCard>
          <AppText variant="caption" color="muted">
            {t('settings.people.note')}
          </AppText>
        </>
      ) : (
        <QueryPlaceholder query={query} skeleton={<SkeletonRows rowCount={2} leadingSize={44} />} />
      )}
    </>
  );
}
