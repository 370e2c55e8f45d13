import { checksum } from 'promptparse';
import QRCode from 'qrcode';
import sharp from 'sharp';

import { getSlipFingerprint } from '../../functions/src/bills/slip-fingerprint';
import { createResidentWithHome, getDocument, office, reportPayment } from '../support';
import { allowConsoleMessage } from '../support/console-guard';
import { readDocument } from './support/documents';
import { createMember, createNeighbour, type Member } from './support/members';
import { decideReport, submitReport } from './support/payment-reports';
import { createInvoice } from './support/records';
import { expectRefusal } from './support/refusals';

// Test vectors of maythiwat/promptparse (MIT), src/index.test.ts at 47cb7b5.
const BANK_PAYLOAD = '004000060000010103002021900021231231212000115102TH91049C30';
const OTHER_BANK_PAYLOAD = '004100060000010103014022000111222233344ABCD125102TH910417DF';
const TRUE_MONEY_PAYLOAD = '00490002010102010203P2P0314500123456789010408010120269104a64e';
const PAYEE_PAYLOAD = '00020101021129370016A0000006770101110113006681222333353037645802TH63041DCF';

const BANK_FINGERPRINT = 'bank:002:0002123123121200011';
const CONTENT_HASH_PATTERN = /^sha256:[0-9a-f]{64}$/;

/** Draws a phone screenshot of a slip: a header, rows of text and a QR a fifth of the width. */
async function drawSlip(payload: string): Promise<Buffer> {
  const rows = ['Transfer successful', 'From Mali S.', 'To Baan Suan juristic person', 'Amount 1,500.00 THB'].map(
    (text, index) => `<text x="80" y="${520 + index * 180}" font-size="64">${text}</text>`,
  );
  const background = `<svg xmlns="http://www.w3.org/2000/svg" width="1170" height="2532">
    <rect width="100%" height="100%" fill="#eef6f0"/><rect width="100%" height="320" fill="#138f4a"/>${rows.join('')}
  </svg>`;
  const qrImage = await QRCode.toBuffer(payload, { width: 230, margin: 2 });
  return sharp(Buffer.from(background))
    .composite([{ input: qrImage, left: 860, top: 1400 }])
    .png()
    .toBuffer();
}

/** Re-encodes as a JPEG that fits a square of `sideLength` pixels, as a messaging app does to a forwarded slip. */
function compressSlip(image: Buffer, sideLength = 2000, quality = 80): Promise<Buffer> {
  return sharp(image).resize(sideLength, sideLength, { fit: 'inside' }).jpeg({ quality }).toBuffer();
}

async function reportSlip(member: Member, image: Buffer, input = {}) {
  const invoice = await createInvoice(member);
  return submitReport(member, { invoiceIds: [invoice.id], slipKey: await member.uploadMedia('slip', image), ...input });
}

async function readDuplicateIds(report: { id: string }): Promise<string[]> {
  return (await readDocument(`slipChecks/${report.id}`))!.duplicateOfReportIds;
}

let screenshot: Buffer;
let slip: Buffer;
let recompressedSlip: Buffer;

beforeAll(async () => {
  screenshot = await drawSlip(BANK_PAYLOAD);
  slip = await compressSlip(screenshot);
  recompressedSlip = await compressSlip(slip, 1600, 60);
});

