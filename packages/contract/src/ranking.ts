/** A paper's score is the sum of these weights, each times a term from 0 to 1. */
export const SCORE_WEIGHTS = {
  topic: 0.4,
  subspecialty: 0.2,
  evidence: 0.15,
  impact: 0.1,
  network: 0.1,
  journal: 0.05,
} as const;

export type ScoreTerm = keyof typeof SCORE_WEIGHTS;
export const SCORE_TERMS = Object.keys(SCORE_WEIGHTS) as ScoreTerm[];

/** The impact factor from which a journal earns the whole impact term. */
export const FULL_IMPACT_FACTOR = 10;
