import { getOfficeChatId, getReadMarkerId, getRoomChatId } from '@chaikha/domain';

import { createAuthoredFields } from './authored-fields';
import { getTimeMinutesAgo, getTimeOnDay } from './clock';
import { drawPackage } from './images/package';
import { encodePhotos } from './images/render';
import { drawCorridor } from './images/scenes';
import { createNotification } from './notifications';
import { CONDOMINIUM_ID, VILLAGE_ID } from './projects';
import type { Member, SeedContext } from './residents';

function createResidentMessage(author: Member, text: string, createdAt: number, photoKeys: string[] = []) {
  return { ...createAuthoredFields(author, text, createdAt), senderType: 'resident', photoKeys };
}

async function seedOfficeChat({ office, firestore, mali, emma }: SeedContext) {
  const { membershipId, userId } = mali;
  const chatId = getOfficeChatId(membershipId);
  const messages = firestore.collection(`chats/${chatId}/messages`);
  const sendReply = (text: string, createdAt: number, photos?: string[]) =>
    office.sendOfficeMessage({ membershipId, text, createdAt, photos, isImported: true });
  const lastReadAt = getTimeMinutesAgo(70);
  const latestReply = { text: 'Is this your package too?', createdAt: getTimeMinutesAgo(45) };

  await Promise.all([
    messages.add(createResidentMessage(mali, 'Could I get a second key card for Anan?', getTimeOnDay(-8, '10:12'))),
    sendReply(
      'Of course. It is ฿200, and he can collect it at the office with his ID card.',
      getTimeOnDay(-8, '10:31'),
    ),
    messages.add(createResidentMessage(mali, 'Got it, thank you!', getTimeOnDay(-8, '17:48'))),
    messages.add(
      createResidentMessage(
        mali,
        'Hello, the corridor light outside my door has been flickering since last night.',
        lastReadAt,
        [await mali.uploadPhoto('office_chat', drawCorridor())],
      ),
    ),
    sendReply('Thank you. A technician will come and replace it today.', getTimeMinutesAgo(47)),
    sendReply(
      latestReply.text,
      latestReply.createdAt,
      await encodePhotos([drawPackage('brown'), drawPackage('white')]),
    ),
    firestore
      .doc(`readMarkers/${getReadMarkerId(userId, chatId)}`)
      .create({ userId, chatId, lastReadAt: new Date(lastReadAt) }),
    createNotification(firestore, mali, {
      eventType: 'office_message_received',
      refId: chatId,
      title: latestReply.text,
      read: false,
      createdAt: latestReply.createdAt,
    }),
    firestore
      .collection(`chats/${getOfficeChatId(emma.membershipId)}/messages`)
      .add(
        createResidentMessage(emma, 'Hi! Can I reserve the service lift for a sofa delivery?', getTimeMinutesAgo(20)),
      ),
  ]);
}

async function seedRooms({ office, firestore, mali, anan, niran, fon, emma, somchai }: SeedContext) {
  const sendAsResident = (author: Member, text: string, createdAt: number) =>
    firestore
      .collection(`chats/${getRoomChatId(author.projectId)}/messages`)
      .add(createResidentMessage(author, text, createdAt));
  const sendAsOffice = (projectId: string, text: string, createdAt: number) =>
    office.sendRoomMessage({ projectId, text, createdAt, isImported: true });

  await Promise.all([
    sendAsResident(emma, 'Is lift B working again?', getTimeOnDay(-1, '15:52')),
    sendAsOffice(CONDOMINIUM_ID, 'Yes, it passed its inspection this afternoon.', getTimeOnDay(-1, '16:14')),
    sendAsResident(anan, 'Great news, no more stairs 🎉', getTimeOnDay(-1, '16:20')),
    sendAsResident(fon, 'รถขายผลไม้มาจอดหน้าโครงการแล้วนะคะ วันนี้มีมะม่วงน้ำดอกไม้', getTimeMinutesAgo(95)),
    sendAsResident(mali, 'Thanks Fon, on my way down!', getTimeMinutesAgo(91)),
    sendAsResident(
      niran,
      'Someone left a blue umbrella by the pool. I handed it in at the lobby.',
      getTimeMinutesAgo(32),
    ),
    sendAsResident(somchai, 'พรุ่งนี้รถขยะเข้ากี่โมงครับ', getTimeOnDay(-1, '17:05')),
    sendAsOffice(VILLAGE_ID, 'ประมาณ 07:30 น. ค่ะ วางถังไว้หน้าบ้านได้เลย', getTimeOnDay(-1, '17:22')),
  ]);
}

export async function seedChats(context: SeedContext): Promise<void> {
  await Promise.all([seedOfficeChat(context), seedRooms(context)]);
}
