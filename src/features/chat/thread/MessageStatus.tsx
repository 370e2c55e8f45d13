import { formatClockTime } from '@chaikha/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type ErrorReason, useApi, useIsOnline } from '@/api';
import { AppText, Button, ConfirmationDialog, Icon, type IconName } from '@/components';
import { messageDequeued, messageQueued, type QueuedMessage, useClientDispatch } from '@/store';
import { type ColorName, spacing } from '@/theme';

import type { ThreadRow } from './thread-rows';

function StatusLine({ icon, text, color = 'muted' }: { icon: IconName; text: string; color?: ColorName }) {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={14} color={color} />
      <AppText variant="label" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

function QueuedStatus() {
  const { t } = useTranslation();
  return <StatusLine icon="time-outline" text={t(useIsOnline() ? 'chat.sending' : 'chat.waitingForConnection')} />;
}

function RefusedStatus({ message, reason }: { message: QueuedMessage; reason: ErrorReason }) {
  const { t } = useTranslation();
  const { mediaStore } = useApi();
  const dispatch = useClientDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteMessage() {
    dispatch(messageDequeued(message.id));
    // Only some of the photos may have been uploaded before the refusal.
    void Promise.allSettled(message.photoKeys.map((key) => mediaStore.remove(key)));
  }

  return (
    <View style={styles.refusal}>
      <StatusLine icon="alert-circle" color="error" text={t('chat.notSent')} />
      <AppText role="alert" variant="label" color="muted" align="right">
        {t(`errors.${reason}`)}
      </AppText>
      <View style={styles.actions}>
        <Button
          variant="destructiveText"
          label={t('moderation.delete.confirm')}
          onPress={() => setIsConfirming(true)}
        />
        <Button
          variant="secondary"
          isCompact
          icon="refresh"
          label={t('common.retry')}
          onPress={() => dispatch(messageQueued({ ...message, queuedAt: Date.now() }))}
        />
      </View>
      <ConfirmationDialog
        isVisible={isConfirming}
        icon="trash-outline"
        title={t('chat.deleteUnsent.title')}
        message={t('chat.deleteUnsent.message')}
        confirmLabel={t('moderation.delete.confirm')}
        isDestructive
        onConfirm={deleteMessage}
        onDismiss={() => setIsConfirming(false)}
      />
    </View>
  );
}

/** The line under a group of messages: its time, or why the others cannot see it. */
export function MessageStatus({ message, queuedMessage }: Pick<ThreadRow, 'message' | 'queuedMessage'>) {
  const { t } = useTranslation();
  if (queuedMessage?.refusalReason)
    return <RefusedStatus message={queuedMessage} reason={queuedMessage.refusalReason} />;
  if (queuedMessage) return <QueuedStatus />;
  if (message.hidden) return <StatusLine icon="eye-off-outline" color="warning" text={t('moderation.hidden.title')} />;
  return (
    <AppText variant="label" color="muted">
      {formatClockTime(message.createdAt)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
  refusal: { alignItems: 'flex-end', maxWidth: '85%' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
});
