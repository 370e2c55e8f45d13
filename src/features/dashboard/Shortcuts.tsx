import { type Href, router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, CountBadge, formatBadgeCount, type IconName, IconTile, Touchable } from '@/components';
import { useOfficeChatUnreadCount } from '@/features/chat';
import { useHome, useProject } from '@/session';
import { spacing } from '@/theme';

const TILE_SIZE = 52;
const MIN_SHORTCUT_WIDTH = 56;

interface ShortcutProps {
  icon: IconName;
  label: string;
  href: Href;
  unreadCount?: number;
}

function Shortcut({ icon, label, href, unreadCount = 0 }: ShortcutProps) {
  const { t } = useTranslation();
  const flexBasis = MIN_SHORTCUT_WIDTH * useWindowDimensions().fontScale;
  return (
    <Touchable
      aria-label={unreadCount > 0 ? t('dashboard.unread', { label, badge: formatBadgeCount(unreadCount) }) : label}
      onPress={() => router.navigate(href)}
      style={[styles.shortcut, { flexBasis }]}
    >
      <IconTile icon={icon} size={TILE_SIZE} />
      <AppText variant="label" align="center">
        {label}
      </AppText>
      <View style={styles.badgeAnchor}>
        <CountBadge count={unreadCount} />
      </View>
    </Touchable>
  );
}

export function Shortcuts() {
  const { t } = useTranslation();
  const project = useProject(useHome()).data;
  const unreadCount = useOfficeChatUnreadCount();
  return (
    <View style={styles.row}>
      <Shortcut
        icon="chatbubbles-outline"
        label={t('dashboard.shortcuts.officeChat')}
        href="/office-chat"
        unreadCount={unreadCount}
      />
      <Shortcut icon="calendar-outline" label={t('dashboard.shortcuts.book')} href="/facilities" />
      {project?.isRepairEnabled && (
        <Shortcut icon="construct-outline" label={t('dashboard.shortcuts.repairs')} href="/repairs" />
      )}
      <Shortcut icon="car-outline" label={t('dashboard.shortcuts.vehicles')} href="/vehicles" />
      <Shortcut icon="newspaper-outline" label={t('dashboard.shortcuts.news')} href="/news" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    marginTop: spacing.xs,
    marginHorizontal: -spacing.xs,
  },
  badgeAnchor: { position: 'absolute', top: 0, width: TILE_SIZE },
  shortcut: { flexGrow: 1, alignItems: 'center', gap: spacing.xs },
});
