import { useRef, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { type ColorName, size, spacing, useColors } from '@/theme';

import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'linkTint', foreground: 'link' },
  destructive: { background: 'destructive', foreground: 'onPrimary' },
  text: { background: 'transparent', foreground: 'link' },
  destructiveText: { background: 'transparent', foreground: 'error' },
  onHero: { background: 'white', foreground: 'onWhiteLink' },
  onHeroText: { background: 'transparent', foreground: 'onHeader' },
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;

const DISABLED = { background: 'track', foreground: 'muted' } as const;
const DISABLED_ON_HERO = { background: 'headerControl', foreground: 'onHeaderMuted' } as const;

interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button shows progress and ignores further taps. */
  onPress(): unknown;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, onPress, variant = 'primary', icon, isDisabled = false, ...props }: ButtonProps) {
  const colors = useColors();
  const [isAwaiting, setIsAwaiting] = useState(false);
  // State alone would let through a second tap that arrives before the next render.
  const isAwaitingRef = useRef(false);

  function setAwaiting(value: boolean) {
    isAwaitingRef.current = value;
    setIsAwaiting(value);
  }

  function handlePress() {
    if (isAwaitingRef.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    setAwaiting(true);
    void result.finally(() => setAwaiting(false));
  }

  const isBusy = isAwaiting || props.isLoading === true;
  const hasFill = VARIANTS[variant].background !== 'transparent';
  const isCompact = props.isCompact ?? !hasFill;
  const disabledColors = variant === 'onHero' ? DISABLED_ON_HERO : DISABLED;
  const foreground = (isDisabled ? disabledColors : VARIANTS[variant]).foreground;
  const background = (isDisabled && hasFill ? disabledColors : VARIANTS[variant]).background;

  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={handlePress}
      style={[styles.button, isCompact && styles.compact, { backgroundColor: colors[background] }, props.style]}
    >
      {isBusy && (
        <View aria-hidden>
          <ActivityIndicator size={20} color={colors[foreground]} />
        </View>
      )}
      {!isBusy && icon && <Icon name={icon} size={19} color={foreground} />}
      <AppText variant={isCompact ? 'bodyStrong' : 'button'} color={foreground} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.control,
    minWidth: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    // A pill for one line at any font scale; a full radius would cut into a label of two lines.
    borderRadius: 32,
  },
  compact: { minHeight: size.touchTarget },
  label: { flexShrink: 1 },
});
