/**
 * Ends the Firestore sessions that `requestedUrls` belong to. The emulator queues messages for an abandoned
 * session until it stalls.
 */
export async function terminateFirestoreChannels(requestedUrls: string[], sendRequest = fetch) {
  const terminationUrls = requestedUrls.flatMap((url) => {
    const [, channelUrl, sessionId] = /^(.*\/channel)\?.*\bSID=([^&]+)/.exec(url) ?? [];
    return sessionId ? `${channelUrl}?VER=8&SID=${sessionId}&RID=0&TYPE=terminate` : [];
  });
  await Promise.allSettled([...new Set(terminationUrls)].map(async (url) => (await sendRequest(url)).text()));
}
