import { AuthenticationType, isEnrolledAsync, supportedAuthenticationTypesAsync } from 'expo-local-authentication';

import { biometrics } from './biometrics';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  isEnrolledAsync: jest.fn(),
  supportedAuthenticationTypesAsync: jest.fn(),
}));

const { FACIAL_RECOGNITION, FINGERPRINT } = AuthenticationType;

test.each([
  { isEnrolled: false, sensors: [FINGERPRINT], expected: null },
  { isEnrolled: true, sensors: [FINGERPRINT], expected: 'fingerprint' },
  { isEnrolled: true, sensors: [FACIAL_RECOGNITION], expected: 'face' },
  { isEnrolled: true, sensors: [FINGERPRINT, FACIAL_RECOGNITION], expected: 'any' },
])('reports $expected for sensors $sensors with isEnrolled $isEnrolled', async ({ isEnrolled, sensors, expected }) => {
  jest.mocked(isEnrolledAsync).mockResolvedValue(isEnrolled);
  jest.mocked(supportedAuthenticationTypesAsync).mockResolvedValue(sensors);

  expect(await biometrics.getEnrolledType()).toBe(expected);
});
