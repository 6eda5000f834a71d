import { ORCID_FAULTS, PUBLICATION_KINDS } from "@lamella/contract";
import {
  boolean,
  index,
  pgTable,
  primaryKey,
  smallint,
  text,
  timestamp,
} from "drizzle-orm/pg-core";

import { ownedByUser } from "./accounts";
import { pmid, WITH_ZONE } from "./columns";

/** The sync state of each user with a linked ORCID iD. */
export const profiles = pgTable(
  "profiles",
  {
    ...ownedByUser,
    name: text(),
    syncedAt: timestamp(WITH_ZONE),
    fault: text({ enum: ORCID_FAULTS }),
    dueAt: timestamp(WITH_ZONE).notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId] }), index().on(table.dueAt)],
);

export const publications = pgTable(
  "publications",
  {
    ...ownedByUser,
    putCode: text().notNull(),
    kind: text({ enum: PUBLICATION_KINDS }).notNull().default("paper"),
    title: text().notNull(),
    journal: text(),
    year: smallint(),
    doi: text(),
    pmid: pmid(),
    firstAuthor: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.putCode] })],
);
