import {
  CALLABLE_INPUT_SCHEMAS,
  type CallableInput,
  type CallableName,
  type CallableOutput,
  type DeviceDescription,
  type Locale,
  MINUTE_MS,
  type ResidentMediaKind,
  type Role,
} from '@chaikha/domain';

import { sendMediaRequest } from '../../dev/office/emulator-client';
import { connectDocuments, getDocument } from './documents';
import { callFunction, exchangeCustomToken, FUNCTIONS_URL } from './emulators';
import { createEmail, createId } from './ids';
import { createSlipJpeg, PHOTO_JPEG } from './images';
import { createEstate, type Estate, office } from './office';

type Callables = { [Name in CallableName]: (input: CallableInput<Name>) => Promise<CallableOutput<Name>> };

interface SignInOptions {
  email?: string;
  displayName?: string;
  locale?: Locale;
  device?: DeviceDescription;
}

interface InviteOptions {
  role?: Role;
  moveInAt?: number;
}

interface UploadOptions {
  kind: ResidentMediaKind;
  membershipId: string;
  content?: Uint8Array;
  key?: string;
}

function bindCallables(idToken: string) {
  return Object.fromEntries(
    Object.keys(CALLABLE_INPUT_SCHEMAS).map((name) => [name, (input: unknown) => callFunction(name, input, idToken)]),
  ) as Callables;
}

function bindMedia(idToken: string) {
  async function sendRequest(method: string, path: string, content?: Uint8Array) {
    const response = await sendMediaRequest(method, `${FUNCTIONS_URL}/media/${path}`, idToken, content);
    return Buffer.from(await response.arrayBuffer());
  }

  return {
    /** Resolves to the key. */
    async uploadMedia({ kind, membershipId, content, key = createId() }: UploadOptions): Promise<string> {
      const defaultContent = kind === 'slip' ? createSlipJpeg() : PHOTO_JPEG;
      await sendRequest('PUT', `${key}?kind=${kind}&membershipId=${membershipId}`, content ?? defaultContent);
      return key;
    },
    downloadMedia: (key: string) => sendRequest('GET', key),
    deleteMedia: (key: string) => sendRequest('DELETE', key),
  };
}

/** Signs in on a new device, creating the account when `email` has none. Its document operations obey the rules. */
export async function signInResident({
  email = createEmail(),
  displayName = 'Mali S.',
  locale = 'en',
  device = { installationId: createId(), name: 'Test phone', platform: 'ios' },
}: SignInOptions = {}) {
  const { customToken, userId } = await callFunction('signInForDevelopment', { email, displayName, locale, device });
  const idToken = await exchangeCustomToken(customToken);
  const { sessionId } = JSON.parse(Buffer.from(idToken.split('.')[1]!, 'base64url').toString());
  const session = await getDocument(`sessions/${sessionId}`);

  return {
    userId: userId as string,
    email,
    displayName,
    sessionId: sessionId as string,
    deviceId: session!.deviceId as string,
    customToken: customToken as string,
    idToken,
    ...bindCallables(idToken),
    ...bindMedia(idToken),
    ...connectDocuments(idToken),
  };
}

export type Resident = Awaited<ReturnType<typeof signInResident>>;

/** Issues an invite code for `unitId` and redeems it. Resolves to the membership id. */
export async function joinHome(resident: Resident, unitId: string, invite: InviteOptions = {}): Promise<string> {
  const { code } = await office.issueInviteCode({ unitId, ...invite });
  const { membershipId } = await resident.redeemInviteCode({ inviteCode: code, requestId: createId() });
  return membershipId;
}

/**
 * Signs a resident in and joins a home: the given unit, a new unit when only `projectId` is given, or else a unit in a
 * new project.
 */
export async function createResidentWithHome(options: SignInOptions & InviteOptions & Partial<Estate> = {}) {
  const { role, moveInAt } = options;
  const [resident, estate] = await Promise.all([signInResident(options), resolveEstate(options)]);
  const membershipId = await joinHome(resident, estate.unitId, { role, moveInAt });
  return { ...resident, ...estate, membershipId };
}

export type ResidentWithHome = Awaited<ReturnType<typeof createResidentWithHome>>;

async function resolveEstate({ projectId, unitId }: Partial<Estate>): Promise<Estate> {
  if (unitId) return { unitId, projectId: (await getDocument(`units/${unitId}`))!.projectId };
  if (projectId) return { projectId, unitId: (await office.createUnit({ projectId, label: 'B-0407' })).id };
  return createEstate();
}

/** Uploads a new slip and reports a transfer, by default of 1,500 baht a minute ago. */
export async function reportPayment(
  resident: ResidentWithHome,
  report: Partial<CallableInput<'submitPaymentReport'>> & { invoiceIds: string[] },
) {
  const slipKey = report.slipKey ?? (await resident.uploadMedia({ kind: 'slip', membershipId: resident.membershipId }));
  const { reportId } = await resident.submitPaymentReport({
    reportId: createId(),
    unitId: resident.unitId,
    amount: 1500,
    transferAt: new Date(Date.now() - MINUTE_MS).toISOString(),
    ...report,
    slipKey,
  });
  return { reportId, slipKey };
}
