import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '@/api';
import {
  AppText,
  Button,
  Card,
  ChoiceRow,
  ConfirmationDialog,
  DetailScreen,
  ErrorNotice,
  IconLine,
  Notice,
  RowCard,
  ScrollContent,
} from '@/components';
import { useSession } from '@/session';
import { spacing } from '@/theme';

import { useAccountDeletion } from './useAccountDeletion';
import { useAccountExit } from './useAccountExit';

const OUTCOME_ICONS = {
  deleted: { name: 'close-circle', color: 'error' },
  kept: { name: 'checkmark-circle', color: 'success' },
} as const;

function OutcomeCard({ outcome, lines }: { outcome: keyof typeof OUTCOME_ICONS; lines: string[] }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="section">
        {t(`settings.deletion.${outcome}Title`)}
      </AppText>
      {lines.map((line) => (
        <IconLine key={line} icon={OUTCOME_ICONS[outcome]}>
          <AppText>{line}</AppText>
        </IconLine>
      ))}
    </Card>
  );
}

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { user } = useSession();
  const isOnline = useIsOnline();
  const exitScreen = useAccountExit();
  const deletion = useAccountDeletion();
  const [shouldDeleteContent, setShouldDeleteContent] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteAccount() {
    setIsConfirming(false);
    deletion.mutate(shouldDeleteContent);
  }

  const footer = (
    <>
      <ErrorNotice error={deletion.error} />
      <Button
        variant="destructive"
        label={t('settings.deletion.title')}
        isLoading={deletion.isPending}
        isDisabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
    </>
  );

  return (
    <DetailScreen title={t('settings.deletion.title')} subtitle={user.email} onBack={exitScreen} footer={footer}>
      <ScrollContent>
        <Notice tone="warning" title={t('settings.deletion.warningTitle')} message={t('settings.deletion.warning')} />
        <OutcomeCard
          outcome="deleted"
          lines={[
            t('settings.deletion.deleted.profile'),
            t('settings.deletion.deleted.access'),
            t('settings.deletion.deleted.records'),
            ...(shouldDeleteContent ? [t('settings.deletion.deleted.content')] : []),
          ]}
        />
        <OutcomeCard
          outcome="kept"
          lines={[
            t('settings.deletion.kept.finance'),
            ...(shouldDeleteContent ? [] : [t('settings.deletion.kept.content')]),
          ]}
        />
        <RowCard>
          <ChoiceRow
            role="checkbox"
            title={t('settings.deletion.eraseContent')}
            subtitle={t('settings.deletion.eraseContentHint')}
            isChecked={shouldDeleteContent}
            onPress={() => setShouldDeleteContent(!shouldDeleteContent)}
          />
        </RowCard>
      </ScrollContent>
      <ConfirmationDialog
        isVisible={isConfirming}
        icon="trash-outline"
        title={t('settings.deletion.confirmTitle')}
        message={t(`settings.deletion.${shouldDeleteContent ? 'confirmErasing' : 'confirmKeeping'}`)}
        confirmLabel={t('settings.deletion.confirm')}
        isDestructive
        onConfirm={deleteAccount}
        onDismiss={() => setIsConfirming(false)}
      />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
