import { HAS_MAGNITUDE, UNNAMED_ARMS } from "../../../summary/cues";
import { filterByRole, getHeadKind, type Phrase } from "../question/phrase";
import type { AnalyzedPaper, Sentence } from "./analyzePaper";
import { isStandaloneFinding, scoreFinding } from "./findings";
import { listConcepts, mentionsPhrase, mentionsPhraseWithoutSite } from "./mentions";

const MIN_FINDING_SCORE = -1.5;
const MAX_COMBINED_LENGTH = 520;
const GENERAL_VERDICT =
  /\b(?:outcomes?|results|effective\w*|efficac\w+|benefi\w+|superior|success\w*|improve\w*)\b/i;

function countMentions({ stems }: Sentence, phrases: Phrase[]): number {
  return phrases.filter((phrase) => mentionsPhraseWithoutSite(stems, phrase)).length;
}

/** Any one of the asked outcomes is enough. If none is asked, any clinical outcome is. */
function reportsOutcome(sentence: Sentence, paper: AnalyzedPaper, outcomes: Phrase[]): boolean {
  if (outcomes.length === 0) {
    return (
      GENERAL_VERDICT.test(sentence.text) ||
      listConcepts(sentence.stems).some(({ kind }) => kind === "outcome")
    );
  }
  const isReported = (outcome: Phrase): boolean =>
    mentionsPhrase(sentence.stems, outcome) ||
    (mentionsPhrase(paper.titleStems, outcome) &&
      mentionsPhraseWithoutSite(sentence.stems, outcome));
  const unknownOutcomes = outcomes.filter((outcome) => getHeadKind(outcome) === "unknown");
  return outcomes.some(isReported) && unknownOutcomes.every(isReported);
}

function namesFocus(sentence: Sentence, focuses: Phrase[]): boolean {
  const riskFactors = focuses.filter((focus) => getHeadKind(focus) === "population");
  if (countMentions(sentence, riskFactors) < riskFactors.length) return false;
  return focuses.length === 0 || countMentions(sentence, focuses) > 0;
}

/**
 * The sentence that best answers the question, with one that complements it: the figures behind a
 * conclusion, or the conclusion drawn from figures. Returns [] if no sentence answers it.
 */
export function selectPassages(paper: AnalyzedPaper, phrases: Phrase[]): string[] {
  const focuses = filterByRole(phrases, "focus");
  const outcomes = filterByRole(phrases, "outcome");
  const mainConclusion = paper.sentences.find(({ role }) => role === "conclusion");
  const findings = paper.sentences
    .filter(
      (sentence) => isStandaloneFinding(sentence) && reportsOutcome(sentence, paper, outcomes),
    )
    .map((sentence) => ({ sentence, quality: scoreFinding(sentence, paper) }))
    .filter(({ quality }) => quality >= MIN_FINDING_SCORE)
    .map(({ sentence, quality }) => ({
      sentence,
      score:
        quality +
        2 * countMentions(sentence, [...focuses, ...outcomes]) +
        (sentence === mainConclusion ? 2.5 : 0),
    }))
    .sort((a, b) => b.score - a.score)
    .map(({ sentence }) => sentence);

  const best = findings.find((sentence) => namesFocus(sentence, focuses));
  if (!best) return [];
  const complement = findings.find(
    (sentence) =>
      sentence.role !== best.role &&
      (sentence === mainConclusion || HAS_MAGNITUDE.test(sentence.text)) &&
      (namesFocus(sentence, focuses) || UNNAMED_ARMS.test(sentence.text)) &&
      best.text.length + sentence.text.length <= MAX_COMBINED_LENGTH,
  );
  if (!complement) return [best.text];
  return best.role === "conclusion" ? [best.text, complement.text] : [complement.text, best.text];
}
