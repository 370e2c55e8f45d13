import type { TextProps } from 'react-native';
import { Text } from 'react-native-paper';

import { type ColorName, MAX_FONT_SCALE, type TextVariant, typography, useColors } from '@/theme';

/** As in the system's own type styles, large text grows less: at the limit, no heading is smaller than a section's. */
const MAX_FONT_SCALE_BY_VARIANT: Partial<Record<TextVariant, number>> = { amount: 1.5, screenTitle: 1.5, title: 1.7 };

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function AppText({ variant = 'body', color = 'text', align, style, children, ...props }: AppTextProps) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE_BY_VARIANT[variant] ?? MAX_FONT_SCALE}
      // React Native maps aria-live on a View only.
      accessibilityLiveRegion={props['aria-live'] === 'polite' ? 'polite' : undefined}
      {...props}
      style={[typography[variant], { color: colors[color] }, align && { textAlign: align }, style]}
    >
      {children}
    </Text>
  );
}
