import { defineMessages } from '../define-messages';

export const privacy = defineMessages({
  en: {
    title: 'Privacy notice',
    collected: {
      title: 'What we keep',
      body: 'Your e-mail, display name, homes and signed-in devices, and the slips, bookings, repair requests, messages, posts and photos that you send. Location data is removed from photos before they leave your phone. Your PIN never leaves it.',
    },
    purpose: {
      title: 'Why we keep it',
      body: 'To sign you in, to show your home’s bills, packages and visitors, and to pass your requests to your management office. There is no advertising and no tracking, and we never sell your data.',
    },
    audience: {
      title: 'Who can see it',
      body: 'Your office sees what you send it. People in your home see your name and the home’s bills, payment reports, bookings and repairs, but not your slips or your office chat. Neighbours see your name and what you post in the community, never your unit.',
    },
    rights: {
      title: 'Your choices',
      body: 'You can change your name, leave a home or delete your account in Settings. Financial records stay with the unit. For a copy of your data or any other request, contact your management office.',
    },
  },
  th: {
    title: 'ประกาศความเป็นส่วนตัว',
    collected: {
      title: 'ข้อมูลที่เราเก็บ',
      body: 'อีเมล ชื่อที่แสดง บ้าน และอุปกรณ์ที่เข้าสู่ระบบ รวมถึงสลิป การจอง การแจ้งซ่อม ข้อความ โพสต์ และรูปที่คุณส่ง ข้อมูลตำแหน่งจะถูกลบออกจากรูปก่อนส่ง ส่วน PIN เก็บไว้ในเครื่องของคุณเท่านั้น',
    },
    purpose: {
      title: 'เก็บไปเพื่ออะไร',
      body: 'เพื่อให้คุณเข้าสู่ระบบ ดูบิล พัสดุ และรถผู้มาติดต่อของบ้าน และส่งเรื่องถึงนิติบุคคล ไม่มีโฆษณา ไม่มีการติดตาม และเราไม่ขายข้อมูลของคุณ',
    },
    audience: {
      title: 'ใครเห็นข้อมูลบ้าง',
      body: 'นิติบุคคลเห็นสิ่งที่คุณส่งถึง คนในบ้านเดียวกันเห็นชื่อของคุณ บิล การแจ้งชำระ การจอง และการแจ้งซ่อมของบ้าน แต่ไม่เห็นสลิปและแชทของคุณกับนิติบุคคล เพื่อนบ้านเห็นชื่อและสิ่งที่คุณโพสต์ในชุมชน แต่ไม่เห็นเลขที่บ้าน',
    },
    rights: {
      title: 'สิทธิ์ของคุณ',
      body: 'คุณเปลี่ยนชื่อ ออกจากบ้าน หรือลบบัญชีได้ในหน้าตั้งค่า ข้อมูลการเงินจะยังอยู่กับบ้าน หากต้องการสำเนาข้อมูลหรือมีคำขออื่น กรุณาติดต่อนิติบุคคล',
    },
  },
});
