export type Cue = Pick<RegExp, "test">;

/** Matches any of the alternatives at the start of a word, in any case. */
export function wordCue(...alternatives: string[]): RegExp {
  return new RegExp(String.raw`\b(?:${alternatives.join("|")})`, "i");
}

/** For a slow pattern that rarely matches: every match holds one of the hints, which are quick to find. */
export function rareCue(hints: string[], pattern: RegExp): Cue {
  return { test: (text) => hints.some((hint) => text.includes(hint)) && pattern.test(text) };
}

/** A pattern tied to the start of a sentence is far quicker apart than as one branch of many. */
export function anyCue(...cues: Cue[]): Cue {
  return { test: (text) => cues.some((cue) => cue.test(text)) };
}
