const KEYS = 4096;
const DIGIT = 27;
const FULL_STOP = 46;
/** Positions are kept in 16 bits, which is several times the longest abstract. */
const LONGEST_TEXT = 0xfff0;
/** Blank bytes after the text, so that reading a word's opening needs no bounds check. */
const MARGIN = 8;

/** 1-26 for a letter, 27 for a digit, and 0 for anything else. */
const SYMBOLS = Uint8Array.from({ length: 256 }, (_, code) => {
  const value = parseInt(String.fromCharCode(code), 36);
  return value < 10 ? DIGIT : value - 9 || 0;
});

/** One plain byte for each character keeps positions true, and patterns quick to compile and run. */
const FOLDED = new Uint8Array(0x10000).fill("#".charCodeAt(0));
for (let code = 0; code < 128; code++) {
  FOLDED[code] = String.fromCharCode(code).toLowerCase().charCodeAt(0);
}
for (const space of "-\u00a0\u2009\u202f\u2010\u2011\u2012\u2013\u2014") {
  FOLDED[space.charCodeAt(0)] = " ".charCodeAt(0);
}
FOLDED["’".charCodeAt(0)] = "'".charCodeAt(0);
FOLDED.set(Buffer.from("12345"), "Ⅰ".charCodeAt(0));

export function symbolAt(bytes: Uint8Array, position: number): number {
  return SYMBOLS[bytes[position] ?? 0] ?? 0;
}

/** A hash of a word's first three symbols, without a branch. All numbers share one. */
export function wordKey(first: number, second: number, third: number): number {
  const letters = first * 784 + second * 28 + (third & (-second >> 31));
  return letters & ((first - DIGIT) >> 31) & (KEYS - 1);
}

/** The phrases of a cue that open with the same three letters. */
export interface Opening {
  key: number;
  /** A bit for each symbol that may come fourth or fifth, which spares most runs of the pattern. */
  fourthSymbols: number;
  fifthSymbols: number;
  pattern: RegExp;
}

interface Span {
  start: number;
  end: number;
}

interface WordIndex {
  /** Indexes a text in place of the last one, and returns it in lower case with no hyphens. */
  load(text: string): string;
  /** The first phrase of the loaded text that starts at or after `from` and before `to`. */
  search(openings: Opening[], from: number, to: number): Span | undefined;
}

/** A closure, since V8 compiles its constants into the loops, and a bundled module's it does not. */
function createWordIndex(): WordIndex {
  const folding = FOLDED;
  const symbols = SYMBOLS;
  const inWord = SYMBOLS.map(Math.sign);
  const characters = new Uint16Array(LONGEST_TEXT);
  const characterBytes = Buffer.from(characters.buffer);
  const bytes = Buffer.alloc(LONGEST_TEXT + MARGIN);
  const wordStarts = new Uint16Array(LONGEST_TEXT);
  // Where words begin, chained by key in reading order. A chain ends past the text.
  const first = new Uint16Array(KEYS).fill(LONGEST_TEXT);
  const next = new Uint16Array(LONGEST_TEXT);
  let loaded = "";
  let folded = "";

  const symbol = (position: number): number => symbols[bytes[position] ?? 0] ?? 0;

  /** Returns the number of words. The loop has no branch, since word ends defeat prediction. */
  function foldAndSplit(length: number): number {
    let count = 0;
    let previous = 0;
    for (let position = 0; position < length; position++) {
      const byte = folding[characters[position] ?? 0] ?? 0;
      const current = inWord[byte] ?? 0;
      bytes[position] = byte;
      wordStarts[count] = position;
      count += current & ~previous;
      previous = current;
    }
    return count;
  }

  function chainWords(count: number): void {
    for (let word = count - 1; word >= 0; word--) {
      const start = wordStarts[word] ?? 0;
      const key = wordKey(symbol(start), symbol(start + 1), symbol(start + 2));
      // Most numbers in an abstract are parts of decimals, which count nothing.
      if (
        key === 0 &&
        (isDecimalPoint(start - 1) || isDecimalPoint(start + 1) || isDecimalPoint(start + 2))
      )
        continue;
      next[start] = first[key] ?? 0;
      first[key] = start;
    }
  }

  const isDecimalPoint = (position: number): boolean =>
    position > 0 &&
    bytes[position] === FULL_STOP &&
    symbol(position - 1) === DIGIT &&
    symbol(position + 1) === DIGIT;

  function load(text: string): string {
    if (text !== loaded) {
      const length = characterBytes.write(text, "utf16le") >> 1;
      bytes.fill(0, length, length + MARGIN);
      first.fill(LONGEST_TEXT);
      chainWords(foldAndSplit(length));
      folded = bytes.toString("latin1", 0, length);
    }
    loaded = text;
    return folded;
  }

  function search(openings: Opening[], from: number, to: number): Span | undefined {
    let limit = Math.min(to, folded.length);
    let end = 0;
    for (const opening of openings) {
      for (let start = first[opening.key] ?? limit; start < limit; start = next[start] ?? limit) {
        const fits =
          (opening.fourthSymbols >> symbol(start + 3)) &
          (opening.fifthSymbols >> symbol(start + 4)) &
          1;
        if (!fits || start < from) continue;
        opening.pattern.lastIndex = start;
        if (!opening.pattern.test(folded)) continue;
        limit = start;
        end = opening.pattern.lastIndex;
      }
    }
    return end ? { start: limit, end } : undefined;
  }

  return { load, search };
}

/** One set of buffers serves every paper in turn. */
export const wordIndex = createWordIndex();
