import { documentIdSchema, getOfficeChatId, getRoomChatId, isBlankText, MAX_TEXT_LENGTH } from '@chaikha/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';

import { defineAction, type OfficeContext } from '../action';
import { requireDocument } from '../documents';
import { isImportedSchema, newIdSchema, photosSchema, timeSchema } from '../input-schemas';
import type { MediaScope } from '../media-client';
import { OfficeError } from '../office-error';

const messageInputSchema = z.object({
  id: newIdSchema,
  text: z.string().trim().max(MAX_TEXT_LENGTH).default(''),
  photos: photosSchema,
  /** Defaults to the server's time, which orders the message among the residents' own. */
  createdAt: timeSchema.optional(),
  isImported: isImportedSchema,
});

async function createMessage(
  { firestore, media }: OfficeContext,
  chatId: string,
  scope: MediaScope,
  { id, photos, createdAt, ...message }: z.output<typeof messageInputSchema>,
) {
  if (isBlankText(message.text) && photos.length === 0)
    throw new OfficeError('invalid_input', 'A message needs text or a photo.');

  const photoKeys = await media.uploadFiles(photos, scope);
  await firestore.doc(`chats/${chatId}/messages/${id}`).create({
    ...message,
    authorId: 'office',
    authorName: 'Management office',
    senderType: 'office',
    photoKeys,
    hidden: false,
    createdAt: createdAt ?? FieldValue.serverTimestamp(),
  });
  return { id, chatId, photoKeys };
}

export const sendOfficeMessage = defineAction(
  messageInputSchema.extend({ membershipId: documentIdSchema }),
  async ({ membershipId, ...message }, context) => {
    requireDocument(await context.firestore.doc(`memberships/${membershipId}`).get());
    return createMessage(context, getOfficeChatId(membershipId), { kind: 'office_chat', membershipId }, message);
  },
);

export const sendRoomMessage = defineAction(
  messageInputSchema.extend({ projectId: documentIdSchema }),
  ({ projectId, ...message }, context) =>
    createMessage(context, getRoomChatId(projectId), { kind: 'room_chat', projectId }, message),
);
