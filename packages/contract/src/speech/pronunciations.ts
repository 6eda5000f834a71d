import { applyReplacements, type Replacement } from "./replacements";

/** Frequent words that flite mispronounces, in spellings that other engines also read correctly. */
const RESPELLINGS: Replacement[] = [
  [/\b(pre|post|peri|intra|non)(?=operat)/gi, "$1-"],
  [/\b(pre)(?=print)/gi, "$1-"],
  [/\b(m)eta(?=-analy|-regress)/gi, "$1etta"],
  [/\b(p)aed/gi, "$1ed"],
  [/\b(re)(?:-|(?=tears?\b|operat))/gi, "$1e-"],
  [/\b(t)endinopath/gi, "$1endin-oppath"],
  [/\b(a)rthroscop(?=y|ies)/gi, "$1r-thross-kupp"],
  [/\b(p)atello(?=femoral)/gi, "$1atello-"],
  // A tendon tear, which flite would rhyme with "ear".
  [/\b(t)ear(s?)\b/gi, "$1air$2"],
];

export function respellWords(text: string): string {
  return applyReplacements(text, RESPELLINGS);
}
