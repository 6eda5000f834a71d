import { ALPHABET_SIZE, GAP, STOP, SYMBOLS } from "./alphabet";

/** A word's id is the trie node where it ends, and whether it goes on from there. */
export interface Lexicon {
  /** Each phrase as the ids of its words. */
  phrases: number[][];
  /** By the id of a text's word, the whole and truncated words of phrases that it matches. */
  matchedBy: (readonly number[])[];
  /** The ids of a text's words, valid until the next call. */
  read: (text: string) => Int32Array;
}

interface Word {
  symbols: number[];
  truncated: boolean;
}

const ROOT = 0;

/** A letter trie over the phrases' words, which reads a text in one pass. */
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

  const matchedBy: (readonly number[])[] = [];
  const plus = (ids: readonly number[], id: number): readonly number[] =>
    usedIds.has(id) ? [...ids, id] : ids;
  parents.forEach((parent, node) => {
    const stems = plus(matchedBy[wordId(parent, true)] ?? [], wordId(node, true));
    matchedBy[wordId(node, false)] = plus(stems, wordId(node, false));
    matchedBy[wordId(node, true)] = stems;
  });

  let words = new Int32Array(0);
  let codes = new Uint16Array(0);
  let codeBytes = Buffer.from(codes.buffer);
  function read(text: string): Int32Array {
    const length = text.length + 1;
    if (words.length < length) {
      words = new Int32Array(2 * length);
      codes = new Uint16Array(2 * length);
      codeBytes = Buffer.from(codes.buffer);
    }
    // One native copy is cheaper than charCodeAt on a slice of the XML. A gap ends the last word.
    codeBytes.write(text, "utf16le");
    codes[text.length] = 0;
    return words.subarray(0, readInto(words, codes, length, next));
  }

  return { phrases, matchedBy, read };
}

function readInto(words: Int32Array, codes: Uint16Array, length: number, next: Int32Array): number {
  // This loop is most of the tagger's time, and an imported name costs a look-up at each use.
  const [symbols, alphabetSize, stop] = [SYMBOLS, ALPHABET_SIZE, STOP];
  let count = 0;
  let node = ROOT;
  let goesOn = false;
  for (let index = 0; index < length; index++) {
    const symbol = symbols[codes[index] ?? 0] ?? GAP;
    if (symbol > stop) {
      if (goesOn) continue;
      const child = next[node * alphabetSize + symbol];
      if (child) node = child;
      else goesOn = true;
      continue;
    }
    if (goesOn || node !== ROOT) words[count++] = wordId(node, goesOn);
    if (symbol === stop) words[count++] = wordId(next[stop] ?? ROOT, false);
    node = ROOT;
    goesOn = false;
  }
  return count;
}

function wordId(node: number, goesOn: boolean): number {
  return node * 2 + (goesOn ? 1 : 0);
}

function splitWords(phrase: string): Word[] {
  const words: Word[] = [];
  let open: Word | null = null;
  for (let index = 0; index < phrase.length; index++) {
    const symbol = SYMBOLS[phrase.charCodeAt(index)] ?? GAP;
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
