import { router, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';

import { goBack, IconButton, OfflineBanner, QueryContent, SkeletonBar, SkeletonGroup } from '@/components';
import { useHome, useIsScreenVisible } from '@/session';
import { lightColors, radius, spacing, THEMES } from '@/theme';

import { usePackage, useWaitingPackages } from '../queries';
import { PickupConfirmation } from './PickupConfirmation';
import { PickupPass } from './PickupPass';

function PickupSkeleton() {
  return (
    <SkeletonGroup>
      <View style={styles.skeleton}>
        <SkeletonBar width={160} height={56} />
        <SkeletonBar width={240} height={240} />
      </View>
    </SkeletonGroup>
  );
}

/** White in both themes, because a scanner needs dark modules on a light ground. */
export function PickupScreen() {
  const { t } = useTranslation();
  const isScreenVisible = useIsScreenVisible();
  const { packageId } = useLocalSearchParams<{ packageId: string }>();
  const query = usePackage(packageId);
  const waitingPackages = useWaitingPackages(useHome()).data ?? [];
  const Step = query.data?.status === 'collected' ? PickupConfirmation : PickupPass;

  return (
    <ThemeProvider theme={THEMES.light}>
      {isScreenVisible && <StatusBar style="dark" />}
      <SafeAreaView style={styles.screen}>
        <OfflineBanner updatedAt={query.updatedAt} />
        <View style={styles.closeButton}>
          <IconButton icon="close" variant="onWhite" accessibilityLabel={t('common.close')} onPress={goBack} />
        </View>
        <QueryContent query={query} skeleton={<PickupSkeleton />}>
          {(parcel) => (
            <Step
              parcel={parcel}
              waitingPackages={waitingPackages}
              onSelect={({ id }) => router.setParams({ packageId: id })}
            />
          )}
        </QueryContent>
      </SafeAreaView>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: lightColors.white },
  closeButton: {
    alignSelf: 'flex-start',
    marginTop: spacing.sm,
    marginLeft: spacing.lg,
    borderRadius: radius.full,
    backgroundColor: lightColors.page,
  },
  skeleton: { alignItems: 'center', gap: spacing.xxl, paddingTop: spacing.xl },
});
