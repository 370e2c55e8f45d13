import { terminateFirestoreChannels } from '../firestore-channels';
import { waitUntil } from '../wait';

type Fault = 'drop_request' | 'drop_response' | 'hang';

const { fetch: nodeFetch, XMLHttpRequest: NodeXhr, ...nodeClasses } = globalThis.nodeNetwork;

let faults: { urlPart: string; fault: Fault; remainingCount: number }[] = [];
const openRequests = new Set<{ abort(): void; isListenRequest: boolean }>();

/** The URL of every request since the test began. */
export const requestedUrls: string[] = [];

/** Applies `fault` to the next `count` requests whose URL contains `urlPart`. Returns the function that removes it. */
export function injectFault(urlPart: string, fault: Fault, count = 1) {
  const entry = { urlPart, fault, remainingCount: count };
  faults.push(entry);
  return () => void (entry.remainingCount = 0);
}

function consumeFault(url: string): Fault | undefined {
  requestedUrls.push(url);
  const entry = faults.find(({ urlPart, remainingCount }) => remainingCount > 0 && url.includes(urlPart));
  if (entry) entry.remainingCount--;
  return entry?.fault;
}

async function fetchWithFaults(url: string, options?: RequestInit) {
  const fault = consumeFault(String(url));
  if (fault === 'hang') return new Promise(() => {});
  if (fault === 'drop_request') throw new TypeError('Network request failed');
  const response = await nodeFetch(url, options);
  if (fault === 'drop_response') throw new TypeError('Network request failed');
  return response;
}

/** Firestore's listeners, writes (`/Write/channel`) and transactions (`:commit`) use XMLHttpRequest. */
class XhrWithFaults extends NodeXhr {
  open(method: string, url: string, ...options: unknown[]) {
    this.fault = consumeFault(url);
    this.isListenRequest = method === 'POST' && url.includes('/Listen/channel');
    super.open(method, url, ...options);
  }

  send(body: unknown) {
    if (this.fault === 'hang') return;
    openRequests.add(this);
    this.addEventListener('loadend', () => openRequests.delete(this));
    super.send(body || null);
    if (this.fault === 'drop_request') this._request.destroy(new Error('The request was dropped.'));
  }

  _onHttpResponse(request, response) {
    if (this.fault !== 'drop_response') return super._onHttpResponse(request, response);
    response.resume();
    this._onHttpRequestError(request, new Error('The response was dropped.'));
  }
}

export function installNetwork() {
  for (const [name, value] of Object.entries({
    ...nodeClasses,
    fetch: fetchWithFaults,
    XMLHttpRequest: XhrWithFaults,
  })) {
    Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
  }
}

/** Resolves once Firestore has sent its queued requests to add or remove listeners. */
export async function waitForListenRequests() {
  // The SDK starts the next request from a timer, so one idle reading does not show that its queue is empty.
  let idleCount = 0;
  await waitUntil(() => {
    idleCount = [...openRequests].some(({ isListenRequest }) => isListenRequest) ? 0 : idleCount + 1;
    return idleCount >= 2;
  });
}

export async function resetNetwork() {
  faults = [];
  openRequests.forEach((request) => request.abort());
  openRequests.clear();
  await terminateFirestoreChannels(requestedUrls.splice(0), nodeFetch);
}
