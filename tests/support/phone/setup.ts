import './native-mocks';

import { configure } from '@testing-library/react-native';
import { setLogLevel } from 'firebase/firestore';
import { setUpTests } from 'react-native-reanimated';

import { assertConsoleIsClean, installConsoleGuard } from '../console-guard';
import { installNetwork, resetNetwork } from './network';
import { closeApp } from './running-app';
import { clearTimers, trackTimers } from './timers';

installNetwork();
installConsoleGuard();
trackTimers();
setUpTests();
// The SDK logs every lost connection, which these tests cause on purpose.
setLogLevel('silent');
configure({ asyncUtilTimeout: Number(process.env.SCREEN_TIMEOUT_MS ?? 45_000) });

beforeEach(() => {
  // Listeners update the screen at any moment, as on a phone, so updates cannot be wrapped in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  await closeApp();
  await resetNetwork();
  jest.useRealTimers();
  assertConsoleIsClean();
});

afterAll(clearTimers);
