import { HAS_MAGNITUDE } from "../../../summary/cues";
import type { Aspect } from "../question/aspects";
import { filterByRole, isRiskFactor, isTreatment, type Phrase } from "../question/phrase";
import type { AnalyzedPaper, Sentence } from "./analyzePaper";
import {
  COMPARISON,
  countMentions,
  isStandaloneFinding,
  listFindings,
  scoreFinding,
  scoreMentions,
} from "./findings";
import {
  getTitleSubject,
  listConcepts,
  mentionsPhrase,
  mentionsPhraseInContext,
  mentionsPhraseWithoutSite,
} from "./mentions";

const MAX_MISSING_PHRASE_SHARE = 0.25;
const NAMES_ARM = /\b(?:groups?|arms?|cohorts?|controls?|placebo|saline|respectively)\b/i;
const NO_DIFFERENCE_BETWEEN_ARMS =
  /\b(?:no|not|similar|comparable)\b.*\b(?:between|in both)(?: the)?(?: two| 2)? groups\b|\b(?:was|were) not increased\b/i;

function mentionsAnyPhrase(stems: string[], phrases: Phrase[]): boolean {
  return phrases.some((phrase) => mentionsPhraseWithoutSite(stems, phrase));
}

function namesTreatment({ stems }: Sentence): boolean {
  return listConcepts(stems).some(
    (concept) => concept.name !== "surgery" && isTreatment({ concepts: [concept] }),
  );
}

function appliesToAllPatients(sentence: Sentence): boolean {
  const { text } = sentence;
  if (NO_DIFFERENCE_BETWEEN_ARMS.test(text)) return true;
  return (
    HAS_MAGNITUDE.test(text) &&
    !namesTreatment(sentence) &&
    !COMPARISON.test(text) &&
    !NAMES_ARM.test(text)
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
    !focuses.every(
      (focus) => isTreatment(focus) && mentionsPhrase(getTitleSubject(paper.titleStems), focus),
    )
  )
    return [];
  const conclusion = paper.sentences.find(
    (sentence) =>
      sentence.role === "conclusion" &&
      isStandaloneFinding(sentence) &&
      countMentions(sentence, focuses) === focuses.length,
  );
  const result = findings.find(appliesToAllPatients);
  if (!conclusion || !result) return [];
  return conclusion.isRepeated ? [result.text] : [conclusion.text, result.text];
}

/** In a series on one operation, "pain fell from 8 to 3" need not name the operation again. */
function selectSeriesOutcome(
  paper: AnalyzedPaper,
  findings: Sentence[],
  phrases: Phrase[],
): string[] {
  const { titleStems } = paper;
  const isSeriesOfFocus = filterByRole(phrases, "focus").every(
    (focus) =>
      !focus.isComparator &&
      !isRiskFactor(focus) &&
      mentionsPhraseInContext(titleStems, focus, titleStems),
  );
  if (!isSeriesOfFocus || filterByRole(phrases, "outcome").length === 0) return [];
  if (paper.paper.design === "RCT" || COMPARISON.test(paper.paper.title)) return [];
  return findings
    .filter((sentence) => !namesTreatment(sentence) && !NAMES_ARM.test(sentence.text))
    .slice(0, 1)
    .map(({ text }) => text);
}

/** A conclusion is read under its title. Together they must name every outcome and most phrases. */
function coversQuestion({ stems }: Sentence, titleStems: string[], phrases: Phrase[]): boolean {
  const outsideTitle = phrases.filter(
    (phrase) => !mentionsPhraseInContext(titleStems, phrase, titleStems),
  );
  // A title that names the question's only treatment may name others, so the sentence must too.
  const isLoneTreatment = phrases.length === 1 && phrases.every(isTreatment);
  if (outsideTitle.length === 0 && !isLoneTreatment) return true;
  const missing = outsideTitle.filter(
    (phrase) => !mentionsPhraseInContext(stems, phrase, titleStems),
  );
  return (
    mentionsAnyPhrase(stems, phrases) &&
    !missing.some((phrase) => phrase.role === "outcome" || isTreatment(phrase)) &&
    missing.length <= MAX_MISSING_PHRASE_SHARE * phrases.length
  );
}

function selectConclusion(paper: AnalyzedPaper, phrases: Phrase[], aspect?: Aspect): string[] {
  const { titleStems } = paper;
  // A conclusion about women does not say whether being a woman is a risk factor.
  const riskFactors = phrases.filter(isRiskFactor);
  if (riskFactors.length > 0 && !mentionsAnyPhrase(getTitleSubject(titleStems), riskFactors))
    return [];
  const focuses = filterByRole(phrases, "focus");
  const scoreConclusion = (sentence: Sentence): number =>
    scoreFinding(sentence, paper) + scoreMentions(sentence, focuses);
  return listFindings(paper, phrases)
    .filter(
      (sentence) => sentence.role === "conclusion" && coversQuestion(sentence, titleStems, phrases),
    )
    .filter(
      ({ text }) =>
        !aspect || aspect.sentencePattern.test(text) || aspect.titlePattern.test(paper.paper.title),
    )
    .sort((a, b) => scoreConclusion(b) - scoreConclusion(a))
    .slice(0, 1)
    .map(({ text }) => text);
}

/** Passages that answer the question only together with the paper's title. */
export function selectIndirectPassages(
  paper: AnalyzedPaper,
  findings: Sentence[],
  phrases: Phrase[],
  aspect?: Aspect,
): string[] {
  const alternatives = [
    selectSecondaryOutcome(paper, findings, filterByRole(phrases, "focus")),
    selectSeriesOutcome(paper, findings, phrases),
    selectConclusion(paper, phrases, aspect),
  ];
  return alternatives.find((passages) => passages.length > 0) ?? [];
}
