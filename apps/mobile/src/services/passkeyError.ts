export type PasskeyErrorReason =
  "canceled" | "duplicate" | "noCredential" | "noBiometrics" | "unknown";

export class PasskeyError extends Error {
  constructor(
    readonly reason: PasskeyErrorReason,
    options?: ErrorOptions,
  ) {
    super(`The passkey request failed (${reason}).`, options);
  }
}

const REASON_PATTERNS: [PasskeyErrorReason, RegExp][] = [
  // Browsers also report a timeout or a missing credential as NotAllowedError.
  ["canceled", /NotAllowedError|UserCancelled|ERR_USER_CANCELLED/],
  ["duplicate", /InvalidStateError/],
  ["noCredential", /NoCredentials/],
  ["noBiometrics", /ERR_BIOMETRIC/],
];

/** Browsers identify a failure in `name`, iOS in `code` and Android in `message`. */
export function toPasskeyError(error: Error & { code?: string }): PasskeyError {
  const description = [error.name, error.code, error.message].join(" ");
  const match = REASON_PATTERNS.find(([, pattern]) => pattern.test(description));
  return new PasskeyError(match?.[0] ?? "unknown", { cause: error });
}
