const POLL_INTERVAL_MS = 50;
// A trigger's first run starts a process, which takes several seconds on a busy machine.
const DEFAULT_TIMEOUT_MS = 60_000;

type Falsy = false | null | undefined | 0 | '';

/** Polls `getValue` until it returns a truthy value, and resolves to that value. */
export async function waitUntil<Value>(
  getValue: () => Value | Falsy | Promise<Value | Falsy>,
  { description = String(getValue), timeoutMs = DEFAULT_TIMEOUT_MS } = {},
): Promise<Value> {
  const deadline = performance.now() + timeoutMs;
  while (performance.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting for ${description}`);
}
