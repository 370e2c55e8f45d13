import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Icon, Touchable } from '@/components';
import { createStyles, radius, shadows, spacing } from '@/theme';

const TABS = [
  { routeName: 'index', label: 'home', icon: 'home' },
  { routeName: 'bills', label: 'bills', icon: 'wallet' },
  { routeName: 'packages', label: 'packages', icon: 'cube' },
  { routeName: 'community', label: 'community', icon: 'people' },
  { routeName: 'settings', label: 'settings', icon: 'settings' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.backdrop}>
      <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
        {TABS.map(({ routeName, label, icon }) => {
          const isSelected = state.routes[state.index]?.name === routeName;
          const color = isSelected ? 'link' : 'muted';
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(routeName, undefined, { merge: true })}
              style={styles.tab}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
              <AppText
                variant={isSelected ? 'labelStrong' : 'label'}
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.2}
              >
                {t(`common.tabs.${label}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: { backgroundColor: colors.page },
  bar: {
    flexDirection: 'row',
    borderTopLeftRadius: radius.tabBar,
    borderTopRightRadius: radius.tabBar,
    backgroundColor: colors.card,
    // The hairline marks the edge in the dark theme, where the shadow does not show.
    boxShadow: `0 -1px 0 ${colors.hairline}, ${shadows.tabBar}`,
  },
  tab: { flex: 1, alignItems: 'center', paddingTop: 10 },
}));
