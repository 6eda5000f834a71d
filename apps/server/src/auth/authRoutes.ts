import { routes, SIGN_IN_CODE_MINUTES, type User } from "@lamella/contract";

import { deleteAccount } from "../account/deleteAccount";
import { findOrCreateUser } from "../account/users";
import type { Serve } from "../http/serve";
import { spendAllowance, type RateLimit } from "../limits/rateLimit";
import { startAuthentication, verifyAssertion } from "../passkeys/authentication";
import { shouldOfferPasskey } from "../passkeys/passkeyStore";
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

async function verifyCode(services: Services, email: string, code: string): Promise<User> {
  await redeemCode(services, email, code);
  return findOrCreateUser(services, email);
}

export function serveAuth(serve: Serve, services: Services): void {
  serve(routes.startSignIn, async ({ body, request }) => {
    if (body.method === "passkey") {
      const passkeyOptions = await startAuthentication(services, request.ip);
      return { expiresInSeconds: passkeyOptions.timeout / 1000, passkeyOptions };
    }
    await sendCode(services, body.email, request.ip);
    return { expiresInSeconds: SIGN_IN_CODE_MINUTES * 60 };
  });

  serve(routes.verifySignIn, async ({ body, request }) => {
    await spendAllowance(services, TRIES_FROM_A_CLIENT, request.ip);
    const user =
      body.method === "passkey"
        ? await verifyAssertion(services, body)
        : await verifyCode(services, body.email, body.code);
    return {
      token: await openSession(services, user.id),
      user,
      shouldOfferPasskey: await shouldOfferPasskey(services, user.id),
    };
  });

  serve(routes.signOut, ({ request }) => closeSession(services, request.headers.authorization));
  serve(routes.deleteAccount, ({ user }) => deleteAccount(services, user));
}
