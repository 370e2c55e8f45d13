import { useWindowDimensions, View } from 'react-native';

import { createStyles, size, spacing } from '@/theme';

import { AppText } from '../AppText';
import { Touchable } from './Touchable';

const MIN_MULTI_WORD_TAB_WIDTH = 80;
/** Keeps the labels of two tabs on one line. */
const MAX_LABEL_FONT_SCALE = 1.6;
const TAB_RADIUS = 27;
const TRACK_PADDING = 3;

interface SegmentedTabsProps<Value> {
  options: { value: Value; label: string }[];
  selectedValue: Value;
  onSelect(value: NoInfer<Value>): void;
}

export function SegmentedTabs<Value extends string>({ options, selectedValue, onSelect }: SegmentedTabsProps<Value>) {
  const styles = useStyles();
  const isCrowded = options.length > 2;
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_LABEL_FONT_SCALE);
  // Only a label with a space can take two lines without breaking a word. The track wraps when that is not enough.
  const multiWordTabStyle = { flexBasis: MIN_MULTI_WORD_TAB_WIDTH * fontScale, flexGrow: 8 };
  return (
    <View role="tablist" style={styles.track}>
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            style={[
              styles.tab,
              isCrowded && styles.crowdedTab,
              isCrowded && label.includes(' ') && multiWordTabStyle,
              isSelected && styles.selectedTab,
            ]}
          >
            <AppText
              variant={isCrowded ? 'captionStrong' : 'bodyStrong'}
              color={isSelected ? 'onPrimary' : 'muted'}
              align="center"
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: TRACK_PADDING,
    borderRadius: TAB_RADIUS + TRACK_PADDING,
    backgroundColor: colors.track,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    minHeight: size.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: TAB_RADIUS,
  },
  crowdedTab: { flexBasis: 'auto', paddingHorizontal: 6 },
  selectedTab: { backgroundColor: colors.primary },
}));
