const KEYS = 2048;
const DIGIT = 27;
/** Positions are kept in 16 bits, which is several times the longest abstract. */
const LONGEST_TEXT = 0xffff;

const SYMBOLS = Uint8Array.from({ length: 256 }, (_, code) => {
  const value = parseInt(String.fromCharCode(code), 36);
  return value < 10 ? DIGIT : value - 9 || 0;
});

/** One byte a character keeps positions true. Bytes only nominate words; patterns read the text. */
export function toBytes(text: string): Uint8Array {
  return Buffer.from(text.slice(0, LONGEST_TEXT), "latin1");
}

/** 1-26 for a letter of either case, 27 for a digit, and 0 for anything else. */
export function symbolAt(bytes: Uint8Array, position: number): number {
  return position < bytes.length ? (SYMBOLS[bytes[position] ?? 0] ?? 0) : 0;
}

/** A hash of a word's first three letters. All numbers share one. */
export function wordKey(bytes: Uint8Array, start: number): number {
  const first = symbolAt(bytes, start);
  if (first === DIGIT) return 0;
  const second = symbolAt(bytes, start + 1);
  const third = second && symbolAt(bytes, start + 2);
  return (first * 784 + second * 28 + third) & (KEYS - 1);
}

const IN_WORD = SYMBOLS.map(Math.sign);
const scratch = new Uint16Array(LONGEST_TEXT);

/** Valid until the next call. The loop has no branch, since word ends defeat branch prediction. */
function findWordStarts(bytes: Uint8Array): Uint16Array {
  let count = 0;
  let previous = 0;
  for (let position = 0; position < bytes.length; position++) {
    const current = IN_WORD[bytes[position] ?? 0] ?? 0;
    scratch[count] = position;
    count += current & ~previous;
    previous = current;
  }
  return scratch.subarray(0, count);
}

/** Where a text's words begin, chained by key in reading order. A chain ends with -1. */
export class WordIndex {
  private readonly bytes: Uint8Array;
  /** The first word of each key, then each word's successor, all as a position plus one. */
  private readonly links: Uint16Array;

  constructor(text: string) {
    const bytes = toBytes(text);
    const links = new Uint16Array(KEYS + bytes.length);
    const starts = findWordStarts(bytes);
    for (let word = starts.length - 1; word >= 0; word--) {
      const start = starts[word] ?? 0;
      const key = wordKey(bytes, start);
      links[KEYS + start] = links[key] ?? 0;
      links[key] = start + 1;
    }
    this.bytes = bytes;
    this.links = links;
  }

  first(key: number): number {
    return (this.links[key] ?? 0) - 1;
  }

  next(start: number): number {
    return (this.links[KEYS + start] ?? 0) - 1;
  }

  fourthSymbol(start: number): number {
    return symbolAt(this.bytes, start + 3);
  }
}
