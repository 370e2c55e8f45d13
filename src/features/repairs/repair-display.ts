import type { RepairRequest } from '@chaikha/domain';

import type { IconName } from '@/components';

export const ICON_BY_CATEGORY: Record<RepairRequest['category'], IconName> = {
  plumbing: 'water-outline',
  electrical: 'flash-outline',
  air_conditioning: 'snow-outline',
  building: 'business-outline',
  lift: 'swap-vertical-outline',
  other: 'construct-outline',
};

/** The time of the coming visit; after a rescheduling, the latest one. */
export function getVisitTime({ status, timeline }: RepairRequest): number | null {
  return status === 'scheduled' ? (timeline.at(-1)?.scheduledAt ?? null) : null;
}
