import type { PaperDetail } from "@lamella/contract";

export interface Question {
  text: string;
  /** The thread's earlier questions, oldest first. */
  previousQuestions: string[];
  /** The PMIDs that the thread's last answer cited, in citation order. */
  previousCitations: string[];
  /** The passages that the thread's last answer quoted. */
  previousPassages?: string[];
  contextPmid: string | null;
  /** The user whose PubMed rate limit the search counts against. Omitted by command-line callers. */
  userId?: string;
}

export interface Evidence {
  paper: PaperDetail;
  /** The sentences that answer the question, word for word from the abstract. */
  passages: string[];
  /** The passages come from the paper's introduction, and are not its findings. */
  isBackground?: boolean;
}

/** Why a question has no answer, where the cause is not a lack of relevant papers. */
export type DeclineReason = "no-subject" | "paper-retracted" | "no-abstract" | "not-in-abstract";

export interface Retrieval {
  /** Strongest first. */
  evidence: Evidence[];
  /** At least two papers are relevant. */
  isSufficient: boolean;
  /** The terms of the question that `evidence` does not cover. */
  omittedTerms?: string[];
  /** The question is about one paper, and `evidence` holds only that paper. */
  isSinglePaper?: boolean;
  declineReason?: DeclineReason;
}

/** One piece of an answer. Only a part with a `citation` may make a medical claim. */
export interface AnswerPart {
  /** Holds no `[n]` marker. The stream numbers the citation and appends it. */
  text: string;
  startsParagraph: boolean;
  citation?: { paper: PaperDetail; passages: string[] };
}
