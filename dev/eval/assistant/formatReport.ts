import type { Source } from "@lamella/contract";

import type { RecordsByPmid } from "./corpusRecords";
import { isExpectedAnswer, isVerbatim, type Metric, type QuestionResult } from "./scoreAnswers";

export function formatMetric({ name, outcomes }: Metric): string {
  if (outcomes.length === 0) return `${name}: no cases`;
  const passCount = outcomes.filter(Boolean).length;
  const percentage = Math.floor((100 * passCount) / outcomes.length);
  return `${name}: ${passCount}/${outcomes.length} (${percentage}%)`;
}

function formatSource(source: Source, relevantPmids: string[], records: RecordsByPmid): string {
  const { number, pmid, paper, passages } = source;
  const label = relevantPmids.includes(pmid) ? "labelled" : "not labelled";
  const passageLines = passages.map((passage) =>
    isVerbatim(passage, records.get(pmid)) ? `   - ${passage}` : `   - NOT VERBATIM: ${passage}`,
  );
  return [`${number}. PMID ${pmid} (${label}): ${paper.title}`, ...passageLines].join("\n");
}

/** Formats the question, its verdict, the answer and its sources as a Markdown section. */
export function formatAnswer(result: QuestionResult, records: RecordsByPmid): string {
  const { question, answerable, relevantPmids, answer } = result;
  const verdict = isExpectedAnswer(result) ? "PASS" : "FAIL";
  return [
    `## ${question}`,
    `${verdict} (${answerable ? "answerable" : "unanswerable"})`,
    answer.text,
    ...answer.sources.map((source) => formatSource(source, relevantPmids, records)),
  ].join("\n\n");
}
