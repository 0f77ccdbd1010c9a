import { sanitizeText } from '@aftermark/domain';
import type { Options as SmtpOptions } from 'nodemailer/lib/smtp-transport';
import type { ServerContext } from '../serverContext';
import { LOOPBACK_HOSTNAME, type Settings } from '../settings';
import { startPeriodicTask, type PeriodicTask } from '../startPeriodicTask';
import {
  claimNextMessage,
  deleteMessage,
  rescheduleMessage,
  type MailMessage,
  type QueuedMessage,
} from './outboxQueries';

/** Polling finds retries, and the messages that the CLI queued. */
const POLL_INTERVAL_MS = 2_000;
const SMTP_TIMEOUT_MS = 20_000;
const MAX_BACKOFF_SECONDS = 30;
/** A 5xx reply is retried too, since the operator may correct the relay or `SMTP_URL`. */
const REFUSAL_BACKOFF_SECONDS = 15 * 60;
const MAX_REPLY_LENGTH = 300;

interface SmtpError extends Error {
  code?: string;
  responseCode?: number;
  response?: string;
}

/** The text for admins, who must not see a token that the relay's reply quotes. */
function describeFailure({ code, message, responseCode, response }: SmtpError): string {
  // nodemailer replaces the code of a certificate error with ESOCKET.
  if (code === 'ETLS' || (code === 'ESOCKET' && /certificate/i.test(message)))
    return 'The connection to the mail server is not secure. Tell whoever runs your Aftermark server.';
  if (!responseCode || !response) return 'The mail server does not answer. Aftermark keeps trying.';
  const reply = sanitizeText(response.replace(/token=\S+/g, '')).slice(0, MAX_REPLY_LENGTH);
  return responseCode >= 500
    ? `The mail server refused it: ${reply}`
    : `Aftermark keeps trying. The mail server answered: ${reply}`;
}

/** A password never crosses a network unencrypted, even when the relay offers no STARTTLS. */
function getTlsOptions(smtpUrl: string): SmtpOptions {
  const { hostname, password, searchParams } = new URL(smtpUrl);
  const unverified = { tls: { rejectUnauthorized: false } };
  // A relay on this host usually has a self-signed certificate, and its traffic crosses no network.
  if (LOOPBACK_HOSTNAME.test(hostname)) return unverified;
  if (!password) return {};
  // `requireTLS` overrides `ignoreTLS`, with which the operator accepts a self-signed certificate.
  return { requireTLS: true, ...(searchParams.get('ignoreTLS') === 'true' && unverified) };
}

async function sendMessage(
  settings: Settings,
  { recipient, subject, body }: MailMessage,
): Promise<void> {
  // Imported on demand, which saves memory in an instance that sends no mail.
  const { createTransport } = await import('nodemailer');
  const transport = createTransport({
    url: settings.smtpUrl,
    ...getTlsOptions(settings.smtpUrl),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  await transport.sendMail({ from: settings.mailFrom, to: recipient, subject, text: body });
}

export function startMailSender({
  pool,
  settings,
  logger,
  notifyChanges,
}: Pick<ServerContext, 'pool' | 'settings' | 'logger' | 'notifyChanges'>): PeriodicTask {
  async function deliverMessage({
    id,
    attemptCount,
    failureReason: previousReason,
    organizationId,
    ...mailMessage
  }: QueuedMessage): Promise<void> {
    try {
      await sendMessage(settings, mailMessage);
    } catch (error) {
      const { code, responseCode = 0, message } = error as SmtpError;
      // A reply from the relay may quote the recipient, so only its code is logged.
      const reason = responseCode || message;
      logger.warn({ messageId: id, attemptCount, code, reason }, 'Mail delivery failed');
      const backoffSeconds = Math.min(2 ** (attemptCount - 1), MAX_BACKOFF_SECONDS);
      const delaySeconds = responseCode >= 500 ? REFUSAL_BACKOFF_SECONDS : backoffSeconds;
      const failureReason = describeFailure(error as SmtpError);
      await rescheduleMessage(pool, id, delaySeconds, failureReason);
      if (organizationId && failureReason !== previousReason) notifyChanges(organizationId);
      return;
    }
    await deleteMessage(pool, id);
    if (organizationId) notifyChanges(organizationId);
  }

  return startPeriodicTask({
    intervalMs: POLL_INTERVAL_MS,
    async run(signal) {
      while (!signal.aborted) {
        const message = await claimNextMessage(pool);
        if (!message) return;
        await deliverMessage(message);
      }
    },
    onError: error => logger.warn({ err: error }, 'Reading the mail outbox failed'),
  });
}
