import { getRoomChatId, MINUTE_MS, type ResidentMediaKind } from '@chaikha/domain';

import {
  createResidentWithHome,
  deleteDocument,
  getDocument,
  office,
  PHOTO_BASE64,
  type ResidentWithHome,
} from '../support';
import { createMessages, createPosts } from '../support/community';

const photos = [PHOTO_BASE64];
const UNIT_MEMBERS = ['resident', 'housemate'];
const PROJECT_MEMBERS = [...UNIT_MEMBERS, 'neighbour'];

let readers: Record<'resident' | 'housemate' | 'neighbour' | 'outsider', ResidentWithHome>;
let resident: ResidentWithHome;

beforeAll(async () => {
  resident = await createResidentWithHome();
  const [housemate, neighbour, outsider] = await Promise.all([
    createResidentWithHome({ unitId: resident.unitId }),
    createResidentWithHome({ projectId: resident.projectId }),
    createResidentWithHome(),
  ]);
  readers = { resident, housemate, neighbour, outsider };
});

function canRead(reader: ResidentWithHome, key: string) {
  return reader.downloadMedia(key).then(
    () => true,
    (error) => (error.details?.reason === 'not_found' ? false : Promise.reject(error)),
  );
}

async function listReaders(key: string) {
  const results = await Promise.all(Object.values(readers).map((reader) => canRead(reader, key)));
  return Object.keys(readers).filter((_name, index) => results[index]);
}

function uploadPhoto(uploader: ResidentWithHome, kind: ResidentMediaKind) {
  return uploader.uploadMedia({ kind, membershipId: uploader.membershipId });
}

test.each<[ResidentMediaKind, string[]]>([
  ['slip', ['resident']],
  ['office_chat', ['resident']],
  ['repair', UNIT_MEMBERS],
  ['room_chat', PROJECT_MEMBERS],
  ['post', PROJECT_MEMBERS],
])("a resident's %s photo is readable by %j", async (kind, expectedReaders) => {
  expect(await listReaders(await uploadPhoto(resident, kind))).toEqual(expectedReaders);
});

test.each([
  ['logPackage', UNIT_MEMBERS],
  ['logVehicleEntry', UNIT_MEMBERS],
  ['sendOfficeMessage', ['resident']],
  ['sendRoomMessage', PROJECT_MEMBERS],
])("the photo of the office's %s is readable by %j", async (actionName, expectedReaders) => {
  const { unitId, projectId, membershipId } = resident;

  const { photoKeys } = await office[actionName]({ unitId, projectId, membershipId, photos, isImported: true });

  expect(await listReaders(photoKeys[0])).toEqual(expectedReaders);
});

test("a receipt is readable by the unit's members", async () => {
  const invoice = await office.issueInvoice({ unitId: resident.unitId, isImported: true });
  const { receiptId } = await office.recordCashPayment({ invoiceId: invoice.id });

  const receipt = await getDocument(`receipts/${receiptId}`);

  expect(await listReaders(receipt!.pdfKey)).toEqual(UNIT_MEMBERS);
});

test('the photo of a deleted package is readable by nobody', async () => {
  const { id, photoKeys } = await office.logPackage({ unitId: resident.unitId, photos, isImported: true });

  await deleteDocument(`packages/${id}`);

  expect(await listReaders(photoKeys[0]!)).toEqual([]);
});

test('a resident who has left cannot read their own slip', async () => {
  const formerResident = await createResidentWithHome();
  const key = await uploadPhoto(formerResident, 'slip');

  await formerResident.deleteMembership({ membershipId: formerResident.membershipId });

  expect(await canRead(formerResident, key)).toBe(false);
});

describe('hidden content', () => {
  test('the photo of a hidden post is readable by its author only', async () => {
    const key = await uploadPhoto(resident, 'post');

    await createPosts(resident, [{ photoKeys: [key], hidden: true }]);

    expect(await listReaders(key)).toEqual(['resident']);
  });

  test('the photo of a hidden room message is readable by its author only', async () => {
    const key = await uploadPhoto(resident, 'room_chat');

    await createMessages(getRoomChatId(resident.projectId), resident, [{ photoKeys: [key], hidden: true }]);

    expect(await listReaders(key)).toEqual(['resident']);
  });

  test("a photo stays readable when another user's hidden post names its key", async () => {
    const key = await uploadPhoto(resident, 'post');

    await createPosts(readers.neighbour, [{ photoKeys: [key], hidden: true }]);

    expect(await listReaders(key)).toEqual(PROJECT_MEMBERS);
  });
});

describe('a new occupant', () => {
  const entryAt = Date.now() - 10 * MINUTE_MS;

  test('cannot read the photo of an earlier vehicle visit', async () => {
    const { photoKeys } = await office.logVehicleEntry({ unitId: resident.unitId, photos, entryAt });

    const newOccupant = await createResidentWithHome({ unitId: resident.unitId, moveInAt: entryAt + 1 });

    expect(await canRead(newOccupant, photoKeys[0]!)).toBe(false);
  });

  test('can read the photo of a vehicle visit from the move-in time on', async () => {
    const { photoKeys } = await office.logVehicleEntry({ unitId: resident.unitId, photos, entryAt });

    const newOccupant = await createResidentWithHome({ unitId: resident.unitId, moveInAt: entryAt });

    expect(await canRead(newOccupant, photoKeys[0]!)).toBe(true);
  });

  test('cannot read the photo of a package collected earlier', async () => {
    const { photoKeys, pickupToken } = await office.logPackage({ unitId: resident.unitId, photos, isImported: true });
    await office.collectPackage({ pickupToken });

    const newOccupant = await createResidentWithHome({ unitId: resident.unitId });

    expect([await canRead(newOccupant, photoKeys[0]!), await canRead(resident, photoKeys[0]!)]).toEqual([false, true]);
  });

  test('can read the photo of a package that is still waiting', async () => {
    const { photoKeys } = await office.logPackage({ unitId: resident.unitId, photos, isImported: true });

    const newOccupant = await createResidentWithHome({ unitId: resident.unitId });

    expect(await canRead(newOccupant, photoKeys[0]!)).toBe(true);
  });

  test('cannot read an earlier repair photo', async () => {
    const key = await uploadPhoto(resident, 'repair');

    const newOccupant = await createResidentWithHome({ unitId: resident.unitId });

    expect(await canRead(newOccupant, key)).toBe(false);
  });
});
