import { routes } from "@lamella/contract";

import type { Serve } from "../http/serve";
import { spendAllowance, type RateLimit } from "../limits/rateLimit";
import type { Services } from "../services";
import { MINUTE_MS } from "../time";
import { verifyPurchase } from "./verifyPurchase";

const VERIFICATION_RATE_LIMIT: RateLimit = {
  name: "purchase verifications by a user",
  allowed: 30,
  windowMs: 10 * MINUTE_MS,
  complaint: "That is a lot of purchase checks in a short time.",
};

export function serveBilling(serve: Serve, services: Services): void {
  serve(routes.verifyPurchase, async ({ user, body }) => {
    await spendAllowance(services, VERIFICATION_RATE_LIMIT, user.id);
    return verifyPurchase(services, user, body);
  });
}
