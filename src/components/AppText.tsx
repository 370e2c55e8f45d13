import type { TextProps } from 'react-native';
import { Text } from 'react-native-paper';

import { type ColorName, MAX_FONT_SCALE, type TextVariant, typography, useColors } from '@/theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function AppText({ variant = 'body', color = 'text', align, style, children, ...props }: AppTextProps) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      // React Native maps aria-live on a View only.
      accessibilityLiveRegion={props['aria-live'] === 'polite' ? 'polite' : undefined}
      {...props}
      style={[typography[variant], { color: colors[color] }, align && { textAlign: align }, style]}
    >
      {children}
    </Text>
  );
}
