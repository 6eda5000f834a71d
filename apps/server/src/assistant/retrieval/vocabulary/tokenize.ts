import { stem } from "porter2";

import { toAmericanSpelling } from "../../../search/wordVariants";

const HYPHENATED_PREFIX =
  /\b(non|un|pre|post|peri|re|intra|extra|inter|anti|multi|hemi)\p{Pd}(?=[a-z])/gu;
const CLITIC = /['’](?:s|t|d|m|re|ve|ll)\b/g;
const MAX_ABBREVIATION_LENGTH = 3;

/** Words whose Porter2 stem is that of an unrelated word: "lateral" would match "later". */
const UNSTEMMED_WORDS = new Set(
  "accelerated ases cupping delayed eras lateral ligamentization operative positive stabilization tendonitis topical".split(
    " ",
  ),
);

/** Lowercase words without accents, in American spelling. "Non-operative" is one word. */
export function splitWords(text: string): string[] {
  const folded = text.normalize("NFD").replace(/\p{M}/gu, "").toLowerCase();
  const joined = folded
    .replace(CLITIC, "")
    .replace(HYPHENATED_PREFIX, "$1")
    .replace(/\bnon /g, "non");
  return toAmericanSpelling(joined).match(/[\p{L}\p{N}]+/gu) ?? [];
}

export function stemWord(word: string): string {
  return word.length <= MAX_ABBREVIATION_LENGTH || UNSTEMMED_WORDS.has(word) ? word : stem(word);
}

export function toStems(text: string): string[] {
  return splitWords(text).map(stemWord);
}
