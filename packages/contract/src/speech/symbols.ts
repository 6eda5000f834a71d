import { applyReplacements, type Replacement } from "./replacements";

const SYMBOLS: Replacement[] = [
  [/±/g, " plus or minus "],
  [/≤/g, " at most "],
  [/≥/g, " at least "],
  [/→|->/g, " to "],
  [/</g, " less than "],
  [/>/g, " greater than "],
  [/=/g, " equals "],
  [/(\d%?)~(?=-?\d| minus)/g, "$1 to "],
  [/~/g, " about "],
  [/%/g, " percent "],
  [/‰/g, " per thousand "],
  [/°/g, " degrees "],
  [/×/g, " times "],
  [/\+/g, " plus "],
  [/&/g, " and "],
  [/\$/g, " dollars "],
  [/€/g, " euros "],
  [/#(?=\d)/g, " number "],
  [/\/(?= *(?:\d|minus))/g, " slash "],
];

const PUNCTUATION: Replacement[] = [
  [/\(s\)/g, "s"],
  [/[()[\]{}]| - /g, ", "],
  // flite reads any other symbol by its name, and any other non-ASCII character byte by byte.
  [/[^A-Za-z\d.,;:?!'-]+/g, " "],
  // flite reads a token that mixes letters and digits one character at a time.
  [/([A-Za-z])-?(?=\d)/g, "$1 "],
  [/(\d)(?!(?:st|nd|rd|th|s)\b)-?(?=[A-Za-z])/g, "$1 "],
  [/(\d)-(?=\d)/g, "$1 "],
  // flite says the name of punctuation that has no space after it.
  [/[;:]|,(?=[A-Za-z])|\.(?=[A-Z][a-z])/g, "$& "],
  [/ -+|-+ /g, " "],
  [/ +/g, " "],
  [/ (?=[.,;:?!])/g, ""],
  [/[,;:]+(?=[.,;:?!])/g, ""],
  [/([.?!])[.,]+/g, "$1"],
  [/^[ ,]+|[ ,]+$/g, ""],
];

export function expandSymbols(text: string): string {
  return applyReplacements(text, SYMBOLS);
}

/** Turns brackets into pauses, and leaves only characters that every engine reads the same way. */
export function normalizePunctuation(text: string): string {
  return applyReplacements(text, PUNCTUATION);
}
