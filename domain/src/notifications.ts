import { z } from 'zod';

import { timestampSchema } from './fields';

export const NOTIFICATION_KINDS = [
  'invoice',
  'payment',
  'package',
  'announcement',
  'office_message',
  'booking',
  'repair',
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

export const NOTIFICATION_KIND_BY_EVENT_TYPE = {
  invoice_issued: 'invoice',
  invoice_due_soon: 'invoice',
  invoice_overdue: 'invoice',
  payment_approved: 'payment',
  payment_rejected: 'payment',
  package_arrived: 'package',
  package_uncollected: 'package',
  announcement_published: 'announcement',
  office_message_received: 'office_message',
  booking_approved: 'booking',
  booking_rejected: 'booking',
  repair_scheduled: 'repair',
  repair_in_progress: 'repair',
  repair_done: 'repair',
  repair_declined: 'repair',
} as const satisfies Record<string, NotificationKind>;
export type NotificationEventType = keyof typeof NOTIFICATION_KIND_BY_EVENT_TYPE;

export const notificationSchema = z.object({
  id: z.string(),
  userId: z.string(),
  projectId: z.string(),
  /** Absent on announcements, which concern the whole project. */
  unitId: z.string().nullish(),
  kind: z.enum(NOTIFICATION_KINDS),
  eventType: z.enum(Object.keys(NOTIFICATION_KIND_BY_EVENT_TYPE) as NotificationEventType[]),
  /** The id of the invoice, payment report, package, announcement, chat, booking or repair request. */
  refId: z.string(),
  /**
   * The language-neutral subject, by kind: the `YYYY-MM` period, the formatted amount, the carrier, the headline, the
   * start of the message (empty for photos only), the facility's name, or the start of the repair's description.
   */
  title: z.string(),
  read: z.boolean(),
  createdAt: timestampSchema,
});
export type Notification = z.infer<typeof notificationSchema>;

const channelPreferenceSchema = z.object({ isAlertEnabled: z.boolean(), isEmailEnabled: z.boolean() });
export type ChannelPreference = z.infer<typeof channelPreferenceSchema>;

export const notificationPreferencesSchema = z.partialRecord(z.enum(NOTIFICATION_KINDS), channelPreferenceSchema);
export type NotificationPreferences = z.infer<typeof notificationPreferencesSchema>;

const DEFAULT_EMAIL_KINDS: readonly NotificationKind[] = ['invoice', 'payment', 'package'];

export function getChannelPreference(
  preferences: NotificationPreferences | undefined,
  kind: NotificationKind,
): ChannelPreference {
  return preferences?.[kind] ?? { isAlertEnabled: true, isEmailEnabled: DEFAULT_EMAIL_KINDS.includes(kind) };
}
