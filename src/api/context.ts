import type { Firestore } from 'firebase/firestore';
import { useSyncExternalStore } from 'react';

import { createRequiredContext } from '@/services';

import type { CallFunction } from './callable-client';
import type { ConnectionMonitor } from './connection';
import type { ListenerRegistry } from './listener-registry';
import type { MediaStore } from './media-store';
import type { RestClient } from './rest-client';

export interface Api {
  firestore: Firestore;
  restClient: RestClient;
  callFunction: CallFunction;
  mediaStore: MediaStore;
  listeners: ListenerRegistry;
  connection: ConnectionMonitor;
}

export const [ApiContext, useApi] = createRequiredContext<Api>('ApiContext');

export function useIsOnline(): boolean {
  const { isOnline } = useApi().connection;
  return useSyncExternalStore(isOnline.subscribe, isOnline.get);
}
