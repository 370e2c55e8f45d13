import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, Button, Logo, Notice, SkyGradient, Skyline } from '@/components';
import { useLocale } from '@/i18n';
import { preferencesChanged, useClientDispatch, useClientSelector } from '@/store';
import { createStyles, radius, spacing } from '@/theme';

import { useSignInRequest } from './sign-in';

export function WelcomeScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const locale = useLocale();
  const dispatch = useClientDispatch();
  const signOutReason = useClientSelector((state) => state.session.signOutReason);

  const [wasAwaitingCode] = useState(useSignInRequest() !== null);
  useEffect(() => {
    if (wasAwaitingCode) router.navigate('/sign-in');
  }, [wasAwaitingCode]);

  return (
    <ScrollView bounces={false} style={styles.screen} contentContainerStyle={styles.content}>
      <View style={[styles.hero, { paddingTop: insets.top + spacing.xl }]}>
        <SkyGradient bottomColor="heroBottom" />
        <Skyline />
        <Logo size={84} />
        <AppText role="heading" variant="display" color="onHeader" maxFontSizeMultiplier={1.3}>
          {t('common.appName', { lng: 'en' })}
        </AppText>
        <AppText color="onHeader">{t('common.appName', { lng: 'th' })}</AppText>
      </View>
      <View style={[styles.actions, { paddingBottom: insets.bottom + spacing.lg }]}>
        <AppText variant="screenTitle" align="center">
          {t('auth.welcome.headline')}
        </AppText>
        {signOutReason && signOutReason !== 'requested' ? (
          <Notice tone="info" message={t(`auth.signedOut.${signOutReason}`)} />
        ) : (
          <AppText color="muted" align="center">
            {t('auth.welcome.message')}
          </AppText>
        )}
        <Button label={t('auth.signIn')} onPress={() => router.navigate('/sign-in')} style={styles.signIn} />
        <Button
          variant="text"
          label={t('auth.welcome.otherLanguage')}
          onPress={() => dispatch(preferencesChanged({ locale: locale === 'th' ? 'en' : 'th' }))}
        />
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { backgroundColor: colors.page },
  content: { flexGrow: 1 },
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: 140,
    overflow: 'hidden',
    borderBottomLeftRadius: radius.hero,
    borderBottomRightRadius: radius.hero,
  },
  actions: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingTop: 28 },
  signIn: { marginTop: spacing.lg },
}));
