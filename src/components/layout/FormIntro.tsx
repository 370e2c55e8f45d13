import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '@/theme';

import { AppText } from '../AppText';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';

interface FormIntroProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

/** The picture, question and explanation above a one-question form. */
export function FormIntro({ icon, tone, title, message }: FormIntroProps) {
  return (
    <View style={styles.intro}>
      <IconTile icon={icon} tone={tone} size={88} isRound />
      <AppText role="heading" variant="screenTitle" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color="muted" align="center" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: spacing.sm, paddingTop: 20, paddingBottom: spacing.sm },
  title: { marginTop: spacing.xs },
  message: { maxWidth: 340 },
});
