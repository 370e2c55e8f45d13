import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { useErrorMessage } from '@/i18n';
import { useServices } from '@/services';
import { createStyles, radius, shadows, spacing } from '@/theme';

import { AppText } from '../AppText';
import { Icon } from '../Icon';

type ToastType = 'success' | 'error';

function ToastCard({ type, message }: { type: ToastType; message?: string }) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <Icon name={type === 'success' ? 'checkmark-circle' : 'alert-circle'} color={type} />
      <AppText variant="bodyStrong" style={styles.message}>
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
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + spacing.xs} />;
}

/** Confirms an action, or reports a failure that has no form to show it in. */
export function useToast() {
  const { system } = useServices();
  const getErrorMessage = useErrorMessage();

  function showToast(type: ToastType, message: string) {
    system.playHaptic(type);
    AccessibilityInfo.announceForAccessibility(message);
    Toast.show({ type, text1: message, visibilityTime: type === 'success' ? 2500 : 5000 });
  }

  return {
    showSuccess: (message: string) => showToast('success', message),
    showError: (error: unknown) => showToast('error', getErrorMessage(error)),
  };
}

const useStyles = createStyles((colors) => ({
  card: {
    width: '94%',
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.tabBar,
  },
  message: { flexShrink: 1 },
}));
