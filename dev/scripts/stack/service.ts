import type { ChildProcess } from 'node:child_process';
import { setTimeout } from 'node:timers/promises';

const STARTUP_TIMEOUT_MS = 300_000;
const POLL_INTERVAL_MS = 200;

/** The user stopped the stack; any other reason to stop is a failure. */
export class StopRequest extends Error {}

export interface Service {
  close(): Promise<unknown>;
  /** Resolves, with the reason to stop the other services, when the service's process has exited. */
  exited?: Promise<Error>;
}

/** Polls `isReady`. Throws `failureMessage` if `subprocess` exits first or STARTUP_TIMEOUT_MS elapses. */
export async function waitUntilReady(
  subprocess: Pick<ChildProcess, 'exitCode' | 'signalCode'>,
  isReady: () => Promise<boolean>,
  failureMessage: string,
): Promise<void> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isReady())) {
    const hasExited = subprocess.exitCode !== null || subprocess.signalCode !== null;
    if (hasExited || Date.now() > deadline) throw new Error(failureMessage);
    await setTimeout(POLL_INTERVAL_MS);
  }
}
