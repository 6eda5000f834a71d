import { HAS_MAGNITUDE, REPORTS_FINDING, UNNAMED_ARMS } from "../../../summary/cues";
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
  mentionsPhraseInContext,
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
const NAMES_ARM = /\b(?:groups?|arms?|cohorts?|controls?|placebo|saline|respectively)\b/i;
const NO_DIFFERENCE_BETWEEN_ARMS =
  /\b(?:no|not|similar|comparable)\b.*\b(?:between|in both)(?: the)?(?: two| 2)? groups\b|\b(?:was|were) not increased\b/i;

function countMentions({ stems }: Sentence, phrases: Phrase[]): number {
  return phrases.filter((phrase) => mentionsPhraseWithoutSite(stems, phrase)).length;
}

function reportsAnyOutcome({ text, stems }: Sentence): boolean {
  return GENERAL_VERDICT.test(text) || listConcepts(stems).some(({ kind }) => kind === "outcome");
}

/** Any one of the asked outcomes is enough. If none is asked, any outcome or concluding finding is. */
function reportsOutcome(sentence: Sentence, paper: AnalyzedPaper, outcomes: Phrase[]): boolean {
  if (outcomes.length === 0)
    return (
      reportsAnyOutcome(sentence) ||
      (sentence.role === "conclusion" && REPORTS_FINDING.test(sentence.text))
    );
  const isReported = (outcome: Phrase): boolean =>
    mentionsPhraseInContext(sentence.stems, outcome, paper.titleStems);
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
function rankFindings(paper: AnalyzedPaper, phrases: Phrase[], aspect?: Aspect): Sentence[] {
  const outcomes = filterByRole(phrases, "outcome");
  const settings = filterByRole(phrases, "setting");
  const mainConclusion = paper.sentences.find(({ role }) => role === "conclusion");
  const scoreRelevance = (sentence: Sentence): number =>
    MENTION_WEIGHT * countMentions(sentence, filterByRole(phrases, "focus", "outcome")) +
    settings.filter((setting) => mentionsPhrase(sentence.stems, setting)).length +
    Number(reportsAnyOutcome(sentence)) +
    (sentence === mainConclusion ? MAIN_CONCLUSION_WEIGHT : 0);

  return paper.sentences
    .filter(
      (sentence) => reportsOutcome(sentence, paper, outcomes) && isStandaloneFinding(sentence),
    )
    .filter(({ text }) => !aspect || aspect.sentencePattern.test(text))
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

function appliesToAllPatients({ text, stems }: Sentence): boolean {
  if (NO_DIFFERENCE_BETWEEN_ARMS.test(text)) return true;
  const namesTreatment = listConcepts(stems).some((concept) =>
    isTreatment({ concepts: [concept] }),
  );
  return (
    HAS_MAGNITUDE.test(text) && !namesTreatment && !COMPARISON.test(text) && !NAMES_ARM.test(text)
  );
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
  const result = findings.find(appliesToAllPatients);
  return conclusion && result ? [conclusion.text, result.text] : [];
}

/** If the title names the whole question, the conclusion answers it without repeating every phrase. */
function selectConclusion(paper: AnalyzedPaper, phrases: Phrase[], aspect?: Aspect): string[] {
  const { titleStems } = paper;
  // A conclusion about women does not say whether being a woman is a risk factor.
  if (phrases.some(isRiskFactor)) return [];
  if (!phrases.every((phrase) => mentionsPhraseInContext(titleStems, phrase, titleStems)))
    return [];
  const subjects = filterByRole(phrases, "focus", "setting");
  const interventions = filterByRole(phrases, "focus").filter(
    (focus) => getHeadKind(focus) !== "condition",
  );
  return rankFindings(paper, subjects, aspect)
    .filter(
      (sentence) =>
        sentence.role === "conclusion" &&
        (interventions.length === 0 || countMentions(sentence, interventions) > 0),
    )
    .slice(0, 1)
    .map(({ text }) => text);
}

/**
 * The sentence that best answers the question, with one that complements it: the figures behind a
 * conclusion, or the conclusion drawn from figures. Returns [] if no sentence answers it.
 */
export function selectPassages(paper: AnalyzedPaper, phrases: Phrase[], aspect?: Aspect): string[] {
  if (aspect?.name === "definition") return selectDefinition(paper, phrases, aspect);
  const focuses = filterByRole(phrases, "focus");
  const findings = rankFindings(paper, phrases, aspect);

  const best = findings.find((sentence) => addressesFocus(sentence, focuses));
  if (!best) {
    const passages = selectSecondaryOutcome(paper, findings, focuses);
    return passages.length > 0 ? passages : selectConclusion(paper, phrases, aspect);
  }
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
