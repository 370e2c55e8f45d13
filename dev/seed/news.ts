import { getTimeMinutesAgo, getTimeOnDay } from './clock';
import { createNotification } from './notifications';
import { CONDOMINIUM_ID, VILLAGE_ID } from './projects';
import type { SeedContext } from './residents';

export async function seedNews({ office, firestore, mali }: SeedContext): Promise<void> {
  const waterNotice = {
    id: 'news-water',
    title: 'Water off on Saturday, 10:00–14:00',
    body: [
      'We are cleaning the rooftop tanks of towers A and B this Saturday. The water will be off from 10:00 to 14:00.',
      'Please store what you need beforehand and keep your taps closed. When the supply returns, let it run for a minute until it is clear.',
      'The toilets beside the pool stay open throughout.',
      'นิติบุคคลจะล้างถังเก็บน้ำบนดาดฟ้าของอาคาร A และ B ในวันเสาร์นี้ จึงงดจ่ายน้ำเวลา 10:00–14:00 น. กรุณาสำรองน้ำไว้ใช้ ขออภัยในความไม่สะดวก',
    ].join('\n\n'),
    publishedAt: getTimeMinutesAgo(190),
  };

  const condominiumNews = [
    waterNotice,
    {
      title: 'Lift B is back in service',
      body: 'The door sensor has been replaced and the lift has passed its safety inspection. Thank you for your patience.',
      publishedAt: getTimeOnDay(-1, '16:10'),
    },
    {
      title: 'Annual general meeting',
      body: 'All owners are invited to the meeting room at 09:30 on the last Sunday of next month.\n\nWe will approve the accounts, vote on solar panels for the car park and elect two committee members. If you cannot come, collect a proxy form from the office.',
      publishedAt: getTimeOnDay(-4, '10:00'),
    },
    {
      title: 'ฉีดพ่นกำจัดยุงประจำเดือน',
      body: 'เจ้าหน้าที่จะฉีดพ่นกำจัดยุงบริเวณสวนและลานจอดรถ ทุกวันพุธแรกของเดือน เวลา 15:00–16:00 น. กรุณาปิดหน้าต่างและเก็บผ้าที่ระเบียง',
      publishedAt: getTimeOnDay(-12, '09:15'),
    },
    {
      title: 'New recycling point in tower A',
      body: 'Glass, cans, paper and batteries now have their own bins beside the loading bay. What we earn from them pays for the garden.',
      publishedAt: getTimeOnDay(-26, '13:40'),
    },
  ];

  const condominiumRegulations = [
    {
      id: 'regulation-quiet-hours',
      title: 'Quiet hours and renovation work',
      body: '1. Quiet hours are 22:00 to 07:00 every day.\n\n2. Drilling and other loud work is allowed from Monday to Friday, 09:00 to 17:00.\n\n3. Register contractors with the office three days ahead. They must use the service lift.',
      publishedAt: getTimeOnDay(-200, '09:00'),
    },
    {
      title: 'ระเบียบการใช้สระว่ายน้ำ',
      body: '1. สระว่ายน้ำเปิดเวลา 06:00–21:00 น.\n\n2. เด็กอายุต่ำกว่า 12 ปีต้องมีผู้ปกครองดูแล\n\n3. ห้ามนำอาหารและภาชนะแก้วเข้ามาในบริเวณสระ',
      publishedAt: getTimeOnDay(-240, '09:00'),
    },
    {
      title: 'Parking and visitors',
      body: '1. Each home has one parking sticker.\n\n2. Visitors park free for three hours with a stamp from the lobby.\n\n3. Vehicles in the fire lane are clamped.',
      publishedAt: getTimeOnDay(-310, '09:00'),
    },
  ];

  const villageNews = [
    {
      title: 'ซ่อมผิวถนนซอย 3',
      body: 'สัปดาห์หน้าจะมีการซ่อมผิวถนนซอย 3 เวลา 09:00–16:00 น. กรุณาใช้ทางเข้าซอย 4 และงดจอดรถริมถนน',
      publishedAt: getTimeOnDay(-2, '11:20'),
    },
    {
      title: 'ขอเชิญร่วมทำบุญหมู่บ้านประจำปี',
      body: 'ขอเชิญสมาชิกทุกท่านร่วมตักบาตรที่สวนส่วนกลาง เวลา 07:00 น. วันอาทิตย์สุดท้ายของเดือนหน้า',
      publishedAt: getTimeOnDay(-9, '08:30'),
    },
  ];

  const villageRegulation = {
    title: 'ระเบียบการเลี้ยงสัตว์',
    body: '1. ใช้สายจูงทุกครั้งเมื่อพาสัตว์เลี้ยงออกนอกบ้าน\n\n2. เก็บมูลสัตว์เลี้ยงในพื้นที่ส่วนกลางทุกครั้ง',
    publishedAt: getTimeOnDay(-180, '09:00'),
  };

  const announcements = [
    ...condominiumNews.map((news) => ({ ...news, projectId: CONDOMINIUM_ID })),
    ...condominiumRegulations.map((regulation) => ({
      ...regulation,
      projectId: CONDOMINIUM_ID,
      type: 'regulation' as const,
    })),
    ...villageNews.map((news) => ({ ...news, projectId: VILLAGE_ID })),
    { ...villageRegulation, projectId: VILLAGE_ID, type: 'regulation' as const },
  ];
  await Promise.all(announcements.map((record) => office.publishAnnouncement({ ...record, isImported: true })));

  await createNotification(firestore, mali, {
    eventType: 'announcement_published',
    refId: waterNotice.id,
    title: waterNotice.title,
    read: true,
    createdAt: waterNotice.publishedAt,
  });
}
