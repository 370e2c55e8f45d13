import type { CallableInput, CallableName, DeviceDescription, ResidentMediaKind, Role, Unit } from '@chaikha/domain';
import { randomUUID } from 'node:crypto';

import type { OfficeConnection } from '../office/connect';
import type { EmulatorClient } from '../office/emulator-client';
import { createMediaClient } from '../office/media-client';
import { DEMO_INVITE_CODES, DEMO_RESIDENTS } from './accounts';
import { getTimeOnDay } from './clock';
import { UNITS } from './projects';

interface Account {
  email: string;
  displayName: string;
}

interface Tenure {
  role: Role;
  dayCount: number;
  code?: string;
}

async function signIn(emulators: EmulatorClient, account: Account, device: Omit<DeviceDescription, 'installationId'>) {
  const { customToken, userId } = await emulators.callFunction('signInForDevelopment', {
    ...account,
    device: { ...device, installationId: randomUUID() },
  });
  return { userId, displayName: account.displayName, idToken: await emulators.exchangeCustomToken(customToken) };
}

/** Signs the demo residents in and joins their homes through the same functions that the app calls. */
export async function seedResidents({ office, firestore, emulators }: OfficeConnection) {
  async function joinHome(
    { idToken, ...user }: Awaited<ReturnType<typeof signIn>>,
    { id: unitId, projectId, label: unitLabel }: Unit,
    { dayCount, ...invite }: Tenure,
  ) {
    const moveInAt = getTimeOnDay(-dayCount, '10:00');
    const { code } = await office.issueInviteCode({ ...invite, unitId, moveInAt });
    const { membershipId } = await emulators.callFunction(
      'redeemInviteCode',
      { inviteCode: code, requestId: randomUUID() },
      idToken,
    );
    await firestore.doc(`memberships/${membershipId}`).update({ joinedAt: new Date(moveInAt) });

    const media = createMediaClient(emulators.functionsUrl, async () => idToken);
    return {
      ...user,
      unitId,
      unitLabel,
      projectId,
      membershipId,
      uploadPhoto: async (kind: ResidentMediaKind, photo: Promise<Buffer>) =>
        media.uploadFile(await photo, { kind, membershipId }),
      callFunction: <Name extends CallableName>(name: Name, input: CallableInput<Name>) =>
        emulators.callFunction(name, input, idToken),
    };
  }

  async function createNeighbour(account: Account, unit: Unit, tenure: Tenure) {
    return joinHome(await signIn(emulators, account, { name: 'Galaxy A55', platform: 'android' }), unit, tenure);
  }

  const [maliAccount, ananAccount, niranAccount] = DEMO_RESIDENTS;
  // This device is the one that Mali finds under Devices after she signs in.
  const maliUser = await signIn(emulators, maliAccount, { name: 'iPad Air', platform: 'ios' });
  const [mali, maliInVillage, anan, niran, fon, emma, somchai] = await Promise.all([
    joinHome(maliUser, UNITS.maliCondominium, { role: 'owner', dayCount: 420, code: DEMO_INVITE_CODES.used }),
    joinHome(maliUser, UNITS.maliHouse, { role: 'tenant', dayCount: 150 }),
    createNeighbour(ananAccount, UNITS.maliCondominium, { role: 'tenant', dayCount: 260 }),
    createNeighbour(niranAccount, UNITS.niran, { role: 'owner', dayCount: 700 }),
    createNeighbour({ email: 'fon@example.com', displayName: 'ฝน' }, UNITS.fon, { role: 'tenant', dayCount: 200 }),
    createNeighbour({ email: 'emma@example.com', displayName: 'Emma L.' }, UNITS.emma, {
      role: 'tenant',
      dayCount: 90,
    }),
    createNeighbour({ email: 'somchai@example.com', displayName: 'สมชาย ก.' }, UNITS.somchai, {
      role: 'owner',
      dayCount: 900,
    }),
  ]);

  const devices = await firestore.collection('devices').where('userId', '==', mali.userId).get();
  await Promise.all(devices.docs.map(({ ref }) => ref.update({ lastSeen: new Date(getTimeOnDay(-2, '21:14')) })));

  return { mali, maliInVillage, anan, niran, fon, emma, somchai };
}

type Residents = Awaited<ReturnType<typeof seedResidents>>;

/** One resident in one of their homes. */
export type Member = Residents['mali'];

export type SeedContext = OfficeConnection & Residents;
