import { View } from 'react-native';

import { createStyles, radius, size, spacing } from '@/theme';

import { AppText } from '../AppText';
import { Touchable } from './Touchable';

interface SegmentedTabsProps<Value> {
  options: { value: Value; label: string }[];
  selectedValue: Value;
  onSelect(value: NoInfer<Value>): void;
}

export function SegmentedTabs<Value extends string>({ options, selectedValue, onSelect }: SegmentedTabsProps<Value>) {
  const styles = useStyles();
  const isCrowded = options.length > 2;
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
            style={[styles.tab, isCrowded && styles.crowdedTab, isSelected && styles.selectedTab]}
          >
            <AppText
              variant={isCrowded ? 'captionStrong' : 'bodyStrong'}
              color={isSelected ? 'onPrimary' : 'muted'}
              align="center"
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
  track: { flexDirection: 'row', padding: 3, borderRadius: radius.full, backgroundColor: colors.track },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    minHeight: size.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.full,
  },
  crowdedTab: { flexBasis: 'auto' },
  selectedTab: { backgroundColor: colors.primary },
}));
