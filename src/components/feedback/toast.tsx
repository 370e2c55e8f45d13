import { AccessibilityInfo, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { useErrorMessage } from '@/i18n';
import { useServices } from '@/services';
import { createStyles, radius, shadows, spacing } from '@/theme';

import { AppText } from '../AppText';
import { Icon } from '../Icon';

/** Clears the tallest bottom bars: a footer of two buttons, and the tab bar under a composer. */
const BOTTOM_OFFSET = 140;

const TOAST_TYPES = {
  success: { icon: { name: 'checkmark-circle', color: 'onInverseSuccess' }, durationMs: 2500 },
  error: { icon: { name: 'alert-circle', color: 'onInverseError' }, durationMs: 5000 },
} as const;

type ToastType = keyof typeof TOAST_TYPES;

function ToastCard({ type, message }: { type: ToastType; message?: string }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The library's own keyboard avoidance works on iOS only.
  const keyboardHeight = useKeyboardState(({ height }) => height);
  return (
    <View testID="toast" style={[styles.card, { marginBottom: Math.max(insets.bottom, keyboardHeight) }]}>
      <Icon {...TOAST_TYPES[type].icon} />
      <AppText variant="bodyStrong" color="onHeader" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

// The library keeps the last toast mounted off screen, where a screen reader would still find it.
const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) => isVisible && <ToastCard type="success" message={text1} />,
  error: ({ text1, isVisible }) => isVisible && <ToastCard type="error" message={text1} />,
};

export function ToastHost() {
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={BOTTOM_OFFSET}
      avoidKeyboard={false}
      swipeable={false}
    />
  );
}

/** Confirms an action, or reports a failure that has no form to show it in. */
export function useToast() {
  const { system } = useServices();
  const getErrorMessage = useErrorMessage();

  function showToast(type: ToastType, message: string) {
    system.playHaptic(type);
    AccessibilityInfo.announceForAccessibility(message);
    Toast.show({ type, text1: message, visibilityTime: TOAST_TYPES[type].durationMs });
  }

  return {
    showSuccess: (message: string) => showToast('success', message),
    showError: (error: unknown) => showToast('error', getErrorMessage(error)),
  };
}

const useStyles = createStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.sheet,
    backgroundColor: colors.inverse,
    boxShadow: shadows.toast,
    // A tap reaches the control underneath.
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
}));
