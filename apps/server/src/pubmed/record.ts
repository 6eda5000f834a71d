import type { AbstractSection, Author, DatePrecision, IsoDate } from "@lamella/contract";

export interface RecordSection extends AbstractSection {
  /** NLM's reading of the label: BACKGROUND, OBJECTIVE, METHODS, RESULTS or CONCLUSIONS. */
  category: string | null;
}

export interface RecordJournal {
  nlmId: string | null;
  /** For a book chapter, the book's title. */
  title: string;
  abbreviation: string;
  issns: string[];
}

export interface PublicationType {
  ui: string | null;
  name: string;
}

export interface MeshHeading {
  ui: string | null;
  name: string;
  major: boolean;
  qualifiers: string[];
}

/** A `CommentsCorrections` entry, such as RetractionIn or CommentOn. */
export interface RecordLink {
  type: string;
  pmid: string | null;
}

/** One PubMed record as the parser hands it on. */
export interface PubmedRecord {
  pmid: string;
  doi: string | null;
  pmcId: string | null;
  title: string;
  sections: RecordSection[];
  copyright: string | null;
  authors: Author[];
  journal: RecordJournal;
  isBook: boolean;
  volume: string | null;
  issue: string | null;
  pages: string | null;
  /** First publication: the online date where it comes before the issue's. Unknown parts are 1. */
  pubDate: IsoDate | null;
  pubDatePrecision: DatePrecision;
  issueYear: number | null;
  /** PubMed's create date (`crdt`), which decides the paper's week. */
  createdOn: IsoDate | null;
  /** When MeSH was added (`mhda`). */
  indexedOn: IsoDate | null;
  revisedOn: IsoDate | null;
  /** `MedlineCitation/@Status`, such as Publisher or MEDLINE. */
  status: string | null;
  publicationTypes: PublicationType[];
  meshHeadings: MeshHeading[];
  keywords: string[];
  links: RecordLink[];
}
