import { assessPaper } from "../papers/assessPaper";
import type { PubmedRecord } from "../pubmed/record";
import type { Tagger } from "../taxonomy/tagger";

/** The JSON line that `npm run classify` prints for a record, with null for what is unknown. */
export function classifyLine(record: PubmedRecord, tagger: Tagger): string {
  const assessment = assessPaper(record, tagger);
  const paragraphs = record.sections.map(({ label, text }) =>
    [label, text].filter(Boolean).join(": "),
  );
  const line = {
    pmid: record.pmid,
    title: record.title || null,
    abstract: paragraphs.join("\n") || null,
    doi: record.doi,
    pubDate: record.pubDate,
    authors: record.authors.map(({ name, orcid }) => ({ name, orcid })),
    orthopedic: assessment.orthopedic,
    subspecialtyIds: assessment.subspecialtyIds,
    design: assessment.design,
    evidenceLevel: assessment.evidenceLevel,
    sampleSize: assessment.sampleSize,
    summary: assessment.summary,
    retracted: assessment.retracted,
  };
  return `${JSON.stringify(line)}\n`;
}
