import { setTimeout as sleep } from "node:timers/promises";

import Fastify from "fastify";

import { LOOPBACK } from "../stores/storeServer";
import { BASE_PATH, serveRecords } from "./recordRoutes";
import type { StandInResearcher } from "./researcher";
import { serveTokens, TOKEN_PATH, type TokenIssuer } from "./tokenRoutes";

const SLOW_DELAY_MS = 20_000;
const FAILURE_REPLIES = {
  outage: { status: 503, type: "text/html", body: "<h1>Service Unavailable</h1>" },
  quota: { status: 429, type: "text/plain", body: "Too Many Requests: daily quota exceeded" },
  garbage: { status: 200, type: "text/html", body: "<h1>Back soon</h1>" },
  wrongShape: { status: 200, type: "application/json", body: "{}" },
  proxyNotFound: { status: 404, type: "text/html", body: "<h1>Not Found</h1>" },
};

/** "slow" sends the correct reply after `SLOW_DELAY_MS`. */
export type OrcidFailureMode = keyof typeof FAILURE_REPLIES | "slow";

export interface OrcidFailureOptions {
  /** How many requests fail. By default all do, until `recover()`. */
  times?: number;
  /** Fails only requests whose URL contains this. */
  matching?: string;
}

export interface OrcidStandIn extends TokenIssuer {
  baseUrl: string;
  /** The server settings for anonymous requests to this stand-in. */
  settings: Record<string, string>;
  /** Request paths with their query strings, oldest first. */
  requests: string[];
  /** Replaces any researcher with the same iD. */
  addResearchers(researchers: StandInResearcher[]): void;
  fail(mode?: OrcidFailureMode, options?: OrcidFailureOptions): void;
  recover(): void;
  close(): Promise<void>;
}

/** A loopback server that speaks ORCID's public API v3.0 over `researchers`. */
export async function startOrcidStandIn(researchers: StandInResearcher[]): Promise<OrcidStandIn> {
  const records = new Map(researchers.map((researcher) => [researcher.orcid, researcher]));
  const requests: string[] = [];
  let failure: (Required<OrcidFailureOptions> & { mode: OrcidFailureMode }) | undefined;

  const app = Fastify({ forceCloseConnections: true, routerOptions: { maxParamLength: 4096 } });
  app.addHook("onRequest", async ({ url, headers }, reply) => {
    requests.push(url);
    if (!headers.accept?.includes("json")) return reply.type("application/xml").send("<record/>");
    if (!failure || failure.times === 0 || !url.includes(failure.matching)) return;
    failure.times--;
    if (failure.mode === "slow") return sleep(SLOW_DELAY_MS, undefined, { ref: false });
    const { status, type, body } = FAILURE_REPLIES[failure.mode];
    return reply.status(status).type(type).send(body);
  });
  const tokenIssuer = serveTokens(app);
  serveRecords(app, records);
  const origin = await app.listen(LOOPBACK);

  return {
    ...tokenIssuer,
    baseUrl: origin + BASE_PATH,
    settings: {
      ORCID_URL: origin + BASE_PATH,
      ORCID_TOKEN_URL: origin + TOKEN_PATH,
      ORCID_CLIENT_ID: "",
      ORCID_CLIENT_SECRET: "",
    },
    requests,
    addResearchers(added) {
      for (const researcher of added) records.set(researcher.orcid, researcher);
    },
    fail(mode = "outage", { times = Infinity, matching = "" } = {}) {
      failure = { mode, times, matching };
    },
    recover() {
      failure = undefined;
    },
    close: () => app.close(),
  };
}
