import { DAY_MS, MAX_DAILY_UPLOAD_COUNT, MAX_IMAGE_BYTES, MAX_PDF_BYTES } from '@chaikha/domain';

import {
  createEstate,
  createId,
  createResidentWithHome,
  getDocument,
  office,
  PHOTO_JPEG,
  readJson,
  reportPayment,
  setDocument,
  SLIP_PNG,
  updateDocument,
} from '../support';
import { officeMedia } from './support/office-connection';
import { expectRefusal } from './support/refusals';
import { requestMedia } from './support/requests';

const PDF = Buffer.from('%PDF-1.7');

function padFile(content: Buffer, byteCount: number) {
  return Buffer.concat([content], byteCount);
}

async function createUploader() {
  const resident = await createResidentWithHome();
  return {
    ...resident,
    uploadFile: (options = {}) =>
      resident.uploadMedia({ kind: 'post', membershipId: resident.membershipId, ...options }),
    setUploadCount: (count: number, expiresAt = new Date(Date.now() + DAY_MS)) =>
      setDocument(`uploadCounters/${resident.userId}`, { count, expiresAt }),
  };
}

describe('upload', () => {
  test('records the owner, scope, type and size', async () => {
    const { uploadFile, userId, projectId, unitId, membershipId } = await createUploader();

    const key = await uploadFile({ kind: 'slip', content: SLIP_PNG });

    expect(await getDocument(`media/${key}`)).toMatchObject({
      ownerId: userId,
      kind: 'slip',
      projectId,
      unitId,
      membershipId,
      recordId: null,
      contentType: 'image/png',
      size: SLIP_PNG.length,
    });
  });

  test('serves the bytes with the detected type', async () => {
    const { uploadFile, idToken } = await createUploader();
    const key = await uploadFile();

    const response = await requestMedia('GET', key, idToken);

    expect(response.headers.get('Content-Type')).toBe('image/jpeg');
    expect(PHOTO_JPEG.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
  });

  test.each([
    ['a text file named .jpg', Buffer.from('This is not a photo.')],
    ['an empty file', Buffer.of()],
    ['a PDF', PDF],
  ])('refuses %s as a slip', async (_description, content) => {
    const { uploadFile } = await createUploader();

    await expectRefusal(uploadFile({ kind: 'slip', content }), 'media_type_invalid');
  });

  test('accepts an image of exactly 2 MB and refuses one byte more', async () => {
    const { uploadFile } = await createUploader();

    await expect(uploadFile({ content: padFile(PHOTO_JPEG, MAX_IMAGE_BYTES) })).resolves.toEqual(expect.any(String));
    await expectRefusal(uploadFile({ content: padFile(PHOTO_JPEG, MAX_IMAGE_BYTES + 1) }), 'media_too_large');
  });

  test("refuses a resident one of the office's kinds", async () => {
    const { uploadFile } = await createUploader();

    await expectRefusal(uploadFile({ kind: 'receipt', content: PDF }), 'invalid_input');
  });

  test("refuses another user's membership", async () => {
    const [{ uploadFile }, { membershipId }] = await Promise.all([createUploader(), createResidentWithHome()]);

    await expectRefusal(uploadFile({ membershipId }), 'not_a_member');
  });
});

describe("the office's upload", () => {
  test('accepts a PDF of exactly 10 MB and refuses one byte more', async () => {
    const scope = { kind: 'receipt', unitId: (await createEstate()).unitId } as const;

    await expect(officeMedia.uploadFile(padFile(PDF, MAX_PDF_BYTES), scope)).resolves.toEqual(expect.any(String));
    await expect(officeMedia.uploadFile(padFile(PDF, MAX_PDF_BYTES + 1), scope)).rejects.toThrow('media_too_large');
  });

  test('refuses an image as a receipt', async () => {
    const { unitId } = await createEstate();

    await expect(officeMedia.uploadFile(PHOTO_JPEG, { kind: 'receipt', unitId })).rejects.toThrow('media_type_invalid');
  });

  test('refuses a package photo without a recordId', async () => {
    const { unitId } = await createEstate();

    await expect(officeMedia.uploadFile(PHOTO_JPEG, { kind: 'package', unitId })).rejects.toThrow('invalid_input');
  });

  test('refuses a unit that does not exist', async () => {
    await expect(officeMedia.uploadFile(PDF, { kind: 'receipt', unitId: createId() })).rejects.toThrow('not_found');
  });
});

describe('quota', () => {
  test('accepts the hundredth upload of a day and refuses the next', async () => {
    const { uploadFile, setUploadCount } = await createUploader();
    await setUploadCount(MAX_DAILY_UPLOAD_COUNT - 1);

    await uploadFile();

    await expectRefusal(uploadFile(), 'media_quota_exceeded');
  });

  test('does not count a repeated upload', async () => {
    const { uploadFile, setUploadCount } = await createUploader();
    await setUploadCount(MAX_DAILY_UPLOAD_COUNT - 1);
    const key = await uploadFile();

    await expect(uploadFile({ key })).resolves.toBe(key);
  });

  test('starts again the next day', async () => {
    const { uploadFile, setUploadCount } = await createUploader();

    await setUploadCount(MAX_DAILY_UPLOAD_COUNT, new Date(Date.now() - 1));

    await expect(uploadFile()).resolves.toEqual(expect.any(String));
  });
});

describe('the reference check', () => {
  async function readReferenceCheckTime(key: string): Promise<number | undefined> {
    return (await getDocument(`media/${key}`))!.referenceCheckAt?.toMillis();
  }

  test("is due 30 days after a resident's upload", async () => {
    const key = await (await createUploader()).uploadFile();

    const { createdAt } = (await getDocument(`media/${key}`))!;

    expect(await readReferenceCheckTime(key)).toBe(createdAt.toMillis() + 30 * DAY_MS);
  });

  test('is postponed by a repeated upload', async () => {
    const { uploadFile } = await createUploader();
    const key = await uploadFile();
    await updateDocument(`media/${key}`, { referenceCheckAt: new Date(0) });

    await uploadFile({ key });

    expect(await readReferenceCheckTime(key)).toBeGreaterThan(Date.now() + 29 * DAY_MS);
  });

  test("is never due for the office's upload", async () => {
    const key = await officeMedia.uploadFile(PDF, { kind: 'receipt', unitId: (await createEstate()).unitId });

    expect(await readReferenceCheckTime(key)).toBeUndefined();
  });
});

describe('a used key', () => {
  test('keeps its content when its owner uploads another file', async () => {
    const { uploadFile, downloadMedia } = await createUploader();
    const key = await uploadFile();

    await expectRefusal(uploadFile({ key, content: SLIP_PNG }), 'id_conflict');

    expect(PHOTO_JPEG.equals(await downloadMedia(key))).toBe(true);
  });

  test('cannot change its kind', async () => {
    const { uploadFile } = await createUploader();
    const key = await uploadFile({ kind: 'office_chat' });

    await expectRefusal(uploadFile({ key, kind: 'post' }), 'id_conflict');
  });

  test('cannot be taken by another user', async () => {
    const [owner, otherUploader] = await Promise.all([createUploader(), createUploader()]);
    const key = await owner.uploadFile();

    await expectRefusal(otherUploader.uploadFile({ key }), 'id_conflict');
  });

  test('cannot be taken by another user after its deletion', async () => {
    const [owner, otherUploader] = await Promise.all([createUploader(), createUploader()]);
    const key = await owner.uploadFile();
    await owner.deleteMedia(key);

    await expectRefusal(otherUploader.uploadFile({ key }), 'id_conflict');
  });

  test('accepts the same file from its owner after its deletion', async () => {
    const { uploadFile, deleteMedia, downloadMedia } = await createUploader();
    const key = await uploadFile();
    await deleteMedia(key);

    await uploadFile({ key });

    expect(PHOTO_JPEG.equals(await downloadMedia(key))).toBe(true);
  });
});

describe('deletion', () => {
  test('responds with 404 for a deleted key', async () => {
    const { uploadFile, deleteMedia, downloadMedia } = await createUploader();
    const key = await uploadFile();

    await deleteMedia(key);

    await expect(downloadMedia(key)).rejects.toMatchObject({ status: 404, details: { reason: 'not_found' } });
  });

  test('succeeds when repeated', async () => {
    const { uploadFile, deleteMedia, idToken } = await createUploader();
    const key = await uploadFile();
    await deleteMedia(key);

    const response = await requestMedia('DELETE', key, idToken);

    expect(await readJson(response)).toEqual({ key });
  });

  test("refuses a housemate's file", async () => {
    const { uploadFile, unitId } = await createUploader();
    const housemate = await createResidentWithHome({ unitId });

    await expectRefusal(housemate.deleteMedia(await uploadFile()), 'not_found');
  });

  test('refuses a slip that a report references', async () => {
    const resident = await createResidentWithHome();
    const invoice = await office.issueInvoice({ unitId: resident.unitId, isImported: true });
    const { slipKey } = await reportPayment(resident, { invoiceIds: [invoice.id] });

    await expectRefusal(resident.deleteMedia(slipKey), 'media_in_use');
  });

  test("lets the office delete a resident's photo", async () => {
    const key = await (await createUploader()).uploadFile();

    await officeMedia.deleteFile(key);

    expect(await getDocument(`media/${key}`)).toBeNull();
  });
});
