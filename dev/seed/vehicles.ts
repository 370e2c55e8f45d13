import { MINUTE_MS } from '@chaikha/domain';

import { getDayTime, getRecentTime } from './clock';
import { encodePhotos } from './images/render';
import { drawVehicle } from './images/vehicle';
import type { SeedContext } from './residents';

export async function seedVehicles({ office, mali, maliInVillage }: SeedContext): Promise<void> {
  const visits = [
    { id: 'vehicle-inside', host: mali, plate: '1กข 4821', color: '#2F6FD0', entryAt: getRecentTime(85) },
    { id: 'vehicle-left', host: mali, plate: 'ฮร 907', color: '#E9ECEF', entryAt: getRecentTime(160), stayMinutes: 17 },
    { host: mali, plate: '8กท 1156', color: '#C7372F', entryAt: getDayTime(-1, '18:24'), stayMinutes: 192 },
    { host: mali, plate: 'ทส 3392', color: '#F2B705', entryAt: getDayTime(-1, '07:40'), stayMinutes: 6 },
    { host: mali, plate: '1กข 4821', color: '#2F6FD0', entryAt: getDayTime(-3, '12:10'), stayMinutes: 145 },
    { host: mali, plate: '3ขค 770', color: '#4A5563', entryAt: getDayTime(-6, '09:55'), stayMinutes: 48 },
    { host: maliInVillage, plate: 'กน 6408', color: '#2E8B6B', entryAt: getDayTime(-2, '13:30'), stayMinutes: 95 },
  ];

  await Promise.all(
    visits.map(async ({ host, color, stayMinutes, ...visit }) =>
      office.logVehicleEntry({
        ...visit,
        unitId: host.unitId,
        exitAt: stayMinutes && visit.entryAt + stayMinutes * MINUTE_MS,
        photos: await encodePhotos([drawVehicle({ ...visit, color })]),
      }),
    ),
  );
}
