import type { z } from "zod";

import { CallFailure, failureOfNetwork, failureOfStatus } from "../outside/callFailure";

export interface StoreReply {
  response: Response;
  /** Undefined if the body is empty or is not JSON. */
  body: unknown;
}

export async function sendStoreRequest(
  url: URL,
  request: RequestInit,
  timeoutMs: number,
): Promise<StoreReply> {
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    // Following a redirect would send the credentials to another host.
    const response = await fetch(url, { ...request, redirect: "manual", signal });
    const body: unknown = await response.json().catch((error) => {
      if (!(error instanceof SyntaxError)) throw error;
    });
    return { response, body };
  } catch (error) {
    throw failureOfNetwork(error, signal) ?? error;
  }
}

/** Throws a `CallFailure` unless the status is 2xx and the body matches `schema`. */
export function parseStoreReply<Body>(
  { response, body }: StoreReply,
  schema: z.ZodType<Body>,
): Body {
  if (!response.ok) throw failureOfStatus(response);
  const result = schema.safeParse(body);
  if (!result.success) throw new CallFailure("sent a malformed response");
  return result.data;
}
