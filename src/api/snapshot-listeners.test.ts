import { announcementSchema, MINUTE_MS } from '@chaikha/domain';
import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  deleteDoc,
  doc,
  type Firestore,
  getFirestore,
  setDoc,
  writeBatch,
} from 'firebase/firestore';

import { createId, ports, waitUntil } from '@tests/support';
import { allowConsoleMessage } from '@tests/support/phone';

import { PAGE_SIZE } from './definitions';
import { listenToList } from './snapshot-listeners';

let firestore: Firestore;

// A project without triggers, read and written with the emulator's owner token.
beforeEach(() => {
  firestore = getFirestore(initializeApp({ projectId: 'demo-chaikha-paging' }, createId()));
  connectFirestoreEmulator(firestore, '127.0.0.1', ports.firestore, { mockUserToken: 'owner' });
});
afterEach(() => deleteApp(firestore.app));

const createRow = (number: number) => ({
  projectId: 'project',
  type: 'news',
  title: String(number),
  body: '',
  publishedAt: new Date(number * MINUTE_MS),
});

/** Listens to rows numbered from 1 to `rowCount`, highest first. */
async function openList(rowCount: number) {
  const path = `lists/${createId()}/rows`;
  const batch = writeBatch(firestore);
  for (let number = 1; number <= rowCount; number++) batch.set(doc(firestore, path, `${number}`), createRow(number));
  await batch.commit();

  const state = { titles: [] as string[], hasMore: false };
  const { loadMore } = listenToList(
    firestore,
    {
      scopeId: 'project',
      path,
      name: 'all',
      filters: [],
      orderBy: ['publishedAt', 'desc'],
      schema: announcementSchema,
      isPaged: true,
    },
    {
      onData: (rows, hasMore) => Object.assign(state, { titles: rows.map((row) => row.title), hasMore }),
      onDisconnect() {},
      onError() {},
    },
  );
  const waitForRowCount = (count: number) => waitUntil(() => state.titles.length === count);
  await waitForRowCount(Math.min(rowCount, PAGE_SIZE));
  return { state, loadMore, waitForRowCount, getReference: (number: number) => doc(firestore, path, `${number}`) };
}

const listNumbersDownFrom = (highest: number) => Array.from({ length: highest }, (_, index) => String(highest - index));

test('loads one page at a time until the list ends', async () => {
  const list = await openList(30);
  expect(list.state.hasMore).toBe(true);

  list.loadMore();

  await list.waitForRowCount(30);
  expect(list.state).toEqual({ titles: listNumbersDownFrom(30), hasMore: false });
});

test('loses no row when rows are inserted after paging', async () => {
  const list = await openList(30);
  list.loadMore();
  await list.waitForRowCount(30);

  await setDoc(list.getReference(31), createRow(31));
  await setDoc(list.getReference(32), createRow(32));

  await list.waitForRowCount(32);
  expect(list.state.titles).toEqual(listNumbersDownFrom(32));
});

test('shows no row twice when a row is deleted after paging', async () => {
  const list = await openList(30);
  list.loadMore();
  await list.waitForRowCount(30);

  await deleteDoc(list.getReference(30));

  await waitUntil(() => list.state.titles[0] === '29');
  expect(list.state.titles).toEqual(listNumbersDownFrom(29));
});

test('keeps an older page live', async () => {
  const list = await openList(30);
  list.loadMore();
  await list.waitForRowCount(30);

  await setDoc(list.getReference(1), { ...createRow(1), title: 'Edited' });

  expect(await waitUntil(() => list.state.titles.at(-1) !== '1' && list.state.titles.at(-1))).toBe('Edited');
});

test('skips a malformed document', async () => {
  allowConsoleMessage(/Malformed document/);
  const list = await openList(3);

  await setDoc(list.getReference(2), { ...createRow(2), title: 2 });

  await list.waitForRowCount(2);
  expect(list.state.titles).toEqual(['3', '1']);
});
