import type { z } from "zod";

/** One call of the API. The server serves it and the app calls it from this one description. */
export interface Route {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  /** `:name` segments are filled from `params`. */
  path: string;
  summary: string;
  /** Callable without a token. */
  isPublic?: true;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Overrides the default limit on the size of the request body. */
  bodyLimitBytes?: number;
  /** Left out where the reply is 204 or has a `contentType`. */
  response?: z.ZodType;
  /** The media type of a successful reply that is not JSON. */
  contentType?: string;
  /** The status of a success, where it is not 200 or 204. */
  status?: number;
}

type InputPart<R extends Route> = Extract<keyof R, "params" | "query" | "body">;

/** What a caller hands in. */
export type RouteInput<R extends Route> = { [Part in InputPart<R>]: z.input<R[Part]> };

/** What a handler receives, once it is validated and cleaned. */
export type ParsedRouteInput<R extends Route> = { [Part in InputPart<R>]: z.output<R[Part]> };

export type RouteReply<R extends Route> = R extends { response: z.ZodType }
  ? z.output<R["response"]>
  : void;

export function defineRoute<const R extends Route>(route: R): R {
  return route;
}

export function getSuccessStatus(route: Route): number {
  return route.status ?? (route.response || route.contentType ? 200 : 204);
}
