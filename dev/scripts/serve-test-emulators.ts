import { parseArgs } from 'node:util';

import { TEST_PORT_OFFSET } from '../environment';
import { warmWebBundle } from './stack/expo';
import { runStack } from './stack/run-stack';
import { readPortOffset, runScript, waitForStop } from './stack/script';

runScript(async () => {
  const { values } = parseArgs({ options: { preview: { type: 'boolean' } } });
  const portOffset = readPortOffset(TEST_PORT_OFFSET);

  return runStack(
    { portOffset, shouldWatchFunctions: true, preview: values.preview ? 'log' : undefined },
    async ({ ports, paths, stopSignal }) => {
      // A compile error is reported without stopping: Metro serves the bundle once the file is fixed.
      if (values.preview) await warmWebBundle(ports.preview).catch((error: Error) => console.error(error.message));
      console.log(`ready: CHAIKHA_PORT_OFFSET=${portOffset}, logs in ${paths.dataDirectory}`);
      return waitForStop(stopSignal);
    },
  );
});
