import { ALPHABET_SIZE, GAP, STOP, symbolAt } from "./alphabet";

/** The ids of the whole and truncated words that one word of a text matches. */
export type WordIds = readonly number[];

export interface Lexicon {
  /** Each phrase as the ids of its words. */
  phrases: number[][];
  read: (text: string) => WordIds[];
}

interface Word {
  symbols: number[];
  truncated: boolean;
}

const ROOT = 0;
const NO_IDS: WordIds = [];

/** A letter trie over the phrases' words, which reads a text in one pass and copies none of it. */
export function createLexicon(phraseTexts: string[]): Lexicon {
  const edges = new Map<number, number>();
  const parents = [ROOT];

  function addWord({ symbols, truncated }: Word): number {
    let node = ROOT;
    for (const symbol of symbols) {
      const edge = node * ALPHABET_SIZE + symbol;
      node = edges.get(edge) ?? parents.push(node) - 1;
      edges.set(edge, node);
    }
    return wordId(node, truncated);
  }

  const phrases = phraseTexts.map((text) => splitWords(text).map(addWord));
  const usedIds = new Set(phrases.flat());
  const next = new Int32Array(parents.length * ALPHABET_SIZE);
  for (const [edge, node] of edges) next[edge] = node;

  // What a word matches if it leaves the trie at a node, and if it ends there.
  const onLeaving: WordIds[] = [];
  const onEnding: WordIds[] = [];
  const plus = (ids: WordIds, id: number): WordIds => (usedIds.has(id) ? [...ids, id] : ids);
  parents.forEach((parent, node) => {
    const stems = plus(onLeaving[parent] ?? NO_IDS, wordId(node, true));
    onLeaving.push(stems);
    onEnding.push(plus(stems, wordId(node, false)));
  });

  function read(text: string): WordIds[] {
    const words: WordIds[] = [];
    let node = ROOT;
    let hasLeft = false;
    for (let index = 0; index <= text.length; index++) {
      const symbol = index < text.length ? symbolAt(text, index) : GAP;
      if (symbol > STOP) {
        if (hasLeft) continue;
        const child = next[node * ALPHABET_SIZE + symbol];
        if (child) node = child;
        else hasLeft = true;
        continue;
      }
      if (hasLeft || node !== ROOT) words.push((hasLeft ? onLeaving : onEnding)[node] ?? NO_IDS);
      if (symbol === STOP) words.push(onEnding[next[STOP] ?? ROOT] ?? NO_IDS);
      node = ROOT;
      hasLeft = false;
    }
    return words;
  }

  return { phrases, read };
}

function wordId(node: number, truncated: boolean): number {
  return node * 2 + Number(truncated);
}

function splitWords(phrase: string): Word[] {
  const words: Word[] = [];
  let open: Word | null = null;
  for (let index = 0; index < phrase.length; index++) {
    const symbol = symbolAt(phrase, index);
    if (symbol > STOP) {
      if (!open) words.push((open = { symbols: [], truncated: false }));
      open.symbols.push(symbol);
      continue;
    }
    if (open) open.truncated = phrase[index] === "*";
    if (symbol === STOP) words.push({ symbols: [STOP], truncated: false });
    open = null;
  }
  // Stray punctuation around a typed term is no part of it.
  const isSpelled = (word: Word): boolean => word.symbols[0] !== STOP;
  return words.slice(words.findIndex(isSpelled), words.findLastIndex(isSpelled) + 1);
}
