import { DAY_MS, getOfficeChatId } from '@chaikha/domain';
import { screen } from '@testing-library/react-native';

import { REQUEST_TIMEOUT_MS } from '@/api';
import {
  createEstate,
  createResidentWithHome,
  deleteDocument,
  joinHome,
  setDocument,
  updateDocument,
  waitForDocuments,
  waitUntil,
} from '@tests/support';
import {
  injectFault,
  launchAs,
  openLink,
  type Phone,
  pressControl,
  requestedUrls,
  typeInto,
  waitForAbsence,
} from '@tests/support/phone';

async function openOfficeChat() {
  const resident = await createResidentWithHome();
  const phone = await launchAs(resident);
  await pressControl('Office chat');
  await screen.findByText('No messages yet');
  return { resident, phone, chatId: getOfficeChatId(resident.membershipId) };
}

async function sendText(text: string) {
  await typeInto('Message', text);
  await pressControl('Send');
  await screen.findByText(text);
}

async function attachPhoto() {
  await pressControl('Add photos');
  await pressControl('Choose from gallery');
  await screen.findByRole('button', { name: 'Remove photo 1' });
}

/** Oldest first. */
async function waitForMessages(chatId: string, minCount: number) {
  const messages = await waitForDocuments(`chats/${chatId}/messages`, {}, minCount);
  return messages.sort((first, second) => first.createdAt.toMillis() - second.createdAt.toMillis());
}

function waitForStoredOutbox(phone: Phone, messageCount: number) {
  const readOutbox = () => JSON.parse(JSON.parse(phone.storage.items.get('persist:client-state')!).outbox);
  return waitUntil(() => readOutbox().length === messageCount);
}

const getTexts = (messages) => messages.map(({ text }) => text);

test('messages queued offline survive a restart with their photos, and are sent in order on reconnect', async () => {
  const { phone, chatId } = await openOfficeChat();
  phone.setOnline(false);
  await attachPhoto();
  await sendText('First');
  await sendText('Second');
  await waitForStoredOutbox(phone, 2);

  await phone.launch('chaikha://office-chat');
  await screen.findByText('Sends when you’re back online');
  phone.setOnline(true);

  expect(await waitForMessages(chatId, 2)).toMatchObject([
    { text: 'First', photoKeys: [expect.any(String)] },
    { text: 'Second', photoKeys: [] },
  ]);
});

test('a restart while sending delivers each message once, in order, to its own home’s chat', async () => {
  const { resident, phone, chatId } = await openOfficeChat();
  const otherMembershipId = await joinHome(resident, (await createEstate({ unitLabel: 'Z-9' })).unitId);
  const removeFault = injectFault(':commit', 'drop_response', Infinity);
  const removeReadFault = injectFault(':batchGet', 'drop_request', Infinity);
  await sendText('First');
  await sendText('Second');
  await pressControl('Back');
  await pressControl(/Switch home/);
  await pressControl(/Z-9/, 'radio');
  await pressControl('Office chat');
  await sendText('Other home');
  await waitForStoredOutbox(phone, 3);
  removeReadFault();
  await waitForMessages(chatId, 1);

  await phone.launch();
  removeFault();

  expect(getTexts(await waitForMessages(chatId, 2))).toEqual(['First', 'Second']);
  expect(getTexts(await waitForMessages(getOfficeChatId(otherMembershipId), 1))).toEqual(['Other home']);
});

test.each(['drop_request', 'drop_response'] as const)('after %s, messages arrive once and in order', async (fault) => {
  const { chatId } = await openOfficeChat();
  injectFault(':commit', fault);

  await sendText('First');
  await sendText('Second');

  expect(getTexts(await waitForMessages(chatId, 2))).toEqual(['First', 'Second']);
  await waitForAbsence('Sending…');
  expect(screen.getAllByText('First')).toHaveLength(1);
});

test('a request that hangs times out, and the message is sent again', async () => {
  const { chatId } = await openOfficeChat();
  const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');
  injectFault(':commit', 'hang');
  const earlierRequestCount = requestedUrls.length;
  await sendText('Hello');
  await waitUntil(() => requestedUrls.slice(earlierRequestCount).some((url) => url.includes(':commit')));

  const [expireTimeout] = setTimeoutSpy.mock.calls.findLast(([, delayMs]) => delayMs === REQUEST_TIMEOUT_MS)!;
  setTimeoutSpy.mockRestore();
  expireTimeout();

  expect(getTexts(await waitForMessages(chatId, 1))).toEqual(['Hello']);
  await waitForAbsence('Sending…');
});

test('a sent message stays on screen while the listener has not delivered it', async () => {
  await openOfficeChat();
  injectFault('/Listen/channel', 'drop_request', Infinity);
  await openLink('chaikha://community?tab=room');
  await screen.findByTestId('skeleton');

  await sendText('Hello');
  await waitForAbsence('Sending…');

  expect(screen.getByText('Hello')).toBeOnTheScreen();
  expect(screen.getByText(/^\d\d:\d\d$/)).toBeOnTheScreen();
});

test('a message carries the name that the author has when it is sent', async () => {
  const { resident, phone, chatId } = await openOfficeChat();
  phone.setOnline(false);
  await sendText('Hello');

  await updateDocument(`users/${resident.userId}`, { displayName: 'Renamed' });
  phone.setOnline(true);

  expect(await waitForMessages(chatId, 1)).toMatchObject([{ authorName: 'Renamed' }]);
});

describe('a refused message', () => {
  async function sendRefusedMessage() {
    const chat = await openOfficeChat();
    const counterPath = `uploadCounters/${chat.resident.userId}`;
    await setDocument(counterPath, { count: 100, expiresAt: new Date(Date.now() + DAY_MS) });
    await attachPhoto();
    await sendText('With a photo');
    await screen.findByText(/today’s limit of 100 photos/);
    return { ...chat, resetQuota: () => deleteDocument(counterPath) };
  }

  test('does not block the next one, and is sent on Retry', async () => {
    const { chatId, resetQuota } = await sendRefusedMessage();
    await sendText('Text only');
    await waitForMessages(chatId, 1);

    await resetQuota();
    await pressControl('Retry');

    expect(getTexts(await waitForMessages(chatId, 2))).toEqual(['Text only', 'With a photo']);
  });

  test('is removed by Delete after a confirmation', async () => {
    await sendRefusedMessage();

    await pressControl('Delete');
    await screen.findByText('Delete this message?');
    await pressControl('Delete');

    expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
  });
});
