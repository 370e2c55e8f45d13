import { defineMessages } from '../define-messages';

export const community = defineMessages({
  en: {
    tabs: { room: 'Chat Room', feed: 'Feed' },
    age: { now: 'Just now', minutes: '{{minutes}} min ago', hours: '{{hours}} h ago' },
    feed: {
      emptyTitle: 'No posts yet',
      emptyMessage: 'Share news, ask for a hand or give something away to your neighbours.',
    },
    post: { title: 'Post' },
    comments: {
      title: 'Comments',
      count_one: '{{count}} comment',
      count_other: '{{count}} comments',
      first: 'Comment',
      earlier: 'View earlier comments',
      emptyTitle: 'No comments yet',
      emptyMessage: 'Be the first to reply.',
      placeholder: 'Write a comment',
      offline: 'Comment when you’re online',
    },
    newPost: {
      title: 'New post',
      audience: 'Visible to everyone at {{project}}',
      label: 'Your post',
      placeholder: 'What would you like to share?',
      submit: 'Post',
      uploading: 'Uploading photo {{number}} of {{total}}',
      publishing: 'Posting…',
      published: 'Your post is up',
    },
    guidelines: {
      title: 'Community guidelines',
      introduction: 'These are the people you live beside. Please read this before your first post.',
      respect: { title: 'Be kind', message: 'No insults, threats, hate or explicit content.' },
      privacy: {
        title: 'Respect privacy',
        message: 'Don’t share someone’s photo, unit, plate or phone number without asking.',
      },
      relevance: { title: 'Keep it useful', message: 'No spam, repeated adverts, scams or rumours.' },
      reports: {
        title: 'Report, don’t argue',
        message: 'The office reviews reports and can hide anything that breaks these guidelines.',
      },
      accept: 'I agree',
    },
  },
  th: {
    tabs: { room: 'ห้องแชท', feed: 'ฟีด' },
    age: { now: 'เมื่อสักครู่', minutes: '{{minutes}} นาทีที่แล้ว', hours: '{{hours}} ชม. ที่แล้ว' },
    feed: {
      emptyTitle: 'ยังไม่มีโพสต์',
      emptyMessage: 'แบ่งปันข่าวสาร ขอความช่วยเหลือ หรือส่งต่อของให้เพื่อนบ้านได้ที่นี่',
    },
    post: { title: 'โพสต์' },
    comments: {
      title: 'ความคิดเห็น',
      count_one: '{{count}} ความคิดเห็น',
      count_other: '{{count}} ความคิดเห็น',
      first: 'แสดงความคิดเห็น',
      earlier: 'ดูความคิดเห็นก่อนหน้า',
      emptyTitle: 'ยังไม่มีความคิดเห็น',
      emptyMessage: 'แสดงความคิดเห็นเป็นคนแรก',
      placeholder: 'เขียนความคิดเห็น',
      offline: 'เขียนได้เมื่อออนไลน์',
    },
    newPost: {
      title: 'สร้างโพสต์',
      audience: 'ทุกคนใน {{project}} จะเห็นโพสต์นี้',
      label: 'ข้อความของคุณ',
      placeholder: 'อยากบอกอะไรกับเพื่อนบ้าน',
      submit: 'โพสต์',
      uploading: 'กำลังอัปโหลดรูปที่ {{number}} จาก {{total}}',
      publishing: 'กำลังโพสต์…',
      published: 'โพสต์แล้ว',
    },
    guidelines: {
      title: 'กติกาของชุมชน',
      introduction: 'ทุกคนที่นี่คือเพื่อนบ้านของคุณ กรุณาอ่านก่อนโพสต์ครั้งแรก',
      respect: { title: 'สุภาพต่อกัน', message: 'ไม่ด่าทอ ข่มขู่ สร้างความเกลียดชัง หรือโพสต์เนื้อหาลามก' },
      privacy: {
        title: 'เคารพความเป็นส่วนตัว',
        message: 'ไม่เผยแพร่รูป เลขห้อง ทะเบียนรถ หรือเบอร์โทรของผู้อื่นโดยไม่ได้รับอนุญาต',
      },
      relevance: { title: 'โพสต์สิ่งที่เป็นประโยชน์', message: 'ไม่สแปม โฆษณาซ้ำ ๆ หลอกลวง หรือปล่อยข่าวลือ' },
      reports: {
        title: 'รายงานแทนการโต้เถียง',
        message: 'นิติบุคคลจะตรวจสอบรายงาน และซ่อนเนื้อหาที่ขัดต่อกติกาได้',
      },
      accept: 'ยอมรับ',
    },
  },
});
