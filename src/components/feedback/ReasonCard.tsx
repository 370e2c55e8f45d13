import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, radius, spacing } from '@/theme';

import { AppText } from '../AppText';

/** Why the office rejected a request, in the office's own words. */
export function ReasonCard({ reason }: { reason: string | null | undefined }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <AppText variant="bodyStrong" color="error">
        {t('common.officeReason.title')}
      </AppText>
      <AppText selectable>{reason || t('common.officeReason.missing')}</AppText>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: { padding: spacing.lg, borderRadius: radius.card, backgroundColor: colors.errorTint },
}));
