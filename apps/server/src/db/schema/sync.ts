import type { EditResult, RecordChange, RecordKind } from "@lamella/contract";
import {
  bigint,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from "drizzle-orm/pg-core";

import { ownedByUser } from "./accounts";
import { WITH_ZONE } from "./columns";

/** The current value of everything that a user can edit offline. */
export const syncRecords = pgTable(
  "sync_records",
  {
    ...ownedByUser,
    kind: text().$type<RecordKind>().notNull(),
    key: text().notNull(),
    /** Null is a tombstone: it tells other devices of the deletion and outranks older edits. */
    value: jsonb().$type<RecordChange["value"]>(),
    editId: uuid().notNull(),
    /** On the server's clock. */
    editedAt: timestamp(WITH_ZONE).notNull(),
    version: bigint({ mode: "number" }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.kind, table.key] }),
    index().on(table.userId, table.version),
  ],
);

/** Makes replay idempotent: an edit that is sent again gets its stored result. */
export const processedEdits = pgTable(
  "processed_edits",
  {
    ...ownedByUser,
    editId: uuid().notNull(),
    result: jsonb().$type<EditResult>().notNull(),
    processedAt: timestamp(WITH_ZONE).notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.editId] }), index().on(table.processedAt)],
);
