import type { Membership } from '@chaikha/domain';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApi, useIsOnline } from '@/api';
import { DetailScreen, goBack, GoneState, ListRow, RequestDialog, RowCard, ScrollContent } from '@/components';
import { useHome, useSession } from '@/session';

import { useHomeMembers } from '../queries';
import { HomeMembers } from './HomeMembers';
import { HomeRow } from './HomeRow';

function MembershipDetails({ home, onLeave }: { home: Membership; onLeave(): Promise<void> }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const membersQuery = useHomeMembers(home.unitId);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <DetailScreen title={t('settings.homes.detailTitle')} updatedAt={membersQuery.updatedAt}>
      <ScrollContent>
        <RowCard>
          <HomeRow home={home} />
        </RowCard>
        <HomeMembers home={home} query={membersQuery} />
        <RowCard>
          <ListRow
            icon="log-out-outline"
            tone="error"
            title={t('settings.leave.action')}
            trailing={null}
            isDisabled={!isOnline}
            onPress={() => setIsConfirming(true)}
          />
        </RowCard>
      </ScrollContent>
      {isConfirming && (
        <RequestDialog
          icon="log-out-outline"
          title={t('settings.leave.title', { unit: home.unitLabel })}
          message={t('settings.leave.message')}
          confirmLabel={t('settings.leave.confirm')}
          cancelLabel={t('settings.leave.cancel')}
          successMessage={t('settings.leave.done', { unit: home.unitLabel })}
          sendRequest={onLeave}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </DetailScreen>
  );
}

export function MembershipScreen() {
  const { t } = useTranslation();
  const { membershipId } = useLocalSearchParams<{ membershipId: string }>();
  const home = useSession().memberships.find(({ id }) => id === membershipId);
  const selectedHome = useHome();
  const { callFunction } = useApi();
  const [leaveRequest, setLeaveRequest] = useState<{ wasSelected: boolean } | null>(null);

  function leaveHome() {
    setLeaveRequest({ wasSelected: membershipId === selectedHome.id });
    return callFunction('deleteMembership', { membershipId });
  }

  // Follows the membership rather than the response, which can be lost. The layout closes the selected home's screens.
  const shouldClose = !home && leaveRequest?.wasSelected === false;
  useEffect(() => {
    if (shouldClose) goBack();
  }, [shouldClose]);

  if (home) return <MembershipDetails home={home} onLeave={leaveHome} />;
  return (
    <DetailScreen title={t('settings.homes.detailTitle')}>
      <ScrollContent>{!leaveRequest && <GoneState />}</ScrollContent>
    </DetailScreen>
  );
}
