import { bigint, index, pgTable, text, timestamp, uuid } from "drizzle-orm/pg-core";

import { ownedByUser, users } from "./accounts";
import { bytea, WITH_ZONE } from "./columns";

export const passkeys = pgTable(
  "passkeys",
  {
    id: uuid().primaryKey().defaultRandom(),
    ...ownedByUser,
    credentialId: text().notNull().unique("passkeys_credential_id_unique"),
    /** COSE-encoded. */
    publicKey: bytea().notNull(),
    signCount: bigint({ mode: "number" }).notNull(),
    /** Identifies the authenticator model or password manager. */
    aaguid: uuid().notNull(),
    createdAt: timestamp(WITH_ZONE).notNull(),
    lastUsedAt: timestamp(WITH_ZONE),
  },
  (table) => [index().on(table.userId)],
);

export const passkeyChallenges = pgTable(
  "passkey_challenges",
  {
    challenge: text().primaryKey(),
    /** The registering user. Null for a sign-in challenge. */
    userId: uuid().references(() => users.id, { onDelete: "cascade" }),
    expiresAt: timestamp(WITH_ZONE).notNull(),
  },
  (table) => [index().on(table.userId)],
);
