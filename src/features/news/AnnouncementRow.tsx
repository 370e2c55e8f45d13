import type { Announcement } from '@chaikha/domain';
import { router } from 'expo-router';

import { AppText, ListRow } from '@/components';
import { useDateFormatter } from '@/i18n';

/** More than two lines hold, so that a row never lays out a whole regulation. */
const EXCERPT_LENGTH = 300;

interface AnnouncementRowProps {
  announcement: Announcement;
  hasExcerpt?: boolean;
}

export function AnnouncementRow({ announcement, hasExcerpt = false }: AnnouncementRowProps) {
  const { formatDay } = useDateFormatter();
  const excerpt = announcement.body.slice(0, EXCERPT_LENGTH).replace(/\s+/g, ' ').trim();
  return (
    <ListRow
      title={announcement.title}
      titleLineCount={2}
      subtitle={formatDay(announcement.publishedAt)}
      onPress={() =>
        router.navigate({ pathname: '/news/[announcementId]', params: { announcementId: announcement.id } })
      }
    >
      {hasExcerpt && excerpt ? (
        <AppText variant="caption" numberOfLines={2}>
          {excerpt}
        </AppText>
      ) : null}
    </ListRow>
  );
}
