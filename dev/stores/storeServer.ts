import { setTimeout as sleep } from "node:timers/promises";

import type { PurchaseReceipt } from "@lamella/contract";
import Fastify, { type FastifyInstance, type FastifyRequest } from "fastify";

import type { StoreSubscription, SubscriptionRegistry } from "./subscriptions";

export interface StoreFailure {
  /** HTTP 503, HTTP 200 with an HTML body, or the correct response after `SLOW_DELAY_MS`. */
  mode: "outage" | "garbage" | "slow";
  /** Fails only requests whose URL contains this. */
  matching?: string;
}

export interface StoreStandInOptions {
  appId: string;
  now: () => Date;
}

export interface StoreStandIn extends SubscriptionRegistry {
  /** The server settings that point at this stand-in, with the only credentials it accepts. */
  settings: Record<string, string>;
  /** Adds a subscription, and returns its id and the receipt that a device would send. */
  createPurchase(fields?: Partial<StoreSubscription>): { id: string; receipt: PurchaseReceipt };
  /** Applies to every matching request until it is set to null. */
  setFailure(failure: StoreFailure | null): void;
  close(): Promise<unknown>;
}

const SLOW_DELAY_MS = 20_000;

export const LOOPBACK = { host: "127.0.0.1", port: 0 };

export function getBearerToken(request: FastifyRequest): string {
  return request.headers.authorization?.match(/^Bearer (.+)$/)?.[1] ?? "";
}

export function createStoreServer(getFailure: () => StoreFailure | null): FastifyInstance {
  const app = Fastify({ forceCloseConnections: true, routerOptions: { maxParamLength: 4096 } });
  app.addHook("onRequest", async (request, reply) => {
    const failure = getFailure();
    if (!failure || !request.url.includes(failure.matching ?? "")) return;
    if (failure.mode === "slow") return sleep(SLOW_DELAY_MS, undefined, { ref: false });
    const status = failure.mode === "outage" ? 503 : 200;
    return reply.status(status).type("text/html").send("<h1>Service Unavailable</h1>");
  });
  return app;
}
