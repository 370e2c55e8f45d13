import { INVITE_CODE_LENGTH } from '@chaikha/domain';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { isTransientError, useIsOnline } from '@/api';
import {
  Button,
  CodeInput,
  ConfirmationDialog,
  DetailScreen,
  FormIntro,
  goBack,
  IconButton,
  ScrollContent,
  useToast,
} from '@/components';
import { useSession } from '@/session';
import { homeSelected, useClientDispatch } from '@/store';

import { InviteErrorNotice } from './InviteErrorNotice';
import { useInviteCodeForm } from './useInviteCodeForm';

// Both show Latin letters even when the phone's keyboard is set to Thai.
const LATIN_KEYBOARD = Platform.OS === 'android' ? 'visible-password' : 'ascii-capable';

/** Opens a home as soon as its membership arrives, which happens even when the response to the request was lost. */
function useNewHomeEntry() {
  const { t } = useTranslation();
  const { memberships } = useSession();
  const { showSuccess } = useToast();
  const dispatch = useClientDispatch();
  const [initialMemberships] = useState(memberships);
  const newHomeId = memberships.find(({ id }) => !initialMemberships.some((initial) => initial.id === id))?.id;

  const openHome = useEffectEvent((membershipId: string) => {
    dispatch(homeSelected(membershipId));
    showSuccess(t('memberships.join.joined'));
    router.dismissTo('/');
  });
  useEffect(() => {
    if (newHomeId) openHome(newHomeId);
  }, [newHomeId]);
}

export function JoinHomeScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { user, selectedHome } = useSession();
  const form = useInviteCodeForm();
  const [isHelpVisible, setIsHelpVisible] = useState(false);
  useNewHomeEntry();

  const accountButton = (
    <IconButton
      icon="person-outline"
      variant="onHeader"
      accessibilityLabel={t('memberships.join.account')}
      onPress={() => router.navigate('/account')}
    />
  );
  const footer = (
    <>
      <Button
        label={t('memberships.join.submit')}
        isLoading={form.isSubmitting}
        isDisabled={!isOnline}
        onPress={form.submitCode}
      />
      <Button variant="text" label={t('memberships.join.noCode')} onPress={() => setIsHelpVisible(true)} />
    </>
  );

  return (
    <DetailScreen
      title={t('memberships.join.screenTitle')}
      subtitle={t('auth.signedInAs', { email: user.email })}
      onBack={selectedHome ? goBack : null}
      headerAction={!selectedHome && accountButton}
      footer={footer}
    >
      <ScrollContent>
        <FormIntro icon="key-outline" title={t('memberships.join.title')} message={t('memberships.join.message')} />
        <CodeInput
          label={t('memberships.join.label')}
          length={INVITE_CODE_LENGTH}
          value={form.code}
          onChangeText={form.changeCode}
          onSubmitEditing={form.submitCode}
          isInvalid={form.error !== null && !isTransientError(form.error)}
          keyboardType={LATIN_KEYBOARD}
          autoComplete="off"
        />
        {form.error && <InviteErrorNotice error={form.error} submittedAt={form.submittedAt} />}
      </ScrollContent>
      <ConfirmationDialog
        isVisible={isHelpVisible}
        icon="business-outline"
        title={t('memberships.join.noCodeTitle')}
        message={t('memberships.join.noCodeMessage')}
        confirmLabel={t('common.ok')}
        cancelLabel={null}
        onConfirm={() => setIsHelpVisible(false)}
        onDismiss={() => setIsHelpVisible(false)}
      />
    </DetailScreen>
  );
}
