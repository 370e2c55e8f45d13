import type { Announcement } from '@chaikha/domain';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { AppText, Card, HeaderOverlap, IconTile, QueryContent } from '@/components';
import { useDateFormatter } from '@/i18n';
import { HomeDetailScreen } from '@/session';
import { spacing } from '@/theme';

import { ICON_BY_ANNOUNCEMENT_TYPE } from './icons';
import { useAnnouncement } from './queries';

function AnnouncementArticle({ announcement }: { announcement: Announcement }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDateFormatter();
  return (
    <HeaderOverlap>
      <Card style={styles.article}>
        <AppText selectable role="heading" variant="title">
          {announcement.title}
        </AppText>
        <View style={styles.byline}>
          <IconTile icon={ICON_BY_ANNOUNCEMENT_TYPE[announcement.type]} size={40} isRound />
          <View style={styles.bylineText}>
            <AppText variant="captionStrong">{t('news.publisher')}</AppText>
            <AppText variant="caption" color="muted">
              {formatDayAndTime(announcement.publishedAt)}
            </AppText>
          </View>
        </View>
        <Divider bold />
        <AppText selectable style={styles.body}>
          {announcement.body}
        </AppText>
      </Card>
    </HeaderOverlap>
  );
}

export function AnnouncementScreen() {
  const { t } = useTranslation();
  const { announcementId } = useLocalSearchParams<{ announcementId: string }>();
  const query = useAnnouncement(announcementId);
  return (
    <HomeDetailScreen title={t(`news.type.${query.data?.type ?? 'news'}`)} updatedAt={query.updatedAt}>
      <QueryContent query={query}>{(announcement) => <AnnouncementArticle announcement={announcement} />}</QueryContent>
    </HomeDetailScreen>
  );
}

const styles = StyleSheet.create({
  article: { gap: spacing.lg, padding: 20 },
  byline: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  bylineText: { flex: 1 },
  body: { fontSize: 16, lineHeight: 26 },
});
