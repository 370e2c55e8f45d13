import type { Announcement } from '@chaikha/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  QueryList,
  QueryPlaceholder,
  ScrollContent,
  SegmentedTabs,
  SkeletonRows,
  StaleDataNotice,
  useTabParameter,
} from '@/components';
import { HomeDetailScreen, useHome, useProject } from '@/session';

import { AnnouncementRow } from './AnnouncementRow';
import { EmergencyContacts } from './contacts/EmergencyContacts';
import { ICON_BY_ANNOUNCEMENT_TYPE } from './icons';
import { useAnnouncements } from './queries';

const TABS = ['announcements', 'regulations', 'contacts'] as const;

function AnnouncementsTab({ type, header }: { type: Announcement['type']; header: ReactNode }) {
  const { t } = useTranslation();
  const query = useAnnouncements(type);
  return (
    <HomeDetailScreen title={t('news.title')} updatedAt={query.updatedAt}>
      <QueryList
        query={query}
        header={header}
        renderItem={(announcement) => <AnnouncementRow announcement={announcement} hasExcerpt />}
        empty={{
          icon: ICON_BY_ANNOUNCEMENT_TYPE[type],
          title: t(`news.empty.${type}.title`),
          message: t(`news.empty.${type}.message`),
        }}
      />
    </HomeDetailScreen>
  );
}

function ContactsTab({ header }: { header: ReactNode }) {
  const { t } = useTranslation();
  const query = useProject(useHome());
  return (
    <HomeDetailScreen title={t('news.title')} updatedAt={query.updatedAt}>
      <ScrollContent>
        {header}
        <StaleDataNotice query={query} />
        {query.data === undefined ? (
          <QueryPlaceholder query={query} skeleton={<SkeletonRows />} />
        ) : (
          <EmergencyContacts contacts={query.data?.emergencyContacts ?? []} />
        )}
      </ScrollContent>
    </HomeDetailScreen>
  );
}

export function NewsScreen() {
  const { t } = useTranslation();
  const { selectedTab, selectTab } = useTabParameter(TABS);

  const header = (
    <SegmentedTabs
      options={TABS.map((tab) => ({ value: tab, label: t(`news.tabs.${tab}`) }))}
      selectedValue={selectedTab}
      onSelect={selectTab}
    />
  );

  if (selectedTab === 'contacts') return <ContactsTab header={header} />;
  return (
    <AnnouncementsTab key={selectedTab} type={selectedTab === 'regulations' ? 'regulation' : 'news'} header={header} />
  );
}
