import Papa from "papaparse";

import { buildPubmedUrl, formatStatus, splitPageRange, type Citation } from "./citation";

/** Without it, Excel decodes the file with the system's legacy code page. */
const BYTE_ORDER_MARK = "\ufeff";

/** Papa's default pattern misses multiline values, leading whitespace and full-width signs. */
const FORMULA_PATTERN = /^(?:[\t\r]|\s*[=+\-@＝＋－＠])/;

/** Excel converts "3-4" to a date, but keeps "3–4" as text. */
function replaceRangeHyphen(value: string | null): string | undefined {
  return value?.replace(/^(\d+)-(\d+)$/, "$1–$2");
}

/** Excel rounds a long article number and drops a leading zero, so a prefix makes those text. */
function formatPages({ pages }: Citation): string {
  const text = splitPageRange(pages).join("–");
  return /^(0\d+|\d{12,})$/.test(text) ? `Article ${text}` : text;
}

const COLUMNS: Record<string, (citation: Citation) => string | number | null | undefined> = {
  Title: ({ title }) => title,
  Authors: ({ authors }) => authors.map(({ name }) => name).join("; "),
  Journal: ({ journalName }) => journalName,
  Year: ({ year }) => year,
  Volume: ({ volume }) => replaceRangeHyphen(volume),
  Issue: ({ issue }) => replaceRangeHyphen(issue),
  Pages: formatPages,
  DOI: ({ doi }) => doi,
  PMID: ({ pmid }) => pmid,
  PMCID: ({ pmcId }) => pmcId,
  URL: buildPubmedUrl,
  Status: formatStatus,
  Note: ({ note }) => note,
};

export function formatCsv(citations: Citation[]): string {
  const cellReaders = Object.values(COLUMNS);
  const data = citations.map((citation) => cellReaders.map((readCell) => readCell(citation)));
  const table = { fields: Object.keys(COLUMNS), data };
  return BYTE_ORDER_MARK + Papa.unparse(table, { escapeFormulae: FORMULA_PATTERN });
}
