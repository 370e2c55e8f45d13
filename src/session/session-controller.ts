import { type Membership, MINUTE_MS } from '@chaikha/domain';
import type { QueryClient } from '@tanstack/react-query';
import { onAuthStateChanged, signOut as signOutOfFirebase, type User as AuthUser } from 'firebase/auth';
import { doc, onSnapshot, serverTimestamp, updateDoc } from 'firebase/firestore';

import { type Api, applyTimeout, createCachePersister, removeFiles } from '@/api';
import type { Services } from '@/services';
import {
  type ClientStore,
  membershipEnded,
  selectAttachmentKeys,
  type SessionIdentity,
  signedIn,
  signedOut,
  type SignOutReason,
} from '@/store';

const SIGN_OUT_REQUEST_TIMEOUT_MS = 5000;
const LAST_SEEN_INTERVAL_MS = 15 * MINUTE_MS;

/** The secure-storage key of the app lock. It belongs to the session, and is erased with it. */
export const LOCK_STORAGE_KEY = 'app-lock';

interface Dependencies {
  services: Services;
  api: Api;
  store: ClientStore;
  queryClient: QueryClient;
}

/**
 * Keeps the stored identity in step with Firebase Auth and with the session document. The stored identity decides what
 * a launch shows, so nothing waits for Auth or for the network.
 */
