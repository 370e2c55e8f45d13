import {
  getMembershipId,
  HOUR_MS,
  localeSchema,
  MINUTE_MS,
  type Notification,
  notificationSchema,
} from '@chaikha/domain';
import { type DocumentReference, FieldValue } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

import { firestore, parseSnapshot } from '../core/database';
import type { Mailer, MailMessage } from '../core/services';
import { isEmailEnabled } from './inbox';
import { composeNotificationMail } from './mail-text';

/** Longer than the trigger's timeout, so that a lease expires only after its holder has stopped. */
const LEASE_MS = 10 * MINUTE_MS;
/** Shorter than the 24 hours for which a trigger is retried, so that a retry is left to delete the job. */
const MAX_JOB_AGE_MS = 12 * HOUR_MS;

/** Nodemailer's error for an address that the SMTP server refuses permanently. */
const refusedAddressErrorSchema = z.object({ code: z.literal('EENVELOPE'), responseCode: z.number().min(500) });

/** Returns false when the job is finished or expired. Throws while another run holds the lease, to cause a retry. */
function acquireLease(jobReference: DocumentReference, currentTime: Date): Promise<boolean> {
  return firestore.runTransaction(async (transaction) => {
    const job = await transaction.get(jobReference);
    if (!job.exists) return false;

    if (currentTime.getTime() - job.get('createdAt').toMillis() > MAX_JOB_AGE_MS) {
      logger.error(`Dropped ${jobReference.path}: it was not delivered within ${MAX_JOB_AGE_MS} ms.`);
      transaction.delete(jobReference);
      return false;
    }
    if (job.get('leaseExpiresAt')?.toMillis() > currentTime.getTime()) {
      throw new Error(`Another run holds the lease of ${jobReference.path}.`);
    }
    transaction.update(jobReference, { leaseExpiresAt: new Date(currentTime.getTime() + LEASE_MS) });
    return true;
  });
}

async function readHomeName({ userId, projectId, unitId }: Notification): Promise<string | undefined> {
  if (!unitId) return (await firestore.doc(`projects/${projectId}`).get()).get('name');

  const membership = await firestore.doc(`memberships/${getMembershipId(userId, unitId)}`).get();
  return membership.exists ? `${membership.get('projectName')} ${membership.get('unitLabel')}` : undefined;
}

/** Returns null when the user has since left the home, deleted their account or turned this kind of e-mail off. */
async function readMailMessage(notificationId: string): Promise<MailMessage | null> {
  const notification = parseSnapshot(notificationSchema, await firestore.doc(`notifications/${notificationId}`).get());
  if (!notification) return null;

  const [user, homeName] = await Promise.all([
    firestore.doc(`users/${notification.userId}`).get(),
    readHomeName(notification),
  ]);
  if (!homeName || !isEmailEnabled(user, notification.eventType)) return null;

  const locale = localeSchema.catch('th').parse(user.get('locale'));
  return { to: user.get('email'), ...composeNotificationMail(notification, homeName, locale) };
}

/** Sends the e-mail of the notification that has the job's id. A crash between the send and the deletion repeats it. */
export async function sendMailJob(mailer: Mailer, jobReference: DocumentReference, currentTime: Date): Promise<void> {
  if (!(await acquireLease(jobReference, currentTime))) return;

  try {
    const message = await readMailMessage(jobReference.id);
    if (message) await mailer.send(message);
  } catch (error) {
    if (!refusedAddressErrorSchema.safeParse(error).success) {
      await jobReference.update({ leaseExpiresAt: FieldValue.delete() });
      throw error;
    }
    logger.warn(`Dropped ${jobReference.path}: the SMTP server refused the address.`);
  }
  await jobReference.delete();
}
