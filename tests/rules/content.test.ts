import { MAX_PHOTO_COUNT, MAX_TEXT_LENGTH } from '@chaikha/domain';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import { createId } from '../support/ids';
import { getAllowedActors, NOBODY, OWNER_ONLY, PROJECT_MEMBERS } from './support/access';
import { buildComment, buildMessage, buildPost, ROOM_MESSAGES_PATH, seedPost } from './support/content';
import {
  type Actor,
  actors,
  createResident,
  OTHER_PROJECT_ID,
  PROJECT_ID,
  seedInCollection,
  setUpEstate,
} from './support/estate';
import {
  deleteDocumentAs,
  type Filter,
  getDocumentAs,
  listDocumentsAs,
  setDocumentAs,
  updateDocumentAs,
} from './support/requests';

setUpEstate();

let visiblePostId: string;

beforeAll(async () => {
  visiblePostId = await seedPost();
});

const projectFilters: Filter[] = [['projectId', '==', PROJECT_ID]];
const messages = { collectionPath: ROOM_MESSAGES_PATH, buildFields: buildMessage, scopeFilters: [] };
const posts = { collectionPath: 'posts', buildFields: buildPost, scopeFilters: projectFilters };
const comments = {
  collectionPath: 'comments',
  buildFields: (author: Actor, overrides = {}) => buildComment(author, visiblePostId, overrides),
  scopeFilters: projectFilters,
};

function createContent({ collectionPath, buildFields }, author: Actor, overrides = {}) {
  return setDocumentAs(author, `${collectionPath}/${createId()}`, buildFields(author, overrides));
}

async function seedContent({ collectionPath, buildFields }, overrides = {}) {
  return (await seedInCollection(collectionPath, buildFields(actors.owner, overrides))).path;
}

describe.each([messages, posts, comments])('$collectionPath', (contentType) => {
  const listContent = (actor: Actor, ...filters: Filter[]) =>
    listDocumentsAs(actor, contentType.collectionPath, [...contentType.scopeFilters, ...filters]);

  test('project members get visible content', async () => {
    const path = await seedContent(contentType);

    expect(await getAllowedActors((actor) => getDocumentAs(actor, path))).toEqual(PROJECT_MEMBERS);
  });

  test('only the author gets hidden content', async () => {
    const path = await seedContent(contentType, { hidden: true });

    expect(await getAllowedActors((actor) => getDocumentAs(actor, path))).toEqual(OWNER_ONLY);
  });

  test('project members list visible content', async () => {
    expect(await getAllowedActors((actor) => listContent(actor, ['hidden', '==', false]))).toEqual(PROJECT_MEMBERS);
  });

  test('only the author lists their hidden content', async () => {
    const filters: Filter[] = [
      ['authorId', '==', actors.owner.userId],
      ['hidden', '==', true],
    ];

    expect(await getAllowedActors((actor) => listContent(actor, ...filters))).toEqual(OWNER_ONLY);
  });

  test('nobody lists without a filter on hidden', async () => {
    expect(await getAllowedActors((actor) => listContent(actor))).toEqual(NOBODY);
  });

  test('project members create content as themselves', async () => {
    expect(await getAllowedActors((actor) => createContent(contentType, actor))).toEqual(PROJECT_MEMBERS);
  });

  test.each([
    ['edits the text', { text: 'Edited' }],
    ['unhides it', { hidden: false }],
  ])('nobody %s', async (_description, changes) => {
    const path = await seedContent(contentType, { hidden: true });

    expect(await getAllowedActors((actor) => updateDocumentAs(actor, path, changes))).toEqual(NOBODY);
  });

  test.each([
    ['text of the maximum length', 'ก'.repeat(MAX_TEXT_LENGTH)],
    ['emoji up to the maximum UTF-16 length', '😀'.repeat(MAX_TEXT_LENGTH / 2)],
    ['text that starts with a blank line', '\n\nHello'],
  ])('accepts %s', async (_description, text) => {
    await assertSucceeds(createContent(contentType, actors.owner, { text }));
  });

  test.each([
    ['a forged name', { authorName: 'Juristic Office' }],
    ['a client-chosen time', { createdAt: new Date('2020-01-01') }],
    ['content that starts hidden', { hidden: true }],
    ['text over the maximum length', { text: 'ก'.repeat(MAX_TEXT_LENGTH + 1) }],
    ['empty text', { text: '' }],
    ['text of spaces and invisible characters', { text: ' \t\n\v\u00a0\u200b\u3000\ufeff' }],
    ['text that is not a string', { text: ['Hello'] }],
    ['a missing field', { hidden: undefined }],
    ['an unknown field', { isPinned: true }],
  ])('refuses %s', async (_description, overrides) => {
    await assertFails(createContent(contentType, actors.owner, overrides));
  });

  test('refuses a forged author', async () => {
    await assertFails(createContent(contentType, actors.owner, { authorId: actors.housemate.userId }));
  });

  test('refuses an author who has no name yet', async () => {
    await assertFails(createContent(contentType, await createResident({ displayName: '' })));
  });
});

