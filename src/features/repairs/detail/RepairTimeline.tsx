import type { RepairRequest, RepairStatus } from '@chaikha/domain';
import { useTranslation } from 'react-i18next';

import { Timeline, type TimelineStep } from '@/components';
import { useDateFormatter } from '@/i18n';

/** The state of the newest step. Every earlier step is done. */
const CURRENT_STATE_BY_STATUS: Record<RepairStatus, TimelineStep['state']> = {
  submitted: 'done',
  scheduled: 'waiting',
  in_progress: 'waiting',
  done: 'done',
  declined: 'failed',
  cancelled: 'failed',
};

export function RepairTimeline({ repair }: { repair: RepairRequest }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDateFormatter();

  const steps = repair.timeline.map(({ status, changedAt, scheduledAt }, index): TimelineStep => ({
    state: index === repair.timeline.length - 1 ? CURRENT_STATE_BY_STATUS[status] : 'done',
    title: scheduledAt
      ? t('repairs.detail.scheduledFor', { time: formatDayAndTime(scheduledAt) })
      : t(`repairs.status.${status}`),
    detail: formatDayAndTime(changedAt),
  }));
  const nextSteps: TimelineStep[] =
    repair.status === 'submitted' ? [{ state: 'waiting', title: t('repairs.detail.awaitingOffice') }] : [];

  return <Timeline steps={[...steps, ...nextSteps]} />;
}
