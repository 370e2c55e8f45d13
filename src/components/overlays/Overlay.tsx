import { Portal, PortalProvider } from '@gorhom/portal';
import { type Dispatch, type ReactNode, type SetStateAction, useEffect, useEffectEvent, useState } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { createRequiredContext } from '@/services';
import { FADE_DURATION_MS } from '@/theme';

const [OverlayCountContext, useOverlayCountSetter] =
  createRequiredContext<Dispatch<SetStateAction<number>>>('OverlayCountContext');

/**
 * Draws its descendants' overlays above them, inside the React tree, so that the lock screen covers overlays too.
 * Overlay content sees only the contexts above its nearest host.
 */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <OverlayCountContext value={setOverlayCount}>
      <PortalProvider>
        {/* Never flattened: toggling aria-hidden would otherwise detach and re-attach the native stack. */}
        <View collapsable={false} aria-hidden={overlayCount > 0} style={styles.content}>
          {children}
        </View>
      </PortalProvider>
    </OverlayCountContext>
  );
}

/** Covers the screen while mounted, hides it from screen readers, and takes Android's Back button. */
export function Overlay({ onDismiss, children }: { onDismiss(): void; children: ReactNode }) {
  const setOverlayCount = useOverlayCountSetter();
  const handleBack = useEffectEvent(() => {
    onDismiss();
    return true;
  });

  useEffect(() => {
    Keyboard.dismiss();
    setOverlayCount((count) => count + 1);
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => {
      subscription.remove();
      setOverlayCount((count) => count - 1);
    };
  }, [setOverlayCount]);

  return (
    <Portal>
      <Animated.View
        entering={FadeIn.duration(FADE_DURATION_MS)}
        exiting={FadeOut.duration(FADE_DURATION_MS)}
        onAccessibilityEscape={onDismiss}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
