import { fileContentByUri } from './release-support/native-modules';

import { act, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { addNotificationResponseReceivedListener, scheduleNotificationAsync } from 'expo-notifications';
import { getApp } from 'firebase/app';
import { connectAuthEmulator, getAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';

import { DEMO_PROJECT_ID, LOOPBACK_HOST } from '../../dev/environment';
import { createMediaClient } from '../../dev/office/media-client';
import {
  createEmail,
  createResidentWithHome,
  createSlipJpeg,
  exchangeCustomToken,
  getDocument,
  listDocuments,
  office,
  PHOTO_JPEG,
  ports,
  postJson,
  updateDocument,
  waitForDocuments,
  waitUntil,
} from '../support';
import { signUpWithEmailedCode, submitInviteCode, submitPaymentReport } from '../support/phone/flows';
import { registerRunningApp } from '../support/phone/running-app';
import { prepareLaunch } from '../support/phone/system-events';
import { startReleaseFunctions } from './release-support/release-functions';

const CONFIGURATION = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'demo-api-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: DEMO_PROJECT_ID,
  EXPO_PUBLIC_FIREBASE_APP_ID: 'demo-app',
};

let releaseFunctions: Awaited<ReturnType<typeof startReleaseFunctions>>;

const loadReleaseEntry = () => jest.requireActual('../../index');

function launchReleaseApp() {
  prepareLaunch('chaikha:///');
  loadReleaseEntry();
  connectAuthEmulator(getAuth(), `http://${LOOPBACK_HOST}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(getFirestore(), LOOPBACK_HOST, ports.firestore);
  const [[ReleaseRoot]] = jest.mocked(registerRootComponent).mock.calls;
  registerRunningApp({ firebaseApp: getApp(), unmount: render(<ReleaseRoot />).unmount });
}

function connectOfficeMedia() {
  // The Auth emulator accepts plain JSON as a custom token.
  const customToken = JSON.stringify({ uid: 'office', claims: { isOffice: true } });
  return createMediaClient(releaseFunctions.origin, () => exchangeCustomToken(customToken));
}

/** Resolves once the emulator's own trigger has run, so that only the release trigger can notify a later member. */
async function logPackageWithPhoto({ unitId, userId }: { unitId: string; userId: string }): Promise<string> {
  const { id } = await office.logPackage({ unitId, carrier: 'Kerry Express' });
  const photoKeys = await connectOfficeMedia().uploadFiles([PHOTO_JPEG], { kind: 'package', unitId, recordId: id });
  await updateDocument(`packages/${id}`, { photoKeys });
  await waitForDocuments('notifications', { userId, refId: id });
  return id;
}

function setGalleryPhoto(content: Buffer) {
  const asset = { uri: 'file:///picker/photo', width: 600, height: 800 };
  fileContentByUri.set(asset.uri, content);
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [asset] });
}

async function tapSystemNotification(request: object) {
  const [handleResponse] = jest.mocked(addNotificationResponseReceivedListener).mock.lastCall!;
  await act(async () => handleResponse({ notification: { request } }));
}

beforeAll(async () => {
  releaseFunctions = await startReleaseFunctions();
});

beforeEach(() => void Object.assign(process.env, CONFIGURATION));

afterAll(() => releaseFunctions.stop());

test('fails at startup without a configuration variable, and names it', () => {
  delete process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;

  expect(() => jest.isolateModules(loadReleaseEntry)).toThrow('set EXPO_PUBLIC_FIREBASE_PROJECT_ID when building');
});

test('the release entries handle sign-in, a payment report and a package notification', async () => {
  const housemate = await createResidentWithHome();
  const { unitId } = housemate;
  await office.issueInvoice({ unitId, total: 1500, isImported: true });
  const packageId = await logPackageWithPhoto(housemate);
  const slip = createSlipJpeg();
  setGalleryPhoto(slip);
  launchReleaseApp();

  await signUpWithEmailedCode(createEmail());
  await submitInviteCode((await office.issueInviteCode({ unitId })).code);
  await submitPaymentReport('฿1,500.00');
  await screen.findByText('Submitted');

  const [{ slipKey }] = await listDocuments('paymentReports', { unitId });
  const download = await connectOfficeMedia().downloadFile(slipKey);
  expect(Buffer.from(await download.arrayBuffer()).equals(slip)).toBe(true);
  expect(await getDocument(`mediaBlobs/${slipKey}`)).not.toBeNull();

  await postJson(`${releaseFunctions.origin}/events/package-created/${packageId}`, {});
  const [request] = await waitUntil(() => jest.mocked(scheduleNotificationAsync).mock.lastCall);
  expect(request.content.title).toBe('A package has arrived');

  await tapSystemNotification(request);
  await screen.findByRole('heading', { name: 'Kerry Express' });
  const [{ uri: photoUri }] = (await screen.findByTestId('media-image')).props.source;
  expect(PHOTO_JPEG.equals(fileContentByUri.get(photoUri)!)).toBe(true);
});
