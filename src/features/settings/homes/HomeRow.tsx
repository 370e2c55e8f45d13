import type { Membership } from '@chaikha/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow, StatusChip } from '@/components';
import { useHome } from '@/session';
import { spacing } from '@/theme';

export function HomeRow({ home, onPress }: { home: Membership; onPress?(): void }) {
  const { t } = useTranslation();
  const isSelected = useHome().id === home.id;
  return (
    <ListRow
      icon="home-outline"
      title={home.projectName}
      subtitle={`${home.unitLabel} · ${t(`memberships.role.${home.role}`)}`}
      onPress={onPress}
    >
      {isSelected && (
        <View style={styles.chip}>
          <StatusChip tone="info" label={t('settings.homes.selected')} />
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({ chip: { marginTop: spacing.xs } });
