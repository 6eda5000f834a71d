import { HAS_MAGNITUDE, REPORTS_FINDING, UNNAMED_ARMS } from "../../../summary/cues";
import type { Aspect } from "../question/aspects";
import {
  filterByRole,
  getHeadKind,
  isRiskFactor,
  isTreatment,
  type Phrase,
} from "../question/phrase";
import type { AnalyzedPaper, Sentence } from "./analyzePaper";
import { COMPARISON, countMentions, listFindings, scoreFinding, scoreMentions } from "./findings";
import { listConcepts, mentionsPhrase, mentionsPhraseInContext } from "./mentions";
import { selectDefinition } from "./selectDefinition";
import { selectIndirectPassages } from "./selectIndirectPassages";

const MAIN_CONCLUSION_WEIGHT = 2.5;
const MAX_COMBINED_LENGTH = 480;
const GENERAL_VERDICT =
  /\b(?:outcomes?|results|effective\w*|efficac\w+|benefi\w+|superior|success\w*|improve\w*)\b/i;
const ASSOCIATION =
  /\b(?:associat|risk|predict|correlat|odds|affect|influenc|increas|reduc|results? in)/i;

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
  const scoreSentence = (sentence: Sentence): number =>
    scoreFinding(sentence, paper) +
    scoreMentions(sentence, filterByRole(phrases, "focus", "outcome")) +
    settings.filter((setting) => mentionsPhrase(sentence.stems, setting)).length +
    Number(reportsAnyOutcome(sentence)) +
    (sentence === mainConclusion ? MAIN_CONCLUSION_WEIGHT : 0);

  return listFindings(paper, phrases)
    .filter((sentence) => reportsOutcome(sentence, paper, outcomes))
    .filter(({ text }) => !aspect || aspect.sentencePattern.test(text))
    .map((sentence) => ({ sentence, score: scoreSentence(sentence) }))
    .sort((a, b) => b.score - a.score)
    .map(({ sentence }) => sentence);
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
  if (!best) return selectIndirectPassages(paper, findings, phrases, aspect);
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
