import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { useColors } from '@/theme';

const WIDTH = 390;
const HEIGHT = 156;

const BUILDINGS = [
  { x: -4, width: 64, top: 62, columnCount: 3, litIndexes: [1] },
  { x: 64, width: 80, top: 92, columnCount: 4, litIndexes: [2, 5] },
  { x: 148, width: 68, top: 72, columnCount: 3, litIndexes: [4, 6, 8] },
  { x: 220, width: 68, top: 38, columnCount: 3, litIndexes: [9, 14] },
  { x: 292, width: 84, top: 16, columnCount: 4, litIndexes: [0, 14, 17, 19] },
  { x: 380, width: 60, top: 56, columnCount: 3, litIndexes: [] },
];

function getWindowPath({ x, width, top, columnCount, litIndexes }: (typeof BUILDINGS)[number], isLit: boolean): string {
  const left = x + (width - (columnCount * 17 - 9)) / 2;
  const rowCount = Math.floor((HEIGHT - top - 8) / 22);
  return Array.from({ length: rowCount * columnCount }, (_, index) => index)
    .filter((index) => litIndexes.some((litIndex) => litIndex === index) === isLit)
    .map((index) => {
      const windowLeft = left + (index % columnCount) * 17;
      const windowTop = top + 16 + Math.floor(index / columnCount) * 22;
      return `M${windowLeft + 2} ${windowTop}h4q2 0 2 2v7q0 2-2 2h-4q-2 0-2-2v-7q0-2 2-2z`;
    })
    .join('');
}

/** Fills the width of its parent, standing on the parent's bottom edge. */
export function Skyline({ style }: { style?: ViewStyle }) {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.container, style]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="xMidYMax slice">
        {BUILDINGS.map((building, index) => {
          const { x, width, top } = building;
          const wallColor = index % 2 === 0 ? colors.skylineNear : colors.skylineFar;
          return (
            <G key={x}>
              <Rect x={x} y={top} width={width} height={HEIGHT - top} fill={wallColor} />
              <Path
                d={`M${x - 5} ${top}L${x + width / 2} ${top - 15}L${x + width + 5} ${top}z`}
                fill={colors.skylineRoof}
              />
              <Path d={getWindowPath(building, false)} fill={colors.skylineWindow} />
              {building.litIndexes.length > 0 && <Path d={getWindowPath(building, true)} fill={colors.accent} />}
            </G>
          );
        })}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: 0, bottom: 0, width: '100%', aspectRatio: WIDTH / HEIGHT },
});
