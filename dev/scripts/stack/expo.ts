import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { open } from 'node:fs/promises';

import { LOOPBACK_HOST } from '../../environment';
import { ROOT_DIRECTORY } from './paths';
import { type Service, StopRequest, waitUntilReady } from './service';

interface ExpoOptions {
  port: number;
  /** The address that phones connect to. Without it, Expo listens on loopback only. */
  lanAddress?: string;
  /** Without it, Expo uses the terminal, where it shows its QR code and reads its keyboard shortcuts. */
  logPath?: string;
}

export async function startExpo({ port, lanAddress, logPath }: ExpoOptions): Promise<Service> {
  const logFile = logPath ? await open(logPath, 'w') : undefined;
  const flags = ['--port', String(port), lanAddress ? '--lan' : '--localhost'];
  const subprocess = spawn(process.execPath, [require.resolve('expo/bin/cli'), 'start', 'dev', ...flags], {
    cwd: ROOT_DIRECTORY,
    stdio: logFile ? ['ignore', logFile.fd, logFile.fd] : 'inherit',
    env: {
      ...process.env,
      // Expo Go on an iPhone requires the signed-in CLI user, whom offline mode omits from the manifest.
      ...(!lanAddress && { EXPO_OFFLINE: '1' }),
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_BONJOUR: '0',
      REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
    },
  });
  const outputLocation = logPath ?? 'its output above';
  // On a terminal, Expo reads Ctrl-C as a key and exits with 0, so this process receives no signal.
  const exited = once(subprocess, 'exit').then(([exitCode]) =>
    exitCode === 0 ? new StopRequest('Expo was stopped.') : new Error(`Expo exited; see ${outputLocation}`),
  );
  await logFile?.close();
  const close = () => {
    subprocess.kill();
    return exited;
  };

  const isListening = () =>
    fetch(`http://${LOOPBACK_HOST}:${port}/status`).then(
      (response) => response.ok,
      () => false,
    );
  await waitUntilReady(subprocess, isListening, `Expo did not start; see ${outputLocation}`).catch(async (error) => {
    await close();
    throw error;
  });
  return { close, exited };
}

/** Metro compiles on the first request, which can take over a minute. */
export async function warmWebBundle(port: number): Promise<void> {
  const pageUrl = `http://${LOOPBACK_HOST}:${port}/`;
  const html = await (await fetch(pageUrl)).text();
  const bundlePath = /<script src="([^"]+\.bundle[^"]*)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error(`The page at ${pageUrl} references no bundle.`);

  const response = await fetch(new URL(bundlePath.replaceAll('&amp;', '&'), pageUrl));
  const body = await response.text();
  if (!response.ok) throw new Error(`The web bundle did not compile: ${body.slice(0, 1000)}`);
}
