import './support/isolated-project';

import { getOfficeChatId, getRoomChatId } from '@chaikha/domain';

import { deleteUnreferencedUploads } from '../../functions/src/media/unreferenced-uploads';
import { PHOTO_JPEG } from '../support/images';
import { createDocument, readDocument } from './support/documents';
import { blobs, blobStore } from './support/handlers';
import { createMember, type Member } from './support/members';

const CURRENT_TIME = new Date('2027-02-10T03:00:00+07:00');

async function createUpload(kind: string, fields: object = { referenceCheckAt: CURRENT_TIME }) {
  const member = await createMember();
  return { member, key: await member.uploadMedia(kind, PHOTO_JPEG, fields) };
}

describe.each<[string, (member: Member) => string]>([
  ['slip', () => 'paymentReports'],
  ['repair', () => 'repairRequests'],
  ['post', () => 'posts'],
  ['room_chat', ({ projectId }) => `chats/${getRoomChatId(projectId)}/messages`],
  ['office_chat', ({ membershipId }) => `chats/${getOfficeChatId(membershipId)}/messages`],
])('an upload of kind %s', (kind, getCollectionPath) => {
  test('is deleted when nothing references it', async () => {
    const { key } = await createUpload(kind);

    await deleteUnreferencedUploads(blobStore, CURRENT_TIME);

    expect(await readDocument(`media/${key}`)).toBeUndefined();
    expect(blobs.has(key)).toBe(false);
  });

  test('is kept, and not checked again, when a document references it', async () => {
    const { member, key } = await createUpload(kind);
    await createDocument(getCollectionPath(member), kind === 'slip' ? { slipKey: key } : { photoKeys: ['other', key] });

    await deleteUnreferencedUploads(blobStore, CURRENT_TIME);

    expect(await readDocument(`media/${key}`)).toMatchObject({ referenceCheckAt: null });
    expect(blobs.has(key)).toBe(true);
  });
});

test.each([
  ['a later referenceCheckAt', { referenceCheckAt: new Date(CURRENT_TIME.getTime() + 1) }],
  ['a null referenceCheckAt', { referenceCheckAt: null }],
  ['no referenceCheckAt', {}],
])('keeps an unreferenced upload with %s', async (_description, fields) => {
  const { key } = await createUpload('post', fields);

  await deleteUnreferencedUploads(blobStore, CURRENT_TIME);

  expect(blobs.has(key)).toBe(true);
});

test('leaves the tombstone with which the owner can upload the same file again', async () => {
  const { member, key } = await createUpload('post', { referenceCheckAt: CURRENT_TIME, contentHash: 'hash' });

  await deleteUnreferencedUploads(blobStore, CURRENT_TIME);

  expect(await readDocument(`mediaTombstones/${key}`)).toEqual({ ownerId: member.userId, contentHash: 'hash' });
});

test('deletes an upload on the next run after the blob store failed', async () => {
  const { key } = await createUpload('post');
  const failingBlobStore = { ...blobStore, remove: () => Promise.reject(new Error('Interrupted')) };
  await expect(deleteUnreferencedUploads(failingBlobStore, CURRENT_TIME)).rejects.toThrow('Interrupted');

  await deleteUnreferencedUploads(blobStore, CURRENT_TIME);

  expect(blobs.has(key)).toBe(false);
});
