import { simpleParser } from 'mailparser';
import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

const MESSAGE_TIMEOUT_MS = 30_000;

/** The inbox refuses recipients at this domain with 550. */
export const REFUSED_DOMAIN = 'refused.example.org';

export interface InboxMessage {
  to: string;
  subject: string;
  text: string;
  /** The first URL in `text`. */
  link: string;
}

export interface SmtpInbox {
  url: string;
  port: number;
  /** Every received message, oldest first. */
  messages: InboxMessage[];
  /** Resolves with the oldest message to `recipient` that this method has not yet returned. */
  waitForMessage(recipient: string): Promise<InboxMessage>;
  close(): Promise<void>;
}

/** Starts an SMTP server on loopback that keeps the messages it receives in memory. */
export async function startSmtpInbox(
  requestedPort = 0,
  overrides: SMTPServerOptions = {},
): Promise<SmtpInbox> {
  const messages: InboxMessage[] = [];
  const returnedMessages = new Set<InboxMessage>();
  const events = new EventEmitter();
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, callback) {
      const refusal = Object.assign(new Error('No such mailbox'), { responseCode: 550 });
      callback(address.endsWith(`@${REFUSED_DOMAIN}`) ? refusal : undefined);
    },
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const link = text.match(/https?:\/\/\S+/)?.[0] ?? '';
        messages.push(
          ...envelope.rcptTo.map(({ address }) => ({ to: address, subject, text, link })),
        );
        events.emit('message');
        callback();
      }, callback);
    },
    ...overrides,
  });
  // A client that resets its connection must not end the process.
  server.on('error', () => {});
  await once(server.listen(requestedPort, '127.0.0.1'), 'listening');
  const { port } = server.server.address() as AddressInfo;

  async function waitForMessage(recipient: string): Promise<InboxMessage> {
    const signal = AbortSignal.timeout(MESSAGE_TIMEOUT_MS);
    for (;;) {
      const message = messages.find(item => item.to === recipient && !returnedMessages.has(item));
      if (message) {
        returnedMessages.add(message);
        return message;
      }
      await once(events, 'message', { signal });
    }
  }

  return {
    url: `smtp://127.0.0.1:${port}`,
    port,
    messages,
    waitForMessage,
    close: () => new Promise(resolve => server.close(() => resolve())),
  };
}
