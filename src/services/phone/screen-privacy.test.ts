import { Platform } from 'react-native';

import { screenPrivacy } from './screen-privacy';

let mockWindow;

// Only the native side is replaced, since the module's JavaScript keeps state of its own.
jest.mock('expo-screen-capture/build/ExpoScreenCapture', () => ({
  preventScreenCapture: async () => (mockWindow.isSecure = true),
  allowScreenCapture: async () => (mockWindow.isSecure = false),
}));

describe('on Android', () => {
  beforeEach(async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    mockWindow = { isSecure: false };
    await screenPrivacy.setAppSwitcherHidden(true);
  });

  test('secures the window of a re-created activity', async () => {
    mockWindow = { isSecure: false };

    await screenPrivacy.setAppSwitcherHidden(true);

    expect(mockWindow.isSecure).toBe(true);
  });

  test('allows screenshots again when the preview is no longer hidden', async () => {
    await screenPrivacy.setAppSwitcherHidden(false);

    expect(mockWindow.isSecure).toBe(false);
  });
});
