import type { Cue } from "../../summary/cue";
import * as cues from "../../summary/cues";
import type { SectionRole } from "../../text/sectionRoles";
import type { Sentence } from "./relevance/analyzePaper";

interface SectionRequest {
  /** Matches the questions that ask for this part of an abstract. */
  pattern: RegExp;
  select: (sentences: Sentence[]) => Sentence[];
}

const STUDY_ROLES: SectionRole[] = ["aim", "design", "methods", "results"];

function filterSentences(sentences: Sentence[], roles: SectionRole[], cue?: Cue): Sentence[] {
  return sentences.filter(({ role, text }) => roles.includes(role) && (!cue || cue.test(text)));
}

function createSelector(roles: SectionRole[], limit: number, cue?: Cue): SectionRequest["select"] {
  return (sentences) => filterSentences(sentences, roles, cue).slice(0, limit);
}

export function selectMainFindings(sentences: Sentence[]): Sentence[] {
  const results = filterSentences(sentences, ["results"]).filter(
    ({ text }) =>
      ![cues.DESCRIBES_SAMPLE, cues.DESCRIBES_BASELINE, cues.UNNAMED_GROUP].some((cue) =>
        cue.test(text),
      ),
  );
  return [...filterSentences(sentences, ["conclusion"]).slice(0, 1), ...results.slice(0, 2)];
}

/** The first match applies, so specific requests precede general ones. */
export const SECTION_REQUESTS: SectionRequest[] = [
  {
    pattern: /\b(?:limitations?|weakness(?:es)?|bias(?:ed)?|caveats?)\b/i,
    select: createSelector(
      ["results", "conclusion", "other"],
      2,
      /limitation|limited by|\bbias|heterogene|caution|underpowered|small sample|low[- ](?:quality|certainty)/i,
    ),
  },
  {
    pattern: /\bfollow[- ]?up\b|\bfollowed\b/i,
    select: createSelector(
      STUDY_ROLES,
      2,
      /^(?=.*\b(?:follow(?:ed(?! by)|[- ]?up)|post-?operatively|after surgery))(?=.*\b(?:day|week|month|year)s?\b)/i,
    ),
  },
  {
    pattern:
      /\bhow many (?:patients|participants|people|subjects|cases|studies|trials)|\b(?:sample(?: size)?|population|participants|inclusion criteria)\b|\bhow (?:big|large) (?:was|is) (?:it|the (?:study|trial|cohort))|\bwho (?:was|were|did)\b|\b(?:which|what) patients/i,
    select: createSelector(STUDY_ROLES, 1, cues.COUNTS_SUBJECTS),
  },
  {
    pattern: /\b(?:primary|secondary) (?:outcome|end ?point)s?|\boutcome measures?|\bmeasured?\b/i,
    select: createSelector(
      ["design", "methods"],
      2,
      /outcome|end ?point|measur|assess|evaluat|calculat/i,
    ),
  },
  {
    pattern:
      /\b(?:method(?:s|ology)?|design(?:ed)?|randomi[sz]ed|blind(?:ed|ing)|level of evidence|evidence level|how (?:strong|reliable)|(?:kind|type) of study|conducted|carried out)\b|\b(?:what|how) did they do\b|\bhow was .* done\b/i,
    select: createSelector(["design", "methods"], 4),
  },
  {
    pattern:
      /\b(?:aims?|purpose|objectives?|goal|hypothesis|research question)\b|\bwhy (?:did they|was (?:it|this|the study))/i,
    select: createSelector(["aim"], 2),
  },
  {
    pattern:
      /\b(?:conclu\w+|take-?aways?|take[- ]home(?: message)?|bottom line|implications?|change (?:my )?practice)\b/i,
    select: createSelector(["conclusion"], 3),
  },
  {
    pattern:
      /\b(?:key (?:findings?|results?|points?)|tl;?dr|gist|abstract|(?:plain|simple) (?:english|language|terms|words)|briefly)\b/i,
    select: selectMainFindings,
  },
];
