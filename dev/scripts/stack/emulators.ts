import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { open, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import baseConfig from '../../../firebase.dev.json';
import { DEMO_PROJECT_ID, LOOPBACK_HOST, type Ports } from '../../environment';
import { readJson } from '../../office/emulator-client';
import { ROOT_DIRECTORY, type StackPaths } from './paths';
import { killProcessGroup } from './process-group';
import { type Service, waitUntilReady } from './service';

// `emulators:exec` shuts the emulators down when this script exits, which it does when our end of its stdin closes.
// That also happens when this process is killed, so the Firestore JVM is never orphaned.
const KEEP_ALIVE_SCRIPT = 'node -e "process.stdin.resume()"';

const RESOURCE_LIMITS = {
  // The emulator starts a process for each concurrent invocation of each function, and keeps it. No function waits for
  // another one, so a small limit cannot deadlock; more than one keeps concurrent calls concurrent.
  FUNCTIONS_EMULATOR_PARALLEL: '3',
  JAVA_TOOL_OPTIONS: '-Xmx1g -XX:+UseSerialGC',
};

function createConfig(host: string, ports: Ports) {
  return {
    firestore: { rules: path.join(ROOT_DIRECTORY, baseConfig.firestore.rules) },
    functions: { ...baseConfig.functions, source: '.' },
    emulators: {
      ...baseConfig.emulators,
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebSocket },
      functions: { host, port: ports.functions },
      hub: { host: LOOPBACK_HOST, port: ports.hub },
      logging: { host: LOOPBACK_HOST, port: ports.logging },
      eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
      tasks: { host: LOOPBACK_HOST, port: ports.tasks },
    },
  };
}

/** The CLI starts the Firestore JVM as the leader of another process group. */
async function getFirestoreProcessId(hubPort: number): Promise<number> {
  const { firestore } = await readJson(await fetch(`http://${LOOPBACK_HOST}:${hubPort}/emulators`));
  return firestore.pid;
}

export async function startEmulators(host: string, ports: Ports, paths: StackPaths): Promise<Service> {
  const configPath = path.join(paths.bundleDirectory, 'firebase.json');
  await writeFile(configPath, JSON.stringify(createConfig(host, ports), null, 2));

  const logFile = await open(paths.emulatorLogPath, 'w');
  const flags = ['--config', configPath, '--project', DEMO_PROJECT_ID, '--only', 'auth,firestore,functions'];
  const subprocess = spawn('firebase', ['emulators:exec', ...flags, KEEP_ALIVE_SCRIPT], {
    cwd: paths.dataDirectory,
    stdio: ['pipe', logFile.fd, logFile.fd],
    // In its own process group the CLI does not receive the terminal's Ctrl-C, which would skip its clean shutdown.
    detached: true,
    env: {
      ...process.env,
      ...RESOURCE_LIMITS,
      CHAIKHA_SMTP_URL: `smtp://${LOOPBACK_HOST}:${ports.smtp}`,
      CHAIKHA_MEDIA_DIRECTORY: paths.mediaDirectory,
      TMPDIR: paths.temporaryDirectory,
      // Otherwise function discovery listens on a random port from 8000 to 8999, which can be one of `ports`.
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      npm_config_offline: 'true',
    },
  });
  const processGroupIds = subprocess.pid ? [subprocess.pid] : [];
  const exited = once(subprocess, 'exit').then(([exitCode]) => {
    // After a crash, the CLI's function processes and the JVM would keep running and hold their ports.
    if (exitCode !== 0) processGroupIds.forEach(killProcessGroup);
    return new Error(`The emulators exited; see ${paths.emulatorLogPath}`);
  });
  await logFile.close();
  const close = () => {
    subprocess.stdin?.end();
    return exited;
  };

  const isLogged = async (text: string) => (await readFile(paths.emulatorLogPath, 'utf8')).includes(text);
  try {
    await waitUntilReady(
      subprocess,
      () => isLogged('Running script'),
      `The emulators did not start; see ${paths.emulatorLogPath}`,
    );
    processGroupIds.push(await getFirestoreProcessId(ports.hub));
    // The CLI only logs this failure and continues without functions.
    if (await isLogged('Failed to load function definition'))
      throw new Error(`The functions did not load; see ${paths.emulatorLogPath}`);
  } catch (error) {
    await close();
    throw error;
  }
  return { close, exited };
}
