import { callFunction, createResidentWithHome, type ResidentWithHome, signInResident } from '../support';
import { functions } from './support/handlers';
import { expectRefusal } from './support/refusals';
import { buildSessionCallableInputs, requestMedia } from './support/requests';

const PUBLIC_CALLABLE_NAMES = ['requestSignInCode', 'verifySignInCode'];

const endpoints = Object.entries(functions).map(([name, { __endpoint }]) => ({ name, ...__endpoint }));
const sessionCallableNames = endpoints
  .filter(({ name, callableTrigger }) => callableTrigger && !PUBLIC_CALLABLE_NAMES.includes(name))
  .map(({ name }) => name);

let signedOutResident: ResidentWithHome;
let mediaPath: string;

beforeAll(async () => {
  signedOutResident = await createResidentWithHome();
  const { email, deviceId, membershipId } = signedOutResident;
  const key = await signedOutResident.uploadMedia({ kind: 'post', membershipId });
  mediaPath = `${key}?kind=post&membershipId=${membershipId}`;
  const otherDevice = await signInResident({ email });
  await otherDevice.signOutDevice({ deviceId });
});

describe.each(sessionCallableNames)('%s', (name) => {
  test("refuses a signed-out device's unexpired token", async () => {
    const input = buildSessionCallableInputs(signedOutResident)[name];

    await expectRefusal(callFunction(name, input, signedOutResident.idToken), 'session_ended');
  });

  test('refuses a request without a token', async () => {
    await expectRefusal(callFunction(name, buildSessionCallableInputs(signedOutResident)[name]), 'session_ended');
  });
});

test('media is the only HTTPS function that is not a callable', () => {
  expect(endpoints.filter(({ httpsTrigger }) => httpsTrigger).map(({ name }) => name)).toEqual(['media']);
});

describe.each(['PUT', 'GET', 'DELETE'])('media %s', (method) => {
  test("refuses a signed-out device's unexpired token", async () => {
    const request = requestMedia(method, mediaPath, signedOutResident.idToken);

    await expect(request).rejects.toMatchObject({ status: 401, details: { reason: 'session_ended' } });
  });

  test('refuses a malformed token', async () => {
    const request = requestMedia(method, mediaPath, 'malformed');

    await expect(request).rejects.toMatchObject({ status: 401, details: { reason: 'session_ended' } });
  });
});
