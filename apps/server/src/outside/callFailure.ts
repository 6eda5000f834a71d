const MAX_RETRY_AFTER_MS = 3_600_000;

interface FailureDetails {
  /** The same call would fail again. */
  isFinal?: boolean;
  /** The service asked all its callers to hold off: for this long, or 0 if it gave no time. */
  holdOffMs?: number;
}

/**
 * One failed try. The message completes "PubMed …" and never quotes the request or the reply,
 * since either may hold a key.
 */
export class CallFailure extends Error {
  readonly details: FailureDetails;

  constructor(message: string, details: FailureDetails = {}) {
    super(message);
    this.details = details;
  }
}

export function failureOfStatus({ status, headers }: Response): CallFailure {
  const retryAfter = headers.get("retry-after");
  if (status < 500 && status !== 408 && status !== 429) {
    const message = `refused the call (HTTP ${status}); check its address and key in the settings`;
    return new CallFailure(message, { isFinal: true });
  }
  const holdOffMs = status === 429 || retryAfter ? retryAfterMs(retryAfter ?? "0") : undefined;
  return new CallFailure(`answered HTTP ${status}`, { holdOffMs });
}

/** Null for an error that is not the network's. */
export function failureOfNetwork(error: unknown, timeout: AbortSignal): CallFailure | null {
  if (timeout.aborted) return new CallFailure("did not answer in time");
  // This is how fetch reports a refused, reset or broken connection.
  if (!(error instanceof TypeError && error.cause)) return null;
  const { code } = error.cause as NodeJS.ErrnoException;
  return new CallFailure(`could not be reached${code ? ` (${code})` : ""}`);
}

/** The header holds seconds or a date. */
function retryAfterMs(header: string): number {
  const delayMs = /^[\d.]+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - Date.now();
  return delayMs > 0 ? Math.min(delayMs, MAX_RETRY_AFTER_MS) : 0;
}
