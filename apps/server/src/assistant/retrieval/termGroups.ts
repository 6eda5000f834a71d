import { filterByRole, type Phrase } from "./question/phrase";
import type { Concept } from "./vocabulary/concepts";
import { splitWords } from "./vocabulary/tokenize";

/** Includes both "non-operative" and "nonoperative". Omits "total hip" if "hip" is listed. */
function listTerms(concepts: Concept[]): string[] {
  const spellings = concepts
    .flatMap((concept) => concept.terms)
    .flatMap((term) => [term.toLowerCase().replaceAll("-", " "), splitWords(term).join(" ")]);
  const terms = [...new Set(spellings)];
  return terms.filter(
    (term) => !terms.some((other) => other !== term && ` ${term} `.includes(` ${other} `)),
  );
}

/** A search must match one term of every group. The outcomes are alternatives, so they share one. */
export function listTermGroups(phrases: Phrase[]): string[][] {
  const subjects = new Set(
    filterByRole(phrases, "focus", "setting").flatMap(({ concepts }) => concepts),
  );
  const outcomes = filterByRole(phrases, "outcome").flatMap(({ concepts }) => concepts.slice(-1));
  const groups = [...[...subjects].map((concept) => listTerms([concept])), listTerms(outcomes)];
  return groups.filter((terms) => terms.length > 0);
}
