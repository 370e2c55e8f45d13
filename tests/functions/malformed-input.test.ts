import { CALLABLE_INPUT_SCHEMAS, ERROR_CODE_BY_REASON, RESIDENT_MEDIA_KINDS } from '@chaikha/domain';
import fc from 'fast-check';

import {
  callFunction,
  createEmail,
  createId,
  createResidentWithHome,
  office,
  PHOTO_JPEG,
  type ResidentWithHome,
} from '../support';
import { expectRefusal } from './support/refusals';
import { buildDevice, buildSessionCallableInputs, requestMedia } from './support/requests';

const RUN_OPTIONS = { seed: 20270110, numRuns: 60, endOnFailure: true };
const OVERSIZED_TEXT = 'x'.repeat(1_000_000);
const REFUSAL_REASONS = Object.keys(ERROR_CODE_BY_REASON);

const boundaryTextArbitrary = fc.constantFrom(
  ...['', ' ', '.', '..', 'a/b', '/', '__name__', '\u0000', '\ud800', 'ก'.repeat(200), '🙂'.repeat(100)],
  ...['0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59', '2027-02-30T10:00:00+07:00'],
);
const malformedValueArbitrary = fc.oneof(
  boundaryTextArbitrary,
  fc.array(boundaryTextArbitrary, { maxLength: 3 }),
  fc.constantFrom(undefined, null, 0, -1, 0.001, 1e308, OVERSIZED_TEXT, Array(10_000).fill('a')),
  fc.jsonValue({ maxDepth: 2 }),
);

let resident: ResidentWithHome;
let facilityId: string;
let slipKey: string;

beforeAll(async () => {
  resident = await createResidentWithHome();
  const { projectId, membershipId } = resident;
  await office.updateProject({ projectId, isRepairEnabled: true });
  facilityId = (await office.createFacility({ projectId })).id;
  slipKey = await resident.uploadMedia({ kind: 'slip', membershipId });
});

/** Uses new ids on every call, so that an earlier run's success does not short-circuit the handler. */
async function createValidInput(name: string) {
  const input = buildSessionCallableInputs(resident)[name];
  switch (name) {
    case 'requestSignInCode':
      return { email: createEmail(), locale: 'en' };
    case 'verifySignInCode':
      return { email: createEmail(), signInCode: '123456', device: buildDevice() };
    case 'createBooking':
      return { ...input, facilityId };
    case 'submitPaymentReport': {
      const invoice = await office.issueInvoice({ unitId: resident.unitId, isImported: true });
      return { ...input, slipKey, invoiceIds: [invoice.id], isDuplicateConfirmed: true };
    }
    default:
      return input;
  }
}

/** A generated value can happen to be valid, so success is accepted too. */
async function expectSuccessOrTypedRefusal(request: Promise<unknown>) {
  await request.catch((error) => expect(REFUSAL_REASONS).toContain(error.details?.reason));
}

describe.each(Object.entries(CALLABLE_INPUT_SCHEMAS))('%s', (name, schema) => {
  test('never fails with an untyped error when one field is replaced', async () => {
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...Object.keys(schema.shape)), malformedValueArbitrary, async (field, value) => {
        // A boolean would delete the account that the other tests use.
        fc.pre(name !== 'deleteAccount' || typeof value !== 'boolean');
        const input = { ...(await createValidInput(name)), [field]: value };

        await expectSuccessOrTypedRefusal(callFunction(name, input, resident.idToken));
      }),
      RUN_OPTIONS,
    );
  });

  test('refuses input of another shape', async () => {
    await fc.assert(
      fc.asyncProperty(malformedValueArbitrary, (data) =>
        expectRefusal(callFunction(name, data, resident.idToken), 'invalid_input'),
      ),
      { ...RUN_OPTIONS, numRuns: 10 },
    );
  });
});

describe('media', () => {
  const methodArbitrary = fc.constantFrom('PUT', 'GET', 'DELETE', 'POST', 'PATCH');
  const urlTextArbitrary = fc
    .oneof(boundaryTextArbitrary, fc.fullUnicodeString(), fc.constant('x'.repeat(3000)))
    // A URL parser resolves dot segments before the request is sent.
    .filter((text) => text !== '..')
    .map((text) => encodeURIComponent(text.toWellFormed()));

  function expectTypedResponse(method: string, path: string) {
    return expectSuccessOrTypedRefusal(requestMedia(method, path, resident.idToken));
  }

  test('never fails with an untyped error on a malformed key', async () => {
    await fc.assert(
      fc.asyncProperty(methodArbitrary, urlTextArbitrary, (method, key) =>
        expectTypedResponse(method, `${key}?kind=post&membershipId=${resident.membershipId}`),
      ),
      RUN_OPTIONS,
    );
  });

  test('refuses malformed scope parameters', async () => {
    const kindArbitrary = fc.oneof(fc.constantFrom(...RESIDENT_MEDIA_KINDS), urlTextArbitrary);
    const parameterNameArbitrary = fc.constantFrom('membershipId', 'membershipId[]', 'membershipId[a]', 'unitId');

    await fc.assert(
      fc.asyncProperty(kindArbitrary, parameterNameArbitrary, urlTextArbitrary, async (kind, name, value) => {
        const path = `${createId()}?kind=${kind}&${name}=${value}`;
        const { details } = await requestMedia('PUT', path, resident.idToken).catch((error) => error);
        expect(['invalid_input', 'not_a_member']).toContain(details?.reason);
      }),
      RUN_OPTIONS,
    );
  });

  test('refuses arbitrary bytes', async () => {
    await fc.assert(
      fc.asyncProperty(fc.uint8Array({ maxLength: 64 }), (content) =>
        expectRefusal(
          resident.uploadMedia({ kind: 'post', membershipId: resident.membershipId, content }),
          'media_type_invalid',
        ),
      ),
      RUN_OPTIONS,
    );
  });

  test('refuses a file of 20 MB', async () => {
    const content = Buffer.concat([PHOTO_JPEG], 20_000_000);

    const upload = resident.uploadMedia({ kind: 'post', membershipId: resident.membershipId, content });

    await expectRefusal(upload, 'media_too_large');
  });
});
