import { MESSAGE_ROLES } from "@lamella/contract";
import {
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
  uuid,
} from "drizzle-orm/pg-core";

import { ownedByUser } from "./accounts";
import { pmid, WITH_ZONE } from "./columns";
import { papers } from "./papers";

export const assistantThreads = pgTable(
  "assistant_threads",
  {
    id: uuid().primaryKey().defaultRandom(),
    ...ownedByUser,
    /** Empty until the first question. */
    title: text().notNull().default(""),
    contextPmid: pmid().references(() => papers.pmid),
    createdAt: timestamp(WITH_ZONE).notNull(),
    updatedAt: timestamp(WITH_ZONE).notNull(),
  },
  (table) => [index().on(table.userId, table.updatedAt)],
);

export interface StoredCitation {
  pmid: string;
  passages: string[];
}

export const assistantMessages = pgTable(
  "assistant_messages",
  {
    threadId: uuid()
      .notNull()
      .references(() => assistantThreads.id, { onDelete: "cascade" }),
    id: uuid().notNull().defaultRandom(),
    /** A question has an even position, and its answer the next one. */
    position: integer().notNull(),
    role: text({ enum: MESSAGE_ROLES }).notNull(),
    text: text().notNull(),
    citations: jsonb().$type<StoredCitation[]>().notNull().default([]),
    createdAt: timestamp(WITH_ZONE).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.threadId, table.id] }),
    unique("assistant_messages_position_unique").on(table.threadId, table.position),
  ],
);

export const usageCounters = pgTable(
  "usage_counters",
  { ...ownedByUser, day: date().notNull(), assistantQuestions: integer().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.day] })],
);
