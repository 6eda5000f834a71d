import type { TopicFault } from "@lamella/contract";
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from "drizzle-orm/pg-core";

import { ownedByUser } from "./accounts";
import { pmid, WITH_ZONE } from "./columns";
import { papers } from "./papers";
import { subspecialties } from "./taxonomy";

/** One distinct query, shared by everyone who tracks it. */
export const searches = pgTable(
  "searches",
  {
    id: bigint({ mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
    query: text().notNull().unique(),
    lastRunAt: timestamp(WITH_ZONE),
    dueAt: timestamp(WITH_ZONE).notNull(),
    /** A user has just saved or resumed it, and waits for its run. */
    awaited: boolean().notNull().default(false),
    fault: jsonb().$type<TopicFault>(),
  },
  (table) => [index().on(table.dueAt)],
);

export const searchMatches = pgTable(
  "search_matches",
  {
    searchId: bigint({ mode: "number" })
      .notNull()
      .references(() => searches.id, { onDelete: "cascade" }),
    pmid: pmid()
      .notNull()
      .references(() => papers.pmid, { onDelete: "cascade" }),
    /** Later than the paper's own week where the paper first matched on being indexed. */
    weekStart: date().notNull(),
    foundAt: timestamp(WITH_ZONE).notNull().defaultNow(),
  },
  (table) => [
    primaryKey({ columns: [table.searchId, table.pmid] }),
    index().on(table.searchId, table.weekStart, table.pmid, table.foundAt),
  ],
);

export const topics = pgTable(
  "topics",
  {
    id: uuid().primaryKey().defaultRandom(),
    ...ownedByUser,
    name: text().notNull(),
    /** As the user wrote it. */
    query: text().notNull(),
    searchId: bigint({ mode: "number" })
      .notNull()
      .references(() => searches.id),
    subspecialtyId: text().references(() => subspecialties.id, {
      onDelete: "set null",
      onUpdate: "cascade",
    }),
    pausedAt: timestamp(WITH_ZONE),
    createdAt: timestamp(WITH_ZONE).notNull().defaultNow(),
  },
  (table) => [index().on(table.userId), index().on(table.searchId)],
);

export const topicSuggestions = pgTable("topic_suggestions", {
  id: text().primaryKey(),
  /** No foreign key: a release may seed suggestions for a subspecialty that the operator deleted. */
  subspecialtyId: text().notNull(),
  name: text().notNull(),
  query: text().notNull(),
  order: integer("display_order").notNull(),
});
