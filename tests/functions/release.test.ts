import { CALLABLE_INPUT_SCHEMAS, FUNCTIONS_REGION } from '@chaikha/domain';
import { buildSync } from 'esbuild';
import { execFile } from 'node:child_process';
import { existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { LOOPBACK_HOST } from '../../dev/environment';
import { getBundleOptions } from '../../functions/bundle-options';
import functionsPackage from '../../functions/package.json';
import { createEmail, createId, ports, waitForSignInCode } from '../support';
import { ISOLATED_ENVIRONMENT } from './support/isolated-project';

const FUNCTIONS_DIRECTORY = path.join(__dirname, '../../functions');
const DEPENDENCY_NAMES = Object.keys(functionsPackage.dependencies);
const LAZY_DEPENDENCY_NAMES = ['nodemailer', 'sharp', 'jsqr', 'promptparse'];

const CONFIGURATION = {
  CHAIKHA_SMTP_URL: `smtp://${LOOPBACK_HOST}:${ports.smtp}`,
  CHAIKHA_HASH_KEY: 'k'.repeat(32),
  CHAIKHA_MAIL_FROM: 'chaikha@example.com',
  CHAIKHA_DAILY_CODES_PER_ADDRESS_AND_IP: '10',
  CHAIKHA_DAILY_CODES_PER_ADDRESS: '30',
  CHAIKHA_DAILY_CODES_PER_IP: '2000',
};

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'chaikha-release-'));
let releaseDirectory: string;

/** Builds the release bundle outside the checkout, where only `dependencyNames` can be resolved. */
function installRelease(dependencyNames: string[]): string {
  const directory = path.join(temporaryDirectory, createId());
  mkdirSync(path.join(directory, 'node_modules'), { recursive: true });
  for (const name of dependencyNames) {
    const installedPath = ['node_modules', '../node_modules']
      .map((modulesDirectory) => path.join(FUNCTIONS_DIRECTORY, modulesDirectory, name))
      .find(existsSync);
    symlinkSync(installedPath!, path.join(directory, 'node_modules', name));
  }
  buildSync(getBundleOptions(path.join(FUNCTIONS_DIRECTORY, 'src/index.ts'), path.join(directory, 'index.js')));
  return directory;
}

function runNode(directory: string, nodeArguments: string[], environment = {}) {
  const env = { ...ISOLATED_ENVIRONMENT, ...environment };
  return promisify(execFile)(process.execPath, nodeArguments, { cwd: directory, env });
}

function requestSignInCode(email: string, configuration: object) {
  const script = `require('./index.js').requestSignInCode.run({
    data: { email: process.argv[1], locale: 'en' },
    rawRequest: { get: () => '192.0.2.1' },
  })`;
  return runNode(releaseDirectory, ['--eval', script, email], configuration);
}

beforeAll(() => {
  releaseDirectory = installRelease(DEPENDENCY_NAMES);
});

afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

test('loads without the mail and slip libraries', async () => {
  const directory = installRelease(DEPENDENCY_NAMES.filter((name) => !LAZY_DEPENDENCY_NAMES.includes(name)));

  const { stdout } = await runNode(directory, ['--print', "typeof require('./index.js').media"]);

  expect(stdout.trim()).toBe('function');
});

test('mails a sign-in code with the configuration from the environment', async () => {
  const email = createEmail();

  await requestSignInCode(email, CONFIGURATION);

  expect(await waitForSignInCode(email)).toMatch(/^\d{6}$/);
});

test.each(Object.keys(CONFIGURATION))('does not start without %s, and names it', async (name) => {
  const { stderr } = await requestSignInCode(createEmail(), { ...CONFIGURATION, [name]: undefined }).catch(
    (error) => error,
  );

  expect(stderr).toMatch(new RegExp(`at ${name}$`, 'm'));
});

test('names an invalid secret without printing it', async () => {
  const configuration = { ...CONFIGURATION, CHAIKHA_HASH_KEY: 'short-secret' };

  const { stderr } = await requestSignInCode(createEmail(), configuration).catch((error) => error);

  expect(stderr).toContain('at CHAIKHA_HASH_KEY');
  expect(stderr).not.toContain('short-secret');
});

describe('the manifest that firebase deploy reads, with no configuration set', () => {
  let manifest;

  beforeAll(async () => {
    const manifestPath = path.join(releaseDirectory, 'manifest.json');
    await runNode(releaseDirectory, ['node_modules/firebase-functions/lib/bin/firebase-functions.js', '.'], {
      FUNCTIONS_CONTROL_API: 'true',
      FUNCTIONS_MANIFEST_OUTPUT_PATH: manifestPath,
    });
    manifest = JSON.parse(readFileSync(manifestPath, 'utf8'));
  });

  test('declares every variable, with no default', () => {
    expect(manifest.params.map(({ name }) => name).sort()).toEqual(Object.keys(CONFIGURATION).sort());
    expect(manifest.params.filter((parameter) => 'default' in parameter)).toEqual([]);
  });

  test('gives every function the region and both secrets', () => {
    const endpoints = Object.values(manifest.endpoints);

    expect(endpoints).toMatchObject(
      Array(endpoints.length).fill({
        region: [FUNCTIONS_REGION],
        secretEnvironmentVariables: [{ key: 'CHAIKHA_SMTP_URL' }, { key: 'CHAIKHA_HASH_KEY' }],
      }),
    );
  });

  test('retries every trigger', () => {
    const retrySettings = Object.values(manifest.endpoints).flatMap(({ eventTrigger }) => eventTrigger?.retry ?? []);

    expect(new Set(retrySettings)).toEqual(new Set([true]));
  });

  test('schedules the daily jobs in Bangkok time', () => {
    const schedules = Object.entries(manifest.endpoints).flatMap(([name, { scheduleTrigger }]) =>
      scheduleTrigger ? `${name}: ${scheduleTrigger.schedule} ${scheduleTrigger.timeZone}` : [],
    );

    expect(schedules.sort()).toEqual([
      'deleteUnreferencedUploadsDaily: every day 03:00 Asia/Bangkok',
      'sendDailyReminders: every day 09:00 Asia/Bangkok',
      'updateInvoiceStatusesDaily: every day 00:05 Asia/Bangkok',
    ]);
  });

  test('exports the declared callables and no development one', () => {
    const callableNames = Object.keys(manifest.endpoints).filter((name) => manifest.endpoints[name].callableTrigger);

    expect(callableNames.sort()).toEqual(Object.keys(CALLABLE_INPUT_SCHEMAS).sort());
  });
});
