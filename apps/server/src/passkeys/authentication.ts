import {
  passkeyRequestOptionsSchema,
  type PasskeyAssertion,
  type PasskeyRequestOptions,
  type User,
} from "@lamella/contract";
import {
  generateAuthenticationOptions,
  verifyAuthenticationResponse,
} from "@simplewebauthn/server";
import { eq } from "drizzle-orm";

import { toUser } from "../account/users";
import { users } from "../db/schema/accounts";
import { passkeys } from "../db/schema/passkeys";
import { Refusal } from "../http/refusal";
import { spendAllowance, type RateLimit } from "../limits/rateLimit";
import type { Services } from "../services";
import { MINUTE_MS } from "../time";
import { CHALLENGE_TIMEOUT_MS, consumeChallenge, storeChallenge } from "./challenges";
import { toCredentialJson } from "./credentialJson";
import { requireRelyingParty } from "./relyingParty";

const CHALLENGE_RATE_LIMIT: RateLimit = {
  name: "passkey challenges from a client",
  allowed: 1000,
  windowMs: 15 * MINUTE_MS,
  complaint: "Too many passkey sign-ins were started from this network.",
};

/** One refusal for an unknown credential and an invalid signature, so neither reveals an account. */
function createAssertionRefusal(): Refusal {
  return new Refusal(
    "invalid_passkey",
    "That passkey wasn't recognized. It may have been removed. Sign in with a code.",
  );
}

export async function startAuthentication(
  services: Services,
  clientIp: string,
): Promise<PasskeyRequestOptions> {
  const relyingParty = requireRelyingParty(services.settings);
  await spendAllowance(services, CHALLENGE_RATE_LIMIT, clientIp);
  const options = await generateAuthenticationOptions({
    rpID: relyingParty.id,
    timeout: CHALLENGE_TIMEOUT_MS,
    userVerification: "required",
  });
  await storeChallenge(services, options.challenge, null);
  return passkeyRequestOptionsSchema.parse(options);
}

/** Returns the owner of `credential`, and records the use. */
export async function verifyAssertion(
  services: Services,
  { challenge, credential }: PasskeyAssertion,
): Promise<User> {
  const { db, now, settings } = services;
  const relyingParty = requireRelyingParty(settings);
  await consumeChallenge(services, challenge, null);
  const [row] = await db
    .select({ passkey: passkeys, user: users })
    .from(passkeys)
    .innerJoin(users, eq(users.id, passkeys.userId))
    .where(eq(passkeys.credentialId, credential.id));
  if (!row) throw createAssertionRefusal();

  const { passkey, user } = row;
  const result = await verifyAuthenticationResponse({
    response: toCredentialJson(credential),
    expectedChallenge: challenge,
    expectedOrigin: relyingParty.origins,
    expectedRPID: relyingParty.id,
    requireUserVerification: true,
    credential: {
      id: passkey.credentialId,
      publicKey: new Uint8Array(passkey.publicKey),
      counter: passkey.signCount,
    },
  }).catch(() => null);
  if (!result?.verified) throw createAssertionRefusal();

  await db
    .update(passkeys)
    .set({ signCount: result.authenticationInfo.newCounter, lastUsedAt: now() })
    .where(eq(passkeys.id, passkey.id));
  return toUser(user, now());
}
