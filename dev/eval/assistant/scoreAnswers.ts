import type { AssistantMessage } from "@lamella/contract";
import type { PubmedRecord } from "@lamella/server/pubmed/record";

import type { RecordsByPmid } from "./corpusRecords";
import type { LabelledQuestion } from "./questions";

const MIN_CITED_PAPERS = 2;

export interface QuestionResult extends LabelledQuestion {
  answer: AssistantMessage;
}

export interface Metric {
  name: string;
  /** One pass or failure for each question, citation or passage. */
  outcomes: boolean[];
}

/** An answerable question must be answered with a labelled paper, and any other declined. */
export function isExpectedAnswer({ answerable, relevantPmids, answer }: QuestionResult): boolean {
  const isDeclined = new Set(answer.citations).size < MIN_CITED_PAPERS;
  if (!answerable) return isDeclined;
  return !isDeclined && answer.citations.some((pmid) => relevantPmids.includes(pmid));
}

/** Compares with the corpus record, not with the copy of the paper in the response. */
export function isVerbatim(passage: string, record: PubmedRecord | undefined): boolean {
  const sections = record?.sections ?? [];
  return passage.trim() !== "" && sections.some(({ text }) => text.includes(passage));
}

export function scoreAnswers(results: QuestionResult[], records: RecordsByPmid): Metric[] {
  const answerableResults = results.filter(({ answerable }) => answerable);
  const unanswerableResults = results.filter(({ answerable }) => !answerable);
  const sources = results.flatMap(({ answer }) => answer.sources);
  return [
    {
      name: "Answerable questions with two or more citations, at least one labelled",
      outcomes: answerableResults.map(isExpectedAnswer),
    },
    {
      name: "Citations for answerable questions that are labelled",
      outcomes: answerableResults.flatMap(({ answer, relevantPmids }) =>
        answer.citations.map((pmid) => relevantPmids.includes(pmid)),
      ),
    },
    {
      name: "Unanswerable questions declined",
      outcomes: unanswerableResults.map(isExpectedAnswer),
    },
    {
      name: "Citations with a passage",
      outcomes: sources.map(({ passages }) => passages.length > 0),
    },
    {
      name: "Passages that are word for word in the cited paper",
      outcomes: sources.flatMap(({ pmid, passages }) =>
        passages.map((passage) => isVerbatim(passage, records.get(pmid))),
      ),
    },
  ];
}
