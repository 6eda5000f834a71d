import { date, index, pgTable, primaryKey, text, timestamp } from "drizzle-orm/pg-core";

import { ownedByUser } from "./accounts";
import { pmid, WITH_ZONE } from "./columns";
import { papers } from "./papers";
import { journals } from "./taxonomy";

export const hiddenPapers = pgTable(
  "hidden_papers",
  { ...ownedByUser, pmid: pmid().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.pmid] })],
);

export const favoriteJournals = pgTable(
  "favorite_journals",
  {
    ...ownedByUser,
    journalId: text()
      .notNull()
      .references(() => journals.id, { onDelete: "cascade" }),
    createdAt: timestamp(WITH_ZONE).notNull().defaultNow(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.journalId] })],
);

export const follows = pgTable(
  "follows",
  {
    ...ownedByUser,
    researcherOrcid: text().notNull(),
    researcherName: text().notNull(),
    createdAt: timestamp(WITH_ZONE).notNull().defaultNow(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.researcherOrcid] })],
);

/** Who wrote what, by ORCID iD and never by name. */
export const researcherPapers = pgTable(
  "researcher_papers",
  {
    orcid: text().notNull(),
    pmid: pmid()
      .notNull()
      .references(() => papers.pmid, { onDelete: "cascade" }),
    weekStart: date().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.pmid, table.orcid] }),
    index().on(table.orcid, table.weekStart, table.pmid),
  ],
);
