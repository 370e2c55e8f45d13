import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow, RowCard } from '@/components';

import { useReportDraft } from './useReportDraft';

/** Leads back to a payment report that a restart interrupted. */
export function DraftLink() {
  const { t } = useTranslation();
  if (!useReportDraft().values) return null;
  return (
    <RowCard>
      <ListRow
        icon="create-outline"
        tone="warning"
        title={t('paymentReports.draft.title')}
        subtitle={t('paymentReports.draft.message')}
        onPress={() => router.navigate('/report-payment')}
      />
    </RowCard>
  );
}
