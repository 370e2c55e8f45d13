import { SIGN_IN_CODE_LENGTH } from '@chaikha/domain';

import type { InboxMessage } from '../../dev/mail/inbox';
import { OFFICE_URL, readJson } from './emulators';
import { waitUntil } from './wait';

const SIGN_IN_CODE_PATTERN = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

/** Lists the mail sent to `address`, newest first. */
export async function listMail(address: string): Promise<InboxMessage[]> {
  const messages: InboxMessage[] = await readJson(await fetch(`${OFFICE_URL}/mail`));
  return messages.filter((mail) => mail.to === address);
}

/** Resolves to the newest mail to `address` that satisfies `predicate`. */
export function waitForMail(
  address: string,
  predicate: (mail: InboxMessage) => unknown = () => true,
): Promise<InboxMessage> {
  return waitUntil(async () => (await listMail(address)).find(predicate), { description: `mail to ${address}` });
}

/** Resolves to the newest sign-in code sent to `address`. */
export function waitForSignInCode(address: string): Promise<string> {
  return waitUntil(
    async () => (await listMail(address)).map((mail) => SIGN_IN_CODE_PATTERN.exec(mail.text)?.[0]).find(Boolean),
    { description: `a sign-in code for ${address}` },
  );
}
