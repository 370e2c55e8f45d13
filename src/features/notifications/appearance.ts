import type { NotificationEventType, NotificationKind } from '@chaikha/domain';

import type { IconName } from '@/components';
import type { Tone } from '@/theme';

export const ICON_BY_KIND: Record<NotificationKind, IconName> = {
  invoice: 'document-text-outline',
  payment: 'wallet-outline',
  package: 'cube-outline',
  announcement: 'megaphone-outline',
  office_message: 'chatbubbles-outline',
  booking: 'calendar-outline',
  repair: 'construct-outline',
};

export const TONE_BY_EVENT_TYPE: Record<NotificationEventType, Tone> = {
  invoice_issued: 'info',
  invoice_due_soon: 'warning',
  invoice_overdue: 'error',
  payment_approved: 'success',
  payment_rejected: 'error',
  package_arrived: 'warning',
  package_uncollected: 'warning',
  announcement_published: 'info',
  office_message_received: 'info',
  booking_approved: 'success',
  booking_rejected: 'error',
  repair_scheduled: 'info',
  repair_in_progress: 'info',
  repair_done: 'success',
  repair_declined: 'error',
};
