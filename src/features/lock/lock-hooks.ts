import type { LockMode } from '@chaikha/domain';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { type BiometricType, useServices } from '@/services';
import { useIsAppVisible, useRuntime } from '@/session';

const APPLE_BIOMETRIC_NAMES = { face: 'faceId', fingerprint: 'touchId', any: 'any' } as const;

export function useLockMode(): LockMode {
  const { record } = useRuntime().lockController;
  return useSyncExternalStore(record.subscribe, () => record.get()?.mode ?? 'off');
}

/** The phone's enrolled biometric and its name. `type` is undefined until known, and null when there is none. */
export function useEnrolledBiometric() {
  const { t } = useTranslation();
  const { biometrics, device } = useServices();
  const isAppVisible = useIsAppVisible();
  const [type, setType] = useState<BiometricType | null>();

  // The enrolment can change in the phone's settings while the app is in the background.
  useEffect(() => void biometrics.getEnrolledType().then(setType, () => setType(null)), [biometrics, isAppVisible]);

  const nameKey = type && (device.platform === 'ios' ? APPLE_BIOMETRIC_NAMES[type] : type);
  return { type, name: t(`lock.biometric.${nameKey ?? 'any'}`) };
}

export function useLockModeLabel(): string {
  const { t } = useTranslation();
  return t(`lock.mode.${useLockMode()}`, { biometric: useEnrolledBiometric().name });
}
