import { countUnexplained } from "./abbreviations";
import { isBoilerplate } from "./boilerplate";
import type { Cue } from "./cue";
import * as cues from "./cues";
import type { Check } from "./ranking";
import { shortenSentence } from "./shortenSentence";
import { trimToFirstFinding } from "./trimClauses";
import { trimOpening, trimSetting } from "./trimSentence";
import { LONGEST_SUMMARY } from "./writeSummary";

const EASY_LENGTH = 150;
const TOO_TERSE = 45;
const HEDGE = /^(?:Despite|Although|While) [^,]+,|[,;] (?:but|however|although|though|yet)\b.*/;
const EASY_NUMBERS = 7;
const NUMBER = /\d[\d.,]*/g;

function unless(cue: Cue, points: number): Check {
  return ({ text }) => (cue.test(text) ? 0 : points);
}

function when(cue: Cue, points: number): Check {
  return ({ text }) => (cue.test(text) ? points : 0);
}

/** Costs nothing, and lets the later checks judge what the reader would see. */
function after(trim: (sentence: string) => string): Check {
  return (candidate) => {
    candidate.text = trim(candidate.text);
    return 0;
  };
}

function whenLong(pointsPerHundred: number): Check {
  return ({ text }) => (Math.max(0, text.length - EASY_LENGTH) * pointsPerHundred) / 100;
}

function whenUnexplained(points: number): Check {
  return ({ text }, glossary) => points * Math.min(2, countUnexplained(text, glossary));
}

function trimLongResult(sentence: string): string {
  if (sentence.length <= EASY_LENGTH) return sentence;
  const first = trimToFirstFinding(sentence);
  return cues.HAS_MAGNITUDE.test(first) ? first : sentence;
}

const STANDS_ALONE: Check[] = [
  after(trimOpening),
  when(cues.LEANS_BACK, 12),
  when(cues.UNNAMED_GROUP, 20),
  when(cues.POINTS_BACK, 5),
  ({ text }) => (text.endsWith("?") || text.endsWith(":") || isBoilerplate(text) ? Infinity : 0),
  after(shortenSentence),
];

const READS_EASILY: Check[] = [
  whenLong(2.5),
  ({ text }) => (text.length < TOO_TERSE ? 1 : 0),
  ({ text }) => 0.5 * Math.max(0, (text.match(NUMBER)?.length ?? 0) - EASY_NUMBERS),
];

export const TAKEAWAY: Check[] = [
  unless(cues.REPORTS_FINDING, 2),
  when(cues.RESTATES_AIM, 8),
  // A finding with a hedge attached is still a finding.
  ({ text }) =>
    cues.CALLS_FOR_RESEARCH.test(text) && cues.CALLS_FOR_RESEARCH.test(text.replace(HEDGE, ""))
      ? 6
      : 0,
  ...STANDS_ALONE,
  when(cues.SAYS_LITTLE, 4),
  when(cues.UNNAMED_ARMS, 0.75),
  whenLong(0.6),
  whenUnexplained(1.25),
  ({ text }) => (text.length > LONGEST_SUMMARY ? 4 : 0),
];

/** Where no label marks the conclusion, a sentence must sound like one. */
export const UNMARKED_TAKEAWAY: Check[] = [
  unless(cues.GENERALIZES, 1.5),
  unless(cues.CONCLUDES, 2.5),
  when(cues.DESCRIBES_METHOD, 4),
  when(cues.SURGICAL_STEP, 6),
  ...TAKEAWAY,
];

export const STUDY_RESULT: Check[] = [
  unless(cues.HAS_MAGNITUDE, 4),
  ({ text }) => (cues.HAS_CONTRAST.test(text) ? 0 : cues.REPORTS_FINDING.test(text) ? 1.25 : 4),
  when(cues.DESCRIBES_SAMPLE, 10),
  when(cues.DESCRIBES_BASELINE, 10),
  when(cues.DESCRIBES_METHOD, 7),
  when(cues.SIDE_FINDING, 3),
  when(cues.CITES_ONE_STUDY, 10),
  when(cues.NAMES_MODEL_TERM, 8),
  when(cues.NAMES_NO_OUTCOME, 4),
  when(cues.ONE_ARM_ONLY, 4),
  ...STANDS_ALONE,
  after(trimLongResult),
  when(cues.VAGUE_GROUP, 4),
  when(cues.HAS_TEST_STATISTIC, 10),
  ...READS_EASILY,
  whenUnexplained(5),
];

export const CASE_OUTCOME: Check[] = [
  unless(cues.CASE_ENDING, 3.5),
  unless(cues.CASE_TREATMENT, 0.5),
  when(cues.PRESENTS_CASE, 6),
  when(cues.GENERALIZES, 3),
  ...STANDS_ALONE,
  whenUnexplained(4),
];

export const KEY_STATEMENT: Check[] = [
  unless(cues.REPORTS_FINDING, 2),
  unless(cues.HAS_CONTRAST, 1.5),
  when(cues.SAYS_LITTLE, 3),
  when(cues.SURGICAL_STEP, 4),
  when(cues.CALLS_FOR_RESEARCH, 5),
  when(cues.DESCRIBES_METHOD, 3),
  ...STANDS_ALONE,
  ...READS_EASILY,
  whenUnexplained(4),
];

export const SUBJECT: Check[] = [
  ({ text }) => {
    const statesPlan = cues.NAMES_ARMS.test(text) || cues.STATES_AIM.test(text);
    if (cues.COUNTS_SUBJECTS.test(text)) return statesPlan ? 0 : 3;
    return statesPlan ? 3 : 8;
  },
  when(cues.BARE_AIM, 1.5),
  when(cues.OPENS_WITH_AVERAGE, 4),
  when(cues.DESCRIBES_SELECTION, 6),
  when(cues.VAGUE_GROUP, 3),
  after(trimSetting),
  ...STANDS_ALONE,
  ...READS_EASILY,
  whenUnexplained(3),
];

export const CASE_SUBJECT: Check[] = [unless(cues.PRESENTS_CASE, 5), ...STANDS_ALONE];
