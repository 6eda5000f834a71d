import { type Stem, contentStems, countShared } from "../text/stems";
import { type Glossary, countUnexplained } from "./abbreviations";
import * as cues from "./cues";
import type { Outline } from "./outline";
import { trimOpening, trimStudyPeriod } from "./trimSentence";

export interface Candidate {
  /** As the abstract prints it. */
  source: string;
  /** Without the opening words that tie it to its neighbor. */
  text: string;
  stems: Stem[];
  score: number;
}

interface Paper {
  title: Stem[];
  outline: Outline;
  glossary: Glossary;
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
  [cues.SAYS_LITTLE, -3],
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
    [cues.PRESENTS_CASE, -3],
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
  [cues.SAYS_LITTLE, -3],
  [COUNTS_SUBJECTS, 4],
  [/random(?:i[sz]ed|ly \w+) (?:in)?to/, 1.5],
  [/^To |^\(1\)/, -2.5],
  [
    /hypothesi|earch(?:ed|es)?\b(?<!esearch)|PubMed|xclu[ds]|screened|PRISMA|[Cc]riteria (?:were|was|includ|for|consist)(?!.{0,4}(?:included|enrolled))/,
    -6,
  ],
];

const UNEXPLAINED_ABBREVIATION = -1.25;

/** Below these, a sentence says too little to be worth its place. */
const WEAKEST_RESULT = 3;
const WEAKEST_SUBJECT = 3.5;

function weigh(text: string, weights: Weights): number {
  let score = 0;
  for (const [cue, points] of weights) if (cue.test(text)) score += points;
  return score;
}

/** From 0 to 1: each further shared word adds less, so length alone doesn't win. */
function closeness(stems: Stem[], others: Stem[]): number {
  const shared = countShared(stems, others);
  return shared / (shared + 3);
}

function rank(paper: Paper, candidates: Candidate[], weakest: number): Candidate[] {
  for (const candidate of candidates) {
    if (candidate.score < weakest) continue;
    candidate.score += weigh(candidate.text, STANDING_ALONE);
    candidate.score +=
      UNEXPLAINED_ABBREVIATION * Math.min(2, countUnexplained(candidate.text, paper.glossary));
  }
  return candidates.filter(({ score }) => score >= weakest).sort((a, b) => b.score - a.score);
}

/** Authors open their conclusion with the answer to the title's question. */
export function rankTakeaways(paper: Paper): Candidate[] {
  const { takeaways, hasMarkedConclusion } = paper.outline;
  const candidates = takeaways.map((source, index) => {
    const text = trimOpening(source);
    const stems = contentStems(text);
    const place = hasMarkedConclusion
      ? 3.5 / (index + 1)
      : 1 / (index + 1) + weigh(source, UNMARKED_TAKEAWAY);
    const score = 2 + place + 6 * closeness(stems, paper.title) + weigh(text, TAKEAWAY);
    return { source, text, stems, score };
  });
  return rank(paper, candidates, 0);
}

/** The main result comes early, has numbers, and is the one that the takeaway speaks of. */
export function rankResults(paper: Paper, takeaway: Stem[]): Candidate[] {
  const { kind, results } = paper.outline;
  const candidates: Candidate[] = [];
  for (const [index, source] of results.entries()) {
    const text = trimOpening(source);
    const wording = weigh(text, RESULT[kind]);
    if (wording < 0) continue;
    const stems = contentStems(text);
    const place =
      kind === "study" ? 2 / (candidates.length + 1) : (3 * (index + 1)) / results.length;
    const score =
      wording + place + 3 * closeness(stems, paper.title) + 5 * closeness(stems, takeaway);
    candidates.push({ source, text, stems, score });
  }
  return rank(paper, candidates, WEAKEST_RESULT);
}

export function rankSubjects(paper: Paper): Candidate[] {
  const candidates: Candidate[] = [];
  for (const source of paper.outline.subjects()) {
    const wording = weigh(source, SUBJECT);
    if (wording <= 0) continue;
    const text = trimStudyPeriod(trimOpening(source));
    const stems = contentStems(text);
    candidates.push({ source, text, stems, score: wording + 4 * closeness(stems, paper.title) });
  }
  return rank(paper, candidates, WEAKEST_SUBJECT);
}
