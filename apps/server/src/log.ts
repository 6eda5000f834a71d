import { DrizzleQueryError } from "drizzle-orm";
import { pino, type DestinationStream, type Logger } from "pino";

/** The SQLSTATE codes of data exceptions and syntax errors, whose messages quote the input. */
const INPUT_QUOTING_CODE = /^(22\w{3}|42601)$/;

/** Drizzle's own errors quote a statement's parameters, which can be anything a user sent. */
export function unwrapError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

function describeError(thrown: unknown): object {
  const error = unwrapError(thrown);
  if (!(error instanceof Error)) return { message: String(error) };
  const { code } = error as NodeJS.ErrnoException;
  const message = INPUT_QUOTING_CODE.test(String(code)) ? "[redacted]" : error.message;
  const stack = error.stack?.replace(error.message, () => message);
  return { type: error.constructor.name, code, message, stack };
}

export function createLog(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: describeError } }, destination);
}

/** One line for a person at a terminal. A refused connection has a code and no message. */
export function explainError(error: unknown): string {
  const { message, code } = unwrapError(error) as NodeJS.ErrnoException;
  return message || String(code);
}
