import { STORES } from "@lamella/contract";
import { boolean, index, pgTable, primaryKey, text, timestamp } from "drizzle-orm/pg-core";

import { STORE_ENVIRONMENTS, SUBSCRIPTION_STATES } from "../../billing/storeClient";
import { ownedByUser } from "./accounts";
import { WITH_ZONE } from "./columns";

export const purchases = pgTable(
  "purchases",
  {
    store: text({ enum: STORES }).notNull(),
    environment: text({ enum: STORE_ENVIRONMENTS }).notNull(),
    /** Apple's `originalTransactionId`, or Google's purchase token. */
    purchaseId: text().notNull(),
    ...ownedByUser,
    productId: text().notNull(),
    state: text({ enum: SUBSCRIPTION_STATES }).notNull().default("inactive"),
    /** The store's expiry. Null until the first payment. */
    expiresAt: timestamp(WITH_ZONE),
    willRenew: boolean().notNull().default(false),
    /** `expiresAt` plus any renewal leeway. Null while the purchase grants no access. */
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
