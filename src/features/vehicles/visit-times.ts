import { DAY_MS, HOUR_MS, MINUTE_MS, type VehicleVisit } from '@chaikha/domain';

type VisitStatus = 'inside' | 'exited' | 'exitUnknown';

interface DurationPart {
  unit: 'days' | 'hours' | 'minutes';
  count: number;
}

/** Gates miss exits, so after a day without one the app no longer claims that the vehicle is inside. */
export function getVisitStatus(visit: Pick<VehicleVisit, 'entryAt' | 'exitAt'>, currentTime: Date): VisitStatus {
  if (visit.exitAt) return 'exited';
  return currentTime.getTime() - visit.entryAt < DAY_MS ? 'inside' : 'exitUnknown';
}

/** Returns the non-zero parts of the stay, counted between the displayed minutes. An exit before the entry has none. */
export function getStayDuration({ entryAt, exitAt }: Pick<VehicleVisit, 'entryAt' | 'exitAt'>): DurationPart[] {
  if (!exitAt || exitAt < entryAt) return [];
  const minuteCount = Math.floor(exitAt / MINUTE_MS) - Math.floor(entryAt / MINUTE_MS);
  const durationMs = Math.max(minuteCount, 1) * MINUTE_MS;
  const parts: DurationPart[] = [
    { unit: 'days', count: Math.floor(durationMs / DAY_MS) },
    { unit: 'hours', count: Math.floor((durationMs % DAY_MS) / HOUR_MS) },
    { unit: 'minutes', count: (durationMs % HOUR_MS) / MINUTE_MS },
  ];
  return parts.filter(({ count }) => count > 0);
}
