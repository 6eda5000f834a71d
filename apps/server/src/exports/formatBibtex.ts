import type { Author } from "@lamella/contract";

import { buildPubmedUrl, formatStatus, splitPageRange, type Citation } from "./citation";
import { escapeLatex } from "./escapeLatex";

const KEY_NAME_MAX_LENGTH = 24;

/** "Muller2024_38000001". The PMID makes the key unique, and the same in every export. */
function buildKey({ authors: [author], year, pmid }: Citation): string {
  const name = (author?.lastName ?? author?.name ?? "").normalize("NFKD").replace(/[^a-z]/gi, "");
  return `${name.slice(0, KEY_NAME_MAX_LENGTH) || "PubMed"}${year}_${pmid}`;
}

/** Braces stop BibTeX from splitting a name at a comma or at the word "and". */
function formatNamePart(part: string): string {
  return /,|\band\b/i.test(part) ? `{${escapeLatex(part)}}` : escapeLatex(part);
}

function formatAuthor({ name, lastName, foreName, initials, suffix }: Author): string {
  const givenName = foreName ?? initials;
  if (lastName === null || givenName === null) return `{${escapeLatex(name)}}`;
  // Without braces, the "de" of a hyphenated last name is parsed as a particle.
  const familyName = lastName.includes("-")
    ? `{${escapeLatex(lastName)}}`
    : formatNamePart(lastName);
  return [familyName, suffix && formatNamePart(suffix), formatNamePart(givenName)]
    .filter(Boolean)
    .join(", ");
}

function formatEntry(citation: Citation): string {
  const fields = {
    author: citation.authors.map(formatAuthor).join(" and "),
    // The inner braces stop bibliography styles from lowercasing acronyms.
    title: `{${escapeLatex(citation.title)}}`,
    [citation.isBook ? "booktitle" : "journal"]: escapeLatex(citation.journalName),
    year: citation.year,
    volume: escapeLatex(citation.volume ?? ""),
    number: escapeLatex(citation.issue ?? ""),
    pages: splitPageRange(citation.pages).map(escapeLatex).join("--"),
    // `doi` is a verbatim field, where LaTeX escapes would become part of the value.
    doi: citation.doi?.replace(/[{}\\]/g, encodeURIComponent),
    pmid: citation.pmid,
    pmcid: citation.pmcId,
    url: buildPubmedUrl(citation),
    // Standard styles print `note` and omit `annote`, which keeps the user's note out of a manuscript.
    note: formatStatus(citation),
    annote: escapeLatex(citation.note ?? ""),
  };
  const lines = Object.entries(fields)
    .filter(([, value]) => value)
    .map(([name, value]) => `  ${name} = {${value}}`);
  const type = citation.isBook ? "incollection" : "article";
  return `@${type}{${buildKey(citation)},\n${lines.join(",\n")}\n}\n`;
}

export function formatBibtex(citations: Citation[]): string {
  return citations.map(formatEntry).join("\n");
}
