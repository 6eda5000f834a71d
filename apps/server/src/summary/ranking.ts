import type { Stem } from "../text/stems";
import type { Glossary } from "./glossary";

export interface Candidate {
  /** As the abstract prints it. */
  source: string;
  /** As the summary would print it, once the candidate has passed every check. */
  text: string;
  stems: Stem[];
  score: number;
}

/** Gives the points that a candidate loses. */
export type Check = (candidate: Candidate, glossary: Glossary) => number;

/** The candidate in a given place, where 0 is the best, if it scores `weakest` or more. */
export type Ranking = (place: number, weakest: number) => Candidate | undefined;

/**
 * Orders candidates by their score less what the checks take. Checks are slow and only ever
 * lower a score, so each runs only on the candidate that would otherwise come next.
 */
export function rankLazily(
  candidates: () => Candidate[],
  checks: Check[],
  glossary: Glossary,
): Ranking {
  let waiting: { candidate: Candidate; passed: number }[] | undefined;
  const ranked: Candidate[] = [];
  return (place, weakest) => {
    waiting ??= candidates().map((candidate) => ({ candidate, passed: 0 }));
    while (ranked.length <= place && waiting.length > 0) {
      const next = waiting.reduce((a, b) => (b.candidate.score > a.candidate.score ? b : a));
      if (next.candidate.score < weakest) break;
      let lost = 0;
      while (lost === 0 && next.passed < checks.length)
        lost = checks[next.passed++]?.(next.candidate, glossary) ?? 0;
      next.candidate.score -= lost;
      if (lost === 0) {
        ranked.push(next.candidate);
        waiting.splice(waiting.indexOf(next), 1);
      }
    }
    const candidate = ranked.at(place);
    return candidate && candidate.score >= weakest ? candidate : undefined;
  };
}
