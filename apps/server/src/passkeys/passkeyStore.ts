import { MAX_PASSKEYS, type Passkey } from "@lamella/contract";
import { and, eq } from "drizzle-orm";

import { lockUser } from "../account/users";
import type { Queryable } from "../db/database";
import { passkeys } from "../db/schema/passkeys";
import { Refusal } from "../http/refusal";
import type { Services } from "../services";
import { PROVIDER_NAMES } from "./providerNames";
import { arePasskeysEnabled } from "./relyingParty";

export type PasskeyRow = typeof passkeys.$inferSelect;

export function toPasskey(row: PasskeyRow): Passkey {
  return {
    id: row.id,
    providerName: PROVIDER_NAMES[row.aaguid] ?? null,
    createdAt: row.createdAt.toISOString(),
    lastUsedAt: row.lastUsedAt?.toISOString() ?? null,
  };
}

export function listPasskeyRows(db: Queryable, userId: string): Promise<PasskeyRow[]> {
  return db
    .select()
    .from(passkeys)
    .where(eq(passkeys.userId, userId))
    .orderBy(passkeys.createdAt, passkeys.id);
}

function countPasskeys(db: Queryable, userId: string): Promise<number> {
  return db.$count(passkeys, eq(passkeys.userId, userId));
}

export async function shouldOfferPasskey(
  { db, settings }: Services,
  userId: string,
): Promise<boolean> {
  return arePasskeysEnabled(settings) && (await countPasskeys(db, userId)) === 0;
}

export async function requirePasskeyCapacity(db: Queryable, userId: string): Promise<void> {
  if ((await countPasskeys(db, userId)) < MAX_PASSKEYS) return;
  throw new Refusal(
    "forbidden",
    `An account holds up to ${MAX_PASSKEYS} passkeys. Remove one first.`,
  );
}

export function insertPasskey(
  db: Queryable,
  values: typeof passkeys.$inferInsert,
): Promise<Passkey> {
  return db.transaction(async (tx) => {
    await lockUser(tx, values.userId);
    await requirePasskeyCapacity(tx, values.userId);
    const [row] = await tx.insert(passkeys).values(values).onConflictDoNothing().returning();
    if (!row) throw new Refusal("invalid_passkey", "That passkey has already been added.");
    return toPasskey(row);
  });
}

export async function deletePasskey(db: Queryable, userId: string, id: string): Promise<void> {
  await db.delete(passkeys).where(and(eq(passkeys.id, id), eq(passkeys.userId, userId)));
}
