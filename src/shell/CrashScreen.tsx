import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { EmptyState } from '@/components';
import { useRuntime } from '@/session';
import { createStyles, spacing } from '@/theme';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { queryClient } = useRuntime();

  useEffect(() => hideSplashScreen(), []);

  function restartApp() {
    // A damaged cache entry would cause the same failure again; the listeners refill the cache.
    queryClient.clear();
    return retry();
  }

  return (
    <ScrollView contentContainerStyle={styles.screen}>
      <EmptyState
        icon="construct-outline"
        tone="error"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.retry'), onPress: restartApp }}
      />
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg, backgroundColor: colors.page },
}));
