import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

const REQUIRED_COMMANDS = [
  { command: 'java', versionFlag: '-version', message: 'Java was not found. Install Java 17 or later.' },
  {
    command: 'firebase',
    versionFlag: '--version',
    message: 'The Firebase CLI was not found. Install it with: npm install --global firebase-tools@14',
  },
];

export function assertCommandsInstalled(): void {
  for (const { command, versionFlag, message } of REQUIRED_COMMANDS) {
    if (spawnSync(command, [versionFlag]).status !== 0) throw new Error(message);
  }
}

export async function assertPortsFree(host: string, portsByName: Record<string, number>): Promise<void> {
  for (const [name, port] of Object.entries(portsByName)) {
    const server = createServer().listen(port, host);
    await once(server, 'listening').catch(() => {
      throw new Error(`Port ${port} (${name}) is in use. Stop the program that listens on it and try again.`);
    });
    await once(server.close(), 'close');
  }
}
