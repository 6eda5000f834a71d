import type { Stem } from "../text/stems";

export interface Candidate {
  /** As the abstract prints it. */
  source: string;
  /** Without the opening words that tie it to its neighbor. */
  text: string;
  stems: Stem[];
  score: number;
}

/** The candidate in a given place, where 0 is the best. */
export type Ranking = (place: number) => Candidate | undefined;

/**
 * Orders candidates by their score less their faults. Faults are slow to find and only ever
 * lower a score, so a candidate is examined only when it would otherwise come next.
 */
export function rankLazily(
  candidates: Candidate[],
  weakest: number,
  faultsOf: (candidate: Candidate) => number,
): Ranking {
  const waiting = candidates.map((candidate) => ({ candidate, isExamined: false }));
  const ranked: Candidate[] = [];
  return (place) => {
    while (ranked.length <= place && waiting.length > 0) {
      const next = waiting.reduce((a, b) => (b.candidate.score > a.candidate.score ? b : a));
      if (next.candidate.score < weakest) break;
      if (next.isExamined) {
        ranked.push(next.candidate);
        waiting.splice(waiting.indexOf(next), 1);
      } else {
        next.candidate.score -= faultsOf(next.candidate);
        next.isExamined = true;
      }
    }
    return ranked[place];
  };
}
