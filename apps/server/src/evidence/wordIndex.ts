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

/** A hash of a word's first three letters. All numbers share one. */
export function wordKey(bytes: Uint8Array, start: number): number {
  const first = symbolAt(bytes, start);
  if (first === DIGIT) return 0;
  const second = symbolAt(bytes, start + 1);
  const third = second && symbolAt(bytes, start + 2);
  return (first * 784 + second * 28 + third) & (KEYS - 1);
}

const bytes = Buffer.alloc(LONGEST_TEXT + MARGIN);
/** Hot loops take these into locals: in a bundle, a module's constants are reloaded at each use. */
const BUFFERS = {
  characters: new Uint16Array(LONGEST_TEXT),
  wordStarts: new Uint16Array(LONGEST_TEXT),
  bytes,
  folding: FOLDED,
  inWord: SYMBOLS.map(Math.sign),
};
const characterBytes = Buffer.from(BUFFERS.characters.buffer);

/** Where a text's words begin, chained by key in reading order. A chain ends past the text. */
interface WordIndex {
  /** In lower case, with a space for each hyphen. */
  folded: string;
  bytes: Uint8Array;
  first: Uint16Array;
  next: Uint16Array;
}

const index: WordIndex = {
  folded: "",
  bytes,
  first: new Uint16Array(KEYS),
  next: new Uint16Array(LONGEST_TEXT),
};
let indexedText: string | undefined;

/** Returns the number of words. The loop has no branch, since word ends defeat branch prediction. */
function foldAndSplit(length: number): number {
  const { characters, wordStarts, bytes, folding, inWord } = BUFFERS;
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

/** Most numbers in an abstract are decimals, which count nothing. */
function isInDecimal(start: number): boolean {
  if (start > 1 && bytes[start - 1] === FULL_STOP && symbolAt(bytes, start - 2) === DIGIT) {
    return true;
  }
  let end = start;
  while (symbolAt(bytes, end) === DIGIT) end++;
  return bytes[end] === FULL_STOP && symbolAt(bytes, end + 1) === DIGIT;
}

function chainWords(count: number): void {
  const { wordStarts } = BUFFERS;
  const { bytes, first, next } = index;
  first.fill(LONGEST_TEXT);
  for (let word = count - 1; word >= 0; word--) {
    const start = wordStarts[word] ?? 0;
    if (symbolAt(bytes, start) === DIGIT && isInDecimal(start)) continue;
    const key = wordKey(bytes, start);
    next[start] = first[key] ?? LONGEST_TEXT;
    first[key] = start;
  }
}

/** Valid until another text is indexed: one set of buffers serves every paper in turn. */
export function indexWords(text: string): WordIndex {
  if (text === indexedText) return index;
  const length = characterBytes.write(text, "utf16le") / 2;
  bytes.fill(0, length, length + MARGIN);
  chainWords(foldAndSplit(length));
  index.folded = bytes.toString("latin1", 0, length);
  indexedText = text;
  return index;
}
