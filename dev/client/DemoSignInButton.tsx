import { onAuthStateChanged } from 'firebase/auth';
import { useEffect, useState } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import type { Services } from '@/services';
import { lightColors } from '@/theme';

import { DEMO_RESIDENTS } from '../seed/accounts';
import { signInWithoutCode } from './demo-sign-in';

/** Floats over the signed-out screens. */
export function DemoSignInButton({ services }: { services: Services }) {
  const [isSignedOut, setIsSignedOut] = useState(false);
  const [isSigningIn, setIsSigningIn] = useState(false);
  const [resident] = DEMO_RESIDENTS;

  useEffect(() => onAuthStateChanged(services.backend.auth, (user) => setIsSignedOut(user === null)), [services]);

  if (!isSignedOut || !resident) return null;

  const handlePress = () => {
    setIsSigningIn(true);
    void signInWithoutCode(services, resident.email).finally(() => setIsSigningIn(false));
  };

  return (
    <Pressable testID="demo-sign-in" role="button" disabled={isSigningIn} onPress={handlePress} style={styles.button}>
      <Text style={styles.label}>{isSigningIn ? 'Signing in…' : `Demo: ${resident.displayName}`}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    top: (initialWindowMetrics?.insets.top ?? 0) + 12,
    right: 16,
    minHeight: 44,
    justifyContent: 'center',
    paddingHorizontal: 16,
    borderRadius: 22,
    backgroundColor: lightColors.accent,
  },
  label: { fontWeight: '600', color: lightColors.header },
});
