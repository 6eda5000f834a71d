import { tidyLine, type Author } from "@lamella/contract";

import { buildPubmedUrl, formatStatus, splitPageRange, type Citation } from "./citation";

type RisField = [tag: string, value: string | null | undefined];

/** A trailing comma marks a group, which EndNote would otherwise invert as a personal name. */
function formatAuthor({ name, lastName, foreName, initials, suffix }: Author): string {
  if (lastName === null) return `${name},`;
  return [lastName, foreName ?? initials, suffix].filter(Boolean).join(", ");
}

function listFields(citation: Citation): RisField[] {
  const [firstPage, lastPage] = splitPageRange(citation.pages);
  const noteLines = citation.note?.split("\n") ?? [];
  return [
    ["TY", citation.isBook ? "CHAP" : "JOUR"],
    ...citation.authors.map((author): RisField => ["AU", formatAuthor(author)]),
    ["TI", citation.title],
    ["T2", citation.journalName],
    ["J2", citation.isBook ? null : citation.journalAbbreviation],
    ["PY", String(citation.year)],
    ["VL", citation.volume],
    ["IS", citation.issue],
    ["SP", firstPage],
    ["EP", lastPage],
    ["DO", citation.doi],
    ["AN", citation.pmid],
    ["DB", "PubMed"],
    ["C2", citation.pmcId],
    ["UR", buildPubmedUrl(citation)],
    ["N1", formatStatus(citation)],
    ...noteLines.map((line): RisField => ["N1", line]),
  ];
}

function formatRecord(citation: Citation): string {
  const lines = listFields(citation).flatMap(([tag, value]) => {
    // RIS has no escaping, so a line break inside a value could start a new tag.
    const text = tidyLine(value ?? "");
    return text ? [`${tag}  - ${text}`] : [];
  });
  return [...lines, "ER  - ", ""].join("\r\n");
}

export function formatRis(citations: Citation[]): string {
  return citations.map(formatRecord).join("\r\n");
}
