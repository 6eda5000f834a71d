import { STORES } from "@lamella/contract";
import { boolean, index, pgTable, primaryKey, text, timestamp } from "drizzle-orm/pg-core";

import { ownedByUser } from "./accounts";
import { WITH_ZONE } from "./columns";

export const purchases = pgTable(
  "purchases",
  {
    store: text({ enum: STORES }).notNull(),
    environment: text({ enum: ["production", "sandbox"] }).notNull(),
    /** Apple's `originalTransactionId`, or Google's purchase token. */
    purchaseId: text().notNull(),
    ...ownedByUser,
    productId: text().notNull(),
    /** Null while the purchase grants no access. */
    entitledUntil: timestamp(WITH_ZONE),
    needsAcknowledgement: boolean().notNull().default(false),
    /** A newer Google token names this one in `linkedPurchaseToken`. */
    replaced: boolean().notNull().default(false),
    /** Null once the purchase can no longer change. */
    nextCheckAt: timestamp(WITH_ZONE),
  },
  (table) => [
    primaryKey({ columns: [table.store, table.environment, table.purchaseId] }),
    index().on(table.userId),
    index().on(table.nextCheckAt),
  ],
);
