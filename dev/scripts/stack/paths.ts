import os from 'node:os';
import path from 'node:path';

import firebaseConfig from '../../../firebase.dev.json';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');
export const FUNCTIONS_SOURCE_DIRECTORY = path.join(ROOT_DIRECTORY, firebaseConfig.functions.source);

/** Every path depends on `portOffset`, so that stacks with different offsets can run at the same time. */
export function getStackPaths(portOffset: number) {
  const dataDirectory = path.join(ROOT_DIRECTORY, '.data', `stack-${portOffset}`);
  return {
    dataDirectory,
    mediaDirectory: path.join(dataDirectory, 'media'),
    emulatorLogPath: path.join(dataDirectory, 'emulators.log'),
    expoLogPath: path.join(dataDirectory, 'expo.log'),
    // Not under .data: the Functions emulator does not watch a path that has a dot directory in it.
    bundleDirectory: path.join(FUNCTIONS_SOURCE_DIRECTORY, 'lib', String(portOffset)),
    // Holds the hub locator and Unix sockets, whose paths are limited to about 100 bytes.
    temporaryDirectory: path.join(os.tmpdir(), `chaikha-${portOffset}`),
  };
}

export type StackPaths = ReturnType<typeof getStackPaths>;
