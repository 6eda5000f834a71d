/** Ways of saying one thing, filed by how they begin, so that only likely words are tried. */
export type Cue = { key: number; pattern: RegExp }[];

export const WORD_KEYS = 2048;
const DIGIT = 27;
const SPACE = String.raw`[ \u00a0\u2009\u202f\u2010-\u2014-]`;
const LOOK_BEHIND = /^(?:\(\?<[!=](?:[^()]|\((?:[^()]|\([^()]*\))*\))*\))+/;
const PLAIN_START = /^(?:\\d|[a-z]{3}(?![?*])|[a-z]{1,2}(?: (?!\?)|$))/;

/** 1-26 for a letter of either case, 27 for a digit, and 0 for anything else. */
export function symbolAt(text: string, index: number): number {
  const code = index < text.length ? text.charCodeAt(index) : 0;
  const letter = (code | 32) - 96;
  if (letter >= 1 && letter <= 26) return letter;
  return code >= 48 && code <= 57 ? DIGIT : 0;
}

/** A hash of a word's first three letters. All numbers share one. */
export function wordKey(text: string, start: number): number {
  const first = symbolAt(text, start);
  if (first === DIGIT) return 0;
  const second = symbolAt(text, start + 1);
  const third = second && symbolAt(text, start + 2);
  return (first * 784 + second * 28 + third) % WORD_KEYS;
}

function expand(phrase: string): string {
  return phrase
    .replaceAll(" … ", String.raw`\b(?:[^.\n]|\.\d){1,120}?\b`)
    .replaceAll(" ~ ", String.raw`,? (?:[\w'’(),/]{1,30} ){0,4}?`)
    .replaceAll(" ", SPACE);
}

/**
 * Declares a cue. Phrases are regular expressions, set apart by "; " or a new line, that match
 * whole words in any case. A space also matches a hyphen, " ~ " skips up to four words, and " … "
 * skips part of a sentence. After any look-behind, a phrase opens with plain letters or `\d`.
 */
export function cue(template: TemplateStringsArray, ...parts: string[]): Cue {
  const phrasesByKey = new Map<number, string[]>();
  const phrases = String.raw(template, ...parts).trim();
  for (const phrase of phrases.split(/; |\n\s*/)) {
    const start = PLAIN_START.exec(phrase.replace(LOOK_BEHIND, ""))?.[0];
    if (!start) throw new Error(`The phrase "${phrase}" must open with plain letters.`);
    const key = wordKey(start.replace("\\d", "0"), 0);
    phrasesByKey.set(key, [...(phrasesByKey.get(key) ?? []), expand(phrase)]);
  }
  return [...phrasesByKey].map(([key, sources]) => ({
    key,
    pattern: new RegExp(`(?:${sources.join("|")})(?![a-z])`, "iy"),
  }));
}
