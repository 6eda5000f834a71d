import { date, integer, pgTable, primaryKey, text, timestamp } from "drizzle-orm/pg-core";

import { WITH_ZONE } from "./columns";

/** Remembers each seed row ever planted, so that one the operator deleted does not come back. */
export const seededRows = pgTable(
  "seeded_rows",
  { tableName: text().notNull(), rowId: text().notNull() },
  (table) => [primaryKey({ columns: [table.tableName, table.rowId] })],
);

export const ingestedWeeks = pgTable("ingested_weeks", {
  weekStart: date().primaryKey(),
  checkedAt: timestamp(WITH_ZONE).notNull(),
  screened: integer().notNull().default(0),
});

/** When the last complete run of a job began. */
export const completedRuns = pgTable("completed_runs", {
  job: text().primaryKey(),
  startedAt: timestamp(WITH_ZONE).notNull(),
});

export const rateCounters = pgTable("rate_counters", {
  key: text().primaryKey(),
  used: integer().notNull(),
  resetsAt: timestamp(WITH_ZONE).notNull(),
});

export const outsideCallSlots = pgTable("outside_call_slots", {
  service: text().primaryKey(),
  nextFreeAt: timestamp(WITH_ZONE).notNull(),
});
