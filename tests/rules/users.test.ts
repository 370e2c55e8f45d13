import { MAX_DISPLAY_NAME_LENGTH, NOTIFICATION_KINDS } from '@chaikha/domain';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteField, serverTimestamp } from 'firebase/firestore';

import { getAllowedActors, NOBODY, OWNER_ONLY } from './support/access';
import { actors, createResident, removeDocument, seedInCollection, setUpEstate } from './support/estate';
import { deleteDocumentAs, getDocumentAs, listDocumentsAs, setDocumentAs, updateDocumentAs } from './support/requests';

setUpEstate();

describe('users', () => {
  const getOwnerPath = () => `users/${actors.owner.userId}`;
  const preference = { isAlertEnabled: true, isEmailEnabled: false };
  const everyPreference = Object.fromEntries(NOTIFICATION_KINDS.map((kind) => [kind, preference]));

  test('only the user gets their profile', async () => {
    expect(await getAllowedActors((actor) => getDocumentAs(actor, getOwnerPath()))).toEqual(OWNER_ONLY);
  });

  test('only the user updates their profile', async () => {
    expect(await getAllowedActors((actor) => updateDocumentAs(actor, getOwnerPath(), { locale: 'en' }))).toEqual(
      OWNER_ONLY,
    );
  });

  test.each([
    ['lists', (actor) => listDocumentsAs(actor, 'users')],
    ['deletes', (actor) => deleteDocumentAs(actor, getOwnerPath())],
  ])('nobody %s', async (_operation, sendRequest) => {
    expect(await getAllowedActors(sendRequest)).toEqual(NOBODY);
  });

  test('a user cannot create their profile', async () => {
    const resident = await createResident();
    await removeDocument(`users/${resident.userId}`);

    await assertFails(
      setDocumentAs(resident, `users/${resident.userId}`, { displayName: 'Mali', locale: 'th', lockMode: 'off' }),
    );
  });

  test.each([
    ['a Thai, accented and emoji name', { displayName: 'น้ำ Zoë 👨‍👩‍👧' }],
    ['a name of the maximum length', { displayName: 'ก'.repeat(MAX_DISPLAY_NAME_LENGTH) }],
    ['a lock mode', { lockMode: 'biometric' }],
    ['a preference for every kind', { notificationPreferences: everyPreference }],
    ['one preference by its field path', { 'notificationPreferences.package': preference }],
  ])('accepts %s', async (_description, changes) => {
    await assertSucceeds(updateDocumentAs(actors.owner, getOwnerPath(), changes));
  });

  test.each([
    ['an empty name', { displayName: '' }],
    ['a name of spaces and invisible characters', { displayName: ' \u200b\u3000\n' }],
    ['a name over the maximum length', { displayName: 'ก'.repeat(MAX_DISPLAY_NAME_LENGTH + 1) }],
    ['a name that is not a string', { displayName: 7 }],
    ['a removed name', { displayName: deleteField() }],
    ['an unknown locale', { locale: 'fr' }],
    ['an unknown lock mode', { lockMode: 'face' }],
    ['another e-mail address', { email: 'other@example.com' }],
    ['a deletion time', { deletedAt: serverTimestamp() }],
    ['an unknown field', { isOffice: true }],
    ['preferences that are not a map', { notificationPreferences: [] }],
    ['a preference for an unknown kind', { notificationPreferences: { gossip: preference } }],
    ['a preference without a channel', { notificationPreferences: { invoice: { isAlertEnabled: true } } }],
    ['a preference with an extra field', { notificationPreferences: { invoice: { ...preference, note: 'x' } } }],
  ])('refuses %s', async (_description, changes) => {
    await assertFails(updateDocumentAs(actors.owner, getOwnerPath(), changes));
  });

  test.each(NOTIFICATION_KINDS)('refuses a non-boolean %s preference', async (kind) => {
    const notificationPreferences = { [kind]: { ...preference, isEmailEnabled: 'yes' } };

    await assertFails(updateDocumentAs(actors.owner, getOwnerPath(), { notificationPreferences }));
  });

  test('a user without a name yet can change their locale and lock mode', async () => {
    const resident = await createResident({ displayName: '' });

    await assertSucceeds(updateDocumentAs(resident, `users/${resident.userId}`, { locale: 'en', lockMode: 'pin' }));
  });
});

describe('a device update', () => {
  const getOwnerPath = () => `devices/${actors.owner.deviceId}`;

  test('only the device itself records that it was seen', async () => {
    const changes = { lastSeen: serverTimestamp() };

    expect(await getAllowedActors((actor) => updateDocumentAs(actor, getOwnerPath(), changes))).toEqual(OWNER_ONLY);
  });

  test("a device cannot update the same user's other device", async () => {
    const { path } = await seedInCollection('devices', { userId: actors.owner.userId });

    await assertFails(updateDocumentAs(actors.owner, path, { lastSeen: serverTimestamp() }));
  });

  test.each([
    ['a push token', { pushToken: 'token' }],
    ['a null push token', { pushToken: null }],
    ['a removed push token', { pushToken: deleteField() }],
  ])('accepts %s', async (_description, changes) => {
    await assertSucceeds(updateDocumentAs(actors.owner, getOwnerPath(), changes));
  });

  test.each([
    ['a client-chosen lastSeen', { lastSeen: new Date('2020-01-01') }],
    ['a push token of 1,025 characters', { pushToken: 'x'.repeat(1025) }],
    ['a push token that is not a string', { pushToken: 7 }],
    ['another sessionId', { sessionId: 'other' }],
    ['another userId', { userId: 'other' }],
  ])('refuses %s', async (_description, changes) => {
    await assertFails(updateDocumentAs(actors.owner, getOwnerPath(), changes));
  });
});

describe('a notification update', () => {
  async function seedNotification() {
    const notification = { userId: actors.owner.userId, title: 'Kerry', read: false };
    return (await seedInCollection('notifications', notification)).path;
  }

  test('only the recipient marks a notification read', async () => {
    const path = await seedNotification();

    expect(await getAllowedActors((actor) => updateDocumentAs(actor, path, { read: true }))).toEqual(OWNER_ONLY);
  });

  test.each([
    ['a read flag that is not a boolean', { read: 'yes' }],
    ['a changed title', { read: true, title: 'Forged' }],
    ['another recipient', { read: true, userId: 'other' }],
  ])('refuses %s', async (_description, changes) => {
    await assertFails(updateDocumentAs(actors.owner, await seedNotification(), changes));
  });
});
