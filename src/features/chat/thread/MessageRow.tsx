import type { Message } from '@chaikha/domain';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText, Avatar, Icon, IconTile, PhotoGrid } from '@/components';
import { isFromOffice, useAuthorName } from '@/features/moderation/content';
import { OptionsButton } from '@/features/moderation/OptionsButton';
import { useDateFormatter } from '@/i18n';
import { createStyles, radius, spacing } from '@/theme';

import { MessageStatus } from './MessageStatus';
import type { ThreadRow } from './thread-rows';

const AVATAR_SIZE = 32;
const PHOTO_BUBBLE_WIDTH = 264;

function DaySeparator({ time }: { time: number }) {
  const { formatDay } = useDateFormatter();
  return (
    <AppText role="heading" variant="caption" color="muted" align="center" style={useStyles().daySeparator}>
      {formatDay(time)}
    </AppText>
  );
}

function AuthorLabel({ name, isOffice }: { name: string; isOffice: boolean }) {
  const styles = useStyles();
  return (
    <View style={styles.author}>
      {isOffice && <Icon name="shield-checkmark" size={14} />}
      <AppText variant="captionStrong" color={isOffice ? 'link' : 'muted'} numberOfLines={1} style={styles.authorName}>
        {name}
      </AppText>
    </View>
  );
}

interface MessageRowProps extends ThreadRow {
  isOwn: boolean;
  /** A room shows avatars, and tints the office's messages to set them apart from the neighbours'. */
  isInRoom: boolean;
  onOpenActions(message: Message): void;
}

// Memoised because the list renders every cell again when a new message shifts the indexes.
export const MessageRow = memo(function MessageRow({ message, isOwn, isInRoom, ...props }: MessageRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = useAuthorName(message);
  const isOffice = isFromOffice(message);
  const hasText = message.text !== '';
  const hasPhotos = message.photoKeys.length > 0;
  const hasActions = hasText || (isInRoom && !isOwn);
  const openActions = hasActions ? () => props.onOpenActions(message) : undefined;
  const avatar = isOffice ? (
    <IconTile icon="business" size={AVATAR_SIZE} isRound />
  ) : (
    <Avatar name={name} size={AVATAR_SIZE} />
  );

  return (
    <View>
      {props.isDayStart && <DaySeparator time={message.createdAt} />}
      <View style={[styles.row, props.isGroupStart && styles.groupStart]}>
        {isInRoom && !isOwn && <View style={styles.avatar}>{props.isGroupStart && avatar}</View>}
        <View style={[styles.column, isOwn && styles.ownColumn]}>
          {props.isGroupStart && !isOwn && <AuthorLabel name={name} isOffice={isOffice} />}
          <View style={[styles.bubbleRow, isOwn && styles.ownBubbleRow]}>
            <Pressable
              accessible={false}
              onLongPress={openActions}
              style={({ pressed }) => [
                hasText && styles.bubble,
                hasText && (isOwn ? styles.ownBubble : styles.otherBubble),
                hasText && isOffice && isInRoom && styles.officeBubble,
                hasPhotos && styles.photoBubble,
                pressed && styles.pressed,
              ]}
            >
              {hasText && (
                <AppText accessibilityHint={isOwn ? t('chat.you') : name} color={isOwn ? 'onPrimary' : 'text'}>
                  {message.text}
                </AppText>
              )}
              <PhotoGrid photoKeys={message.photoKeys} onLongPress={openActions} />
            </Pressable>
            {openActions && <OptionsButton type="message" content={message} onPress={openActions} />}
          </View>
          {props.isGroupEnd && <MessageStatus message={message} queuedMessage={props.queuedMessage} />}
        </View>
      </View>
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  daySeparator: { marginTop: spacing.md },
  row: { flexDirection: 'row', gap: spacing.sm, paddingTop: spacing.xs },
  groupStart: { paddingTop: spacing.sm },
  avatar: { width: AVATAR_SIZE },
  column: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  ownColumn: { alignItems: 'flex-end' },
  author: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  authorName: { flexShrink: 1 },
  bubbleRow: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center' },
  ownBubbleRow: { flexDirection: 'row-reverse' },
  bubble: {
    flexShrink: 1,
    gap: 6,
    paddingHorizontal: 13,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  ownBubble: { borderBottomRightRadius: spacing.xs, borderColor: colors.primary, backgroundColor: colors.primary },
  otherBubble: { borderBottomLeftRadius: spacing.xs, borderColor: colors.hairline, backgroundColor: colors.card },
  officeBubble: { borderColor: colors.linkTint, backgroundColor: colors.linkTint },
  photoBubble: { width: PHOTO_BUBBLE_WIDTH, flexShrink: 1 },
  pressed: { opacity: 0.85 },
}));
