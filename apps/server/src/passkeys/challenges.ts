import { and, eq, gt, isNull } from "drizzle-orm";

import { passkeyChallenges } from "../db/schema/passkeys";
import { Refusal } from "../http/refusal";
import type { Services } from "../services";
import { MINUTE_MS, shiftMoment } from "../time";

export const CHALLENGE_TIMEOUT_MS = 5 * MINUTE_MS;

/** `userId` is null for a sign-in challenge. */
export async function storeChallenge(
  { db, now }: Services,
  challenge: string,
  userId: string | null,
): Promise<void> {
  const expiresAt = shiftMoment(now(), CHALLENGE_TIMEOUT_MS);
  await db.insert(passkeyChallenges).values({ challenge, userId, expiresAt });
}

/** Deletes `challenge` atomically. Throws unless it was issued for `userId` and is unexpired. */
export async function consumeChallenge(
  { db, now }: Services,
  challenge: string,
  userId: string | null,
): Promise<void> {
  const [consumed] = await db
    .delete(passkeyChallenges)
    .where(
      and(
        eq(passkeyChallenges.challenge, challenge),
        userId === null ? isNull(passkeyChallenges.userId) : eq(passkeyChallenges.userId, userId),
        gt(passkeyChallenges.expiresAt, now()),
      ),
    )
    .returning();
  if (!consumed) throw new Refusal("invalid_passkey", "That passkey request expired. Try again.");
}
