import { getBangkokTime, type Message } from '@chaikha/domain';

import { createThreadRows } from './thread-rows';

const author = { id: 'mali', displayName: 'Mali' };
const getTime = (clockTime: string, dateKey = '2027-01-10') => getBangkokTime(dateKey, clockTime);

function buildMessage(id: string, createdAt: number, overrides: Partial<Message> = {}): Message {
  const fields = { authorId: author.id, authorName: 'Mali', text: id, photoKeys: [], hidden: false };
  return { ...fields, id, createdAt, senderType: 'resident', ...overrides };
}

function buildQueuedMessage(id: string, queuedAt = getTime('09:00')) {
  return { id, chatId: 'room', membershipId: 'home', text: id, photoKeys: [], queuedAt, refusalReason: null };
}

function createRows(sources: Partial<Parameters<typeof createThreadRows>[0]>) {
  const defaults = { messages: [], updatedAt: getTime('09:00'), sentMessages: [], queuedMessages: [], author };
  return createThreadRows({ ...defaults, ...sources });
}

const getIds = (rows: ReturnType<typeof createRows>) => rows.map(({ message }) => message.id);

test('unsent messages follow the server’s in the order that they were queued', () => {
  const rows = createRows({
    messages: [buildMessage('stored', getTime('10:00'))],
    queuedMessages: [buildQueuedMessage('first'), buildQueuedMessage('second')],
  });

  expect(getIds(rows)).toEqual(['second', 'first', 'stored']);
});

test('a message that the listener delivers while it is still in the outbox shows once, as sent', () => {
  const message = buildMessage('hello', getTime('09:00'));

  const rows = createRows({ messages: [message], queuedMessages: [buildQueuedMessage('hello')] });

  expect(rows).toEqual([{ message, isDayStart: true, isGroupStart: true, isGroupEnd: true }]);
});

test('a message that has left the outbox stays until the listener delivers it', () => {
  const sentMessages = [{ ...buildQueuedMessage('hello'), sentAt: getTime('09:00') }];

  expect(getIds(createRows({ sentMessages, updatedAt: getTime('09:00') + 500 }))).toEqual(['hello']);
});

test('a sent message that a much later snapshot lacks is dropped', () => {
  const sentMessages = [{ ...buildQueuedMessage('hello'), sentAt: getTime('09:00') }];

  expect(createRows({ sentMessages, updatedAt: getTime('09:01') })).toEqual([]);
});

test('one author’s messages within five minutes share a name and a time', () => {
  const rows = createRows({ messages: [buildMessage('b', getTime('09:05')), buildMessage('a', getTime('09:00'))] });

  expect(rows).toMatchObject([
    { isGroupStart: false, isGroupEnd: true },
    { isGroupStart: true, isGroupEnd: false },
  ]);
});

test.each([
  ['a longer pause', { createdAt: getTime('09:06') }, {}],
  ['another author', { authorId: 'niran' }, {}],
  ['two former residents', { authorId: null }, { authorId: null }],
  ['a hidden message', {}, { hidden: true }],
])('%s starts a new group', (_description, newerFields, olderFields) => {
  const messages = [buildMessage('b', getTime('09:00'), newerFields), buildMessage('a', getTime('09:00'), olderFields)];

  expect(createRows({ messages })[0].isGroupStart).toBe(true);
});

test('a day starts at midnight in Bangkok', () => {
  const messages = [
    buildMessage('c', getTime('00:00', '2027-01-11')),
    buildMessage('b', getTime('23:59')),
    buildMessage('a', getTime('06:00')),
  ];

  expect(createRows({ messages }).map(({ isDayStart }) => isDayStart)).toEqual([true, false, true]);
});

test('a message that was queued yesterday does not repeat yesterday’s separator', () => {
  const rows = createRows({
    messages: [buildMessage('today', getTime('08:00', '2027-01-11'))],
    queuedMessages: [buildQueuedMessage('yesterday', getTime('22:00'))],
  });

  expect(rows[0].isDayStart).toBe(false);
});
