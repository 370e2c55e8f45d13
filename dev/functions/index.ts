import { onCall } from 'firebase-functions/https';
import { z } from 'zod';

import { createFunctions } from '../../functions/src/create-functions';
import { createSmtpMailer } from '../../functions/src/mail/smtp-mailer';
import { createDiskBlobStore } from '../media/disk-blob-store';
import { listPushes } from '../push/list-pushes';
import { signInForDevelopment } from './sign-in-for-development';

const environmentSchema = z.object({ CHAIKHA_SMTP_URL: z.url(), CHAIKHA_MEDIA_DIRECTORY: z.string().min(1) });

// Read on use, because the emulator first loads this module without these variables to list its functions.
function readEnvironment() {
  return environmentSchema.parse(process.env);
}

export = {
  ...createFunctions({
    mailer: createSmtpMailer(() => ({ url: readEnvironment().CHAIKHA_SMTP_URL, senderAddress: 'chaikha@example.com' })),
    blobStore: createDiskBlobStore(() => readEnvironment().CHAIKHA_MEDIA_DIRECTORY),
    isMediaCorsEnabled: true,
    // Every test shares one IP address.
    getSignInLimits: () => ({
      dailyRequestsPerAddressAndIp: 10,
      dailyRequestsPerAddress: 30,
      dailyRequestsPerIp: 1_000_000,
    }),
    getHashKey: () => 'development-hash-key',
  }),
  signInForDevelopment: onCall((request) => signInForDevelopment(request.data)),
  listPushes: onCall((request) => listPushes(request.data, request.auth?.token)),
};
