import { DEFAULT_DIGEST_SCHEDULE, PLANS, ROLES } from "@lamella/contract";
import { boolean, index, pgTable, smallint, text, timestamp, uuid } from "drizzle-orm/pg-core";

import { WITH_ZONE } from "./columns";

export const users = pgTable("users", {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  role: text({ enum: ROLES }),
  subspecialties: text().array().notNull().default([]),
  orcidId: text(),
  plan: text({ enum: PLANS }).notNull().default("free"),
  planExpiresAt: timestamp(WITH_ZONE),
  digestDay: smallint().notNull().default(DEFAULT_DIGEST_SCHEDULE.day),
  digestHour: smallint().notNull().default(DEFAULT_DIGEST_SCHEDULE.hour),
  onboarded: boolean().notNull().default(false),
  createdAt: timestamp(WITH_ZONE).notNull().defaultNow(),
});

export const ownedByUser = {
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: "cascade" }),
};

export const sessions = pgTable(
  "sessions",
  { tokenHash: text().primaryKey(), ...ownedByUser, lastUsedAt: timestamp(WITH_ZONE).notNull() },
  (table) => [index().on(table.userId)],
);

export const signInCodes = pgTable("sign_in_codes", {
  email: text().primaryKey(),
  salt: text().notNull(),
  codeHash: text().notNull(),
  tries: smallint().notNull(),
  expiresAt: timestamp(WITH_ZONE).notNull(),
});
