import { FUNCTIONS_REGION } from '@chaikha/domain';
import { fork } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import path from 'node:path';

import { DEMO_PROJECT_ID, getAdminEnvironment, LOOPBACK_HOST } from '../../../dev/environment';
import { ports } from '../../support';

const DEPLOYED_ORIGIN = `https://${FUNCTIONS_REGION}-${DEMO_PROJECT_ID}.cloudfunctions.net`;

/**
 * Starts functions/src/index.ts in a child process, against the Firestore and Auth emulators. Until `stop`, a fetch of
 * the deployed functions' origin goes to that process, and a fetch of any other remote host fails.
 */
export async function startReleaseFunctions() {
  const child = fork(path.join(__dirname, '../../../dev/scripts/serve-release-functions.ts'), {
    execArgv: ['--import', 'tsx'],
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    env: {
      GCLOUD_PROJECT: DEMO_PROJECT_ID,
      ...getAdminEnvironment({ host: LOOPBACK_HOST, ports }),
      CHAIKHA_SMTP_URL: `smtp://${LOOPBACK_HOST}:${ports.smtp}`,
      CHAIKHA_HASH_KEY: randomBytes(16).toString('hex'),
      CHAIKHA_MAIL_FROM: 'chaikha@example.com',
      CHAIKHA_DAILY_CODES_PER_ADDRESS_AND_IP: '10',
      CHAIKHA_DAILY_CODES_PER_ADDRESS: '30',
      CHAIKHA_DAILY_CODES_PER_IP: '2000',
    },
  });
  const origin = await new Promise<string>((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', (exitCode) => reject(new Error(`The release functions exited with code ${exitCode}.`)));
  });

  const previousFetch = fetch;
  globalThis.fetch = async (url, options) => {
    const localUrl = String(url).replace(DEPLOYED_ORIGIN, origin);
    if (new URL(localUrl).hostname !== LOOPBACK_HOST) throw new Error(`Unexpected request to ${url}.`);
    return previousFetch(localUrl, options);
  };

  return {
    origin,
    stop() {
      globalThis.fetch = previousFetch;
      child.disconnect();
    },
  };
}
