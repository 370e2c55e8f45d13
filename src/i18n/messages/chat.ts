import { defineMessages } from '../define-messages';

export const chat = defineMessages({
  en: {
    office: {
      title: 'Management office',
      emptyTitle: 'No messages yet',
      emptyMessage: 'Ask a question or report a problem. Only you and the office can see this chat.',
    },
    room: {
      emptyTitle: 'No messages in the room yet',
      emptyMessage: 'Say hello. Everyone at {{project}} can read this room.',
    },
    placeholder: 'Message',
    send: 'Send',
    you: 'You',
    jumpToLatest: 'Jump to latest',
    newMessages_one: '{{count}} new message',
    newMessages_other: '{{count}} new messages',
    sending: 'Sending…',
    waitingForConnection: 'Sends when you’re back online',
    notSent: 'Not sent',
    deleteUnsent: {
      title: 'Delete this message?',
      message: 'It wasn’t sent, so its text and photos will be lost.',
    },
  },
  th: {
    office: {
      title: 'นิติบุคคล',
      emptyTitle: 'ยังไม่มีข้อความ',
      emptyMessage: 'สอบถามหรือแจ้งปัญหาได้ที่นี่ แชทนี้เห็นเฉพาะคุณกับนิติบุคคลเท่านั้น',
    },
    room: {
      emptyTitle: 'ยังไม่มีข้อความในห้องแชท',
      emptyMessage: 'ทักทายเพื่อนบ้านได้เลย ทุกคนใน {{project}} อ่านห้องนี้ได้',
    },
    placeholder: 'พิมพ์ข้อความ',
    send: 'ส่ง',
    you: 'คุณ',
    jumpToLatest: 'ไปที่ข้อความล่าสุด',
    newMessages_one: '{{count}} ข้อความใหม่',
    newMessages_other: '{{count}} ข้อความใหม่',
    sending: 'กำลังส่ง…',
    waitingForConnection: 'จะส่งเมื่อกลับมาออนไลน์',
    notSent: 'ส่งไม่สำเร็จ',
    deleteUnsent: {
      title: 'ลบข้อความนี้?',
      message: 'ข้อความนี้ยังไม่ถูกส่ง ข้อความและรูปที่แนบจะหายไป',
    },
  },
});
