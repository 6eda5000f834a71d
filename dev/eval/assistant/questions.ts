import heldOutQuestions from "./heldOutQuestions.json";
import tuningQuestions from "./questions.json";

export interface LabelledQuestion {
  question: string;
  /** Whether two or more papers in the corpus report on the question. */
  answerable: boolean;
  /** Model-labelled from the abstracts, independently of the retrieval code. */
  relevantPmids: string[];
}

export const TUNING_QUESTIONS: LabelledQuestion[] = tuningQuestions;

/** For measurement only: tuning retrieval on these questions invalidates their scores. */
export const HELD_OUT_QUESTIONS: LabelledQuestion[] = heldOutQuestions;
