import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from '../AppText';
import { Button } from '../controls/Button';

interface SectionTitleProps {
  title: string;
  action?: { label: string; onPress(): void };
}

export function SectionTitle({ title, action }: SectionTitleProps) {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="section" style={styles.title}>
        {title}
      </AppText>
      {action && (
        <Button variant="text" {...action} accessibilityLabel={`${action.label}: ${title}`} style={styles.action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    marginTop: spacing.xs,
    marginBottom: -spacing.xs,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  action: { marginVertical: -9, marginHorizontal: -spacing.md },
});
