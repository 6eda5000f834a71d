import { createPhraseFinder } from "./phraseFinder";
import type { SubspecialtyDefinition } from "./taxonomy";

/** In order of precedence, for a phrase that one row lists twice. */
const TERM_LISTS = ["excludedTerms", "terms", "weakTerms"] as const;

export interface Mention {
  /** The subspecialty's position in the taxonomy. */
  row: number;
  list: (typeof TERM_LISTS)[number];
  start: number;
  end: number;
}

export type MentionFinder = (text: string) => Mention[];

/** Each subspecialty reads a stretch of words once, by its longest phrase there. */
export function createMentionFinder(subspecialties: SubspecialtyDefinition[]): MentionFinder {
  const findPhrases = createPhraseFinder(
    subspecialties.flatMap((subspecialty, row) =>
      TERM_LISTS.flatMap((list, rank) =>
        subspecialty[list].map((phrase) => ({ phrase, row, list, rank })),
      ),
    ),
  );

  return (text) => {
    const matches = findPhrases(text).sort(
      (a, b) => a.start - b.start || b.end - a.end || a.entry.rank - b.entry.rank,
    );
    const readUpTo = subspecialties.map(() => 0);
    const mentions: Mention[] = [];
    for (const { entry, start, end } of matches) {
      if (start < (readUpTo[entry.row] ?? 0)) continue;
      readUpTo[entry.row] = end;
      mentions.push({ row: entry.row, list: entry.list, start, end });
    }
    return mentions;
  };
}
