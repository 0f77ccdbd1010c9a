import { DatabaseError } from 'pg';
import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

const DATA_EXCEPTION_CLASS = '22';

/** Allowlists properties, because errors of pg, nodemailer and body-parser carry users' values. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code } = error as NodeJS.ErrnoException;
  const quotesInput =
    error instanceof SyntaxError ||
    (error instanceof DatabaseError && code?.startsWith(DATA_EXCEPTION_CLASS));
  return {
    type: error.constructor.name,
    code,
    message: quotesInput ? undefined : error.message,
    stack: error.stack?.match(/(?<=^ {4}at ).+/gm),
  };
}

/** Writes one JSON object per line, to stdout by default. Log an error under the key `err`. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
