import { REPAIR_STATUS_TRANSITIONS, type RepairRequest } from '@chaikha/domain';

import { getTimeMinutesAgo, getTimeOnDay } from './clock';
import { drawCorridor, drawLeakingTap } from './images/scenes';
import type { Member, SeedContext } from './residents';

interface DemoRepair extends Pick<RepairRequest, 'id' | 'category' | 'location' | 'description' | 'createdAt'> {
  requester: Member;
  photos?: Promise<Buffer>[];
  /** The timeline after submission. */
  changes: RepairRequest['timeline'];
}

export async function seedRepairs({ firestore, mali, fon }: SeedContext): Promise<void> {
  async function seedRepair({ id, requester, photos = [], changes, createdAt, ...request }: DemoRepair) {
    const timeline: RepairRequest['timeline'] = [{ status: 'submitted', changedAt: createdAt }, ...changes];
    const status = changes.at(-1)?.status ?? 'submitted';
    await firestore.doc(`repairRequests/${id}`).create({
      ...request,
      projectId: requester.projectId,
      unitId: requester.unitId,
      userId: requester.userId,
      photoKeys: await Promise.all(photos.map((photo) => requester.uploadPhoto('repair', photo))),
      status,
      timeline: timeline.map(({ changedAt, scheduledAt, ...entry }) => ({
        ...entry,
        changedAt: new Date(changedAt),
        scheduledAt: scheduledAt && new Date(scheduledAt),
      })),
      createdAt: new Date(createdAt),
      // A change to an imported request would send no notification.
      isImported: REPAIR_STATUS_TRANSITIONS[status].length === 0,
    });
  }

  const repairs: DemoRepair[] = [
    {
      id: 'repair-scheduled',
      requester: mali,
      category: 'plumbing',
      location: 'home',
      description: 'The kitchen tap keeps dripping, even when it is closed tight.',
      photos: [drawLeakingTap()],
      createdAt: getTimeOnDay(-2, '20:15'),
      changes: [{ status: 'scheduled', changedAt: getTimeMinutesAgo(1), scheduledAt: getTimeOnDay(2, '14:00') }],
    },
    {
      id: 'repair-done',
      requester: mali,
      category: 'air_conditioning',
      location: 'home',
      description: 'Water drips from the bedroom air conditioner after an hour.',
      createdAt: getTimeOnDay(-16, '08:05'),
      changes: [
        { status: 'scheduled', changedAt: getTimeOnDay(-16, '09:30'), scheduledAt: getTimeOnDay(-14, '10:00') },
        { status: 'in_progress', changedAt: getTimeOnDay(-14, '10:06') },
        { status: 'done', changedAt: getTimeOnDay(-14, '11:20') },
      ],
    },
    {
      id: 'repair-declined',
      requester: mali,
      category: 'other',
      location: 'home',
      description: 'My washing machine does not spin.',
      createdAt: getTimeOnDay(-48, '19:30'),
      changes: [
        {
          status: 'declined',
          changedAt: getTimeOnDay(-47, '09:10'),
          declineReason: 'We cannot repair private appliances. The office can give you a list of repair shops.',
        },
      ],
    },
    {
      id: 'repair-submitted',
      requester: fon,
      category: 'electrical',
      location: 'common_area',
      description: 'ไฟทางเดินชั้น 8 หน้าลิฟต์ดับค่ะ',
      photos: [drawCorridor()],
      createdAt: getTimeMinutesAgo(110),
      changes: [],
    },
  ];
  await Promise.all(repairs.map(seedRepair));
}
