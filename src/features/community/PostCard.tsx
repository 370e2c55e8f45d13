import type { Post } from '@chaikha/domain';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText, Avatar, Card, Icon, Notice, PhotoGrid, Touchable } from '@/components';
import { useAuthorName } from '@/features/moderation/content';
import { OptionsButton } from '@/features/moderation/OptionsButton';
import { size, spacing } from '@/theme';

import { ContentAge } from './ContentAge';

const PREVIEW_LINE_COUNT = 8;

interface PostCardProps {
  post: Post;
  /** Makes the card a preview, with shortened text and a link to the comments. */
  onOpen?(post: Post): void;
  onOpenActions(post: Post): void;
}

export function PostCard({ post, onOpen, onOpenActions }: PostCardProps) {
  const { t } = useTranslation();
  const name = useAuthorName(post);
  const openPost = onOpen && (() => onOpen(post));
  const openActions = () => onOpenActions(post);

  return (
    // Not accessible itself, so that a screen reader reaches the buttons inside, which do the same.
    <Pressable
      accessible={false}
      onPress={openPost}
      onLongPress={openActions}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <Card style={styles.card}>
        <View style={styles.header}>
          <Avatar name={name} />
          <View style={styles.author}>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {name}
            </AppText>
            <ContentAge createdAt={post.createdAt} />
          </View>
          <OptionsButton type="post" content={post} onPress={openActions} />
        </View>
        {post.hidden && (
          <Notice tone="warning" title={t('moderation.hidden.title')} message={t('moderation.hidden.message')} />
        )}
        {post.text !== '' && <AppText numberOfLines={onOpen && PREVIEW_LINE_COUNT}>{post.text}</AppText>}
        <PhotoGrid photoKeys={post.photoKeys} onLongPress={openActions} />
        {openPost && (
          <Touchable onPress={openPost} style={styles.comments}>
            <Icon name="chatbubble-outline" size={18} color="muted" />
            <AppText variant="caption" color="muted">
              {post.commentCount > 0 || post.hidden
                ? t('community.comments.count', { count: post.commentCount })
                : t('community.comments.first')}
            </AppText>
          </Touchable>
        )}
      </Card>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginRight: -10 },
  author: { flex: 1 },
  comments: { minHeight: size.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 6, marginVertical: -10 },
  pressed: { opacity: 0.85 },
});