describe('fingerprint', () => {
  test('reads the bank reference from a PNG screenshot', async () => {
    expect(await getSlipFingerprint(screenshot)).toBe(BANK_FINGERPRINT);
  });

  test.each([
    [2000, 80],
    [2000, 40],
    [1600, 60],
    [1280, 50],
  ])('reads the bank reference at %i pixels and quality %i', async (sideLength, quality) => {
    expect(await getSlipFingerprint(await compressSlip(screenshot, sideLength, quality))).toBe(BANK_FINGERPRINT);
  });

  test('reads the bank reference from a tilted greyscale photo', async () => {
    const photo = await sharp(screenshot).rotate(7, { background: '#555' }).toColourspace('b-w').toBuffer();

    expect(await getSlipFingerprint(await compressSlip(photo))).toBe(BANK_FINGERPRINT);
  });

  test('reads a TrueMoney transaction id', async () => {
    const image = await compressSlip(await drawSlip(TRUE_MONEY_PAYLOAD));

    expect(await getSlipFingerprint(image)).toBe('truemoney:50012345678901');
  });

  test.each([
    ["the payee's own QR, which every payer shares", PAYEE_PAYLOAD],
    ['a wrong checksum', BANK_PAYLOAD.replace(/9C30$/, 'FFFF')],
    ['a link', 'https://example.com/promotion'],
  ])('uses the content hash for %s', async (_description, payload) => {
    expect(await getSlipFingerprint(await compressSlip(await drawSlip(payload)))).toMatch(CONTENT_HASH_PATTERN);
  });

  test('uses the content hash for a payload with a negative field length', async () => {
    const payloadBody = '000001-49104';
    const image = await drawSlip(payloadBody + checksum(payloadBody));

    expect(await getSlipFingerprint(image)).toMatch(CONTENT_HASH_PATTERN);
  });

  test('does not decode an image above the pixel limit', async () => {
    allowConsoleMessage(/could not be decoded/);
    const oversizedImage = await sharp(screenshot).resize(2800).jpeg().toBuffer();

    expect(await getSlipFingerprint(oversizedImage)).toMatch(CONTENT_HASH_PATTERN);
  });
});

describe('submission', () => {
  test('accepts an image that cannot be decoded', async () => {
    allowConsoleMessage(/could not be decoded/);
    const report = await reportSlip(await createMember(), slip.subarray(0, 100));

    expect(await readDocument(report.path)).toMatchObject({ status: 'submitted' });
  });

  test('recognises the same unreadable image by its content hash', async () => {
    allowConsoleMessage(/could not be decoded/);
    const member = await createMember();
    await reportSlip(member, slip.subarray(0, 100));

    await expectRefusal(reportSlip(member, slip.subarray(0, 100)), 'slip_already_reported');
  });

  test("asks for confirmation of a housemate's recompressed slip", async () => {
    const member = await createMember();
    await decideReport(await reportSlip(member, slip), { status: 'approved' });

    await expectRefusal(reportSlip(await createMember(member), recompressedSlip), 'slip_already_reported');
  });

  test('marks a confirmed duplicate for the office', async () => {
    const member = await createMember();
    const firstReport = await reportSlip(member, slip);

    const report = await reportSlip(member, recompressedSlip, { isDuplicateConfirmed: true });

    expect(await readDuplicateIds(report)).toEqual([firstReport.id]);
  });

  test("marks another unit's slip for the office and adds no field to the report", async () => {
    const member = await createMember();
    const firstReport = await reportSlip(member, slip);

    const report = await reportSlip(await createNeighbour(member), recompressedSlip);

    const [firstFields, fields] = await Promise.all([readDocument(firstReport.path), readDocument(report.path)]);
    expect(await readDuplicateIds(report)).toEqual([firstReport.id]);
    expect(Object.keys(fields!).sort()).toEqual(Object.keys(firstFields!).sort());
    expect(JSON.stringify(fields)).not.toContain(firstReport.id);
  });

  test("a rejected report's slip is not a duplicate", async () => {
    const member = await createMember();
    await decideReport(await reportSlip(member, slip), { status: 'rejected' });

    expect(await readDuplicateIds(await reportSlip(member, slip))).toEqual([]);
  });

  test("another project's slip is not a duplicate", async () => {
    await reportSlip(await createMember(), slip);

    expect(await readDuplicateIds(await reportSlip(await createMember(), slip))).toEqual([]);
  });

  test('a slip with another bank reference is not a duplicate', async () => {
    const member = await createMember();
    await reportSlip(member, slip);

    const report = await reportSlip(member, await compressSlip(await drawSlip(OTHER_BANK_PAYLOAD)));

    expect(await readDuplicateIds(report)).toEqual([]);
  });
});

// Jest replaces import() with require(), and a failure to load the decoder would only be logged.
test('the bundled function loads the decoder and reads the bank reference', async () => {
  const resident = await createResidentWithHome();
  const invoice = await office.issueInvoice({ unitId: resident.unitId, isImported: true });
  const slipKey = await resident.uploadMedia({ kind: 'slip', membershipId: resident.membershipId, content: slip });

  const { reportId } = await reportPayment(resident, { invoiceIds: [invoice.id], slipKey });

  expect(await getDocument(`slipChecks/${reportId}`)).toMatchObject({ fingerprint: BANK_FINGERPRINT });
});
