import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components';
import { createStyles, spacing } from '@/theme';

/** `plate` is free text: it may be blank, or include the province and the guard's notes. */
export function LicensePlate({ plate, isLarge = false }: { plate: string; isLarge?: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.plate, isLarge && styles.largePlate]}>
      <AppText
        selectable={isLarge}
        variant={isLarge ? 'amount' : 'section'}
        color="onWhite"
        align="center"
        numberOfLines={isLarge ? undefined : 2}
        maxFontSizeMultiplier={1.4}
      >
        {plate.trim() || t('vehicles.noPlate')}
      </AppText>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  plate: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 7,
    borderWidth: 2,
    borderColor: colors.onWhite,
    borderRadius: 8,
    backgroundColor: colors.white,
  },
  largePlate: { maxWidth: '100%', paddingHorizontal: spacing.xl, paddingVertical: spacing.md, borderWidth: 3 },
}));
