import { getBangkokHour } from '@chaikha/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, IconButton, OfflineBanner, SkyGradient, Skyline, useTabHeaderControls } from '@/components';
import { HeroBalanceCard, useOpenInvoices } from '@/features/bills';
import { HomeSwitcher } from '@/features/memberships';
import { LatestAnnouncements } from '@/features/news';
import { useCurrentTime } from '@/i18n';
import { useHome, useSession } from '@/session';
import { createStyles, MAX_HEADER_FONT_SCALE, radius, spacing } from '@/theme';

import { ActivityCard } from './ActivityCard';
import { HomeSummary } from './HomeSummary';
import { Shortcuts } from './Shortcuts';

const HERO_OVERLAP = 56;

function getDayPeriod(currentTime: Date) {
  const hour = getBangkokHour(currentTime);
  if (hour >= 17 || hour < 4) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function DashboardScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { user } = useSession();
  const { inboxBell } = useTabHeaderControls();
  const { updatedAt } = useOpenInvoices(useHome());
  const dayPeriod = getDayPeriod(useCurrentTime());

  return (
    <View style={styles.screen}>
      <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
        <View style={styles.switcher}>
          <HomeSwitcher variant="pill" HomeSummary={HomeSummary} />
        </View>
        <IconButton
          icon="call"
          variant="onHeader"
          accessibilityLabel={t('dashboard.emergencyContacts')}
          onPress={() => router.navigate({ pathname: '/news', params: { tab: 'contacts' } })}
        />
        {inboxBell}
      </View>
      <OfflineBanner updatedAt={updatedAt} />
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.overscroll} />
        <View style={styles.hero}>
          <SkyGradient bottomColor="heroBottom" />
          <Skyline style={styles.skyline} />
          <AppText
            role="heading"
            variant="title"
            color="onHeader"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {t(`dashboard.greeting.${dayPeriod}`, { name: user.displayName.split(' ')[0] })}
          </AppText>
        </View>
        <View style={styles.cards}>
          <HeroBalanceCard />
          <Shortcuts />
          <ActivityCard />
          <LatestAnnouncements />
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  header: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    backgroundColor: colors.header,
  },
  switcher: { flex: 1 },
  content: { paddingBottom: spacing.xl },
  overscroll: { position: 'absolute', top: -600, height: 600, width: '100%', backgroundColor: colors.header },
  hero: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: HERO_OVERLAP + spacing.xl,
    overflow: 'hidden',
    borderBottomLeftRadius: radius.hero,
    borderBottomRightRadius: radius.hero,
  },
  skyline: { top: 0, opacity: 0.6 },
  cards: { gap: spacing.md, marginTop: -HERO_OVERLAP, paddingHorizontal: spacing.lg },
}));
