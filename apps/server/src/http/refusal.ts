import type { ErrorCode, ErrorReply } from "@lamella/contract";

/** A request that the server turns down, with a message for the user. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: Omit<ErrorReply, "code" | "message"> = {},
  ) {
    super(message);
  }

  toReply(): ErrorReply {
    return { code: this.code, message: this.message, ...this.details };
  }
}
