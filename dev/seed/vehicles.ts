import { MINUTE_MS } from '@chaikha/domain';

import { getTimeMinutesAgo, getTimeOnDay } from './clock';
import { encodePhotos } from './images/render';
import { drawVehicle } from './images/vehicle';
import type { SeedContext } from './residents';

export async function seedVehicles({ office, mali, maliInVillage }: SeedContext): Promise<void> {
  const visits = [
    { id: 'vehicle-inside', resident: mali, plate: '1กข 4821', color: '#2F6FD0', entryAt: getTimeMinutesAgo(85) },
    {
      id: 'vehicle-left',
      resident: mali,
      plate: 'ฮร 907',
      color: '#E9ECEF',
      entryAt: getTimeMinutesAgo(160),
      stayMinutes: 17,
    },
    { resident: mali, plate: '8กท 1156', color: '#C7372F', entryAt: getTimeOnDay(-1, '18:24'), stayMinutes: 192 },
    { resident: mali, plate: 'ทส 3392', color: '#F2B705', entryAt: getTimeOnDay(-1, '07:40'), stayMinutes: 6 },
    { resident: mali, plate: '1กข 4821', color: '#2F6FD0', entryAt: getTimeOnDay(-3, '12:10'), stayMinutes: 145 },
    { resident: mali, plate: '3ขค 770', color: '#4A5563', entryAt: getTimeOnDay(-6, '09:55'), stayMinutes: 48 },
    {
      resident: maliInVillage,
      plate: 'กน 6408',
      color: '#2E8B6B',
      entryAt: getTimeOnDay(-2, '13:30'),
      stayMinutes: 95,
    },
  ];

  await Promise.all(
    visits.map(async ({ resident, color, stayMinutes, ...visit }) =>
      office.logVehicleEntry({
        ...visit,
        unitId: resident.unitId,
        exitAt: stayMinutes && visit.entryAt + stayMinutes * MINUTE_MS,
        photos: await encodePhotos([drawVehicle({ ...visit, color })]),
      }),
    ),
  );
}
