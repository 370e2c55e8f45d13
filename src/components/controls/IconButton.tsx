import { StyleSheet } from 'react-native';

import { type ColorName, radius, size, useColors } from '@/theme';

import { CountBadge } from '../CountBadge';
import { Icon, type IconName } from '../Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  plain: { background: 'transparent', foreground: 'muted' },
  tinted: { background: 'linkTint', foreground: 'link' },
  primary: { background: 'primary', foreground: 'onPrimary' },
  accent: { background: 'accent', foreground: 'header' },
  onHeader: { background: 'headerControl', foreground: 'onHeader' },
  onWhite: { background: 'transparent', foreground: 'onWhite' },
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({ icon, accessibilityLabel, onPress, variant = 'plain', ...props }: IconButtonProps) {
  const { background, foreground } = VARIANTS[variant];
  const backgroundColor = useColors()[background];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={props.isDisabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor }, props.isDisabled && styles.disabled]}
    >
      <Icon name={icon} color={foreground} />
      <CountBadge count={props.badgeCount ?? 0} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.touchTarget,
    height: size.touchTarget,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.4 },
});
