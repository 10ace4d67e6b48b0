import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import pino from 'pino';

// The messages of these errors quote query parameters, row values or JSON text.
const ERRORS_THAT_QUOTE_DATA = [
  DrizzleQueryError,
  pg.DatabaseError,
  SyntaxError,
];

function getStackFrames({ stack = '', message }) {
  const messageIndex = stack.indexOf(message);
  return messageIndex === -1
    ? undefined
    : stack.slice(messageIndex + message.length).trim();
}

/** Copies an allowlist of fields, because an error can hold a request's data. */
function serializeError(error) {
  if (!(error instanceof Error)) {
    return undefined;
  }
  const canQuoteData = ERRORS_THAT_QUOTE_DATA.some(
    type => error instanceof type,
  );
  return {
    type: error.constructor.name,
    message: canQuoteData ? undefined : error.message,
    code: error.code,
    constraint: error.constraint,
    oauthError: typeof error.error === 'string' ? error.error : undefined,
    stack: getStackFrames(error),
    cause: serializeError(error.cause),
  };
}

/** Creates a JSON logger. Log an error as `{ error }`. */
export function createLogger(level, destination) {
  return pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      serializers: { error: serializeError },
    },
    destination,
  );
}
