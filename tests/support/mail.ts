import { SIGN_IN_CODE_LENGTH } from '@chaikha/domain';

import { OFFICE_URL, readJson } from './emulators';
import { waitUntil } from './wait';

interface Mail {
  id: string;
  to: string;
  subject: string;
  text: string;
  receivedAt: number;
}

const SIGN_IN_CODE_PATTERN = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

/** Lists the mail sent to `address`, newest first. */
export async function listMail(address: string): Promise<Mail[]> {
  const messages: Mail[] = await readJson(await fetch(`${OFFICE_URL}/mail`));
  return messages.filter((mail) => mail.to === address).sort((first, second) => second.receivedAt - first.receivedAt);
}

/** Resolves to the newest mail to `address` that satisfies `predicate`. */
export function waitForMail(address: string, predicate: (mail: Mail) => unknown = () => true): Promise<Mail> {
  return waitUntil(async () => (await listMail(address)).find(predicate), { description: `mail to ${address}` });
}

/** Resolves to the newest sign-in code sent to `address`. */
export function waitForSignInCode(address: string): Promise<string> {
  return waitUntil(
    async () => (await listMail(address)).map((mail) => SIGN_IN_CODE_PATTERN.exec(mail.text)?.[0]).find(Boolean),
    { description: `a sign-in code for ${address}` },
  );
}
