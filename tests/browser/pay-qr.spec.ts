import { expect } from '@playwright/test';
import { anyId, billPayment } from 'promptparse/validate';
import sharp from 'sharp';

import { createResidentWithHome, office } from '../support';
import { signIn, test } from '../support/browser';
import { decodeQr } from './decode-qr';

const QUIET_ZONE_MODULE_COUNT = 4;

const CASES = [
  {
    promptPay: { type: 'phone', id: '+66 00-000-0000' },
    colorScheme: 'light',
    parsePayload: anyId,
    expectedPayee: { type: 'MSISDN', target: '0000000000' },
  },
  {
    promptPay: { type: 'tax_id', id: '0-0000-00000-00-0' },
    colorScheme: 'light',
    parsePayload: anyId,
    expectedPayee: { type: 'NATID', target: '0000000000000' },
  },
  {
    promptPay: { type: 'biller', id: '000000000000000' },
    colorScheme: 'dark',
    parsePayload: billPayment,
    expectedPayee: { billerId: '000000000000000', ref1: '880014' },
  },
] as const;

for (const { promptPay, colorScheme, parsePayload, expectedPayee } of CASES) {
  test(`the displayed and the saved ${promptPay.type} QR carry the payee and the exact amount`, async ({ page }) => {
    const project = await office.createProject({ paymentAccount: { payeeName: 'Suan Rim Nam', promptPay } });
    const { id: unitId } = await office.createUnit({ projectId: project.id, paymentReference: '880014' });
    await office.issueInvoice({ unitId, total: 1742.5 });
    await office.issueInvoice({ unitId, total: 2000.1, paidAmount: 500 });
    await page.emulateMedia({ colorScheme });
    await signIn(page, (await createResidentWithHome({ unitId })).email);

    await page.getByRole('button', { name: 'Pay', exact: true }).click();
    const displayedQr = await decodeQr(await page.getByRole('img', { name: /PromptPay QR/ }).screenshot());
    const download = page.waitForEvent('download');
    await page.getByRole('button', { name: 'Save QR' }).click();
    const savedPath = await (await download).path();
    const savedQr = await decodeQr(savedPath);

    expect(parsePayload(displayedQr.payload)).toEqual({ ...expectedPayee, amount: 3242.6 });
    expect(savedQr.payload).toBe(displayedQr.payload);
    expect(savedQr.marginModuleCount).toBeGreaterThanOrEqual(QUIET_ZONE_MODULE_COUNT);
    expect((await sharp(savedPath).metadata()).format).toBe('png');
    expect((await sharp(savedPath).stats()).isOpaque).toBe(true);
  });
}
