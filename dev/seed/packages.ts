import { getTimeMinutesAgo, getTimeOnDay } from './clock';
import { type BoxStyle, drawPackage } from './images/package';
import { encodePhotos } from './images/render';
import { createNotification } from './notifications';
import type { Member, SeedContext } from './residents';

interface DemoPackage {
  id?: string;
  recipient: Member;
  carrier: string;
  boxStyles: BoxStyle[];
  arrivedAt: number;
  collectedAt?: number;
}

export async function seedPackages({ office, firestore, mali, maliInVillage, niran }: SeedContext): Promise<void> {
  async function seedPackage({ recipient, boxStyles, collectedAt, ...record }: DemoPackage) {
    const { id, pickupToken } = await office.logPackage({
      ...record,
      unitId: recipient.unitId,
      photos: await encodePhotos(boxStyles.map((boxStyle) => drawPackage(boxStyle, recipient.unitLabel))),
      isImported: true,
    });
    if (collectedAt) {
      await office.collectPackage({ pickupToken, collectedAt });
    } else {
      await createNotification(firestore, recipient, {
        eventType: 'package_arrived',
        refId: id,
        title: record.carrier,
        read: record.arrivedAt < getTimeOnDay(-1, '00:00'),
        createdAt: record.arrivedAt,
      });
    }
  }

  const packages: DemoPackage[] = [
    {
      id: 'package-waiting',
      recipient: mali,
      carrier: 'Flash Express',
      boxStyles: ['brown', 'flat'],
      arrivedAt: getTimeMinutesAgo(50),
    },
    { recipient: mali, carrier: 'Thailand Post', boxStyles: ['white'], arrivedAt: getTimeOnDay(-2, '14:20') },
    {
      id: 'package-collected',
      recipient: mali,
      carrier: 'J&T Express',
      boxStyles: ['tall'],
      arrivedAt: getTimeOnDay(-5, '11:35'),
      collectedAt: getTimeOnDay(-5, '18:42'),
    },
    {
      recipient: mali,
      carrier: 'SPX Express',
      boxStyles: ['flat'],
      arrivedAt: getTimeOnDay(-11, '15:08'),
      collectedAt: getTimeOnDay(-10, '08:15'),
    },
    {
      recipient: mali,
      carrier: 'Thailand Post',
      boxStyles: ['white'],
      arrivedAt: getTimeOnDay(-23, '10:47'),
      collectedAt: getTimeOnDay(-23, '19:03'),
    },
    { recipient: maliInVillage, carrier: 'ไปรษณีย์ไทย', boxStyles: ['tall'], arrivedAt: getTimeOnDay(-2, '10:12') },
    { recipient: niran, carrier: 'DHL', boxStyles: ['flat'], arrivedAt: getTimeOnDay(-1, '16:30') },
  ];
  await Promise.all(packages.map(seedPackage));
}
