import { type Announcement, announcementSchema } from '@chaikha/domain';

import { type ListDefinition, useLiveQuery, usePagedQuery } from '@/api';
import { useHome, useProjectDocument } from '@/session';

export const LATEST_ANNOUNCEMENT_COUNT = 3;

function defineAnnouncementList(projectId: string, type: Announcement['type']): ListDefinition<Announcement> {
  return {
    scopeId: projectId,
    path: 'announcements',
    name: type,
    filters: [
      ['projectId', '==', projectId],
      ['type', '==', type],
    ],
    orderBy: ['publishedAt', 'desc'],
    schema: announcementSchema,
    isPersisted: true,
  };
}

export function useAnnouncements(type: Announcement['type']) {
  return usePagedQuery(defineAnnouncementList(useHome().projectId, type));
}

export function useLatestAnnouncements() {
  const definition = defineAnnouncementList(useHome().projectId, 'news');
  return useLiveQuery({ ...definition, name: 'latest', limit: LATEST_ANNOUNCEMENT_COUNT });
}

export function useAnnouncement(announcementId: string) {
  return useProjectDocument('announcements', announcementId, announcementSchema);
}
