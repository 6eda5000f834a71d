import type { ServerResponse } from "node:http";

import {
  emptyTermReply,
  jsonReply,
  type Params,
  pastCapReply,
  type Reply,
  searchFailure,
  textReply,
  xmlReply,
} from "./reply";

export const FAILURE_MODES = [
  /** HTTP 200 that holds an `ERROR`. */
  "backendError",
  /** HTTP 200 whose `ERROR` blames the query. */
  "emptyTerm",
  /** HTTP 200 with the broken JSON of a page past the cap. */
  "invalidJson",
  /** HTTP 429 that echoes the API key. */
  "rateLimit",
  /** HTTP 400 that echoes the API key. */
  "invalidKey",
  /** HTTP 502 with an HTML page. */
  "outage",
  /** HTTP 200 with a page that is not a reply at all. */
  "garbage",
  /** The right reply, after `delayMs`. */
  "slow",
  /** Half of the right reply, ended as if it were whole. */
  "truncated",
  /** Half of the right reply, and then the connection drops. */
  "disconnect",
] as const;
export type FailureMode = (typeof FAILURE_MODES)[number];

export interface FailureOptions {
  /** How many requests fail. By default all do, until `recover()`. */
  times?: number;
  /** Fails only requests whose endpoint name, query or PMIDs hold this. */
  matching?: string | RegExp;
  delayMs?: number;
}

export interface Failure extends FailureOptions {
  mode: FailureMode;
}

export interface LoggedRequest {
  endpoint: "esearch" | "efetch";
  method: string;
  params: Params;
  /** Arrival, in epoch milliseconds. */
  at: number;
}

const DEFAULT_DELAY_MS = 20_000;

/** Uses up one turn of the earliest planned failure that applies to the request. */
export function takeFailure(planned: Failure[], request: LoggedRequest): Failure | undefined {
  const subject = [request.endpoint, request.params.term, request.params.id].join(" ");
  const failure = planned.find(
    ({ times, matching = "" }) =>
      times !== 0 &&
      (typeof matching === "string" ? subject.includes(matching) : subject.search(matching) >= 0),
  );
  if (failure?.times) failure.times--;
  return failure;
}

function spoil(reply: Reply, mode: FailureMode, { endpoint, params }: LoggedRequest): Reply {
  const caller = { "api-key": params.api_key ?? "127.0.0.1" };
  switch (mode) {
    case "backendError":
      return endpoint === "esearch"
        ? searchFailure("Cannot connect to SOLR")
        : xmlReply("<eFetchResult><ERROR>The backend did not answer.</ERROR></eFetchResult>");
    case "emptyTerm":
      return emptyTermReply();
    case "invalidJson":
      return pastCapReply();
    case "rateLimit": {
      const refusal = jsonReply(429, { error: "API rate limit exceeded", ...caller, limit: "3" });
      return { ...refusal, headers: { ...refusal.headers, "retry-after": "1" } };
    }
    case "invalidKey":
      return jsonReply(400, { error: "API key invalid", ...caller });
    case "outage":
      return textReply(502, "text/html", "<html><body><h1>Bad Gateway</h1></body></html>");
    case "garbage":
      return textReply(200, "text/html", "<html><body>Back soon<br>\u0000</body></html>");
    case "truncated":
    case "disconnect":
      return { ...reply, body: reply.body.slice(0, reply.body.length / 2) };
    case "slow":
      return reply;
  }
}

export function deliver(
  response: ServerResponse,
  reply: Reply,
  request: LoggedRequest,
  failure: Failure | undefined,
): void {
  const { status, headers, body } = failure ? spoil(reply, failure.mode, request) : reply;
  response.writeHead(status, headers);

  if (failure?.mode === "disconnect") {
    response.write(body, () => response.destroy());
  } else if (failure?.mode === "slow") {
    const timer = setTimeout(() => response.end(body), failure.delayMs ?? DEFAULT_DELAY_MS);
    response.on("close", () => clearTimeout(timer));
  } else {
    response.end(body);
  }
}
