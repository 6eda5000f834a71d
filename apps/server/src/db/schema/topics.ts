import type { TopicFault } from "@lamella/contract";
import {
  bigint,
  date,
  index,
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
    weekStart: date().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.searchId, table.pmid] }),
    index().on(table.searchId, table.weekStart, table.pmid),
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
    createdAt: timestamp(WITH_ZONE).notNull().defaultNow(),
  },
  (table) => [index().on(table.userId), index().on(table.searchId)],
);
