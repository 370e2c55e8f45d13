import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Card, DetailScreen, ScrollContent } from '@/components';
import { spacing } from '@/theme';

const SECTIONS = ['collected', 'purpose', 'audience', 'rights'] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <DetailScreen title={t('privacy.title')}>
      <ScrollContent>
        {SECTIONS.map((section) => (
          <Card key={section} style={styles.section}>
            <AppText role="heading" variant="section">
              {t(`privacy.${section}.title`)}
            </AppText>
            <AppText selectable color="muted">
              {t(`privacy.${section}.body`)}
            </AppText>
          </Card>
        ))}
      </ScrollContent>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.xs } });
