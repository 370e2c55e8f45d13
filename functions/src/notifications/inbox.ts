import {
  getChannelPreference,
  type Membership,
  membershipSchema,
  NOTIFICATION_KIND_BY_EVENT_TYPE,
  type NotificationEventType,
  notificationPreferencesSchema,
} from '@chaikha/domain';
import { type DocumentReference, type DocumentSnapshot, FieldValue, type Transaction } from 'firebase-admin/firestore';
import type { z } from 'zod';

import { firestore, parseSnapshot } from '../core/database';
import { parseSnapshotOrSkip } from '../core/malformed-documents';

const MAX_TITLE_LENGTH = 120;

interface NotificationContent {
  eventType: NotificationEventType;
  refId: string;
  title: string;
  /** Distinguishes events of which one `refId` has several, such as the messages of a chat. */
  occurrenceId?: string;
}

interface UnitNotificationContent extends NotificationContent {
  unitId: string;
  /** Every member of the unit is notified without it. */
  isRecipient?: (membership: Membership) => boolean;
}

/** Returns one line of at most MAX_TITLE_LENGTH graphemes, so that no Thai cluster or emoji is split. */
function formatTitle(text: string): string {
  const line = text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  let graphemeCount = 0;
  for (const { index } of new Intl.Segmenter().segment(line)) {
    graphemeCount += 1;
    if (graphemeCount > MAX_TITLE_LENGTH) return `${line.slice(0, index)}…`;
  }
  return line;
}

export function isEmailEnabled(user: DocumentSnapshot | undefined, eventType: NotificationEventType): boolean {
  if (!user?.get('email')) return false;
  const preferences = notificationPreferencesSchema.safeParse(user.get('notificationPreferences')).data;
  return getChannelPreference(preferences, NOTIFICATION_KIND_BY_EVENT_TYPE[eventType]).isEmailEnabled;
}

/**
 * Creates the notifications that do not exist yet, each with its mail job. `members` are `memberships` or
 * `projectMembers` documents read in `transaction`, so that a user who leaves meanwhile receives nothing.
 */
export async function createNotifications(
  transaction: Transaction,
  members: readonly DocumentSnapshot[],
  { eventType, refId, title, occurrenceId }: NotificationContent,
): Promise<void> {
  if (members.length === 0) return;

  const idPrefix = [eventType, refId, occurrenceId].filter(Boolean).join('_');
  const getNotificationReference = (member: DocumentSnapshot) =>
    firestore.doc(`notifications/${idPrefix}_${member.get('userId')}`);

  const notifications = await transaction.getAll(...members.map(getNotificationReference));
  const recipients = members.filter((_, index) => !notifications[index]?.exists);
  if (recipients.length === 0) return;

  const users = await transaction.getAll(...recipients.map((member) => firestore.doc(`users/${member.get('userId')}`)));
  const sharedFields = {
    kind: NOTIFICATION_KIND_BY_EVENT_TYPE[eventType],
    eventType,
    refId,
    title: formatTitle(title),
    read: false,
    createdAt: FieldValue.serverTimestamp(),
  };

  recipients.forEach((member, index) => {
    const reference = getNotificationReference(member);
    transaction.create(reference, {
      ...sharedFields,
      userId: member.get('userId'),
      projectId: member.get('projectId'),
      unitId: member.get('unitId') ?? null,
    });
    if (isEmailEnabled(users[index], eventType)) {
      transaction.set(firestore.doc(`mailJobs/${reference.id}`), { createdAt: FieldValue.serverTimestamp() });
    }
  });
}

/**
 * Notifies a unit about the current state of the record at `reference`. Does nothing when the record is missing or
 * imported, or when `getContent` returns null.
 */
export async function notifyUnit<Schema extends z.ZodType>(
  reference: DocumentReference,
  schema: Schema,
  getContent: (record: z.output<Schema>) => UnitNotificationContent | null,
): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    if (snapshot.get('isImported')) return;
    const record = parseSnapshot(schema, snapshot);
    const content = record && getContent(record);
    if (!content) return;

    const memberships = await transaction.get(
      firestore.collection('memberships').where('unitId', '==', content.unitId),
    );
    const { isRecipient = () => true } = content;
    const recipients = memberships.docs.filter((member) => {
      const membership = parseSnapshotOrSkip(membershipSchema, member);
      return membership && isRecipient(membership);
    });
    await createNotifications(transaction, recipients, content);
  });
}
