import type { Membership, Notification } from '@chaikha/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '@/api';
import { AppText, IconTile, Touchable } from '@/components';
import { useDateFormatter } from '@/i18n';
import { createStyles, radius, size, spacing } from '@/theme';

import { ICON_BY_KIND, TONE_BY_EVENT_TYPE } from '../appearance';
import { useNotificationText } from '../useNotificationText';

interface InboxRowProps {
  notification: Notification;
  home: Membership;
  onOpen(notification: Notification): void;
  onMarkRead(notification: Notification): void;
}

export function InboxRow({ notification, home, onOpen, onMarkRead }: InboxRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { headline, detail, homeName } = useNotificationText()(notification, home);
  const time = useDateFormatter().formatDayAndTime(notification.createdAt);
  const isUnread = !notification.read;
  const labelParts = [isUnread && t('notifications.inbox.unread'), headline, detail, homeName, time];

  return (
    <View>
      <Touchable
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={() => onOpen(notification)}
        style={styles.link}
      >
        <IconTile
          icon={ICON_BY_KIND[notification.kind]}
          tone={isUnread ? TONE_BY_EVENT_TYPE[notification.eventType] : 'neutral'}
        />
        <View style={styles.text}>
          <AppText variant={isUnread ? 'bodyStrong' : 'body'} style={styles.headline}>
            {headline}
          </AppText>
          {detail ? (
            <AppText variant="caption" color={isUnread ? 'text' : 'muted'} numberOfLines={2}>
              {detail}
            </AppText>
          ) : null}
          <View style={styles.context}>
            <AppText variant="label" color="muted" numberOfLines={1} ellipsizeMode="middle" style={styles.homeName}>
              {homeName}
            </AppText>
            <AppText variant="label" color="muted">
              {time}
            </AppText>
          </View>
        </View>
      </Touchable>
      {isUnread && (
        <Touchable
          aria-label={t('notifications.inbox.markRead', { headline })}
          disabled={!isOnline}
          onPress={() => onMarkRead(notification)}
          style={styles.readButton}
        >
          <View style={styles.unreadDot} />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  link: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  text: { flex: 1 },
  headline: { marginRight: size.touchTarget - spacing.lg },
  context: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginTop: 2,
  },
  homeName: { flexShrink: 1 },
  readButton: {
    position: 'absolute',
    top: 2,
    right: 0,
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  unreadDot: {
    width: 10,
    height: 10,
    borderRadius: radius.full,
    backgroundColor: colors.link,
    boxShadow: `0 0 0 6px ${colors.linkTint}`,
  },
}));
