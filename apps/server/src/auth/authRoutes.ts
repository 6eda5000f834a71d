import { routes, SIGN_IN_CODE_MINUTES } from "@lamella/contract";

import { findOrCreateUser } from "../account/users";
import type { Serve } from "../http/serve";
import { spendAllowance, type RateLimit } from "../limits/rateLimit";
import type { Services } from "../services";
import { MINUTE_MS } from "../time";
import { sendCode } from "./sendCode";
import { closeSession, openSession } from "./sessions";
import { redeemCode } from "./signInCodes";

const TRIES_FROM_A_CLIENT: RateLimit = {
  name: "sign-in tries from a client",
  allowed: 1000,
  windowMs: 15 * MINUTE_MS,
  complaint: "Too many sign-ins were tried from this network.",
};

export function serveAuth(serve: Serve, services: Services): void {
  serve(routes.startSignIn, async ({ body, request }) => {
    await sendCode(services, body.email, request.ip);
    return { expiresInSeconds: SIGN_IN_CODE_MINUTES * 60 };
  });

  serve(routes.verifySignIn, async ({ body, request }) => {
    await spendAllowance(services, TRIES_FROM_A_CLIENT, request.ip);
    await redeemCode(services, body.email, body.code);
    const user = await findOrCreateUser(services, body.email);
    return { token: await openSession(services, user.id), user };
  });

  serve(routes.signOut, ({ request }) => closeSession(services, request.headers.authorization));
}
