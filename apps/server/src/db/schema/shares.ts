import { SHARE_MODES } from "@lamella/contract";
import { pgTable, text, timestamp, unique, uuid } from "drizzle-orm/pg-core";

import { ownedByUser } from "./accounts";
import { WITH_ZONE } from "./columns";

/** Active shares only. Revoking deletes the row, so no query can overlook a revocation. */
export const shares = pgTable(
  "shares",
  {
    id: uuid().primaryKey().defaultRandom(),
    ...ownedByUser,
    collectionId: uuid().notNull(),
    token: text().notNull().unique(),
    mode: text({ enum: SHARE_MODES }).notNull(),
    createdAt: timestamp(WITH_ZONE).notNull(),
  },
  (table) => [unique("shares_collection_unique").on(table.userId, table.collectionId)],
);
