import { AppState } from 'react-native';

import {
  type Api,
  createCallableClient,
  createConnectionMonitor,
  createListenerRegistry,
  createMediaStore,
  createQueryClient,
  createRestClient,
} from '@/api';
import type { Services } from '@/services';
import { createClientStore } from '@/store';

import { createLockController } from './lock-controller';
import { createSessionController } from './session-controller';

/** Builds the app's long-lived objects from local storage alone. Nothing listens until `start` is called. */
export async function loadRuntime(services: Services) {
  const { backend } = services;
  const queryClient = createQueryClient();
  const { store, rehydration } = createClientStore(services.storage);
  const api: Api = {
    firestore: backend.firestore,
    restClient: createRestClient(backend.firestore.app),
    callFunction: createCallableClient(backend, () => sessionController.handleSessionEnded()),
    mediaStore: createMediaStore(services),
    listeners: createListenerRegistry(backend, queryClient),
    connection: createConnectionMonitor(backend, services.connectivity),
  };
  const sessionController = createSessionController({ services, api, store, queryClient });
  const lockController = createLockController({ services, store, signOut: sessionController.signOut });

  const persistor = await rehydration;
  await sessionController.restore();
  await lockController.restore();

  /** Returns the function that stops the runtime. */
  function start(): () => void {
    const stopConnectionMonitor = api.connection.start();
    const stopSessionController = sessionController.start();
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      lockController.handleAppState(state);
      if (state === 'active') sessionController.handleForeground();
    });
    return () => {
      appStateSubscription.remove();
      stopSessionController();
      stopConnectionMonitor();
    };
  }

  return { api, store, persistor, queryClient, sessionController, lockController, start };
}

export type Runtime = Awaited<ReturnType<typeof loadRuntime>>;
