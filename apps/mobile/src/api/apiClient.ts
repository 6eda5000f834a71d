import { type Route, type RouteInput, type RouteReply, routes } from "@lamella/contract";

import type { Connection } from "./connection";
import { isRefusal, RefusalError, UnreachableError } from "./errors";
import { type RequestParts, sendRequest } from "./sendRequest";

/** The caller reads the body of a reply that is not JSON, and sets its own timeout for that. */
type CallResult<R extends Route> = R extends { contentType: string } ? Response : RouteReply<R>;

type Call<R extends Route> = keyof RouteInput<R> extends never
  ? () => Promise<CallResult<R>>
  : (input: RouteInput<R>) => Promise<CallResult<R>>;

/** A method a route of the contract, as in `api.readPaper({ params: { pmid } })`. */
export type Api = { [Name in keyof typeof routes]: Call<(typeof routes)[Name]> };

interface ApiOptions {
  baseUrl: string;
  connection: Connection;
  readToken(): string | undefined;
  onUnauthorized(): void;
}

export function createApiClient({
  baseUrl,
  connection,
  readToken,
  onUnauthorized,
}: ApiOptions): Api {
  async function call(route: Route, parts: RequestParts = {}): Promise<unknown> {
    if (!connection.hasNetwork()) throw new UnreachableError("offline");
    const token = route.isPublic ? undefined : readToken();
    try {
      const reply = await sendRequest({ baseUrl, token }, route, parts);
      connection.reportServer(true);
      return reply;
    } catch (error) {
      connection.reportServer(error instanceof RefusalError);
      // A late refusal of an earlier token must not end the session that replaced it.
      if (isRefusal(error, "unauthorized") && token && token === readToken()) onUnauthorized();
      throw error;
    }
  }

  return Object.fromEntries(
    Object.entries(routes).map(([name, route]) => [
      name,
      (parts?: RequestParts) => call(route, parts),
    ]),
  ) as Record<keyof Api, unknown> as Api;
}
