import { formatPeriod, type Locale, type Notification, type NotificationEventType } from '@chaikha/domain';

import type { MailMessage } from '../core/services';

const HEADLINES: Record<NotificationEventType, Record<Locale, string>> = {
  invoice_issued: { en: 'New invoice', th: 'ใบแจ้งหนี้ใหม่' },
  invoice_due_soon: { en: 'Invoice due in 3 days', th: 'ใบแจ้งหนี้จะครบกำหนดชำระในอีก 3 วัน' },
  invoice_overdue: { en: 'Invoice overdue', th: 'ใบแจ้งหนี้เกินกำหนดชำระ' },
  payment_approved: { en: 'Payment approved', th: 'นิติบุคคลยืนยันการชำระเงินแล้ว' },
  payment_rejected: { en: 'Payment report rejected', th: 'การแจ้งชำระเงินไม่ผ่านการตรวจสอบ' },
  package_arrived: { en: 'A package has arrived', th: 'มีพัสดุมาถึง' },
  package_uncollected: { en: 'A package is still waiting', th: 'มีพัสดุที่ยังไม่ได้รับ' },
  announcement_published: { en: 'New announcement', th: 'ประกาศใหม่' },
  office_message_received: { en: 'New message from the office', th: 'ข้อความใหม่จากนิติบุคคล' },
  booking_approved: { en: 'Booking approved', th: 'การจองได้รับอนุมัติแล้ว' },
  booking_rejected: { en: 'Booking rejected', th: 'การจองไม่ได้รับอนุมัติ' },
  repair_scheduled: { en: 'Repair scheduled', th: 'นัดหมายเข้าซ่อมแล้ว' },
  repair_in_progress: { en: 'Repair in progress', th: 'กำลังดำเนินการซ่อม' },
  repair_done: { en: 'Repair done', th: 'ซ่อมเสร็จแล้ว' },
  repair_declined: { en: 'Repair request declined', th: 'คำขอแจ้งซ่อมถูกปฏิเสธ' },
};

const BODY_TEXT: Record<Locale, { homeLabel: string; openApp: string; turnOff: string }> = {
  en: {
    homeLabel: 'Home',
    openApp: 'Open the Chaikha app to see the details.',
    turnOff: 'To turn these e-mails off, go to Settings > Notifications in the app.',
  },
  th: {
    homeLabel: 'ที่พัก',
    openApp: 'เปิดแอปชายคาเพื่อดูรายละเอียด',
    turnOff: 'หากไม่ต้องการรับอีเมลนี้ ปิดได้ในแอปที่ การตั้งค่า > การแจ้งเตือน',
  },
};

export function composeNotificationMail(
  { eventType, kind, title }: Notification,
  homeName: string,
  locale: Locale,
): Omit<MailMessage, 'to'> {
  const detail = kind === 'invoice' ? formatPeriod(title, locale) : title;
  const summary = [HEADLINES[eventType][locale], detail].filter(Boolean).join(': ');
  const { homeLabel, openApp, turnOff } = BODY_TEXT[locale];

  return {
    subject: `${summary} (${homeName})`.replace(/[\s\p{Cc}]+/gu, ' '),
    text: [summary, `${homeLabel}: ${homeName}`, '', openApp, '', turnOff].join('\n'),
  };
}
