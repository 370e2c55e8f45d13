import { defineMessages } from '../define-messages';

export const dashboard = defineMessages({
  en: {
    greeting: {
      morning: 'Good morning, {{name}}',
      afternoon: 'Good afternoon, {{name}}',
      evening: 'Good evening, {{name}}',
    },
    shortcuts: { officeChat: 'Office chat', book: 'Book', vehicles: 'Vehicles', news: 'News', repairs: 'Repairs' },
    unread: '{{label}}, {{badge}} unread',
    activityFailed: 'Packages, bookings or repairs may be missing here.',
    summary: {
      due: '{{amount}} due',
      settled: 'Paid up',
      packages_one: '{{count}} package',
      packages_other: '{{count}} packages',
    },
    emergencyContacts: 'Emergency Contacts',
  },
  th: {
    greeting: {
      morning: 'สวัสดีตอนเช้า คุณ {{name}}',
      afternoon: 'สวัสดีตอนบ่าย คุณ {{name}}',
      evening: 'สวัสดีตอนเย็น คุณ {{name}}',
    },
    shortcuts: {
      officeChat: 'แชทนิติฯ',
      book: 'จองส่วนกลาง',
      vehicles: 'รถผู้มาติดต่อ',
      news: 'ข่าวสาร',
      repairs: 'แจ้งซ่อม',
    },
    unread: '{{label}} {{badge}} ข้อความใหม่',
    activityFailed: 'พัสดุ การจอง หรือการแจ้งซ่อมอาจแสดงไม่ครบ',
    summary: {
      due: 'ค้างชำระ {{amount}}',
      settled: 'ไม่มียอดค้าง',
      packages_one: 'พัสดุ {{count}} ชิ้น',
      packages_other: 'พัสดุ {{count}} ชิ้น',
    },
    emergencyContacts: 'เบอร์ฉุกเฉิน',
  },
});
