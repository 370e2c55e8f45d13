import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { type ColorName, useColors } from '@/theme';

/** Fills its parent, from the header's navy at the top to `bottomColor`. */
export function SkyGradient({ bottomColor }: { bottomColor: ColorName }) {
  const colors = useColors();
  const gradientId = `sky${useId().replace(/\W/g, '')}`;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.header} />
            <Stop offset="1" stopColor={colors[bottomColor]} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
