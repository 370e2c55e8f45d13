import { useTranslation } from 'react-i18next';

import { EmptyState, goBack } from '@/components';

export function NothingDueState({ title }: { title: string }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="checkmark-done-outline"
      tone="success"
      title={title}
      message={t('bills.nothingDue')}
      action={{ label: t('common.done'), onPress: goBack }}
    />
  );
}
