import { disableNetwork, enableNetwork } from 'firebase/firestore';

import type { Backend, Connectivity } from '@/services';

import { createObservable } from './observable';

const SERVER_SILENCE_TIMEOUT_MS = 10_000;

/** The app is offline when the phone has no network, or when the server has been silent despite one (in a lift). */
export function createConnectionMonitor(backend: Backend, connectivity: Connectivity) {
  const isOnline = createObservable(true);
  let hasNetwork = true;
  let isServerSilent = false;
  let silenceTimer: ReturnType<typeof setTimeout> | undefined;

  const publishState = () => isOnline.set(hasNetwork && !isServerSilent);

  function reportServerResponse() {
    clearTimeout(silenceTimer);
    silenceTimer = undefined;
    isServerSilent = false;
    publishState();
  }

  function reportServerSilence() {
    silenceTimer ??= setTimeout(() => {
      isServerSilent = true;
      publishState();
    }, SERVER_SILENCE_TIMEOUT_MS);
  }

  /** Returns the function that stops monitoring. */
  function start(): () => void {
    const unsubscribe = connectivity.subscribe((isConnected) => {
      if (isConnected === hasNetwork) return;
      hasNetwork = isConnected;
      // Firestore has no network monitor on React Native, and would otherwise back off for up to a minute.
      void (isConnected ? enableNetwork(backend.firestore) : disableNetwork(backend.firestore));
      publishState();
    });
    return () => {
      unsubscribe();
      clearTimeout(silenceTimer);
      // Firestore outlives an activity that Android re-creates, and the next monitor assumes that it is enabled.
      if (!hasNetwork) void enableNetwork(backend.firestore);
    };
  }

  return { isOnline, reportServerResponse, reportServerSilence, start };
}

export type ConnectionMonitor = ReturnType<typeof createConnectionMonitor>;
