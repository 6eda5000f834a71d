import { type Stem, contentStems, countShared } from "../text/stems";
import { countUnexplained } from "./abbreviations";
import { isBoilerplate } from "./boilerplate";
import type { Glossary } from "./glossary";
import type { Outline } from "./outline";
import { type Ranking, rankLazily } from "./ranking";
import { trimOpening, trimStudyPeriod } from "./trimSentence";
import {
  CASE_OUTCOME,
  DANGLING,
  KEY_STATEMENT,
  SOUNDS_CONCLUSIVE,
  STUDY_RESULT,
  SUBJECT,
  type Scorecard,
  TAKEAWAY,
  weigh,
} from "./weights";

export interface OutlinedPaper {
  title: Stem[];
  outline: Outline;
  glossary: Glossary;
}

const RESULT_CARDS = { study: STUDY_RESULT, case: CASE_OUTCOME, narrative: KEY_STATEMENT };
const OUTCOME_WORDS = 10;
const UNEXPLAINED_ABBREVIATION = 1.75;

/** From 0 to 1: each further shared word adds less, so length alone doesn't win. */
function closeness(stems: Stem[], others: Stem[]): number {
  const shared = countShared(stems, others);
  return shared / (shared + 3);
}

function rank(
  sentences: string[],
  card: Scorecard,
  glossary: Glossary,
  relevance: (stems: Stem[], index: number, source: string) => number,
): Ranking {
  const candidates = sentences.map((source, index) => {
    const text = card === SUBJECT ? trimStudyPeriod(trimOpening(source)) : trimOpening(source);
    const stems = contentStems(text);
    return {
      source,
      text,
      stems,
      score: weigh(text, card.merits) + relevance(stems, index, source),
    };
  });
  return rankLazily(candidates, card.weakest, ({ text }) => {
    if (text.endsWith("?") || text.endsWith(":") || isBoilerplate(text)) return Infinity;
    const unexplained = Math.min(2, countUnexplained(text, glossary));
    return (
      weigh(text, card.faults) + weigh(text, DANGLING) + UNEXPLAINED_ABBREVIATION * unexplained
    );
  });
}

/** Authors open their conclusion with the answer to the title's question. */
export function rankTakeaways({ title, outline, glossary }: OutlinedPaper): Ranking {
  return rank(outline.takeaways, TAKEAWAY, glossary, (stems, index, source) => {
    const place = outline.hasMarkedConclusion
      ? 3.5 / (index + 1)
      : 1 / (index + 1) + weigh(source, SOUNDS_CONCLUSIVE);
    return 2 + place + 6 * closeness(stems, title);
  });
}

/** The main result comes early, has numbers, and is the one that the takeaway speaks of. */
export function rankResults(
  { title, outline, glossary }: OutlinedPaper,
  takeaway: Stem[],
): Ranking {
  const { kind, results } = outline;
  // The takeaway's first words, less the title's, name the outcome that mattered.
  const outcome = takeaway.filter((stem) => !title.includes(stem)).slice(0, OUTCOME_WORDS);
  const primaryOutcome = contentStems(outline.primaryOutcome);
  return rank(results, RESULT_CARDS[kind], glossary, (stems, index) => {
    const lateness = (index + 1) / results.length;
    const place = kind === "study" ? 3 * (1 - lateness) : 3 * lateness;
    return (
      place +
      4 * closeness(stems, title) +
      5 * closeness(stems, outcome) +
      7 * closeness(stems, primaryOutcome)
    );
  });
}

export function rankSubjects({ title, outline, glossary }: OutlinedPaper): Ranking {
  return rank(outline.subjects(), SUBJECT, glossary, (stems) => 4 * closeness(stems, title));
}
