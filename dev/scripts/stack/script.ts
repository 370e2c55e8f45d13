import { TEST_PORT_OFFSET } from '../../environment';

const MAX_PORT_OFFSET = 50_000;

export function readTestPortOffset(): number {
  const { CHAIKHA_PORT_OFFSET } = process.env;
  const portOffset = Number(CHAIKHA_PORT_OFFSET ?? TEST_PORT_OFFSET);
  if (!Number.isInteger(portOffset) || portOffset < 0 || portOffset > MAX_PORT_OFFSET)
    throw new Error(
      `CHAIKHA_PORT_OFFSET must be an integer from 0 to ${MAX_PORT_OFFSET}, not "${CHAIKHA_PORT_OFFSET}".`,
    );
  return portOffset;
}

/** Exits with the code that `main` returns, or prints its error's message and exits with 1. */
export function runScript(main: () => Promise<number>): void {
  // The exit is explicit because the Admin SDK's idle connections keep the event loop alive.
  main().then(process.exit, (error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
}
