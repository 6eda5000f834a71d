/** Spaces, hyphens, slashes and the like, which a phrase may span. */
export const GAP = 0;
/** Punctuation that counts as a word of its own, so that no phrase runs across it. */
export const STOP = 1;

const OTHER_LETTER = 2;
const FIRST_PLAIN = 3;
const PLAIN = "abcdefghijklmnopqrstuvwxyz0123456789";
const END_OF_CYRILLIC = 0x500;

export const ALPHABET_SIZE = FIRST_PLAIN + PLAIN.length;

/** By character code, a small number that ignores case and accent. */
export const SYMBOLS = new Uint8Array(0x10000).fill(GAP);
for (let code = 0; code < END_OF_CYRILLIC; code++) {
  SYMBOLS[code] = symbolOf(String.fromCharCode(code));
}

function symbolOf(character: string): number {
  const plain = PLAIN.indexOf(character.normalize("NFD").charAt(0).toLowerCase());
  if (plain >= 0) return FIRST_PLAIN + plain;
  if (/\p{L}/u.test(character)) return OTHER_LETTER;
  return ".,;:?!".includes(character) ? STOP : GAP;
}
