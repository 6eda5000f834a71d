import { HAS_MAGNITUDE, UNNAMED_ARMS } from "../../../summary/cues";
import type { Aspect } from "../question/aspects";
import {
  filterByRole,
  getHeadKind,
  isRiskFactor,
  isTreatment,
  listSites,
  type Phrase,
} from "../question/phrase";
import type { AnalyzedPaper, Sentence } from "./analyzePaper";
import { isStandaloneFinding, scoreFinding } from "./findings";
import {
  isStudiedIntervention,
  listConcepts,
  listOtherSites,
  mentionsConcept,
  mentionsPhrase,
  mentionsPhraseWithoutSite,
} from "./mentions";
import { selectDefinition } from "./selectDefinition";

const MIN_FINDING_SCORE = -1.9;
const MENTION_WEIGHT = 2;
const MAIN_CONCLUSION_WEIGHT = 2.5;
const MAX_COMBINED_LENGTH = 480;
const GENERAL_VERDICT =
  /\b(?:outcomes?|results|effective\w*|efficac\w+|benefi\w+|superior|success\w*|improve\w*)\b/i;
const COMPARISON =
  /\b(?:than|vs|versus|compar\w+|between|favou?r\w*|superior\w*|(?:non-?)?inferior\w*|equal\w*|equivalent|differ\w*|similar|higher|lower|greater|fewer|better|worse|less)\b/i;
const ASSOCIATION =
  /\b(?:associat|risk|predict|correlat|odds|affect|influenc|increas|reduc|results? in)/i;
const NO_DIFFERENCE_BETWEEN_ARMS =
  /\b(?:no|not|similar|comparable)\b.*\b(?:between|in both)(?: the)?(?: two| 2)? groups\b|\b(?:was|were) not increased\b/i;

function countMentions({ stems }: Sentence, phrases: Phrase[]): number {
  return phrases.filter((phrase) => mentionsPhraseWithoutSite(stems, phrase)).length;
}

/** "Graft failure" reports "ACL graft failure" if the title names the ACL and the sentence no other site. */
function mentionsOutcome(
  { stems }: Sentence,
  { titleStems }: AnalyzedPaper,
  outcome: Phrase,
): boolean {
  if (mentionsPhrase(stems, outcome)) return true;
  const isSiteImplied =
    getHeadKind(outcome) === "outcome"
      ? listSites(outcome).every((site) => mentionsConcept(titleStems, site))
      : mentionsPhrase(titleStems, outcome);
  return (
    isSiteImplied &&
    mentionsPhraseWithoutSite(stems, outcome) &&
    listOtherSites(stems, outcome).length === 0
  );
}

/** Any one of the asked outcomes is enough. If none is asked, any clinical outcome is. */
function reportsOutcome(sentence: Sentence, paper: AnalyzedPaper, outcomes: Phrase[]): boolean {
  if (outcomes.length === 0) {
    return (
      GENERAL_VERDICT.test(sentence.text) ||
      listConcepts(sentence.stems).some(({ kind }) => kind === "outcome")
    );
  }
  const isReported = (outcome: Phrase): boolean => mentionsOutcome(sentence, paper, outcome);
  // An unknown word may qualify its neighbor, as in "kidney failure".
  const hasUnknownWord = outcomes.some((outcome) => getHeadKind(outcome) === "unknown");
  return hasUnknownWord ? outcomes.every(isReported) : outcomes.some(isReported);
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

function addressesFocus(sentence: Sentence, focuses: Phrase[]): boolean {
  const riskFactors = focuses.filter(isRiskFactor);
  if (countMentions(sentence, riskFactors) < riskFactors.length) return false;
  if (riskFactors.length > 0 && !COMPARISON.test(sentence.text) && !ASSOCIATION.test(sentence.text))
    return false;
  const mentionCount = countMentions(sentence, focuses);
  if (mentionCount === focuses.length) return true;
  const isComparison = focuses.filter(isTreatment).length > 1;
  return mentionCount > 0 && (!isComparison || COMPARISON.test(sentence.text));
}

/** The standalone findings on the asked outcome, best first. */
function rankFindings(paper: AnalyzedPaper, phrases: Phrase[]): Sentence[] {
  const outcomes = filterByRole(phrases, "outcome");
  const settings = filterByRole(phrases, "setting");
  const mainConclusion = paper.sentences.find(({ role }) => role === "conclusion");
  const scoreRelevance = (sentence: Sentence): number =>
    MENTION_WEIGHT * countMentions(sentence, filterByRole(phrases, "focus", "outcome")) +
    settings.filter((setting) => mentionsPhrase(sentence.stems, setting)).length +
    (sentence === mainConclusion ? MAIN_CONCLUSION_WEIGHT : 0);

  return paper.sentences
    .filter(
      (sentence) => reportsOutcome(sentence, paper, outcomes) && isStandaloneFinding(sentence),
    )
    .filter((sentence) => !settings.some((setting) => isAboutOtherSite(sentence, paper, setting)))
    .map((sentence) => ({
      sentence,
      quality: scoreFinding(sentence, paper),
      relevance: scoreRelevance(sentence),
    }))
    .filter(({ quality }) => quality >= MIN_FINDING_SCORE)
    .sort((a, b) => b.quality + b.relevance - (a.quality + a.relevance))
    .map(({ sentence }) => sentence);
}

/**
 * "Infections did not differ between groups" names no treatment, so it is quoted only from a study
 * of the focus, after the conclusion that names it.
 */
function selectSecondaryOutcome(
  paper: AnalyzedPaper,
  findings: Sentence[],
  focuses: Phrase[],
): string[] {
  if (
    !focuses.every((focus) => isTreatment(focus) && isStudiedIntervention(paper.titleStems, focus))
  )
    return [];
  const conclusion = paper.sentences.find(
    (sentence) =>
      sentence.role === "conclusion" &&
      isStandaloneFinding(sentence) &&
      countMentions(sentence, focuses) === focuses.length,
  );
  const result = findings.find(({ text }) => NO_DIFFERENCE_BETWEEN_ARMS.test(text));
  return conclusion && result ? [conclusion.text, result.text] : [];
}

/**
 * The sentence that best answers the question, with one that complements it: the figures behind a
 * conclusion, or the conclusion drawn from figures. Returns [] if no sentence answers it.
 */
export function selectPassages(paper: AnalyzedPaper, phrases: Phrase[], aspect?: Aspect): string[] {
  if (aspect?.name === "definition") return selectDefinition(paper, phrases, aspect);
  const focuses = filterByRole(phrases, "focus");
  const findings = rankFindings(paper, phrases).filter(
    ({ text }) => !aspect || aspect.sentencePattern.test(text),
  );

  const best = findings.find((sentence) => addressesFocus(sentence, focuses));
  if (!best) return selectSecondaryOutcome(paper, findings, focuses);
  const complement = findings.find(
    (sentence) =>
      sentence.role !== best.role &&
      HAS_MAGNITUDE.test((sentence.role === "results" ? sentence : best).text) &&
      (addressesFocus(sentence, focuses) ||
        (sentence.role === "results" && UNNAMED_ARMS.test(sentence.text))) &&
      best.text.length + sentence.text.length <= MAX_COMBINED_LENGTH,
  );
  if (!complement) return [best.text];
  return best.role === "conclusion" ? [best.text, complement.text] : [complement.text, best.text];
}
