import { countUnexplained } from "../../../summary/abbreviations";
import type { Cue } from "../../../summary/cue";
import * as cues from "../../../summary/cues";
import { trimOpening } from "../../../summary/trimSentence";
import { filterByRole, listSites, type Phrase } from "../question/phrase";
import type { AnalyzedPaper, Sentence } from "./analyzePaper";
import { listOtherSites, mentionsConcept, mentionsPhraseWithoutSite } from "./mentions";

const MIN_FINDING_SCORE = -2.5;
const MENTION_WEIGHT = 2;
const MAX_ABBREVIATION_PENALTY = 2.5;
const MAX_SENTENCE_LENGTH = 520;
const PREFERRED_SENTENCE_LENGTH = 260;

export const COMPARISON =
  /\b(?:than|vs|versus|compar\w+|between|favou?r\w*|superior\w*|(?:non-?)?inferior\w*|equal\w*|equivalent|differ\w*|similar|higher|lower|greater|fewer|better|worse|less)\b/i;

const DISQUALIFYING_CUES: Cue[] = [
  cues.UNNAMED_GROUP,
  cues.LEANS_BACK,
  cues.POINTS_BACK,
  cues.RESTATES_AIM,
  cues.BARE_AIM,
  cues.DESCRIBES_SAMPLE,
  cues.CITES_ONE_STUDY,
  cues.NAMES_MODEL_TERM,
  /^We (?:focus|review|describe|discuss|present|report)|\b(?:is|are) (?:discussed|described|reviewed)\b/,
  /^The (?:variables|model)\b|\b(?:[Ii]n|[Ee]x)clusion criteria (?:was|were)\b|\bresults above\b|\bnot (?:evaluated|assessed|measured)\b/,
  /\b(?:experimental|observation|study|intervention|test|treatment) group\b/i,
  /^(?:Further|Future|More|Additional|Larger)\b.*\b(?:research|studies|trials)\b|\?$/,
];

/** `SAYS_LITTLE` matches "the first" as in "the first study", which "in the first week" is not. */
const IS_PLATITUDE: Cue = {
  test: (text) =>
    cues.SAYS_LITTLE.test(text.replace(/\b(?:in|within|during|on|at|for|over) the first\b/gi, "")),
};

const LACKS_FINDING: Cue = {
  test: (text) => !cues.REPORTS_FINDING.test(text) && !cues.HAS_MAGNITUDE.test(text),
};

const CUE_WEIGHTS: [Cue, number][] = [
  [cues.HAS_MAGNITUDE, 2],
  [cues.HAS_CONTRAST, 1],
  [LACKS_FINDING, -1.5],
  [cues.SIDE_FINDING, -1.5],
  [cues.HAS_TEST_STATISTIC, -1],
  [cues.ONE_ARM_ONLY, -2],
  [cues.UNNAMED_ARMS, -1.5],
  [cues.DESCRIBES_BASELINE, -3],
  [cues.DESCRIBES_METHOD, -3],
  [cues.CALLS_FOR_RESEARCH, -3],
  [IS_PLATITUDE, -3],
  [/\bawareness\b|\bshould be aware\b/i, -3],
];

/** Whether `sentence` reports a result that a reader can follow without the rest of the abstract. */
export function isStandaloneFinding(sentence: Sentence): boolean {
  if (sentence.role !== "results" && sentence.role !== "conclusion") return false;
  const text = trimOpening(sentence.text);
  return (
    text.length <= MAX_SENTENCE_LENGTH &&
    (sentence.role === "conclusion" || !LACKS_FINDING.test(text)) &&
    !DISQUALIFYING_CUES.some((cue) => cue.test(text))
  );
}

/** How informative and readable `sentence` is, whatever the question. A plain statement scores 0. */
export function scoreFinding({ text }: Sentence, { glossary }: AnalyzedPaper): number {
  const cueScore = CUE_WEIGHTS.reduce(
    (sum, [cue, weight]) => sum + (cue.test(text) ? weight : 0),
    0,
  );
  const lengthPenalty = Math.max(0, text.length - PREFERRED_SENTENCE_LENGTH) / 100;
  return (
    cueScore -
    lengthPenalty -
    Math.min(2 * countUnexplained(text, glossary), MAX_ABBREVIATION_PENALTY)
  );
}

export function countMentions({ stems }: Sentence, phrases: Phrase[]): number {
  return phrases.filter((phrase) => mentionsPhraseWithoutSite(stems, phrase)).length;
}

export function scoreMentions(sentence: Sentence, phrases: Phrase[]): number {
  return MENTION_WEIGHT * countMentions(sentence, phrases);
}

/** In a paper on "patellar and Achilles tendinopathy", a sentence may be about the other one alone. */
function isAboutOtherSite(
  { stems }: Sentence,
  { titleStems }: AnalyzedPaper,
  setting: Phrase,
): boolean {
  return (
    listSites(setting).some((site) => !mentionsConcept(stems, site)) &&
    listOtherSites(titleStems, setting).some((site) => mentionsConcept(stems, site))
  );
}

/** The sentences that an answer on the settings in `phrases` could quote. */
export function listFindings(paper: AnalyzedPaper, phrases: Phrase[]): Sentence[] {
  const settings = filterByRole(phrases, "setting");
  return paper.sentences.filter(
    (sentence) =>
      !sentence.isRepeated &&
      isStandaloneFinding(sentence) &&
      scoreFinding(sentence, paper) >= MIN_FINDING_SCORE &&
      !settings.some((setting) => isAboutOtherSite(sentence, paper, setting)),
  );
}
