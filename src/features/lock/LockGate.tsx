import { type ReactNode, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { Logo } from '@/components';
import { useIsLocked, useRuntime } from '@/session';

import { LockBackground } from './LockBackground';
import { LockScreen } from './LockScreen';

/** Draws the lock above `children`, which stay mounted so that navigation and forms survive it. */
export function LockGate({ children }: { children: ReactNode }) {
  const { lockController } = useRuntime();
  const isLocked = useIsLocked();
  const isCovered = useSyncExternalStore(lockController.isCovered.subscribe, lockController.isCovered.get);

  return (
    <>
      {/* Never flattened, so that no descendant's zIndex can reach above the lock. */}
      <View collapsable={false} aria-hidden={isLocked || isCovered} style={styles.content}>
        {children}
      </View>
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <LockScreen />
        </View>
      )}
      {isCovered && !isLocked && (
        <LockBackground>
          <Logo size={84} />
        </LockBackground>
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
