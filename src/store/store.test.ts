import { draftSaved, createClientStore, membershipEnded, preferencesChanged, signedOut } from '.';

function createStore(storedValue: string | null = null) {
  return createClientStore({ getItem: async () => storedValue, setItem: async () => {}, removeItem: async () => {} });
}

const createDraft = (membershipId: string) => ({ membershipId, photoKeys: [], values: 'Hello' });

test('opens a queued message stored in format version 1', async () => {
  const { store, rehydration } = createStore(
    JSON.stringify({
      outbox:
        '[{"id":"m1","chatId":"office_u1_a-1203","membershipId":"u1_a-1203","text":"สวัสดีค่ะ","photoKeys":["p1"],"queuedAt":1799539200000,"refusalReason":null}]',
      _persist: '{"version":1,"rehydrated":true}',
    }),
  );

  await rehydration;

  expect(store.getState().outbox).toMatchObject([
    { id: 'm1', chatId: 'office_u1_a-1203', text: 'สวัสดีค่ะ', photoKeys: ['p1'] },
  ]);
});

test('a sign-out erases drafts and keeps the phone’s preferences', () => {
  const { store } = createStore();
  store.dispatch(preferencesChanged({ locale: 'th' }));
  store.dispatch(draftSaved({ key: 'chat', draft: createDraft('home') }));

  store.dispatch(signedOut('requested'));

  expect(store.getState().drafts).toEqual({});
  expect(store.getState().preferences.locale).toBe('th');
});

test('losing a home erases only that home’s drafts', () => {
  const { store } = createStore();
  store.dispatch(draftSaved({ key: 'ended', draft: createDraft('ended-home') }));
  store.dispatch(draftSaved({ key: 'kept', draft: createDraft('kept-home') }));

  store.dispatch(membershipEnded('ended-home'));

  expect(Object.keys(store.getState().drafts)).toEqual(['kept']);
});
