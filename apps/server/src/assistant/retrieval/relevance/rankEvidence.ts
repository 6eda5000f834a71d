import type { PaperDetail } from "@lamella/contract";

import type { Evidence } from "../../answerTypes";
import { isLaboratoryStudy } from "../../composition/introduceStudy";
import { filterByRole, type Phrase } from "../question/phrase";
import { analyzePaper } from "./analyzePaper";
import { matchSubject } from "./matchSubject";
import { selectPassages } from "./selectPassages";

interface Match extends Evidence {
  subjectScore: number;
}

const MAX_SOURCES = 4;
const UNRATED_RANK = 5.5;
const LABORATORY_RANK = 7;
/** A title that matches the question fully outweighs this many levels of evidence. */
const SUBJECT_WEIGHT = 7;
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

function scoreMatch({ paper, subjectScore }: Match): number {
  return SUBJECT_WEIGHT * subjectScore - getEvidenceRank(paper);
}

function matchPaper(paper: PaperDetail, phrases: Phrase[]): Match[] {
  const analyzed = analyzePaper(paper);
  const subjectScore = analyzed.isProtocol ? null : matchSubject(analyzed, phrases);
  if (subjectScore === null) return [];
  const passages = selectPassages(analyzed, phrases);
  return passages.length > 0 ? [{ paper, passages, subjectScore }] : [];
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
export function rankEvidence(candidates: PaperDetail[], phrases: Phrase[]): Evidence[] {
  const matches = candidates
    .flatMap((paper) => matchPaper(paper, phrases))
    .sort((a, b) => scoreMatch(b) - scoreMatch(a) || compareStrength(a, b))
    // A study that was published twice, or first as a preprint, counts once.
    .filter((match, index, all) => all.findIndex((other) => isSameStudy(match, other)) === index);
  const selected = matches.slice(0, MAX_SOURCES);
  const dissent = filterByRole(phrases, "focus").length > 0 ? findDissent(selected, matches) : [];
  return [...selected, ...dissent]
    .sort(compareStrength)
    .map(({ paper, passages }) => ({ paper, passages }));
}

function isSameStudy(a: Evidence, b: Evidence): boolean {
  return (
    a.paper.title.toLowerCase() === b.paper.title.toLowerCase() && a.passages[0] === b.passages[0]
  );
}
