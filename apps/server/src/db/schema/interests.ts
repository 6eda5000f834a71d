import { RESEARCHER_SYNC_STATUSES } from "@lamella/contract";
import { sql } from "drizzle-orm";
import { boolean, date, index, pgTable, primaryKey, text, timestamp } from "drizzle-orm/pg-core";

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
  (table) => [
    primaryKey({ columns: [table.userId, table.researcherOrcid] }),
    index().on(table.researcherOrcid),
  ],
);

/** The sync state of each followed or recently viewed researcher, shared by all users. */
export const researchers = pgTable(
  "researchers",
  {
    orcid: text().primaryKey(),
    name: text(),
    institutions: text().array().notNull().default([]),
    syncStatus: text({ enum: RESEARCHER_SYNC_STATUSES }).notNull(),
    dueAt: timestamp(WITH_ZONE).notNull(),
  },
  (table) => [index().on(table.dueAt)],
);

const paperReference = {
  pmid: pmid()
    .notNull()
    .references(() => papers.pmid, { onDelete: "cascade" }),
  weekStart: date().notNull(),
};

/** Who wrote what, by ORCID iD and never by name. */
export const researcherPapers = pgTable(
  "researcher_papers",
  {
    orcid: text().notNull(),
    ...paperReference,
    /** The researcher's ORCID record lists the paper, so the link outlasts PubMed's revisions. */
    listedInOrcid: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.pmid, table.orcid] }),
    index().on(table.orcid, table.weekStart, table.pmid),
  ],
);

/** Indexes papers by author name, for authors without an iD. Feeds never read it. */
export const authorPapers = pgTable(
  "author_papers",
  {
    nameKey: text().notNull(),
    baseNameKey: text()
      .notNull()
      .generatedAlwaysAs(sql`strip_middle_initials(name_key)`),
    ...paperReference,
  },
  (table) => [
    primaryKey({ columns: [table.pmid, table.nameKey] }),
    // With `nameKey`, a page of a common name is read in order from the index alone.
    index("author_papers_name_index").on(
      table.baseNameKey,
      table.weekStart,
      table.pmid,
      table.nameKey,
    ),
  ],
);
