import type { RepairRequest } from '@chaikha/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components';
import { useDateFormatter } from '@/i18n';

import { getVisitTime, ICON_BY_CATEGORY } from './repair-display';
import { RepairStatusLine } from './RepairStatusLine';

export function RepairRow({ repair }: { repair: RepairRequest }) {
  const { t } = useTranslation();
  const { formatDay, formatDayAndTime } = useDateFormatter();
  const visitTime = getVisitTime(repair);

  return (
    <ListRow
      icon={ICON_BY_CATEGORY[repair.category]}
      title={repair.description}
      titleLineCount={1}
      onPress={() => router.navigate({ pathname: '/repairs/[repairId]', params: { repairId: repair.id } })}
    >
      <RepairStatusLine
        status={repair.status}
        caption={
          visitTime === null ? formatDay(repair.createdAt) : t('repairs.visit', { time: formatDayAndTime(visitTime) })
        }
      />
    </ListRow>
  );
}
