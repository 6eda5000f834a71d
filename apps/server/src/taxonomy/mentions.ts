import { createPhraseFinder, type PhraseFinder } from "./phraseFinder";
import type { SubspecialtyDefinition } from "./taxonomy";

export interface Term {
  phrase: string;
  /** The subspecialty's position in the taxonomy. */
  row: number;
  list: (typeof TERM_LISTS)[number];
}

/** In order of precedence, for words that one row lists twice. */
const TERM_LISTS = ["excludedTerms", "terms", "weakTerms"] as const;

/** Each subspecialty reads a stretch of words once, by its longest phrase there. */
export function createMentionFinder(subspecialties: SubspecialtyDefinition[]): PhraseFinder<Term> {
  const findPhrases = createPhraseFinder(
    TERM_LISTS.flatMap((list) =>
      subspecialties.flatMap((subspecialty, row) =>
        subspecialty[list].map((phrase) => ({ phrase, row, list })),
      ),
    ),
  );

  const readUpTo = new Int32Array(subspecialties.length);
  return (text) => {
    readUpTo.fill(0);
    return findPhrases(text).filter(({ entry, start, end }) => {
      if (start < (readUpTo[entry.row] ?? 0)) return false;
      readUpTo[entry.row] = end;
      return true;
    });
  };
}
