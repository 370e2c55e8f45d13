import { formatClockTime, getDateKey } from '@chaikha/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '@/api';
import { useCurrentTime, useDateFormatter } from '@/i18n';
import { createStyles, MAX_HEADER_FONT_SCALE, spacing } from '@/theme';

import { AppText } from '../AppText';
import { Icon } from '../Icon';

function LastUpdate({ updatedAt }: { updatedAt: number }) {
  const { t } = useTranslation();
  const { formatShortDate } = useDateFormatter();
  const clockTime = formatClockTime(updatedAt);
  const isToday = getDateKey(updatedAt) === getDateKey(useCurrentTime());
  const time = isToday ? clockTime : t('common.dayAndTime', { day: formatShortDate(updatedAt), time: clockTime });
  return (
    <AppText
      variant="caption"
      color="onHeader"
      maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
    >{`· ${t('common.offline.lastUpdated', { time })}`}</AppText>
  );
}

export function OfflineBanner({ updatedAt }: { updatedAt?: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (useIsOnline()) return null;
  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={16} color="onHeader" />
      <AppText variant="captionStrong" color="onHeader" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
        {t('common.offline.label')}
      </AppText>
      {updatedAt !== undefined && <LastUpdate updatedAt={updatedAt} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 6,
    padding: spacing.sm,
    backgroundColor: colors.inverse,
  },
}));
