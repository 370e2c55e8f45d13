import { MAX_IMAGE_BYTES } from '@chaikha/domain';
import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';

import { drawSlip } from '../../dev/seed/images/slip';
import { createEmail, createEstate, createResidentWithHome, office, OFFICE_URL } from '../support';
import { chooseFiles, signIn, test } from '../support/browser';
import { decodeQr } from './decode-qr';

const PHOTO_SIZE = { width: 3000, height: 4334 };
const MIN_PHOTO_BYTES = 12_000_000;
const EXIF_WITH_LOCATION = {
  IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '13/1 45/1 0/1', GPSLongitudeRef: 'E', GPSLongitude: '100/1 30/1 0/1' },
};

function createSlip() {
  const parties = { payerName: 'Mali S.', payeeName: 'Suan Rim Nam' };
  return drawSlip({ ...parties, amount: 1500, transferAt: Date.now(), isBlurred: false });
}

/** A slip as a phone camera records it: 13 megapixels with sensor noise, and the location in its EXIF data. */
async function createCameraPhoto() {
  const noise = { type: 'gaussian', mean: 240, sigma: 10 } as const;
  return sharp(await createSlip())
    .resize(PHOTO_SIZE)
    .composite([{ input: { create: { ...PHOTO_SIZE, channels: 3, background: 'white', noise } }, blend: 'multiply' }])
    .withExif(EXIF_WITH_LOCATION)
    .jpeg({ quality: 98, chromaSubsampling: '4:4:4' })
    .toBuffer();
}

function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).last().click();
}

async function openOfficePage(appPage: Page, projectId: string) {
  const officePage = await appPage.context().newPage();
  await officePage.setViewportSize({ width: 1280, height: 800 });
  await officePage.goto(OFFICE_URL);
  await officePage.getByLabel('Project').selectOption(projectId);
  return officePage;
}

async function readSignInCode(officePage: Page, email: string) {
  await officePage.getByRole('link', { name: 'Mail' }).click();
  const mailText = await officePage.getByRole('article').filter({ hasText: email }).innerText();
  return /\b\d{6}\b/.exec(mailText)![0];
}

async function issueInviteCode(officePage: Page, unitId: string) {
  await officePage.getByRole('link', { name: 'Homes and codes' }).click();
  await clickButton(officePage, 'Issue code');
  await officePage.getByRole('dialog').getByLabel('Home').selectOption(unitId);
  await clickButton(officePage, 'Issue code');
  return /[A-Z0-9]{8}/.exec(await officePage.getByText(/^Code \w{8} issued/).innerText())![0];
}

async function submitSlip(page: Page, file: { name: string; mimeType: string; buffer: Buffer }) {
  await clickButton(page, 'Report payment');
  await clickButton(page, 'Attach slip');
  await chooseFiles(page, 'Choose from gallery', file);
  await expect(page.getByText('Slip attached')).toBeVisible();
  await clickButton(page, 'Submit ฿1,500.00');
  await expect(page.getByText('Submitted', { exact: true })).toBeVisible();
}

/** Decoding the slip's small QR checks that it is still legible. */
async function expectCompressedSlipWithoutLocation(officePage: Page) {
  await officePage.getByRole('link', { name: 'Payment reports' }).click();
  const image = officePage.getByAltText('Transfer slip');
  await expect.poll(() => image.evaluate((element: HTMLImageElement) => element.naturalWidth)).toBeGreaterThan(0);
  const url = await image.evaluate((element: HTMLImageElement) => element.src);
  const slip = await (await officePage.request.get(url)).body();

  const { format, exif } = await sharp(slip).metadata();
  expect({ format, exif }).toEqual({ format: 'jpeg', exif: undefined });
  expect(slip.byteLength).toBeLessThanOrEqual(MAX_IMAGE_BYTES);
  expect((await decodeQr(await sharp(slip).resize(720).png().toBuffer()))?.payload).toMatch(/^DEMO/);
}

test('a new resident signs in, joins a home, reports a payment with a 12 MB photo and opens the receipt', async ({
  page,
}) => {
  const email = createEmail();
  const [{ projectId, unitId }, photo] = await Promise.all([createEstate(), createCameraPhoto()]);
  expect(photo.byteLength).toBeGreaterThan(MIN_PHOTO_BYTES);
  expect((await sharp(photo).metadata()).exif).toBeDefined();
  await office.issueInvoice({ unitId, total: 1500 });
  const officePage = await openOfficePage(page, projectId);

  await test.step('sign in with the e-mailed code', async () => {
    await page.goto('/');
    await page.getByRole('button', { name: 'Sign in', exact: true }).click();
    await page.getByLabel('E-mail address').fill(email);
    await clickButton(page, 'Send code');
    await page.getByLabel('Sign-in code').fill(await readSignInCode(officePage, email));
    await page.getByLabel('Display name').fill('Mali S.');
    await clickButton(page, 'Continue');
  });

  await test.step('join the home and see its balance', async () => {
    await page.getByLabel('Invitation code').fill(await issueInviteCode(officePage, unitId));
    await clickButton(page, 'Join home');
    await expect(page.getByText('฿1,500.00', { exact: true })).toBeVisible();
  });

  await test.step('report the payment', () =>
    submitSlip(page, { name: 'IMG_0412.jpg', mimeType: 'image/jpeg', buffer: photo }));

  await test.step('the office checks the slip and approves', async () => {
    await expectCompressedSlipWithoutLocation(officePage);
    await clickButton(officePage, 'Approve');
    await officePage.getByRole('dialog').getByRole('button', { name: 'Approve' }).click();
    await expect(officePage.getByText('Report approved and receipt issued.')).toBeVisible();
  });

  await test.step('open the receipt', async () => {
    await clickButton(page, /Approved/);
    await clickButton(page, 'View receipt');
    // Headless Chromium may have no PDF viewer, so the test reads the file that the app asks it to open.
    const openedUrls = await page.evaluateHandle(() => {
      const urls: string[] = [];
      window.open = (url) => {
        urls.push(String(url));
        return window;
      };
      return urls;
    });
    await clickButton(page, 'View PDF');
    await page.waitForFunction((urls) => urls.length > 0, openedUrls);
    const pdfText = await openedUrls.evaluate(async ([url]) => (await fetch(url)).text());
    expect(pdfText).toMatch(/^%PDF-[\s\S]+%%EOF\s*$/);
  });
});

test('a PNG screenshot is stored as a JPEG without its metadata', async ({ page }) => {
  const resident = await createResidentWithHome();
  await office.issueInvoice({ unitId: resident.unitId, total: 1500 });
  const screenshot = await sharp(await createSlip())
    .resize(1170)
    .withExif(EXIF_WITH_LOCATION)
    .png()
    .toBuffer();
  await signIn(page, resident.email);

  await submitSlip(page, { name: 'Screenshot.png', mimeType: 'image/png', buffer: screenshot });

  await expectCompressedSlipWithoutLocation(await openOfficePage(page, resident.projectId));
});
