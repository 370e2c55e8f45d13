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
    emergencyContacts: 'Emergency Contacts',
  },
  th: {
    greeting: {
      morning: 'สวัสดีตอนเช้า คุณ{{name}}',
      afternoon: 'สวัสดีตอนบ่าย คุณ{{name}}',
      evening: 'สวัสดีตอนเย็น คุณ{{name}}',
    },
    shortcuts: {
      officeChat: 'แชทนิติฯ',
      book: 'จองส่วนกลาง',
      vehicles: 'รถผู้มาติดต่อ',
      news: 'ข่าวสาร',
      repairs: 'แจ้งซ่อม',
    },
    unread: '{{label}} ยังไม่อ่าน {{badge}}',
    emergencyContacts: 'เบอร์ฉุกเฉิน',
  },
});
