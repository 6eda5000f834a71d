import questions from "./questions.json";

export interface LabelledQuestion {
  question: string;
  /** Whether two or more papers in the corpus report on the question. */
  answerable: boolean;
  /** Model-labelled from the abstracts, independently of the retrieval code. */
  relevantPmids: string[];
}

export const LABELLED_QUESTIONS: LabelledQuestion[] = questions;
