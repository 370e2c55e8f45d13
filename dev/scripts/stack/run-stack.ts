import { mkdir, rm } from 'node:fs/promises';

import { getPorts, LOOPBACK_HOST, type Ports } from '../../environment';
import { startMailInbox } from '../../mail/inbox';
import { startOfficeServer } from '../../office/server';
import { startEmulators } from './emulators';
import { startExpo } from './expo';
import { startFunctionsBundler } from './functions-bundle';
import { getStackPaths, type StackPaths } from './paths';
import { assertCommandsInstalled, assertPortsFree } from './prerequisites';
import { type Service, StopRequest } from './service';

const ALL_INTERFACES_HOST = '0.0.0.0';
const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

interface StackOptions {
  portOffset: number;
  shouldWatchFunctions: boolean;
  /** Seeds the demo data and starts Expo, with its output on the terminal or in a log file. */
  preview?: 'terminal' | 'log';
  /** Also serves the emulators and Expo to the local network, where this machine has this address. */
  lanAddress?: string;
}

interface RunningStack {
  ports: Ports;
  paths: StackPaths;
  /** Aborts on Ctrl-C, on a termination signal, and when the emulators or Expo exit. */
  stopSignal: AbortSignal;
}

async function resetDirectories(directories: string[]): Promise<void> {
  for (const directory of directories) {
    await rm(directory, { recursive: true, force: true });
    await mkdir(directory, { recursive: true });
  }
}

/** Starts the local stack with empty data, awaits `runTask`, and stops every service that was started. */
export async function runStack<Result>(
  { portOffset, shouldWatchFunctions, preview, lanAddress }: StackOptions,
  runTask: (stack: RunningStack) => Promise<Result>,
): Promise<Result> {
  const ports = getPorts(portOffset);
  const paths = getStackPaths(portOffset);
  const host = lanAddress ? ALL_INTERFACES_HOST : LOOPBACK_HOST;
  const { preview: previewPort, ...backendPorts } = ports;

  assertCommandsInstalled();
  await assertPortsFree(host, preview ? ports : backendPorts);
  await resetDirectories([paths.dataDirectory, paths.mediaDirectory, paths.bundleDirectory, paths.temporaryDirectory]);
  // Without this, Google's auth library probes for a cloud metadata server. Child processes inherit it.
  process.env.METADATA_SERVER_DETECTION = 'none';

  const stopController = new AbortController();
  for (const signal of STOP_SIGNALS)
    process.on(signal, () => stopController.abort(new StopRequest(`Received ${signal}.`)));

  const services: Service[] = [];
  const addService = (service: Service) => {
    services.unshift(service);
    void service.exited?.then((reason) => stopController.abort(reason));
    stopController.signal.throwIfAborted();
  };

  try {
    console.log('Starting the emulators...');
    const mailInbox = await startMailInbox({ port: ports.smtp });
    addService(mailInbox);
    addService(await startFunctionsBundler(paths.bundleDirectory, shouldWatchFunctions));
    addService(await startEmulators(host, ports, paths));
    addService(await startOfficeServer({ host: LOOPBACK_HOST, ports, mailInbox }));
    if (preview) {
      console.log('Seeding the demo data...');
      // Loaded on demand: the seed's image and PDF libraries would slow every test run's start.
      const { seedDemoData } = await import('../../seed');
      await seedDemoData({ host: LOOPBACK_HOST, ports });
      stopController.signal.throwIfAborted();
      const logPath = preview === 'log' ? paths.expoLogPath : undefined;
      addService(await startExpo({ port: previewPort, lanAddress, logPath }));
    }
    return await runTask({ ports, paths, stopSignal: stopController.signal });
  } finally {
    for (const service of services) await service.close();
    await rm(paths.temporaryDirectory, { recursive: true, force: true });
  }
}
