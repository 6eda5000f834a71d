import { hash, randomBytes } from "node:crypto";

import { DAY_MS, type User } from "@lamella/contract";
import { eq, sql } from "drizzle-orm";

import { toUser } from "../account/users";
import { oncePerDatabase } from "../db/oncePerDatabase";
import { sessions, users } from "../db/schema/accounts";
import { Refusal } from "../http/refusal";
import type { Services } from "../services";
import { HOUR_MS } from "../time";

export const SESSION_IDLE_LIMIT_MS = 90 * DAY_MS;

function hashToken(token: string): string {
  return hash("sha256", token, "base64url");
}

function hashBearer(authorization = ""): string {
  return hashToken(/^Bearer +(\S+)$/i.exec(authorization)?.[1] ?? "");
}

const sessionLookup = oncePerDatabase((db) =>
  db
    .select({ user: users, lastUsedAt: sessions.lastUsedAt })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder("tokenHash")))
    .prepare("session"),
);

export async function openSession(
  { db, now }: Pick<Services, "db" | "now">,
  userId: string,
): Promise<string> {
  const token = randomBytes(32).toString("base64url");
  await db.insert(sessions).values({ tokenHash: hashToken(token), userId, lastUsedAt: now() });
  return token;
}

export async function authenticate({ db, now }: Services, authorization?: string): Promise<User> {
  const tokenHash = hashBearer(authorization);
  const [session] = await sessionLookup(db).execute({ tokenHash });
  const idleMs = now().getTime() - (session?.lastUsedAt.getTime() ?? 0);
  if (!session || idleMs >= SESSION_IDLE_LIMIT_MS) {
    throw new Refusal("unauthorized", "Sign in to continue.");
  }
  // Noting every use would turn each read into a write.
  if (idleMs > HOUR_MS) {
    await db.update(sessions).set({ lastUsedAt: now() }).where(eq(sessions.tokenHash, tokenHash));
  }
  return toUser(session.user, now());
}

export async function closeSession({ db }: Services, authorization?: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, hashBearer(authorization)));
}
