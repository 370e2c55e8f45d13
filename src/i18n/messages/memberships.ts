import { defineMessages } from '../define-messages';

export const memberships = defineMessages({
  en: {
    role: { owner: 'Owner', tenant: 'Tenant' },
    switcher: { title: 'Your homes', open: 'Switch home: {{home}}', add: 'Add a home' },
    join: {
      screenTitle: 'Join your home',
      title: 'Enter your invitation code',
      message: 'Your management office gives you an 8-character code for your home.',
      label: 'Invitation code',
      submit: 'Join home',
      joined: 'You’ve joined your home',
      account: 'Your account',
      noCode: 'I don’t have a code',
      noCodeTitle: 'Ask your management office',
      noCodeMessage:
        'The office issues one code for each person. Chaikha works only in projects that use the matching management system; your office can tell you whether yours does.',
      nextStep: {
        invite_code_malformed: 'Check that you’ve entered all of them.',
        invite_code_not_found: 'Check each character, or ask your office for the code again.',
        invite_code_expired: 'Ask your office for a new one.',
        invite_code_used: 'Each code works once. Ask your office for your own.',
        project_not_supported: 'They can tell you how to pay fees and get news in your project.',
        already_a_member: 'The code is still unused, so someone else in your home can use it.',
      },
      wait_one: 'Try again in {{count}} minute.',
      wait_other: 'Try again in {{count}} minutes.',
    },
  },
  th: {
    role: { owner: 'เจ้าของ', tenant: 'ผู้เช่า' },
    switcher: { title: 'บ้านของคุณ', open: 'สลับบ้าน: {{home}}', add: 'เพิ่มบ้าน' },
    join: {
      screenTitle: 'เข้าร่วมบ้านของคุณ',
      title: 'กรอกรหัสเชิญ',
      message: 'นิติบุคคลจะให้รหัส 8 ตัวสำหรับบ้านของคุณ',
      label: 'รหัสเชิญ',
      submit: 'เข้าร่วมบ้าน',
      joined: 'เข้าร่วมบ้านเรียบร้อยแล้ว',
      account: 'บัญชีของคุณ',
      noCode: 'ยังไม่มีรหัสเชิญ',
      noCodeTitle: 'ขอรหัสจากนิติบุคคล',
      noCodeMessage:
        'นิติบุคคลออกรหัสให้คนละหนึ่งรหัส ชายคาใช้ได้เฉพาะโครงการที่ใช้ระบบบริหารงานที่รองรับ สอบถามนิติบุคคลได้ว่าโครงการของคุณใช้ได้หรือไม่',
      nextStep: {
        invite_code_malformed: 'กรุณาตรวจสอบว่ากรอกครบทุกตัว',
        invite_code_not_found: 'ตรวจสอบรหัสอีกครั้ง หรือขอรหัสจากนิติบุคคล',
        invite_code_expired: 'กรุณาขอรหัสใหม่จากนิติบุคคล',
        invite_code_used: 'รหัสใช้ได้ครั้งเดียว กรุณาขอรหัสของคุณเองจากนิติบุคคล',
        project_not_supported: 'นิติบุคคลจะแนะนำวิธีชำระค่าส่วนกลางและรับข่าวสารของโครงการ',
        already_a_member: 'รหัสนี้ยังไม่ถูกใช้ คนอื่นในบ้านนำไปใช้ได้',
      },
      wait_one: 'ลองใหม่ได้ในอีก {{count}} นาที',
      wait_other: 'ลองใหม่ได้ในอีก {{count}} นาที',
    },
  },
});
