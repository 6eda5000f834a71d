import { randomBytes } from "node:crypto";

import type { Share, ShareMode } from "@lamella/contract";
import { and, eq } from "drizzle-orm";

import { lockUser } from "../account/users";
import type { Queryable } from "../db/database";
import { onlyRow } from "../db/queryRows";
import { shares } from "../db/schema/shares";
import { Refusal } from "../http/refusal";
import { requireCollection } from "../library/readLibrary";
import type { Services } from "../services";

export type ShareRow = typeof shares.$inferSelect;

const TOKEN_BYTES = 16;

/** Hex, because messaging apps drop a trailing `-` or `_` when they detect a link. */
const TOKEN_PATTERN = /^[0-9a-f]+$/;

function toShare({ id, collectionId, token, mode, createdAt }: ShareRow): Share {
  return { id, collectionId, token, mode, createdAt: createdAt.toISOString() };
}

function buildNotSharedRefusal(): Refusal {
  return new Refusal("not_found", "This list is no longer shared.");
}

export async function listShares(db: Queryable, userId: string): Promise<Share[]> {
  const rows = await db.select().from(shares).where(eq(shares.userId, userId));
  return rows.map(toShare);
}

/** Throws `not_found` unless `token` belongs to an active share. */
export async function requireShare(db: Queryable, token: string): Promise<ShareRow> {
  if (!TOKEN_PATTERN.test(token)) throw buildNotSharedRefusal();
  const [row] = await db.select().from(shares).where(eq(shares.token, token));
  if (!row) throw buildNotSharedRefusal();
  return row;
}

export function createShare(
  { db, now }: Services,
  userId: string,
  { collectionId, mode }: Pick<Share, "collectionId" | "mode">,
): Promise<Share> {
  return db.transaction(async (tx) => {
    // Without the lock, a concurrent deletion of the collection could leave an orphaned share.
    await lockUser(tx, userId);
    await requireCollection(tx, userId, collectionId);
    const token = randomBytes(TOKEN_BYTES).toString("hex");
    const rows = await tx
      .insert(shares)
      .values({ userId, collectionId, token, mode, createdAt: now() })
      .onConflictDoUpdate({ target: [shares.userId, shares.collectionId], set: { mode } })
      .returning();
    return toShare(onlyRow(rows));
  });
}

export async function updateShareMode(
  db: Queryable,
  userId: string,
  shareId: string,
  mode: ShareMode,
): Promise<Share> {
  const [row] = await db
    .update(shares)
    .set({ mode })
    .where(and(eq(shares.userId, userId), eq(shares.id, shareId)))
    .returning();
  if (!row) throw buildNotSharedRefusal();
  return toShare(row);
}

export async function revokeShare(db: Queryable, userId: string, shareId: string): Promise<void> {
  await db.delete(shares).where(and(eq(shares.userId, userId), eq(shares.id, shareId)));
}