export function createSessionController({ services, api, store, queryClient }: Dependencies) {
  const { auth, firestore } = services.backend;
  const cachePersister = createCachePersister(services.storage, queryClient);
  const getIdentity = () => store.getState().session.identity;
  let stopSessionListener: (() => void) | undefined;
  /** Set while this device's own request is deleting the session. */
  let expectedSignOutReason: SignOutReason | null = null;
  let lastSeenWrittenAt = 0;
  let deniedListenerCount = 0;

  function stopListeners() {
    stopSessionListener?.();
    api.listeners.stopAll();
  }

  async function eraseSessionData(authSignOut?: Promise<void>) {
    removeFiles(services.attachmentFiles);
    removeFiles(services.cacheFiles);
    await Promise.all([cachePersister.erase(), authSignOut]);
    // Last, so that killing the app during a sign-out cannot leave a session without its lock.
    await services.secureStorage.removeItem(LOCK_STORAGE_KEY);
  }

  async function endLocalSession(reason: SignOutReason) {
    const identity = getIdentity();
    if (!identity) return;
    stopListeners();
    // Sign-out must not wait for a gateway that hangs or fails.
    void Promise.allSettled([services.pushGateway.unregister(identity.deviceId)]);
    api.connection.reportServerResponse();
    store.dispatch(signedOut(reason));
    await eraseSessionData(signOutOfFirebase(auth));
  }

  function handleSessionEnded() {
    void endLocalSession(expectedSignOutReason ?? 'revoked');
  }

  function listenToSession({ sessionId }: SessionIdentity) {
    stopSessionListener?.();
    stopSessionListener = onSnapshot(
      doc(firestore, 'sessions', sessionId),
      { includeMetadataChanges: true },
      (snapshot) => {
        if (snapshot.metadata.fromCache) return api.connection.reportServerSilence();
        api.connection.reportServerResponse();
        if (!snapshot.exists()) handleSessionEnded();
      },
      // An error does not show that the session is gone. The listener is reopened when the app returns to the foreground.
      api.connection.reportServerSilence,
    );
  }

  /**
   * A denied listener does not show that the session is gone, so the server is asked again. The open session listener
   * is not enough: Firestore holds a deletion back until its next consistent snapshot, which a denial can postpone.
   */
  function recheckSessionAfterDenial() {
    const previousCount = deniedListenerCount;
    const statuses = Object.values(api.listeners.statuses.get());
    deniedListenerCount = statuses.filter(({ error }) => error?.reason === 'permission_denied').length;
    const identity = getIdentity();
    if (identity && deniedListenerCount > previousCount) listenToSession(identity);
  }

  function updateLastSeen({ deviceId }: SessionIdentity) {
    if (Math.abs(Date.now() - lastSeenWrittenAt) < LAST_SEEN_INTERVAL_MS) return;
    lastSeenWrittenAt = Date.now();
    // Refused when the session has ended, which the session listener reports.
    void Promise.allSettled([updateDoc(doc(firestore, 'devices', deviceId), { lastSeen: serverTimestamp() })]);
  }

  function resumeSession(identity: SessionIdentity) {
    listenToSession(identity);
    updateLastSeen(identity);
  }

  async function beginSession(user: AuthUser) {
    const { claims } = await user.getIdTokenResult();
    const identity = { userId: user.uid, sessionId: String(claims.sessionId), deviceId: String(claims.deviceId) };
    // The server has just set lastSeen.
    lastSeenWrittenAt = Date.now();
    cachePersister.start(identity.userId);
    store.dispatch(signedIn(identity));
    listenToSession(identity);
  }

  function handleAuthState(user: AuthUser | null, isRestored: boolean) {
    const identity = getIdentity();
    if (identity) return user?.uid === identity.userId ? resumeSession(identity) : handleSessionEnded();
    // A user without a stored identity at launch is left over in the keychain from before a reinstall.
    if (user) void (isRestored ? signOutOfFirebase(auth) : beginSession(user));
  }

  /** Runs a request that deletes this device's session on the server, then signs out locally with `reason`. */
  async function endSessionWith(reason: SignOutReason, sendRequest: () => Promise<unknown>) {
    expectedSignOutReason = reason;
    try {
      await sendRequest();
      await endLocalSession(reason);
    } finally {
      expectedSignOutReason = null;
    }
  }

  const removeUnusedAttachments = () => removeFiles(services.attachmentFiles, selectAttachmentKeys(store.getState()));

  return {
    handleSessionEnded,
    endSessionWith,

    /** Loads the stored session's cache. Call once, after the store has been rehydrated. */
    async restore() {
      const identity = getIdentity();
      if (!identity) return eraseSessionData();
      removeUnusedAttachments();
      await cachePersister.restore(identity.userId);
    },

    /** Returns the function that stops every listener and timer. */
    start(): () => void {
      const identity = getIdentity();
      if (identity) {
        cachePersister.start(identity.userId);
        api.connection.reportServerSilence();
      }
      let isRestored = true;
      const unsubscribe = onAuthStateChanged(auth, (user) => {
        handleAuthState(user, isRestored);
        isRestored = false;
      });
      const unsubscribeFromStatuses = api.listeners.statuses.subscribe(recheckSessionAfterDenial);
      return () => {
        unsubscribe();
        unsubscribeFromStatuses();
        stopListeners();
        cachePersister.stop();
      };
    },

    handleForeground() {
      const identity = getIdentity();
      if (!identity || !auth.currentUser) return;
      if (api.connection.isOnline.get()) updateLastSeen(identity);
      else listenToSession(identity);
      api.listeners.restartFailedListeners();
    },

    /** Always succeeds. When the server cannot be reached, the next sign-in on this phone replaces the session. */
    signOut: (reason: SignOutReason = 'requested') =>
      endSessionWith(reason, async () => {
        const identity = getIdentity();
        if (!identity || !api.connection.isOnline.get()) return;
        const request = api.callFunction('signOutDevice', { deviceId: identity.deviceId });
        await Promise.allSettled([applyTimeout(request, SIGN_OUT_REQUEST_TIMEOUT_MS)]);
      }),

    clearHomeData(endedMembership: Membership, remainingMemberships: readonly Membership[]) {
      const { id, userId, unitId, projectId } = endedMembership;
      const isProjectKept = remainingMemberships.some((membership) => membership.projectId === projectId);
      for (const scopeId of isProjectKept ? [unitId] : [unitId, projectId]) {
        queryClient.removeQueries({ queryKey: [scopeId] });
      }
      // The inbox spans homes, so its stored page can hold this one's rows. An open inbox is updated by its listener.
      queryClient.removeQueries({
        queryKey: [userId, 'notifications'],
        predicate: (query) => query.getObserversCount() === 0,
      });
      store.dispatch(membershipEnded(id));
      removeUnusedAttachments();
      // Downloads are not filed by home; the remaining homes' files download again when they are shown.
      removeFiles(services.cacheFiles);
    },
  };
}

export type SessionController = ReturnType<typeof createSessionController>;
