import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Avatar, Button, Card } from '@/components';
import { useSession } from '@/session';
import { spacing } from '@/theme';

export function ProfileCard() {
  const { t } = useTranslation();
  const { user } = useSession();
  return (
    <Card style={styles.card}>
      <Avatar name={user.displayName} />
      <View style={styles.text}>
        <AppText variant="section" numberOfLines={2}>
          {user.displayName}
        </AppText>
        <AppText variant="caption" color="muted" numberOfLines={1} ellipsizeMode="middle">
          {user.email}
        </AppText>
      </View>
      <Button
        variant="text"
        label={t('settings.profile.edit')}
        accessibilityLabel={t('settings.profile.editName')}
        onPress={() => router.navigate('/edit-name')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingRight: spacing.xs },
  text: { flex: 1 },
});
