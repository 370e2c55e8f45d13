import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api';
import { ListRow, Notice, RowCard, SectionTitle, SkeletonRows, StaleDataNotice } from '@/components';
import { useErrorMessage } from '@/i18n';

import { AnnouncementRow } from './AnnouncementRow';
import { ICON_BY_ANNOUNCEMENT_TYPE } from './icons';
import { LATEST_ANNOUNCEMENT_COUNT, useLatestAnnouncements } from './queries';

function AnnouncementsCard() {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const query = useLatestAnnouncements();

  if (query.data) {
    return (
      <>
        <StaleDataNotice query={query} />
        <RowCard>
          {query.data.map((announcement) => (
            <AnnouncementRow key={announcement.id} announcement={announcement} />
          ))}
          {query.data.length === 0 && (
            <ListRow
              icon={ICON_BY_ANNOUNCEMENT_TYPE.news}
              title={t('news.empty.news.title')}
              subtitle={t('news.empty.news.message')}
            />
          )}
        </RowCard>
      </>
    );
  }
  if (query.error) {
    return (
      <Notice
        tone="error"
        title={t('common.loadFailed')}
        message={getErrorMessage(query.error)}
        action={{ label: t('common.retry'), onPress: query.retry }}
      />
    );
  }
  if (isOnline) return <SkeletonRows rowCount={LATEST_ANNOUNCEMENT_COUNT} />;
  return (
    <Notice tone="neutral" title={t('common.offline.noCacheTitle')} message={t('common.offline.noCacheMessage')} />
  );
}

/** Home's section of the newest announcements. */
export function LatestAnnouncements() {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle
        title={t('news.tabs.announcements')}
        action={{ label: t('common.seeAll'), onPress: () => router.navigate('/news') }}
      />
      <AnnouncementsCard />
    </>
  );
}
