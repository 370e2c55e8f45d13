import type { Package } from '@chaikha/domain';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '@/components';

export function PackageStatusChip({ status }: Pick<Package, 'status'>) {
  const { t } = useTranslation();
  return <StatusChip tone={status === 'waiting' ? 'warning' : 'success'} label={t(`packages.status.${status}`)} />;
}
