import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { AppStack, ToastHost } from '@/components';
import { LockGate } from '@/features/lock';
import { useClientSelector } from '@/store';

export { CrashScreen as ErrorBoundary } from '@/shell/CrashScreen';

export default function RootLayout() {
  const isSignedIn = useClientSelector((state) => state.session.identity !== null);

  useEffect(() => hideSplashScreen(), []);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <StatusBar style="light" />
        <LockGate>
          <AppStack>
            <Stack.Protected guard={isSignedIn}>
              <Stack.Screen name="(app)" />
            </Stack.Protected>
            <Stack.Protected guard={!isSignedIn}>
              <Stack.Screen name="(auth)" />
            </Stack.Protected>
          </AppStack>
          <ToastHost />
        </LockGate>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
