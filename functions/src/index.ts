import { onInit } from 'firebase-functions/core';
import { defineInt, defineSecret, defineString } from 'firebase-functions/params';

import { readConfiguration } from './configuration';
import { createFunctions } from './create-functions';
import { createSmtpMailer } from './mail/smtp-mailer';
import { firestoreBlobStore } from './media/firestore-blob-store';

// `firebase deploy` stops on a declared parameter that has no value.
const secrets = [defineSecret('CHAIKHA_SMTP_URL'), defineSecret('CHAIKHA_HASH_KEY')];
defineString('CHAIKHA_MAIL_FROM');
defineInt('CHAIKHA_DAILY_CODES_PER_ADDRESS_AND_IP');
defineInt('CHAIKHA_DAILY_CODES_PER_ADDRESS');
defineInt('CHAIKHA_DAILY_CODES_PER_IP');

// `firebase deploy` loads this module without those values, so they are validated when an instance starts instead.
let configuration: ReturnType<typeof readConfiguration>;
onInit(() => {
  configuration = readConfiguration();
});

export = createFunctions(
  {
    mailer: createSmtpMailer(() => ({
      url: configuration.CHAIKHA_SMTP_URL,
      senderAddress: configuration.CHAIKHA_MAIL_FROM,
    })),
    blobStore: firestoreBlobStore,
    isMediaCorsEnabled: false,
    getSignInLimits: () => ({
      dailyRequestsPerAddressAndIp: configuration.CHAIKHA_DAILY_CODES_PER_ADDRESS_AND_IP,
      dailyRequestsPerAddress: configuration.CHAIKHA_DAILY_CODES_PER_ADDRESS,
      dailyRequestsPerIp: configuration.CHAIKHA_DAILY_CODES_PER_IP,
    }),
    getHashKey: () => configuration.CHAIKHA_HASH_KEY,
  },
  { secrets },
);
