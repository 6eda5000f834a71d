import { type Stem, contentStems, countShared } from "../text/stems";
import * as checks from "./checks";
import type { Glossary } from "./glossary";
import type { Outline } from "./outline";
import { type Candidate, type Ranking, rankLazily } from "./ranking";

export interface OutlinedPaper {
  title: Stem[];
  outline: Outline;
  glossary: Glossary;
}

/** A conclusion gives a verdict ("effective") where the results give what was measured. */
const VERDICTS = contentStems(
  "function outcomes effective efficacy viable option benefit satisfactory good excellent reliable durable restored",
);
const MEASURES = contentStems("score failure survival survivorship union improved PROMs");
const LEADING_WORDS = 4;
/** The main result is among the first. */
const EARLY_RESULTS = 8;
const CONCESSION = /^(?:Although|While|Despite) [^,]+,/;

/** From 0 to 1: each further shared word adds less, so length alone doesn't win. */
function closeness(shared: number): number {
  return shared / (shared + 3);
}

function candidatesOf(
  sentences: string[],
  relevance: (stems: Stem[], index: number) => number,
): Candidate[] {
  return sentences.map((source, index) => {
    const stems = contentStems(source);
    return { source, text: source, stems, score: relevance(stems, index) };
  });
}

/** Authors open their conclusion with the answer to the title's question. */
export function rankTakeaways({ title, outline, glossary }: OutlinedPaper): Ranking {
  const { takeaways, guessedStart } = outline;

  function placeScore(index: number): number {
    if (guessedStart === null) return index === 0 ? 9 : 4 + 3.5 / (index + 1);
    return index < guessedStart ? 7.5 : 8.5 + 1 / (index - guessedStart + 1);
  }

  return rankLazily(
    () =>
      candidatesOf(takeaways, (stems, index) => {
        return placeScore(index) + 7 * closeness(countShared(stems, title));
      }),
    guessedStart === null ? checks.TAKEAWAY : checks.UNMARKED_TAKEAWAY,
    glossary,
  );
}

/** A result counts only if it speaks of the takeaway's outcome, or of the declared primary one. */
export function rankBackingResults(
  { title, outline, glossary }: OutlinedPaper,
  anchor: Candidate | undefined,
): Ranking {
  const primaryOutcome = contentStems(outline.primaryOutcome);
  const claim = contentStems(anchor?.text.replace(CONCESSION, "") ?? "");
  // The title names the patients and treatments, so what the takeaway adds is the outcome.
  const outcome = claim.filter((stem) => !title.includes(stem));
  const leading = outcome.slice(0, LEADING_WORDS);
  if (countShared(VERDICTS, claim) > 0) outcome.push(...MEASURES);

  function backing(stems: Stem[], index: number): number {
    const inOutcome = countShared(stems, outcome);
    const inTitle = countShared(stems, title);
    const inPrimary = countShared(stems, primaryOutcome);
    if (inPrimary < 2 && 2 * inOutcome + inTitle < (index === 0 ? 1 : 2)) return -Infinity;
    const focus = (inOutcome + inTitle) / Math.max(6, stems.length);
    const earliness = (index === 0 ? 1.2 : 1) - index / outline.results.length;
    return (
      5.5 +
      3 * earliness +
      3 * focus +
      4 * closeness(inTitle) +
      5 * closeness(inOutcome) +
      3 * closeness(countShared(stems, leading)) +
      7 * closeness(inPrimary)
    );
  }

  return rankLazily(
    () => candidatesOf(outline.results.slice(0, EARLY_RESULTS), backing),
    checks.STUDY_RESULT,
    glossary,
  );
}

/** How a case ended, or what an essay holds. Both come late. */
export function rankStatements({ title, outline, glossary }: OutlinedPaper): Ranking {
  const { kind, results } = outline;
  return rankLazily(
    () =>
      candidatesOf(
        results,
        (stems, index) =>
          6 + (3 * (index + 1)) / results.length + 4 * closeness(countShared(stems, title)),
      ),
    kind === "case" ? checks.CASE_OUTCOME : checks.KEY_STATEMENT,
    glossary,
  );
}

export function rankSubjects({ title, outline, glossary }: OutlinedPaper): Ranking {
  return rankLazily(
    () => candidatesOf(outline.subjects(), (stems) => 8 + 5 * closeness(countShared(stems, title))),
    outline.kind === "case" ? checks.CASE_SUBJECT : checks.SUBJECT,
    glossary,
  );
}
