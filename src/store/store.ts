import { combineSlices, configureStore, type UnknownAction } from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import { persistReducer, persistStore } from 'redux-persist';

import type { KeyValueStorage } from '@/services';

import { draftsSlice } from './drafts-slice';
import { outboxSlice } from './outbox-slice';
import { pendingBlocksSlice } from './pending-blocks-slice';
import { preferencesSlice } from './preferences-slice';
import { promptsSlice } from './prompts-slice';
import { sessionSlice, signedOut } from './session-slice';

const STORE_VERSION = 1;

const combinedReducer = combineSlices(
  sessionSlice,
  preferencesSlice,
  promptsSlice,
  draftsSlice,
  outboxSlice,
  pendingBlocksSlice,
);

export type ClientState = ReturnType<typeof combinedReducer>;

function reduceClientState(state: ClientState | undefined, action: UnknownAction): ClientState {
  return combinedReducer(signedOut.match(action) ? { preferences: state?.preferences } : state, action);
}

export function createClientStore(storage: KeyValueStorage) {
  const store = configureStore({
    reducer: persistReducer(
      {
        key: 'client-state',
        version: STORE_VERSION,
        storage,
        // After its default timeout, redux-persist starts empty and overwrites the stored outbox.
        timeout: 0,
        writeFailHandler: (error) => console.warn('The client state could not be written.', error),
      },
      reduceClientState,
    ),
    // redux-persist's own actions carry functions.
    middleware: (getDefaultMiddleware) => getDefaultMiddleware({ serializableCheck: false, immutableCheck: false }),
  });

  const rehydration = new Promise<ReturnType<typeof persistStore>>((resolve) => {
    const persistor = persistStore(store, null, () => resolve(persistor));
  });
  return { store, rehydration };
}

export type ClientStore = ReturnType<typeof createClientStore>['store'];

export const useClientSelector = useSelector.withTypes<ClientState>();
export const useClientDispatch = useDispatch.withTypes<ClientStore['dispatch']>();

export function selectAttachmentKeys(state: ClientState): string[] {
  return [...Object.values(state.drafts), ...state.outbox].flatMap(({ photoKeys }) => photoKeys);
}
