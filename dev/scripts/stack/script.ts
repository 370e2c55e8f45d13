import { aborted } from 'node:util';

import { StopRequest } from './service';

const MAX_PORT_OFFSET = 50_000;

export function readPortOffset(defaultOffset: number): number {
  const offsetText = process.env.CHAIKHA_PORT_OFFSET;
  const portOffset = Number(offsetText ?? defaultOffset);
  if (!Number.isInteger(portOffset) || portOffset < 0 || portOffset > MAX_PORT_OFFSET)
    throw new Error(`CHAIKHA_PORT_OFFSET must be an integer from 0 to ${MAX_PORT_OFFSET}, not "${offsetText}".`);
  return portOffset;
}

/** Resolves to exit code 0 when the user stops the stack, and rejects when a service fails. */
export async function waitForStop(stopSignal: AbortSignal): Promise<number> {
  await aborted(stopSignal, process);
  if (!(stopSignal.reason instanceof StopRequest)) throw stopSignal.reason;
  console.log(`${stopSignal.reason.message} Shutting down...`);
  return 0;
}

/** Exits with the code that `main` returns, or prints its error's message and exits with 1. */
export function runScript(main: () => Promise<number>): void {
  // The exit is explicit because the Admin SDK's idle connections keep the event loop alive.
  main().then(process.exit, (error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
}
