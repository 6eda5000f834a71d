import { type Stem, contentStems, countShared } from "../text/stems";
import * as cues from "./cues";
import type { Outline } from "./outline";
import { trimOpening } from "./trimSentence";

export interface Candidate {
  /** As the abstract prints it. */
  source: string;
  /** Without the opening words that tie it to its neighbor. */
  text: string;
  score: number;
}

type Weights = [cue: RegExp, points: number][];

const STANDING_ALONE: Weights = [
  [cues.UNNAMED_GROUP, -20],
  [cues.LEANS_BACK, -12],
  [cues.POINTS_BACK, -4],
  [cues.VAGUE_GROUP, -1.5],
  [/^[a-z]+ |[?:]$/, -12],
];

const TAKEAWAY: Weights = [
  [cues.REPORTS_FINDING, 2],
  [cues.CALLS_FOR_RESEARCH, -6],
  [cues.SIDE_FINDING, -1],
  [/^These /, -3],
];

const UNMARKED_TAKEAWAY: Weights = [
  [cues.CONCLUDES, 2.5],
  [cues.GENERALIZES, 1.5],
  [cues.DESCRIBES_METHOD, -4],
];

const RESULT: Record<Outline["kind"], Weights> = {
  study: [
    [cues.HAS_MAGNITUDE, 3.5],
    [cues.HAS_STATISTIC, 1],
    [cues.HAS_CONTRAST, 1],
    [cues.REPORTS_FINDING, 2.5],
    [cues.NAMES_MAIN_OUTCOME, 1],
    [cues.SIDE_FINDING, -2],
    [cues.DESCRIBES_BASELINE, -6],
    [cues.DESCRIBES_SAMPLE, -6],
    [cues.DESCRIBES_METHOD, -5],
  ],
  case: [
    [cues.CASE_COURSE, 4],
    [cues.GENERALIZES, -3],
  ],
  narrative: [
    [cues.HAS_MAGNITUDE, 2],
    [cues.REPORTS_FINDING, 2],
    [cues.SIDE_FINDING, -2],
    [cues.CALLS_FOR_RESEARCH, -5],
    [cues.DESCRIBES_METHOD, -3],
  ],
};

const COUNTS_SUBJECTS =
  /(?:\d|teen|ty|ty-[a-z]+|\b(?:[Ff]ive|[Ss]ix|[Ss]even|[Ee]ight|[Nn]ine|[Tt]en|[Ee]leven|[Tt]welve|hundred)) (?:[a-z-]+ ){0,3}(?:patients|participants|subjects|cases|children|athletes|adults|women|men|knees|hips|shoulders|specimens|cadavers|rats|mice|rabbits|studies|trials|RCTs|articles)\b/;

const SUBJECT: Weights = [
  [cues.STATES_AIM, 3],
  [cues.PRESENTS_CASE, 5],
  [COUNTS_SUBJECTS, 4],
  [/random(?:i[sz]ed|ly \w+) (?:in)?to/, 1.5],
  [/^To |^\(1\)/, -2.5],
  [/hypothesi|earch(?:ed|es)?\b(?<!esearch)|PubMed|xclu[ds]|screened|PRISMA/, -6],
];

/** Below these, a sentence says too little to be worth its place. */
const WEAKEST_RESULT = 2;
const WEAKEST_SUBJECT = 3.5;

function weigh(text: string, weights: Weights): number {
  let score = 0;
  for (const [cue, points] of weights) if (cue.test(text)) score += points;
  return score;
}

function rank(
  sentences: string[],
  weakest: number,
  scoreOf: (text: string, index: number, source: string) => number,
): Candidate[] {
  const candidates: Candidate[] = [];
  sentences.forEach((source, index) => {
    const text = trimOpening(source);
    let score = scoreOf(text, index, source);
    if (score >= weakest) score += weigh(text, STANDING_ALONE);
    if (score >= weakest) candidates.push({ source, text, score });
  });
  return candidates.sort((a, b) => b.score - a.score);
}

/** From 0 to 1: each further shared word adds less, so length alone doesn't win. */
function closeness(stems: Stem[], others: Stem[]): number {
  const shared = countShared(stems, others);
  return shared / (shared + 3);
}

/** Authors open their conclusion with the answer to the title's question. */
export function rankTakeaways(outline: Outline, title: Stem[]): Candidate[] {
  return rank(outline.takeaways, 0, (text, index, source) => {
    const place = outline.hasMarkedConclusion
      ? 3.5 / (index + 1)
      : weigh(source, UNMARKED_TAKEAWAY);
    return 2 + place + 6 * closeness(contentStems(text), title) + weigh(text, TAKEAWAY);
  });
}

/** The main result comes early, has numbers, and is the one that the takeaway speaks of. */
export function rankResults(outline: Outline, title: Stem[], takeaway: Stem[]): Candidate[] {
  const { kind, results } = outline;
  let findings = 0;
  return rank(results, WEAKEST_RESULT, (text, index) => {
    const wording = weigh(text, RESULT[kind]);
    if (wording < 0 || (wording === 0 && kind === "study")) return wording;
    const stems = contentStems(text);
    const place = kind === "study" ? 2 / (findings + 1) : (3 * (index + 1)) / results.length;
    if (wording > WEAKEST_RESULT) findings++;
    return wording + place + 3 * closeness(stems, title) + 4 * closeness(stems, takeaway);
  });
}

export function rankSubjects(outline: Outline, title: Stem[]): Candidate[] {
  return rank(
    outline.subjects(),
    WEAKEST_SUBJECT,
    (text, _, source) => weigh(source, SUBJECT) + 4 * closeness(contentStems(text), title),
  );
}
