import type { Comment } from '@chaikha/domain';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText, Avatar, StatusChip } from '@/components';
import { useAuthorName } from '@/features/moderation/content';
import { OptionsButton } from '@/features/moderation/OptionsButton';
import { createStyles, radius, spacing } from '@/theme';

import { ContentAge } from '../ContentAge';

export function CommentRow({ comment, onOpenActions }: { comment: Comment; onOpenActions(comment: Comment): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = useAuthorName(comment);
  const openActions = () => onOpenActions(comment);

  return (
    <View style={styles.row}>
      <Avatar name={name} size={36} />
      <View style={styles.column}>
        <View style={styles.bubbleRow}>
          <Pressable
            accessible={false}
            onLongPress={openActions}
            style={({ pressed }) => [styles.bubble, pressed && styles.pressed]}
          >
            <AppText variant="captionStrong" numberOfLines={1}>
              {name}
            </AppText>
            <AppText>{comment.text}</AppText>
          </Pressable>
          <OptionsButton type="comment" content={comment} onPress={openActions} />
        </View>
        <View style={styles.status}>
          <ContentAge createdAt={comment.createdAt} />
          {comment.hidden && <StatusChip tone="warning" label={t('moderation.hidden.title')} />}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', gap: spacing.sm, paddingTop: spacing.sm },
  column: { flex: 1, gap: 2 },
  bubbleRow: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  bubble: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingLeft: spacing.md,
  },
  pressed: { opacity: 0.85 },
}));
