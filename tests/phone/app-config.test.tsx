import { execFileSync } from 'node:child_process';

import englishTexts from '../../assets/locales/en.json';
import thaiTexts from '../../assets/locales/th.json';

/** The native files as the config plugins leave them. Libraries' own Android manifests are merged later, by Gradle. */
function introspectNativeConfig() {
  const commandArguments = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const json = execFileSync(process.execPath, commandArguments, {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  return JSON.parse(json)._internal.modResults;
}

const { ios, android } = introspectNativeConfig();

function getUsageDescriptions(texts: Record<string, unknown>) {
  return Object.fromEntries(Object.entries(texts).filter(([key]) => key.endsWith('UsageDescription')));
}

test('the iOS app has no entitlement', () => {
  expect(ios.entitlements).toEqual({});
});

test('no iOS permission keeps the default text of a plugin', () => {
  expect(getUsageDescriptions(ios.infoPlist)).toEqual(getUsageDescriptions(englishTexts.ios));
});

test('every iOS permission has a Thai text', () => {
  expect(Object.keys(thaiTexts.ios)).toEqual(Object.keys(englishTexts.ios));
});

test('the Android manifest requests only the permissions in use', () => {
  const permissionNames = android.manifest.manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));

  expect(permissionNames.sort()).toEqual([
    'INTERNET',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});
