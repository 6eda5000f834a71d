import { createLexicon } from "./lexicon";

export interface PhraseMatch<Entry> {
  entry: Entry;
  /** Word positions; the end is exclusive. */
  start: number;
  end: number;
}

/** Every occurrence of every phrase, overlapping ones included, in the order of their starts. */
export type PhraseFinder<Entry> = (text: string) => PhraseMatch<Entry>[];

interface PhraseNode<Entry> {
  entries: Entry[];
  children: Map<number, PhraseNode<Entry>>;
}

export function createPhraseFinder<Entry extends { phrase: string }>(
  entries: Entry[],
): PhraseFinder<Entry> {
  const lexicon = createLexicon(entries.map((entry) => entry.phrase));
  const newNode = (): PhraseNode<Entry> => ({ entries: [], children: new Map() });
  const root = newNode();
  entries.forEach((entry, index) => {
    let node = root;
    for (const wordId of lexicon.phrases[index] ?? []) {
      const child = node.children.get(wordId) ?? newNode();
      node.children.set(wordId, child);
      node = child;
    }
    node.entries.push(entry);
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
  words: (readonly number[])[],
  start: number,
  position: number,
  matches: PhraseMatch<Entry>[],
): void {
  const end = position + 1;
  for (const wordId of words[position] ?? []) {
    const child = node.children.get(wordId);
    if (!child) continue;
    for (const entry of child.entries) matches.push({ entry, start, end });
    if (end < words.length && child.children.size > 0) collect(child, words, start, end, matches);
  }
}
