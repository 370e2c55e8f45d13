import { defineMessages } from '../define-messages';

export const vehicles = defineMessages({
  en: {
    title: 'Visitor Vehicles',
    emptyTitle: 'No visitor vehicles yet',
    emptyMessage: 'Vehicles that enter to visit {{unit}} will appear here.',
    noPlate: 'No plate',
    in: 'In {{time}}',
    out: 'Out {{time}}',
    status: { inside: 'Still inside', exited: 'Left', exitUnknown: 'No exit recorded' },
    duration: { days: '{{count}} d', hours: '{{count}} h', minutes: '{{count}} min' },
    detail: {
      title: 'Visitor vehicle',
      entry: 'Entry',
      exit: 'Exit',
      duration: 'Length of stay',
      photos: 'Entry photos',
      noPhoto: 'No photo was taken at the gate.',
    },
  },
  th: {
    title: 'รถผู้มาติดต่อ',
    emptyTitle: 'ยังไม่มีรถผู้มาติดต่อ',
    emptyMessage: 'รถที่เข้ามาติดต่อ {{unit}} จะแสดงที่นี่',
    noPlate: 'ไม่มีทะเบียน',
    in: 'เข้า {{time}}',
    out: 'ออก {{time}}',
    status: { inside: 'ยังไม่ออก', exited: 'ออกแล้ว', exitUnknown: 'ไม่มีเวลาออก' },
    duration: { days: '{{count}} วัน', hours: '{{count}} ชม.', minutes: '{{count}} นาที' },
    detail: {
      title: 'รถผู้มาติดต่อ',
      entry: 'เวลาเข้า',
      exit: 'เวลาออก',
      duration: 'ระยะเวลา',
      photos: 'รูปถ่ายขาเข้า',
      noPhoto: 'ไม่มีรูปถ่ายจากทางเข้า',
    },
  },
});
