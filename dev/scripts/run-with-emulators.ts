import { spawn } from 'node:child_process';
import { addAbortListener, once } from 'node:events';

import { TEST_PORT_OFFSET } from '../environment';
import { warmWebBundle } from './stack/expo';
import { runStack } from './stack/run-stack';
import { readPortOffset, runScript } from './stack/script';

runScript(async () => {
  const hasPreview = process.argv[2] === '--preview';
  const [command, ...commandArguments] = process.argv.slice(hasPreview ? 3 : 2);
  if (!command) throw new Error('Usage: run-with-emulators.ts [--preview] <command> [arguments...]');
  const portOffset = readPortOffset(TEST_PORT_OFFSET);

  return runStack(
    { portOffset, shouldWatchFunctions: false, preview: hasPreview ? 'log' : undefined },
    async ({ ports, paths, stopSignal }) => {
      if (hasPreview) await warmWebBundle(ports.preview);

      const subprocess = spawn(command, commandArguments, {
        stdio: 'inherit',
        env: { ...process.env, CHAIKHA_PORT_OFFSET: String(portOffset) },
      });
      addAbortListener(stopSignal, () => subprocess.kill());
      const [exitCode] = await once(subprocess, 'exit');
      stopSignal.throwIfAborted();
      if (exitCode !== 0) console.error(`${command} failed. The emulators' log is ${paths.emulatorLogPath}`);
      return exitCode ?? 1;
    },
  );
});
