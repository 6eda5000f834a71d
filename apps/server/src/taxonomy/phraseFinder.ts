import { createLexicon } from "./lexicon";

export interface PhraseMatch<Entry> extends Listed<Entry> {
  /** Word positions; the end is exclusive. */
  start: number;
  end: number;
}

/** Every occurrence, overlaps included: earliest first, then longest, then in the entries' order. */
export type PhraseFinder<Entry> = (text: string) => PhraseMatch<Entry>[];

interface Listed<Entry> {
  entry: Entry;
  rank: number;
}

interface PhraseNode<Entry> {
  endingHere: Listed<Entry>[];
  children: Map<number, PhraseNode<Entry>>;
}

export function createPhraseFinder<Entry extends { phrase: string }>(
  entries: Entry[],
): PhraseFinder<Entry> {
  const lexicon = createLexicon(entries.map((entry) => entry.phrase));
  const newNode = (): PhraseNode<Entry> => ({ endingHere: [], children: new Map() });
  const root = newNode();
  entries.forEach((entry, rank) => {
    let node = root;
    for (const wordId of lexicon.phrases[rank] ?? []) {
      const child = node.children.get(wordId) ?? newNode();
      node.children.set(wordId, child);
      node = child;
    }
    node.endingHere.push({ entry, rank });
  });

  const opensPhrase = Uint8Array.from(lexicon.matchedBy, (ids) =>
    Number(ids.some((id) => root.children.has(id))),
  );

  function collect(
    matches: PhraseMatch<Entry>[],
    words: Int32Array,
    node: PhraseNode<Entry>,
    start: number,
    end: number,
  ): void {
    for (const wordId of lexicon.matchedBy[words[end - 1] ?? 0] ?? []) {
      const child = node.children.get(wordId);
      if (!child) continue;
      if (end < words.length && child.children.size > 0)
        collect(matches, words, child, start, end + 1);
      for (const { entry, rank } of child.endingHere) {
        insertInOrder(matches, { entry, rank, start, end });
      }
    }
  }

  return (text) => {
    const words = lexicon.read(text);
    const matches: PhraseMatch<Entry>[] = [];
    for (let start = 0; start < words.length; start++) {
      if (opensPhrase[words[start] ?? 0]) collect(matches, words, root, start, start + 1);
    }
    return matches;
  };
}

/** Matches arrive nearly in order, so this is far cheaper than sorting them afterwards. */
function insertInOrder<Entry>(matches: PhraseMatch<Entry>[], match: PhraseMatch<Entry>): void {
  let index = matches.length;
  for (; index > 0; index--) {
    const before = matches[index - 1];
    if (before?.start !== match.start) break;
    if ((before.end - match.end || match.rank - before.rank) > 0) break;
    matches[index] = before;
  }
  matches[index] = match;
}
