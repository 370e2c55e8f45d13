import type { TextProps } from 'react-native';
import { Text } from 'react-native-paper';

import { type ColorName, type TextVariant, typography, useColors } from '@/theme';

const MAX_FONT_SCALE = 2;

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
      {...props}
      style={[typography[variant], { color: colors[color] }, align && { textAlign: align }, style]}
    >
      {children}
    </Text>
  );
}
