import { View } from 'react-native';

import { createStyles, radius } from '@/theme';

import { AppText } from './AppText';

/** Unread queries read at most this many documents, and the badge shows that many as 9+. */
export const BADGE_QUERY_LIMIT = 10;

export function formatBadgeCount(count: number): string {
  return count < BADGE_QUERY_LIMIT ? String(count) : `${BADGE_QUERY_LIMIT - 1}+`;
}

/** Sits on the top right corner of its parent, whose accessibility label carries the count. */
export function CountBadge({ count }: { count: number }) {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View aria-hidden style={styles.badge}>
      <AppText variant="labelStrong" color="onPrimary" allowFontScaling={false}>
        {formatBadgeCount(count)}
      </AppText>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  badge: {
    position: 'absolute',
    top: -4,
    right: -4,
    minWidth: 20,
    paddingHorizontal: 5,
    alignItems: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.badge,
    pointerEvents: 'none',
  },
}));
