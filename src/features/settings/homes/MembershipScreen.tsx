import type { Membership } from '@chaikha/domain';
import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApi, useIsOnline } from '@/api';
import {
  ConfirmationDialog,
  DetailScreen,
  ErrorNotice,
  goBack,
  GoneState,
  ListRow,
  RowCard,
  ScrollContent,
  useToast,
} from '@/components';
import { useHome, useSession } from '@/session';

import { useHomeMembers } from '../queries';
import { HomeMembers } from './HomeMembers';
import { HomeRow } from './HomeRow';

function useLeaveRequest() {
  const { t } = useTranslation();
  const { callFunction } = useApi();
  const { showSuccess } = useToast();
  return useMutation({
    mutationFn: ({ home }: { home: Membership; wasSelected: boolean }) =>
      callFunction('deleteMembership', { membershipId: home.id }),
    onSuccess: (_result, { home }) => showSuccess(t('settings.leave.done', { unit: home.unitLabel })),
  });
}

function MembershipDetails({ home, leaving }: { home: Membership; leaving: ReturnType<typeof useLeaveRequest> }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const selectedHome = useHome();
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
      <ConfirmationDialog
        isVisible={isConfirming}
        icon="log-out-outline"
        title={t('settings.leave.title', { unit: home.unitLabel })}
        message={t('settings.leave.message')}
        confirmLabel={t('settings.leave.confirm')}
        cancelLabel={t('settings.leave.cancel')}
        isDestructive
        isLoading={leaving.isPending || leaving.isSuccess}
        onConfirm={() => leaving.mutate({ home, wasSelected: home.id === selectedHome.id })}
        onDismiss={() => setIsConfirming(false)}
      >
        <ErrorNotice error={leaving.error} />
      </ConfirmationDialog>
    </DetailScreen>
  );
}

export function MembershipScreen() {
  const { t } = useTranslation();
  const { membershipId } = useLocalSearchParams<{ membershipId: string }>();
  const home = useSession().memberships.find(({ id }) => id === membershipId);
  const leaving = useLeaveRequest();

  // Follows the membership rather than the response, which can be lost. The layout closes the selected home's screens.
  const shouldClose = !home && leaving.variables?.wasSelected === false;
  useEffect(() => {
    if (shouldClose) goBack();
  }, [shouldClose]);

  if (home) return <MembershipDetails home={home} leaving={leaving} />;
  return (
    <DetailScreen title={t('settings.homes.detailTitle')}>
      <ScrollContent>{leaving.isIdle && <GoneState />}</ScrollContent>
    </DetailScreen>
  );
}
