import { type Opening, symbolAt, wordKey } from "./wordIndex";

/** Ways of saying one thing, filed by how they begin, so that only likely words are tried. */
export type Cue = Opening[];

const ANY_SYMBOL = -1;
const LOOK_BEHIND = /^(?:\(\?<[!=](?:[^()]|\((?:[^()]|\([^()]*\))*\))*\))+/;
const PLAIN_START = /^(?:\\d|[a-z]{3}(?:[a-z]| (?![~…])){0,2}(?![?*])|[a-z]{1,2}(?: (?!\?)|$))/;

function expand(phrase: string): string {
  return phrase
    .replaceAll(" … ", String.raw`\b(?:[^.\n]|\.\d){1,120}?\b`)
    .replaceAll(" ~ ", String.raw`,? (?:[\w'(),/]{1,30} ){0,4}?`);
}

function plainStart(phrase: string): string {
  const start = PLAIN_START.exec(phrase.replace(LOOK_BEHIND, ""))?.[0];
  if (!start) throw new Error(`The phrase "${phrase}" must open with plain letters.`);
  return start.replace("\\d", "0");
}

function symbolsAt(starts: Uint8Array[], position: number): number {
  return starts.reduce(
    (bits, start) => bits | (position < start.length ? 1 << symbolAt(start, position) : ANY_SYMBOL),
    0,
  );
}

/**
 * Declares a cue. Phrases are lower-case regular expressions, set apart by "; " or a new line, that match
 * whole words in any case. A space also matches a hyphen, " ~ " skips up to four words, and " … "
 * skips part of a sentence. After any look-behind, a phrase opens with plain letters or `\d`.
 */
export function cue(template: TemplateStringsArray, ...parts: string[]): Cue {
  const openings = new Map<number, { starts: Uint8Array[]; sources: string[] }>();
  const phrases = String.raw(template, ...parts).trim();
  for (const phrase of phrases.split(/; |\n\s*/)) {
    const start = Buffer.from(plainStart(phrase));
    const key = wordKey(symbolAt(start, 0), symbolAt(start, 1), symbolAt(start, 2));
    const opening = openings.get(key) ?? { starts: [], sources: [] };
    opening.starts.push(start);
    opening.sources.push(expand(phrase));
    openings.set(key, opening);
  }
  return [...openings].map(([key, { starts, sources }]) => ({
    key,
    fourthSymbols: symbolsAt(starts, 3),
    fifthSymbols: symbolsAt(starts, 4),
    pattern: new RegExp(`(?:${sources.join("|")})(?![a-z])`, "y"),
  }));
}
