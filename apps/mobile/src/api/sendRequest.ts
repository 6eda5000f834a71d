import { errorReplySchema, type Route } from "@lamella/contract";

import { RefusalError, UnreachableError } from "./errors";

const TIMEOUT_MS = 15_000;

export interface RequestParts {
  params?: Record<string, string>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
}

function pathOf(route: Route, { params = {}, query = {} }: RequestParts): string {
  const path = route.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? ""),
  );
  const search = new URLSearchParams(
    Object.entries(query).flatMap(([name, value]) =>
      value === undefined ? [] : [[name, String(value)]],
    ),
  ).toString();
  return search ? `${path}?${search}` : path;
}

/** Makes one call. It fails only with a `RefusalError` or an `UnreachableError`. */
export async function sendRequest(
  server: { baseUrl: string; token: string | undefined },
  route: Route,
  parts: RequestParts,
): Promise<unknown> {
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), TIMEOUT_MS);
  try {
    const response = await fetch(server.baseUrl + pathOf(route, parts), {
      method: route.method,
      headers: {
        Accept: route.contentType ?? "application/json",
        ...(server.token && { Authorization: `Bearer ${server.token}` }),
        ...(route.body && { "Content-Type": "application/json" }),
      },
      body: route.body && JSON.stringify(parts.body),
      signal: deadline.signal,
    });
    if (response.status === 204) return undefined;
    if (route.contentType && response.headers.get("content-type")?.startsWith(route.contentType)) {
      return response;
    }
    const reply: unknown = await response.json();
    if (response.ok) return reply;
    throw new RefusalError(response.status, errorReplySchema.parse(reply));
  } catch (error) {
    if (error instanceof RefusalError) throw error;
    // A reply that is not ours comes from a proxy or a hospital's Wi-Fi portal.
    throw new UnreachableError(deadline.signal.aborted ? "timeout" : "offline");
  } finally {
    clearTimeout(timer);
  }
}
