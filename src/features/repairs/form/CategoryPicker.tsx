import { REPAIR_CATEGORIES, type RepairRequest } from '@chaikha/domain';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText, Icon, Touchable } from '@/components';
import { createStyles, radius, spacing } from '@/theme';

import { ICON_BY_CATEGORY } from '../repair-display';

const TWO_COLUMN_FONT_SCALE = 1.2;

interface CategoryPickerProps {
  selectedCategory: RepairRequest['category'] | undefined;
  onSelect(category: RepairRequest['category']): void;
}

export function CategoryPicker({ selectedCategory, onSelect }: CategoryPickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const flexBasis = useWindowDimensions().fontScale < TWO_COLUMN_FONT_SCALE ? '30%' : '45%';

  return (
    <View role="radiogroup" aria-label={t('repairs.form.category')} style={styles.grid}>
      {REPAIR_CATEGORIES.map((category) => {
        const isSelected = category === selectedCategory;
        return (
          <Touchable
            key={category}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(category)}
            style={[styles.tile, { flexBasis }, isSelected && styles.selectedTile]}
          >
            <Icon name={ICON_BY_CATEGORY[category]} size={24} color={isSelected ? 'onPrimary' : 'link'} />
            <AppText variant="captionStrong" color={isSelected ? 'onPrimary' : 'text'} align="center">
              {t(`repairs.category.${category}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  selectedTile: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
