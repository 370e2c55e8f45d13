import { defineMessages } from '../define-messages';

export const photos = defineMessages({
  en: {
    add: 'Add photos',
    limit: 'Up to {{limit}} photos',
    gallery: 'Choose from gallery',
    camera: 'Take a photo',
    view: 'View photo {{number}}',
    remove: 'Remove photo {{number}}',
    position: '{{number}} of {{total}}',
    previous: 'Previous photo',
    next: 'Next photo',
    unavailable: 'Photo unavailable',
    permission: {
      camera: {
        title: 'Allow the camera',
        message: 'Chaikha uses the camera only when you take a photo to attach. You can allow it in Settings.',
      },
      gallery: {
        title: 'Allow photo access',
        message: 'Chaikha opens only the photos that you choose to attach. You can allow this in Settings.',
      },
    },
  },
  th: {
    add: 'เพิ่มรูป',
    limit: 'ได้สูงสุด {{limit}} รูป',
    gallery: 'เลือกจากคลังรูปภาพ',
    camera: 'ถ่ายรูป',
    view: 'ดูรูปที่ {{number}}',
    remove: 'ลบรูปที่ {{number}}',
    position: '{{number}} จาก {{total}}',
    previous: 'รูปก่อนหน้า',
    next: 'รูปถัดไป',
    unavailable: 'แสดงรูปไม่ได้',
    permission: {
      camera: {
        title: 'อนุญาตให้ใช้กล้อง',
        message: 'ชายคาใช้กล้องเฉพาะตอนที่คุณถ่ายรูปเพื่อแนบเท่านั้น เปิดสิทธิ์ได้ในการตั้งค่า',
      },
      gallery: {
        title: 'อนุญาตให้เข้าถึงรูปภาพ',
        message: 'ชายคาเปิดเฉพาะรูปที่คุณเลือกแนบเท่านั้น เปิดสิทธิ์ได้ในการตั้งค่า',
      },
    },
  },
});
