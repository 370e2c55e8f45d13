import {
  documentIdSchema,
  type Membership,
  type Notification,
  type NotificationKind,
  notificationSchema,
} from '@chaikha/domain';
import type { Href } from 'expo-router';
import type { z } from 'zod';

/** The fields of a notification that a push carries. */
export const pushPayloadSchema = notificationSchema
  .omit({ read: true, createdAt: true })
  .extend({ id: documentIdSchema, refId: documentIdSchema });
export type PushPayload = z.infer<typeof pushPayloadSchema>;

export const OFFICE_CHAT_PATH = '/office-chat';

const HREF_FACTORY_BY_KIND: Record<NotificationKind, (refId: string) => Href> = {
  invoice: (invoiceId) => ({ pathname: '/invoices/[invoiceId]', params: { invoiceId } }),
  payment: (reportId) => ({ pathname: '/payment-reports/[reportId]', params: { reportId } }),
  package: (packageId) => ({ pathname: '/packages/[packageId]', params: { packageId } }),
  announcement: (announcementId) => ({ pathname: '/news/[announcementId]', params: { announcementId } }),
  office_message: () => OFFICE_CHAT_PATH,
  booking: (bookingId) => ({ pathname: '/bookings/[bookingId]', params: { bookingId } }),
  repair: (repairId) => ({ pathname: '/repairs/[repairId]', params: { repairId } }),
};

export function getNotificationHref({ kind, refId }: PushPayload): Href {
  return HREF_FACTORY_BY_KIND[kind](refId);
}

/** Returns the first of `homes` that the notification concerns. An announcement concerns every home of its project. */
export function findNotificationHome(
  { projectId, unitId }: Pick<Notification, 'projectId' | 'unitId'>,
  homes: readonly Membership[],
): Membership | undefined {
  return homes.find((home) => (unitId ? home.unitId === unitId : home.projectId === projectId));
}