describe.each([messages, posts])('photos in $collectionPath', (contentType) => {
  const createPhotoKeys = (photoCount: number) => Array.from({ length: photoCount }, createId);

  test.each([
    ['the maximum number of photos', { photoKeys: createPhotoKeys(MAX_PHOTO_COUNT) }],
    ['a photo without text', { photoKeys: createPhotoKeys(1), text: '' }],
  ])('accepts %s', async (_description, overrides) => {
    await assertSucceeds(createContent(contentType, actors.owner, overrides));
  });

  test.each([
    ['one photo too many', { photoKeys: createPhotoKeys(MAX_PHOTO_COUNT + 1) }],
    ['a photo with text over the maximum length', { photoKeys: ['key'], text: 'x'.repeat(MAX_TEXT_LENGTH + 1) }],
    ['photoKeys that is not a list', { photoKeys: 'key' }],
    ['an empty key', { photoKeys: [''] }],
    ['a key of 201 characters', { photoKeys: ['x'.repeat(201)] }],
    ['a last key that is not a string', { photoKeys: [...createPhotoKeys(MAX_PHOTO_COUNT - 1), { key: 'x' }] }],
  ])('refuses %s', async (_description, overrides) => {
    await assertFails(createContent(contentType, actors.owner, overrides));
  });
});

describe.each([posts, comments])('deleting $collectionPath', (contentType) => {
  test('only the author deletes', async () => {
    const path = await seedContent(contentType);

    expect(await getAllowedActors((actor) => deleteDocumentAs(actor, path))).toEqual(OWNER_ONLY);
  });

  test('a repeated deletion succeeds', async () => {
    const path = await seedContent(contentType);
    await deleteDocumentAs(actors.owner, path);

    await assertSucceeds(deleteDocumentAs(actors.owner, path));
  });

  test('a deleted document reads as missing', async () => {
    const path = await seedContent(contentType);
    await deleteDocumentAs(actors.owner, path);

    expect((await getDocumentAs(actors.otherUnit, path)).exists()).toBe(false);
  });

  test('a revoked session cannot read that a document is missing', async () => {
    await assertFails(getDocumentAs(actors.revokedSession, `${contentType.collectionPath}/${createId()}`));
  });
});

test('nobody deletes a message', async () => {
  const path = await seedContent(messages);

  expect(await getAllowedActors((actor) => deleteDocumentAs(actor, path))).toEqual(NOBODY);
});

test('a message cannot be sent as the office', async () => {
  await assertFails(createContent(messages, actors.owner, { senderType: 'office' }));
});

test('a post cannot start with comments', async () => {
  await assertFails(createContent(posts, actors.owner, { commentCount: 3 }));
});

test('a post cannot be created in another project', async () => {
  await assertFails(createContent(posts, actors.owner, { projectId: OTHER_PROJECT_ID }));
});

test.each([
  ['a hidden post', () => seedPost({ hidden: true })],
  ["another project's post", () => seedPost({ projectId: OTHER_PROJECT_ID })],
  ['a missing post', createId],
])('a comment on %s is refused', async (_description, getPostId) => {
  await assertFails(createContent(comments, actors.owner, { postId: await getPostId() }));
});
