import { simpleParser } from 'mailparser';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';

import { LOOPBACK_HOST } from '../environment';

const MAX_MESSAGE_COUNT = 500;

export interface InboxMessage {
  id: string;
  to: string;
  subject: string;
  text: string;
  /** Epoch milliseconds. */
  receivedAt: number;
}

export interface MailInbox {
  /** Returns the latest MAX_MESSAGE_COUNT messages, newest first. */
  listMessages(): InboxMessage[];
  close(): Promise<void>;
}

/** Starts an SMTP server on loopback that keeps every message in memory and relays none. */
export async function startMailInbox({ port }: { port: number }): Promise<MailInbox> {
  let messages: InboxMessage[] = [];

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      const to = session.envelope.rcptTo.map((recipient) => recipient.address).join(', ');
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const message = { id: randomUUID(), to, subject, text, receivedAt: Date.now() };
        messages = [message, ...messages].slice(0, MAX_MESSAGE_COUNT);
        callback();
      }, callback);
    },
  });
  // A client that resets its connection emits 'error' on the server, which would end the process without a listener.
  server.on('error', (error) => console.error(`SMTP inbox: ${error.message}`));
  await once(server.listen(port, LOOPBACK_HOST), 'listening');

  return {
    listMessages: () => messages,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
