import type { Mailer } from '../core/services';

// A mail failure must be reported within the app's 20-second request timeout.
const SMTP_TIMEOUT_MS = 5_000;

interface SmtpSettings {
  url: string;
  senderAddress: string;
}

export function createSmtpMailer(getSettings: () => SmtpSettings): Mailer {
  return {
    async send(message) {
      const { url, senderAddress } = getSettings();
      // Imported here so that functions that send no mail start without it.
      const { createTransport } = await import('nodemailer');
      const transport = createTransport({
        url,
        dnsTimeout: SMTP_TIMEOUT_MS,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      });
      await transport.sendMail({ ...message, from: { name: 'Chaikha', address: senderAddress } });
    },
  };
}
