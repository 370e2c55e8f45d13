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
} from '../support';
import { officeMedia } from './accounts-support/office-connection';
import { expectRefusal, sendMediaRequest } from './accounts-support/requests';

const PDF = Buffer.from('%PDF-1.7');

function padFile(content: Buffer, byteCount: number) {
  return Buffer.concat([content], byteCount);
}

async function createUploader() {
  const resident = await createResidentWithHome();
  return {
    ...resident,
    upload: (options = {}) => resident.uploadMedia({ kind: 'post', membershipId: resident.membershipId, ...options }),
    setUploadCount: (count: number, expiresAt = new Date(Date.now() + DAY_MS)) =>
      setDocument(`uploadCounters/${resident.userId}`, { count, expiresAt }),
  };
}

describe('upload', () => {
  test('records the owner, scope, type and size', async () => {
    const { upload, userId, projectId, unitId, membershipId } = await createUploader();

    const key = await upload({ kind: 'slip', content: SLIP_PNG });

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
    const { upload, idToken } = await createUploader();
    const key = await upload();

    const response = await sendMediaRequest('GET', key, idToken);

    expect(response.headers.get('Content-Type')).toBe('image/jpeg');
    expect(PHOTO_JPEG.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
  });

  test.each([
    ['a text file named .jpg', Buffer.from('This is not a photo.')],
    ['an empty file', Buffer.of()],
    ['a PDF', PDF],
  ])('refuses %s as a slip', async (_description, content) => {
    const { upload } = await createUploader();

    await expectRefusal(upload({ kind: 'slip', content }), 'media_type_invalid');
  });

  test('accepts an image of exactly 2 MB and refuses one byte more', async () => {
    const { upload } = await createUploader();

    await expect(upload({ content: padFile(PHOTO_JPEG, MAX_IMAGE_BYTES) })).resolves.toEqual(expect.any(String));
    await expectRefusal(upload({ content: padFile(PHOTO_JPEG, MAX_IMAGE_BYTES + 1) }), 'media_too_large');
  });

  test("refuses a resident one of the office's kinds", async () => {
    const { upload } = await createUploader();

    await expectRefusal(upload({ kind: 'receipt', content: PDF }), 'invalid_input');
  });

  test("refuses another user's membership", async () => {
    const [{ upload }, { membershipId }] = await Promise.all([createUploader(), createResidentWithHome()]);

    await expectRefusal(upload({ membershipId }), 'not_a_member');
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
    const { upload, setUploadCount } = await createUploader();
    await setUploadCount(MAX_DAILY_UPLOAD_COUNT - 1);

    await upload();

    await expectRefusal(upload(), 'media_quota_exceeded');
  });

  test('does not count a repeated upload', async () => {
    const { upload, setUploadCount } = await createUploader();
    await setUploadCount(MAX_DAILY_UPLOAD_COUNT - 1);
    const key = await upload();

    await expect(upload({ key })).resolves.toBe(key);
  });

  test('starts again the next day', async () => {
    const { upload, setUploadCount } = await createUploader();

    await setUploadCount(MAX_DAILY_UPLOAD_COUNT, new Date(Date.now() - 1));

    await expect(upload()).resolves.toEqual(expect.any(String));
  });
});

describe('a used key', () => {
  test('keeps its content when its owner uploads another file', async () => {
    const { upload, downloadMedia } = await createUploader();
    const key = await upload();

    await expectRefusal(upload({ key, content: SLIP_PNG }), 'id_conflict');

    expect(PHOTO_JPEG.equals(await downloadMedia(key))).toBe(true);
  });

  test('cannot change its kind', async () => {
    const { upload } = await createUploader();
    const key = await upload({ kind: 'office_chat' });

    await expectRefusal(upload({ key, kind: 'post' }), 'id_conflict');
  });

  test('cannot be taken by another user', async () => {
    const [owner, otherUploader] = await Promise.all([createUploader(), createUploader()]);
    const key = await owner.upload();

    await expectRefusal(otherUploader.upload({ key }), 'id_conflict');
  });

  test('cannot be taken by another user after its deletion', async () => {
    const [owner, otherUploader] = await Promise.all([createUploader(), createUploader()]);
    const key = await owner.upload();
    await owner.deleteMedia(key);

    await expectRefusal(otherUploader.upload({ key }), 'id_conflict');
  });

  test('accepts the same file from its owner after its deletion', async () => {
    const { upload, deleteMedia, downloadMedia } = await createUploader();
    const key = await upload();
    await deleteMedia(key);

    await upload({ key });

    expect(PHOTO_JPEG.equals(await downloadMedia(key))).toBe(true);
  });
});

describe('deletion', () => {
  test('answers 404 for a deleted key', async () => {
    const { upload, deleteMedia, downloadMedia } = await createUploader();
    const key = await upload();

    await deleteMedia(key);

    await expect(downloadMedia(key)).rejects.toMatchObject({ status: 404, details: { reason: 'not_found' } });
  });

  test('succeeds when repeated', async () => {
    const { upload, deleteMedia, idToken } = await createUploader();
    const key = await upload();
    await deleteMedia(key);

    const response = await sendMediaRequest('DELETE', key, idToken);

    expect(await readJson(response)).toEqual({ key });
  });

  test("refuses a housemate's file", async () => {
    const { upload, unitId } = await createUploader();
    const housemate = await createResidentWithHome({ unitId });

    await expectRefusal(housemate.deleteMedia(await upload()), 'not_found');
  });

  test('refuses a slip that a report references', async () => {
    const resident = await createResidentWithHome();
    const invoice = await office.issueInvoice({ unitId: resident.unitId, isImported: true });
    const { slipKey } = await reportPayment(resident, { invoiceIds: [invoice.id] });

    await expectRefusal(resident.deleteMedia(slipKey), 'media_in_use');
  });

  test("lets the office delete a resident's photo", async () => {
    const key = await (await createUploader()).upload();

    await officeMedia.deleteFile(key);

    expect(await getDocument(`media/${key}`)).toBeNull();
  });
});
