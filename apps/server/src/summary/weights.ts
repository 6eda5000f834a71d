import * as cues from "./cues";

type Weights = { cue: RegExp; points: number }[];

/** What speaks for and against a sentence in one place of a summary. */
export interface Scorecard {
  merits: Weights;
  faults: Weights;
  /** Below this score, a sentence says too little to be worth the place. */
  weakest: number;
}

function weights(...pairs: [RegExp, number][]): Weights {
  return pairs.map(([cue, points]) => ({ cue, points }));
}

export function weigh(text: string, scale: Weights): number {
  let score = 0;
  for (const { cue, points } of scale) if (cue.test(text)) score += points;
  return score;
}

export const DANGLING = weights(
  [cues.UNNAMED_GROUP, 20],
  [cues.LEANS_BACK, 12],
  [cues.POINTS_BACK, 5],
  [cues.VAGUE_GROUP, 1],
);

export const TAKEAWAY: Scorecard = {
  merits: weights([cues.REPORTS_FINDING, 2]),
  faults: weights([cues.CALLS_FOR_RESEARCH, 6], [cues.RESTATES_AIM, 8], [cues.SAYS_LITTLE, 3]),
  weakest: 0,
};

/** Weighed before a sentence's opening is trimmed, where no label marks the conclusion. */
export const SOUNDS_CONCLUSIVE = weights(
  [cues.CONCLUDES, 2.5],
  [cues.GENERALIZES, 1.5],
  [cues.DESCRIBES_METHOD, -4],
);

export const STUDY_RESULT: Scorecard = {
  merits: weights(
    [cues.HAS_MAGNITUDE, 3.5],
    [cues.HAS_CONTRAST, 1.5],
    [cues.HAS_P_VALUE, 0.75],
    [cues.REPORTS_FINDING, 3],
    [cues.NAMES_MAIN_OUTCOME, 1.5],
  ),
  faults: weights(
    [cues.SIDE_FINDING, 2.5],
    [cues.NAMES_NO_OUTCOME, 4],
    [cues.ONE_ARM_ONLY, 3],
    [cues.DESCRIBES_BASELINE, 8],
    [cues.DESCRIBES_SAMPLE, 8],
    [cues.DESCRIBES_METHOD, 7],
  ),
  weakest: 3,
};

export const CASE_OUTCOME: Scorecard = {
  merits: weights([cues.CASE_COURSE, 4]),
  faults: weights([cues.PRESENTS_CASE, 6], [cues.GENERALIZES, 3]),
  weakest: 3,
};

export const KEY_STATEMENT: Scorecard = {
  merits: weights([cues.HAS_MAGNITUDE, 2], [cues.REPORTS_FINDING, 2]),
  faults: weights(
    [cues.SIDE_FINDING, 2],
    [cues.SAYS_LITTLE, 2],
    [cues.CALLS_FOR_RESEARCH, 5],
    [cues.DESCRIBES_METHOD, 3],
  ),
  weakest: 2,
};

export const SUBJECT: Scorecard = {
  merits: weights(
    [cues.STATES_AIM, 3],
    [cues.PRESENTS_CASE, 5],
    [cues.COUNTS_SUBJECTS, 4],
    [cues.NAMES_ARMS, 1.5],
  ),
  faults: weights([cues.BARE_AIM, 2.5], [cues.DESCRIBES_SELECTION, 6], [cues.SAYS_LITTLE, 3]),
  weakest: 3.5,
};
