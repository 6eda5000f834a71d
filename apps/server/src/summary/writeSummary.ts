import { spellOutAbbreviations } from "./abbreviations";
import { UNNAMED_ARMS } from "./cues";
import type { Glossary } from "./glossary";
import type { Candidate } from "./ranking";
import { trimToFirstFinding } from "./trimClauses";

export const LONGEST_SUMMARY = 450;

/** Gives null when the sentences can't be made to fit. */
export type SummaryWriter = (sentences: Candidate[], longest: number) => string | null;

/** Keeps the abstract's order, but "both groups" waits for a sentence that may name them. */
export function createSummaryWriter(abstract: string, glossary: Glossary): SummaryWriter {
  function positionOf({ source, text }: Candidate): number {
    return abstract.indexOf(source) + (UNNAMED_ARMS.test(text) ? abstract.length : 0);
  }

  function fit(texts: string[], longest: number): string | null {
    const draft = texts.join(" ");
    const summary = draft.length <= longest ? spellOutAbbreviations(draft, glossary) : draft;
    return summary.length <= longest ? summary : null;
  }

  return (sentences, longest) => {
    const texts = sentences
      .toSorted((a, b) => positionOf(a) - positionOf(b))
      .map(({ text }) => text);
    const summary = fit(texts, longest);
    // A clause is given up only to stay under the hard limit.
    return (
      summary ?? (longest < LONGEST_SUMMARY ? null : fit(texts.map(trimToFirstFinding), longest))
    );
  };
}
