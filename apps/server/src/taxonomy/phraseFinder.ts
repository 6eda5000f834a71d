import { createLexicon, type WordIds } from "./lexicon";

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

  return (text) => {
    const words = lexicon.read(text);
    const matches: PhraseMatch<Entry>[] = [];
    for (let start = 0; start < words.length; start++) {
      if (words[start]?.length) collect(root, words, start, start, matches);
    }
    return matches;
  };
}

function collect<Entry>(
  node: PhraseNode<Entry>,
  words: WordIds[],
  start: number,
  position: number,
  matches: PhraseMatch<Entry>[],
): void {
  const end = position + 1;
  for (const wordId of words[position] ?? []) {
    const child = node.children.get(wordId);
    if (!child) continue;
    if (end < words.length && child.children.size > 0) collect(child, words, start, end, matches);
    for (const { entry, rank } of child.endingHere)
      insertInOrder(matches, { entry, rank, start, end });
  }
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
