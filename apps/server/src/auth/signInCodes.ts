import { randomBytes, randomInt, scrypt } from "node:crypto";
import { promisify } from "node:util";

import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_MINUTES } from "@lamella/contract";
import { and, eq, gt, lt, sql } from "drizzle-orm";

import { signInCodes } from "../db/schema/accounts";
import { Refusal } from "../http/refusal";
import type { Services } from "../services";
import { MINUTE_MS, shiftMoment } from "../time";

const TRIES_ALLOWED = 5;

const deriveKey = promisify<string, string, number, Buffer>(scrypt);

/** A slow hash, because a fast one of only a million codes is reversed at once. */
async function hashCode(code: string, salt: string): Promise<string> {
  return (await deriveKey(code, salt, 32)).toString("base64url");
}

function wrongCode(message: string): Refusal {
  return new Refusal("invalid_code", message, { field: "code" });
}

export function drawCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, "0");
}

/** An address has one code at a time: the newest. */
export async function storeCode({ db, now }: Services, email: string, code: string): Promise<void> {
  const salt = randomBytes(16).toString("base64url");
  const row = {
    salt,
    codeHash: await hashCode(code, salt),
    tries: 0,
    expiresAt: shiftMoment(now(), SIGN_IN_CODE_MINUTES * MINUTE_MS),
  };
  await db
    .insert(signInCodes)
    .values({ email, ...row })
    .onConflictDoUpdate({ target: signInCodes.email, set: row });
}

export async function redeemCode(
  { db, now }: Services,
  email: string,
  code: string,
): Promise<void> {
  const forAddress = eq(signInCodes.email, email);
  // The try is counted before it is judged, so simultaneous guesses gain nothing.
  const [pending] = await db
    .update(signInCodes)
    .set({ tries: sql`${signInCodes.tries} + 1` })
    .where(and(forAddress, gt(signInCodes.expiresAt, now()), lt(signInCodes.tries, TRIES_ALLOWED)))
    .returning();
  if (!pending) throw wrongCode("That code no longer works. Ask for a new one.");

  const [redeemed] = await db
    .delete(signInCodes)
    .where(and(forAddress, eq(signInCodes.codeHash, await hashCode(code, pending.salt))))
    .returning();
  if (redeemed) return;
  throw wrongCode(
    pending.tries < TRIES_ALLOWED
      ? "That code isn't right. Use the one in the newest email."
      : "That was one wrong code too many. Ask for a new one.",
  );
}
