import type { ErrorCode, ErrorReply } from "@lamella/contract";

/** The server was not heard from, so the call may or may not have taken effect. */
export class UnreachableError extends Error {
  constructor(readonly reason: "offline" | "timeout") {
    super(`The server could not be reached (${reason}).`);
  }
}

/** The server answered, and said no. Its message is fit to show. */
export class RefusalError extends Error {
  constructor(
    readonly status: number,
    readonly reply: ErrorReply,
  ) {
    super(reply.message);
  }
}

export function isRefusal(error: unknown, code: ErrorCode): error is RefusalError {
  return error instanceof RefusalError && error.reply.code === code;
}
