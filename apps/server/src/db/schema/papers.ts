import {
  DATE_PRECISIONS,
  DESIGNS,
  EVIDENCE_SOURCES,
  STUDY_TYPES,
  type Author,
  type EvidenceLevel,
} from "@lamella/contract";
import { sql } from "drizzle-orm";
import { boolean, date, index, integer, jsonb, pgTable, smallint, text } from "drizzle-orm/pg-core";

import type { MeshHeading, PublicationType, RecordLink, RecordSection } from "../../pubmed/record";
import { pmid, tsvector } from "./columns";
import { journals } from "./taxonomy";

const assessmentColumns = {
  orthopedic: boolean().notNull(),
  isNotice: boolean().notNull(),
  retracted: boolean().notNull(),
  preprint: boolean().notNull(),
  expressionOfConcern: boolean().notNull(),
  evidenceLevel: smallint().$type<EvidenceLevel>(),
  design: text({ enum: DESIGNS }),
  subspecialtyIds: text().array().notNull(),
  studyType: text({ enum: STUDY_TYPES }),
  designSource: text({ enum: EVIDENCE_SOURCES }),
  designBasis: text().array().notNull(),
  levelSource: text({ enum: EVIDENCE_SOURCES }),
  levelBasis: text().array().notNull(),
  sampleSize: integer(),
  summary: text().notNull(),
};

/** The whole record is kept, so that papers can be classified again without PubMed. */
const recordColumns = {
  title: text().notNull(),
  doi: text(),
  pmcId: text(),
  isBook: boolean().notNull(),
  volume: text(),
  issue: text(),
  pages: text(),
  pubDatePrecision: text({ enum: DATE_PRECISIONS }).notNull(),
  issueYear: smallint(),
  createdOn: date().notNull(),
  indexedOn: date(),
  revisedOn: date(),
  status: text(),
  copyright: text(),
  keywords: text().array().notNull(),
  publicationTypes: jsonb().$type<PublicationType[]>().notNull(),
  links: jsonb().$type<RecordLink[]>().notNull(),
  meshHeadings: jsonb().$type<MeshHeading[]>().notNull(),
  authors: jsonb().$type<Author[]>().notNull(),
  sections: jsonb().$type<RecordSection[]>().notNull(),
};

export const papers = pgTable(
  "papers",
  {
    pmid: pmid().primaryKey(),
    weekStart: date().notNull(),
    pubDate: date().notNull(),
    journalId: text()
      .notNull()
      .references(() => journals.id),
    /** PubMed has deleted the record. The row stays for the libraries that hold it. */
    removed: boolean().notNull().default(false),
    /** PubMed also creates records for a journal's back issues, which are no news. */
    inFeeds: boolean().generatedAlwaysAs(
      sql`not (is_notice or retracted or removed) and pub_date >= week_start - interval '2 years'`,
    ),
    ...assessmentColumns,
    ...recordColumns,
  },
  (table) => [
    index().on(table.weekStart),
    index("papers_doi_index").on(sql`lower(doi)`),
    index("papers_pmc_id_index").on(sql`lower(pmc_id)`),
    // Lets a count of matches exclude these few papers without reading the rows of the others.
    index("papers_not_in_feeds_index")
      .on(table.pmid)
      .where(sql`not in_feeds`),
    // Holds every column that ranking reads, so a week is ranked without touching the wide rows.
    index("papers_ranking_index")
      .on(
        table.weekStart,
        table.pmid,
        table.createdOn,
        table.pubDate,
        table.evidenceLevel,
        table.design,
        table.journalId,
        table.subspecialtyIds,
      )
      .where(sql`orthopedic and in_feeds`),
  ],
);

/** The full-text index. The SQL function `paper_words` makes an entry; `embeddingId` names it. */
export const paperIndex = pgTable(
  "paper_index",
  {
    pmid: pmid()
      .primaryKey()
      .references(() => papers.pmid, { onDelete: "cascade" }),
    words: tsvector().notNull(),
  },
  (table) => [index().using("gin", table.words)],
);
