import type { CallableInput, DeviceDescription, Locale } from '@chaikha/domain';
import { getAuth } from 'firebase-admin/auth';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { type Caller, getSessionReference } from '../core/access';
import type { CallContext } from '../core/callable';
import { firestore } from '../core/database';
import { computeHash } from '../core/hash';
import { createRefusal } from '../core/refusal';
import { getAddressRecords } from './address-records';

export function getDeviceId(device: DeviceDescription): string {
  return computeHash(device.installationId);
}

/** Creates the account on the address's first sign-in, and ends the installation's previous session, whoever had it. */
export async function createSession(
  transaction: Transaction,
  { email, locale, device }: { email: string; locale: Locale; device: DeviceDescription },
): Promise<Caller> {
  const deviceId = getDeviceId(device);
  const account = await transaction.get(getAddressRecords(email).account);
  const previousDevice = await transaction.get(firestore.doc(`devices/${deviceId}`));

  // Generated ids are alphanumeric, which keeps `{uid}_{unitId}` unambiguous.
  const userId: string = account.get('userId') ?? firestore.collection('users').doc().id;
  const sessionId = firestore.collection('sessions').doc().id;
  const createdAt = FieldValue.serverTimestamp();

  if (!account.exists) {
    transaction.create(account.ref, { userId });
    transaction.create(firestore.doc(`users/${userId}`), {
      email,
      displayName: '',
      locale,
      lockMode: 'off',
      createdAt,
    });
  }
  if (previousDevice.exists) transaction.delete(getSessionReference(previousDevice.get('sessionId')));
  transaction.create(getSessionReference(sessionId), { userId, deviceId, createdAt });
  transaction.set(previousDevice.ref, {
    userId,
    sessionId,
    name: device.name,
    platform: device.platform,
    pushToken: null,
    lastSeen: createdAt,
  });
  return { userId, sessionId, deviceId };
}

export function createSessionToken({ userId, sessionId, deviceId }: Caller): Promise<string> {
  return getAuth().createCustomToken(userId, { sessionId, deviceId });
}

/** Succeeds for a device that is already gone, so that a retry is safe. */
export async function signOutDevice(
  { deviceId }: CallableInput<'signOutDevice'>,
  { transaction, caller }: CallContext,
): Promise<void> {
  const device = await transaction.get(firestore.doc(`devices/${deviceId}`));
  if (!device.exists) return;
  if (device.get('userId') !== caller.userId) {
    throw createRefusal('not_owner', `Device ${deviceId} belongs to another user.`);
  }
  transaction.delete(getSessionReference(device.get('sessionId')));
  transaction.delete(device.ref);
}
