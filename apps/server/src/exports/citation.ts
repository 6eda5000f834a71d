import type { PaperDetail } from "@lamella/contract";

/** One saved paper, with every field that an export format writes. */
export interface Citation extends Pick<
  PaperDetail,
  | "pmid"
  | "doi"
  | "pmcId"
  | "title"
  | "authors"
  | "volume"
  | "issue"
  | "pages"
  | "retracted"
  | "expressionOfConcern"
  | "preprint"
> {
  /** For a book chapter, the book's title. */
  journalName: string;
  journalAbbreviation: string;
  isBook: boolean;
  year: number;
  note: string | null;
}

export function buildPubmedUrl({ pmid }: Citation): string {
  return `https://pubmed.ncbi.nlm.nih.gov/${pmid}/`;
}

/** "Retracted; Preprint", or an empty string for a paper with no flag. */
export function formatStatus(citation: Citation): string {
  return [
    citation.retracted && "Retracted",
    citation.expressionOfConcern && "Expression of concern",
    citation.preprint && "Preprint",
  ]
    .filter(Boolean)
    .join("; ");
}

/**
 * Splits a range into `[first, last]` and expands MEDLINE's abbreviation: "S123-9" ends at "S129".
 * Any other pagination, such as "e101" or "12-9; discussion 20", is returned as one element.
 */
export function splitPageRange(pages: string | null): string[] {
  if (pages === null) return [];
  const [, first, last] = /^([a-z]*\d+)-([a-z]*\d+)$/i.exec(pages) ?? [];
  if (!first || !last) return [pages];
  if (/^\D/.test(last)) return [first, last];
  return [first, first.replace(/\d+$/, (digits) => digits.slice(0, -last.length) + last)];
}
