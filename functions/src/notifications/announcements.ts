import { announcementSchema } from '@chaikha/domain';
import type { DocumentSnapshot, QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { firestore, parseSnapshot } from '../core/database';
import { createNotifications } from './inbox';

const RECIPIENT_PAGE_SIZE = 250;

export async function notifyAnnouncementPublished({ ref }: DocumentSnapshot): Promise<void> {
  const snapshot = await ref.get();
  if (snapshot.get('isImported')) return;
  const announcement = parseSnapshot(announcementSchema, snapshot);
  if (!announcement) return;

  // projectMembers has one document per user, however many units they have in the project.
  const firstPageQuery = firestore
    .collection('projectMembers')
    .where('projectId', '==', announcement.projectId)
    .limit(RECIPIENT_PAGE_SIZE);

  // Not forEachPage: createNotifications needs each page to be read in its transaction.
  let cursor: QueryDocumentSnapshot | undefined;
  do {
    const pageQuery = cursor ? firstPageQuery.startAfter(cursor) : firstPageQuery;
    cursor = await firestore.runTransaction(async (transaction) => {
      const members = await transaction.get(pageQuery);
      await createNotifications(transaction, members.docs, {
        eventType: 'announcement_published',
        refId: announcement.id,
        title: announcement.title,
      });
      return members.size === RECIPIENT_PAGE_SIZE ? members.docs.at(-1) : undefined;
    });
  } while (cursor);
}
