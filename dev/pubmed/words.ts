const STOP_WORDS = new Set(
  `a about after an and are as at be between but by do does for from how in into is it of on or
  than that the their there these this to was were which with without`.split(/\s+/),
);

const WILDCARD_MIN_PREFIX = 4;

function fold(text: string): string {
  return text.normalize("NFD").replace(/\p{M}/gu, "").toLowerCase();
}

export function wordsOf(text: string): string[] {
  return fold(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** As `wordsOf`, but keeps each `*` that stands far enough into the phrase to count. */
export function patternsOf(phrase: string): string[] {
  const text = fold(phrase).replace(/\*/g, (star, at) => (at < WILDCARD_MIN_PREFIX ? " " : star));
  return text.match(/[\p{L}\p{N}][\p{L}\p{N}*]*/gu) ?? [];
}

export function isStopWord(text: string): boolean {
  return STOP_WORDS.has(text.toLowerCase());
}

/**
 * A word that is missing from these few records is most likely known to PubMed, so only
 * keyboard noise counts as "not found". Tests get that reply with any word that holds `zzq`.
 */
export function isNonsense(text: string): boolean {
  return /zzq|zzz|xyzz|asdf|qwer|[b-df-hj-np-tv-xz]{7}/i.test(text);
}
