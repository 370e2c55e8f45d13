import { defineMessages } from '../define-messages';

export const news = defineMessages({
  en: {
    title: 'News',
    tabs: { announcements: 'Announcements', regulations: 'Regulations', contacts: 'Emergency Contacts' },
    type: { news: 'Announcement', regulation: 'Regulation' },
    publisher: 'Management office',
    empty: {
      news: { title: 'No announcements yet', message: 'News from your management office will appear here.' },
      regulation: { title: 'No regulations yet', message: 'Your community’s rules will appear here.' },
    },
    contacts: {
      hint: 'Tap to call. This list works without internet.',
      call: 'Call {{number}}',
      callContact: 'Call {{label}}, {{number}}',
      emptyTitle: 'No emergency contacts yet',
      emptyMessage: 'Your office hasn’t added any. In an emergency, call 191 for the police or 1669 for an ambulance.',
      cannotDialTitle: 'The call didn’t start',
      cannotDialMessage: 'If this device can’t make calls, dial this number from another phone.',
      copy: 'Copy number',
      copied: 'Number copied',
    },
  },
  th: {
    title: 'ข่าวสาร',
    tabs: { announcements: 'ประกาศ', regulations: 'ระเบียบ', contacts: 'เบอร์ฉุกเฉิน' },
    type: { news: 'ประกาศ', regulation: 'ระเบียบ' },
    publisher: 'นิติบุคคล',
    empty: {
      news: { title: 'ยังไม่มีประกาศ', message: 'ข่าวสารจากนิติบุคคลจะแสดงที่นี่' },
      regulation: { title: 'ยังไม่มีระเบียบ', message: 'ระเบียบการพักอาศัยของโครงการจะแสดงที่นี่' },
    },
    contacts: {
      hint: 'แตะเพื่อโทร ดูได้แม้ไม่มีอินเทอร์เน็ต',
      call: 'โทร {{number}}',
      callContact: 'โทรหา {{label}} {{number}}',
      emptyTitle: 'ยังไม่มีเบอร์ฉุกเฉิน',
      emptyMessage: 'นิติบุคคลยังไม่ได้เพิ่มเบอร์ หากมีเหตุด่วนโทร 191 หรือเจ็บป่วยฉุกเฉินโทร 1669',
      cannotDialTitle: 'ยังไม่ได้โทรออก',
      cannotDialMessage: 'หากเครื่องนี้โทรออกไม่ได้ กรุณาโทรเบอร์นี้จากเครื่องอื่น',
      copy: 'คัดลอกเบอร์',
      copied: 'คัดลอกเบอร์แล้ว',
    },
  },
});
