import { abbreviateKnownTerms, spellOutAbbreviations, trimKnownDefinitions } from "./abbreviations";
import type { Glossary } from "./glossary";
import type { Candidate } from "./ranking";
import { trimComment, trimToFirstFinding } from "./trimClauses";
import { trimLinks } from "./trimSentence";
import { trimIntervals, trimEchoedFigures, trimSpreads } from "./trimStatistics";

export const LONGEST_SUMMARY = 450;

/** Gives null when the sentences can't be made to fit. `squeeze` allows the harder trims. */
export type SummaryWriter = (sentences: Candidate[], squeeze: boolean) => string | null;

/** Each step works on the one before, and loses a little more. */
const TRIMS: ((sentence: string) => string)[] = [
  (sentence) => trimSpreads(trimKnownDefinitions(trimLinks(sentence))),
  (sentence) => abbreviateKnownTerms(trimComment(trimIntervals(sentence))),
  trimEchoedFigures,
  trimToFirstFinding,
];
const GENTLE_TRIMS = TRIMS.slice(0, 2);
const BEYOND_GENTLE_TRIMS = 1.15 * LONGEST_SUMMARY;

/** Writes sentences out in the abstract's order, trimming no more than it takes to fit. */
export function createSummaryWriter(abstract: string, glossary: Glossary): SummaryWriter {
  const drafts = new Map<Candidate, { position: number; forms: string[] }>();

  return (sentences, squeeze) => {
    const untrimmed = sentences.reduce((sum, { text }) => sum + text.length, 0);
    if (!squeeze && untrimmed > BEYOND_GENTLE_TRIMS) return null;
    const ordered = sentences
      .map((sentence) => {
        const draft = drafts.get(sentence) ?? {
          position: abstract.indexOf(sentence.source),
          forms: [sentence.text],
        };
        drafts.set(sentence, draft);
        return draft;
      })
      .sort((a, b) => a.position - b.position);
    const texts = ordered.map(({ forms }) => forms[0] ?? "");

    let limit = LONGEST_SUMMARY;
    for (const [step, trim] of (squeeze ? TRIMS : GENTLE_TRIMS).entries()) {
      for (const [index, { forms }] of ordered.entries()) {
        texts[index] = forms[step + 1] ??= trim(forms[step] ?? "");
        const length = texts.reduce((sum, text) => sum + text.length + 1, -1);
        if (length > limit || (step === 0 && index < texts.length - 1)) continue;
        const summary = spellOutAbbreviations(texts.join(" "), glossary);
        if (summary.length <= LONGEST_SUMMARY) return summary;
        limit = length - 1;
      }
    }
    return null;
  };
}
