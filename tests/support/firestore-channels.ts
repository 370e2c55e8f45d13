/**
 * Ends the Firestore sessions that `requestedUrls` belong to. The emulator keeps the listeners of an app that was closed
 * abruptly, and queues a message for each on every commit until it stalls.
 */
export async function terminateFirestoreChannels(requestedUrls: string[], sendRequest = fetch) {
  const terminationUrls = requestedUrls.flatMap((url) => {
    const [, channelUrl, sessionId] = /^(.*\/channel)\?.*\bSID=([^&]+)/.exec(url) ?? [];
    return sessionId ? `${channelUrl}?VER=8&SID=${sessionId}&RID=0&TYPE=terminate` : [];
  });
  await Promise.allSettled([...new Set(terminationUrls)].map(async (url) => (await sendRequest(url)).text()));
}
