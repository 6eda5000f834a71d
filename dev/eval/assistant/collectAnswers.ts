import type { PubmedRecord } from "@lamella/server/pubmed/record";

import type { PaperSource } from "../../run/paperSource";
import { type Backend, startBackend } from "../../run/startBackend";
import { createThrowawayDatabase } from "../../run/throwawayDatabase";
import { askQuestion, signInAsPremium } from "./assistantClient";
import { storeCorpusRecords } from "./corpusRecords";
import type { LabelledQuestion } from "./questions";
import type { QuestionResult } from "./scoreAnswers";

/** The stand-in does not rank as PubMed does, so it must not contribute to the scores. */
const EMPTY_SOURCE: PaperSource = { articles: () => [], journals: [] };

async function askQuestions(
  backend: Backend,
  questions: LabelledQuestion[],
): Promise<QuestionResult[]> {
  const session = await signInAsPremium(backend);
  const results: QuestionResult[] = [];
  for (const labelledQuestion of questions) {
    const answer = await askQuestion(session, labelledQuestion.question);
    results.push({ ...labelledQuestion, answer });
  }
  return results;
}

/** Asks `questions` over HTTP, of a real server whose throwaway database holds `records`. */
export async function collectAnswers(
  records: PubmedRecord[],
  questions: LabelledQuestion[],
): Promise<QuestionResult[]> {
  const database = await createThrowawayDatabase();
  let backend: Backend | undefined;
  try {
    backend = await startBackend({ databaseUrl: database.url, source: EMPTY_SOURCE });
    await storeCorpusRecords(backend.services, records);
    return await askQuestions(backend, questions);
  } finally {
    await backend?.stop();
    await database.drop();
  }
}
