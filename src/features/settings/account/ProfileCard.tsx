import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Avatar, Button, Card, IconButton, useIsCompactLayout } from '@/components';
import { useSession } from '@/session';
import { breakpoint, spacing } from '@/theme';

export function ProfileCard() {
  const { t } = useTranslation();
  const { user } = useSession();
  const isLargeText = useIsCompactLayout(breakpoint.largeText);
  const editProps = {
    accessibilityLabel: t('settings.profile.editName'),
    onPress: () => router.navigate('/edit-name'),
  };
  return (
    <Card style={[styles.card, !isLargeText && styles.textButtonCard]}>
      <Avatar name={user.displayName} />
      <View style={styles.text}>
        <AppText variant="section" numberOfLines={2}>
          {user.displayName}
        </AppText>
        <AppText variant="caption" color="muted" numberOfLines={1} ellipsizeMode="middle">
          {user.email}
        </AppText>
      </View>
      {isLargeText ? (
        <IconButton icon="create-outline" variant="tinted" {...editProps} />
      ) : (
        <Button variant="text" label={t('settings.profile.edit')} {...editProps} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  textButtonCard: { paddingRight: spacing.xs },
  text: { flex: 1 },
});
