import { createId, FUNCTIONS_URL, PHOTO_JPEG, type ResidentWithHome, serverTimestamp } from '../../support';

export function createDevice() {
  return { installationId: createId(), name: 'Test phone', platform: 'ios' };
}

export function expectRefusal(request: Promise<unknown>, reason: string, details = {}) {
  return expect(request).rejects.toMatchObject({ details: { reason, ...details } });
}

/** Returns an input that passes the schema for each callable that requires a session. */
export function createSessionCallableInputs({ unitId }: ResidentWithHome) {
  const time = new Date().toISOString();
  return {
    signOutDevice: { deviceId: createId() },
    deleteAccount: { shouldDeleteContent: false },
    redeemInviteCode: { inviteCode: 'AAAA0000', requestId: createId() },
    deleteMembership: { membershipId: createId() },
    listHomeMembers: { unitId },
    submitPaymentReport: {
      reportId: createId(),
      unitId,
      invoiceIds: [createId()],
      amount: 1500,
      transferAt: time,
      slipKey: createId(),
      previousReportId: null,
      isDuplicateConfirmed: null,
    },
    createBooking: { bookingId: createId(), facilityId: createId(), unitId, start: time },
    cancelBooking: { bookingId: createId() },
    createRepairRequest: {
      repairId: createId(),
      unitId,
      category: 'plumbing',
      location: 'home',
      description: 'The tap drips.',
      photoKeys: [],
    },
    cancelRepairRequest: { repairId: createId() },
    rateRepairRequest: { repairId: createId(), rating: 5 },
  };
}

export function sendMediaRequest(method: string, path: string, idToken: string, content: Uint8Array = PHOTO_JPEG) {
  return fetch(`${FUNCTIONS_URL}/media/${path}`, {
    method,
    headers: { Authorization: `Bearer ${idToken}`, 'Content-Type': 'application/octet-stream' },
    body: method === 'PUT' ? content : undefined,
  });
}

function createContentFields(author: ResidentWithHome) {
  return {
    authorId: author.userId,
    authorName: author.displayName,
    text: 'Hello',
    hidden: false,
    createdAt: serverTimestamp(),
  };
}

/** Each of these writes under the rules, and resolves to the new document's path. */
export async function createPost(author: ResidentWithHome, photoKeys: string[] = []) {
  const path = `posts/${createId()}`;
  await author.setDocument(path, {
    ...createContentFields(author),
    projectId: author.projectId,
    photoKeys,
    commentCount: 0,
  });
  return path;
}

export async function createComment(author: ResidentWithHome, postPath: string) {
  const path = `comments/${createId()}`;
  const postId = postPath.split('/')[1];
  await author.setDocument(path, { ...createContentFields(author), projectId: author.projectId, postId });
  return path;
}

export async function createMessage(author: ResidentWithHome, chatId: string, photoKeys: string[] = []) {
  const path = `chats/${chatId}/messages/${createId()}`;
  await author.setDocument(path, { ...createContentFields(author), senderType: 'resident', photoKeys });
  return path;
}
