import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useColors } from '@/theme';

export function Logo({ size }: { size: number }) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 84 84">
        <Rect width={84} height={84} rx={22} fill={colors.white} />
        <Path
          d="M13 44C27 42 37 32 42 20C47 32 57 42 71 44"
          fill="none"
          stroke={colors.primary}
          strokeWidth={7}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Rect x={34} y={46} width={16} height={19} rx={4} fill={colors.accent} />
      </Svg>
    </View>
  );
}
