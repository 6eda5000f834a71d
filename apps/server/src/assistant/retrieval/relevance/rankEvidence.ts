import type { PaperDetail } from "@lamella/contract";

import { HAS_MAGNITUDE } from "../../../summary/cues";
import type { Evidence } from "../../answerTypes";
import { isLaboratoryStudy } from "../../composition/introduceStudy";
import type { Aspect } from "../question/aspects";
import { filterByRole, type Phrase } from "../question/phrase";
import type { AnalyzedPaper } from "./analyzePaper";
import { matchSubject } from "./matchSubject";
import { mentionsPhraseWithoutSite } from "./mentions";
import { selectPassages } from "./selectPassages";

interface Match extends Evidence {
  subjectScore: number;
  passageScore: number;
}

export const MIN_SOURCES = 2;
const MAX_SOURCES = 4;
/** Beyond `MIN_SOURCES`, a paper that scores this far below the best is left out. */
const MAX_SCORE_GAP = 5;
/** A passage that omits a focus or outcome counts only in a paper that centers on the question. */
const MIN_INDIRECT_COVERAGE = 0.55;
const ASPECT_TITLE_SCORE = 0.3;
const UNRATED_RANK = 5.5;
const LABORATORY_RANK = 7;
/** A title that matches the question fully outweighs this many levels of evidence. */
const SUBJECT_WEIGHT = 7;
/** In levels of evidence, like `SUBJECT_WEIGHT`. */
const DIRECT_PASSAGE_SCORE = 2;
const EFFECT_SIZE_SCORE = 0.75;
const NULL_RESULT =
  /\b(?:no (?:\w+ ){0,3}(?:differences?|effects?|benefits?|associations?|advantages?)|(?:did|does|do|was|were|is|are) not|similar|comparable|equivalent)\b/i;

/** Lower is stronger. A preprint or a paper under an expression of concern loses one level. */
function getEvidenceRank(paper: PaperDetail): number {
  const rank = isLaboratoryStudy(paper) ? LABORATORY_RANK : (paper.evidenceLevel ?? UNRATED_RANK);
  return rank + Number(paper.preprint || paper.expressionOfConcern);
}

function compareStrength({ paper: a }: Evidence, { paper: b }: Evidence): number {
  return (
    getEvidenceRank(a) - getEvidenceRank(b) ||
    Number(b.design === "meta-analysis") - Number(a.design === "meta-analysis") ||
    (b.sampleSize ?? 0) - (a.sampleSize ?? 0) ||
    b.pubDate.localeCompare(a.pubDate)
  );
}

function scoreMatch({ paper, subjectScore, passageScore }: Match): number {
  return SUBJECT_WEIGHT * subjectScore + passageScore - getEvidenceRank(paper);
}

function namesFocusesAndOutcome(
  { sentences }: AnalyzedPaper,
  passages: string[],
  phrases: Phrase[],
): boolean {
  const quotedSentences = sentences.filter(({ text }) => passages.includes(text));
  const isNamed = (phrase: Phrase): boolean =>
    quotedSentences.some(({ stems }) => mentionsPhraseWithoutSite(stems, phrase));
  const outcomes = filterByRole(phrases, "outcome");
  return (
    filterByRole(phrases, "focus").every(isNamed) &&
    (outcomes.length === 0 || outcomes.some(isNamed))
  );
}

function matchPaper(analyzed: AnalyzedPaper, phrases: Phrase[], aspect?: Aspect): Match[] {
  const { paper } = analyzed;
  const subject = analyzed.isProtocol ? null : matchSubject(analyzed, phrases);
  if (!subject) return [];
  const passages = selectPassages(analyzed, phrases, aspect);
  const isDirect = namesFocusesAndOutcome(analyzed, passages, phrases);
  if (passages.length === 0 || (!isDirect && subject.coverage < MIN_INDIRECT_COVERAGE)) return [];

  const hasEffectSize = passages.some((passage) => HAS_MAGNITUDE.test(passage));
  const passageScore =
    (isDirect ? DIRECT_PASSAGE_SCORE : 0) + (hasEffectSize ? EFFECT_SIZE_SCORE : 0);
  const subjectScore =
    subject.score + (aspect?.titlePattern.test(paper.title) ? ASPECT_TITLE_SCORE : 0);
  return [{ paper, passages, subjectScore, passageScore }];
}

/** Several reports of one trial would look like independent confirmations. */
export function isSameStudy(a: PaperDetail, b: PaperDetail): boolean {
  const sharesAuthor = a.authors.some(({ name }) =>
    b.authors.some((author) => author.name === name),
  );
  const sharesSample = a.sampleSize !== null && a.sampleSize === b.sampleSize;
  return a.pmid === b.pmid || (sharesAuthor && (sharesSample || a.title === b.title));
}

function isNullResult({ passages }: Evidence): boolean {
  return NULL_RESULT.test(passages[0]!);
}

/** If the selected papers all found an effect, or all found none, the best paper that disagrees. */
function findDissent(selected: Match[], matches: Match[]): Match[] {
  const minSubjectScore = Math.min(...selected.map(({ subjectScore }) => subjectScore));
  return matches
    .filter((match) => match.subjectScore >= minSubjectScore && !isLaboratoryStudy(match.paper))
    .filter((match) => selected.every((other) => isNullResult(other) !== isNullResult(match)))
    .slice(0, 1);
}

/** The relevant papers among `candidates` with their passages, strongest evidence first. */
export function rankEvidence(
  candidates: AnalyzedPaper[],
  phrases: Phrase[],
  aspect?: Aspect,
): Evidence[] {
  const matches = candidates
    .flatMap((paper) => matchPaper(paper, phrases, aspect))
    .sort((a, b) => scoreMatch(b) - scoreMatch(a) || compareStrength(a, b))
    .filter(
      (match, index, all) =>
        !all.slice(0, index).some((other) => isSameStudy(match.paper, other.paper)),
    );
  if (aspect?.name === "definition") {
    return matches
      .slice(0, MIN_SOURCES)
      .map(({ paper, passages }) => ({ paper, passages, isBackground: true }));
  }
  const selected = matches
    .slice(0, MAX_SOURCES)
    .filter(
      (match, index) =>
        index < MIN_SOURCES || scoreMatch(matches[0]!) - scoreMatch(match) <= MAX_SCORE_GAP,
    );
  const dissent = filterByRole(phrases, "focus").length > 0 ? findDissent(selected, matches) : [];
  return [...selected, ...dissent]
    .sort(compareStrength)
    .map(({ paper, passages }) => ({ paper, passages }));
}
