/** What the app's listeners cost, counted from the snapshots that the SDK delivers. */
export const firestoreUsage = {
  activeListenerCount: 0,
  /** The collection path of each delivered document. An empty result is billed as one read, and counts as one. */
  deliveredPaths: [] as string[],
};

export function getDeliveredCount(collectionPath: string): number {
  return firestoreUsage.deliveredPaths.filter((path) => path === collectionPath).length;
}

export function wrapOnSnapshot(onSnapshot) {
  return (reference, options: unknown, observer, onError?: unknown) => {
    const { next, error } = typeof observer === 'function' ? { next: observer, error: onError } : observer;
    const deliveredVersions = new Map<string, string>();

    function recordSnapshot(snapshot) {
      if (snapshot.metadata.fromCache || snapshot.metadata.hasPendingWrites) return;
      if (snapshot.empty && deliveredVersions.size === 0) {
        deliveredVersions.set('', '');
        firestoreUsage.deliveredPaths.push('(empty result)');
      }
      for (const document of snapshot.docs ?? [snapshot]) {
        const version = JSON.stringify(document.data() ?? null);
        if (deliveredVersions.get(document.id) !== version)
          firestoreUsage.deliveredPaths.push(document.ref.parent.path);
        deliveredVersions.set(document.id, version);
      }
    }

    const unsubscribe = onSnapshot(reference, options, {
      next(snapshot) {
        recordSnapshot(snapshot);
        next(snapshot);
      },
      error,
    });
    let isActive = true;
    firestoreUsage.activeListenerCount++;
    return () => {
      if (isActive) firestoreUsage.activeListenerCount--;
      isActive = false;
      unsubscribe();
    };
  };
}
