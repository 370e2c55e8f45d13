import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, type NativeEventSubscription } from 'react-native';

import { useRuntime } from '@/session';

import { CurrentPinEntry } from './CurrentPinEntry';
import { useEnrolledBiometric, useLockMode } from './lock-hooks';

const BIOMETRIC_ICONS = { face: 'scan-outline', fingerprint: 'finger-print', any: 'finger-print' } as const;

function exitApp() {
  BackHandler.exitApp();
  return true;
}

/** Blocks the keyboard and Android's Back button for the screens under the lock, which a link can still change. */
function useInputCapture() {
  const pathname = usePathname();

  useEffect(() => {
    Keyboard.dismiss();
    const subscription = Keyboard.addListener('keyboardDidShow', Keyboard.dismiss);
    return () => subscription.remove();
  }, []);

  // The newest handler runs first. The router and a linked screen add theirs in effects, so this one follows them.
  useEffect(() => {
    let subscription: NativeEventSubscription | undefined;
    const timer = setTimeout(() => (subscription = BackHandler.addEventListener('hardwareBackPress', exitApp)));
    return () => {
      clearTimeout(timer);
      subscription?.remove();
    };
  }, [pathname]);
}

export function LockScreen() {
  const { t } = useTranslation();
  const { lockController } = useRuntime();
  const biometric = useEnrolledBiometric();
  const biometricType = useLockMode() === 'biometric' ? biometric.type : null;
  useInputCapture();

  function showBiometricPrompt() {
    const labels = { prompt: t('lock.biometric.unlockPrompt'), cancel: t('lock.biometric.usePin') };
    // A failure needs no message, since the keypad remains as the fallback.
    void Promise.allSettled([lockController.unlockWithBiometrics(labels)]);
  }

  // Once per lock, not per return to the foreground: closing the prompt is such a return, and would reopen it.
  const showInitialPrompt = useEffectEvent(showBiometricPrompt);
  useEffect(() => {
    if (biometricType) showInitialPrompt();
  }, [biometricType]);

  const biometricKey = biometricType && {
    icon: BIOMETRIC_ICONS[biometricType],
    label: t('lock.biometric.use', { biometric: biometric.name }),
    onPress: showBiometricPrompt,
  };
  return (
    <CurrentPinEntry
      title={t('lock.pin.enter')}
      extraKey={biometricKey ?? undefined}
      onSubmit={lockController.unlockWithPin}
    />
  );
}
