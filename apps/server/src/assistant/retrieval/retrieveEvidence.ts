import type { PaperDetail } from "@lamella/contract";

import type { Services } from "../../services";
import type { DeclineReason, Evidence, Question, Retrieval } from "../answerTypes";
import type { Aspect } from "./question/aspects";
import { findPaperReference, type PaperReference } from "./question/paperReference";
import { parseTitle } from "./question/parseTitle";
import type { Phrase } from "./question/phrase";
import { listRelaxations } from "./question/relaxQuestion";
import {
  asksForMore,
  hasSubject,
  isSelfContained,
  resolveAspect,
  resolveQuestion,
} from "./question/resolveQuestion";
import { quotePaper } from "./quotePaper";
import { type AnalyzedPaper, analyzePaper, markRepeatedSentences } from "./relevance/analyzePaper";
import { isSameStudy, MIN_SOURCES, rankEvidence } from "./relevance/rankEvidence";
import { searchPubmed } from "./searchPubmed";
import { selectCandidates, selectPapers } from "./selectCandidates";

/** No paper has more concepts than this as its subject, and each one enlarges the index query. */
const MAX_CONCEPTS = 16;
const MAX_PREVIOUS_QUESTIONS = 20;

function decline(declineReason: DeclineReason): Retrieval {
  return { evidence: [], isSufficient: false, declineReason };
}

function toRetrieval(evidence: Evidence[]): Retrieval {
  return { evidence, isSufficient: evidence.length >= MIN_SOURCES };
}

/** Answers the whole question if `candidates` can, or else its closest relaxation. */
function selectEvidence(
  candidates: AnalyzedPaper[],
  phrases: Phrase[],
  aspect?: Aspect,
): Retrieval {
  for (const relaxation of listRelaxations(phrases)) {
    const evidence = rankEvidence(candidates, relaxation.phrases, aspect);
    const omittedTerms = relaxation.omittedConcepts.map(({ name }) => name);
    if (evidence.length >= MIN_SOURCES) return { ...toRetrieval(evidence), omittedTerms };
  }
  return toRetrieval([]);
}

async function findCandidates(
  services: Services,
  phrases: Phrase[],
  userId?: string,
): Promise<PaperDetail[]> {
  const conceptCount = phrases.flatMap(({ concepts }) => concepts).length;
  if (conceptCount === 0 || conceptCount > MAX_CONCEPTS) return [];
  const [indexMatches, pubmedPmids] = await Promise.all([
    selectCandidates(services.db, phrases),
    searchPubmed(services, phrases, userId),
  ]);
  const additionalPmids = pubmedPmids.filter(
    (pmid) => !indexMatches.some((paper) => paper.pmid === pmid),
  );
  const pubmedMatches = await selectPapers(services.db, additionalPmids);
  return [
    ...indexMatches,
    ...pubmedMatches.filter(({ isCitable }) => isCitable).map(({ paper }) => paper),
  ];
}

async function retrieveForPaper(
  services: Services,
  paper: PaperDetail,
  { text, asksForOtherPapers }: PaperReference,
  userId?: string,
): Promise<Retrieval> {
  const passages = paper.retracted ? [] : quotePaper(analyzePaper(paper), text);
  const ownEvidence = passages.length > 0 ? [{ paper, passages }] : [];

  if (asksForOtherPapers || isSelfContained(text)) {
    const phrases = resolveQuestion([text], parseTitle(paper.title));
    const candidates = await findCandidates(services, phrases, userId);
    const others = rankEvidence(
      candidates.filter((candidate) => !isSameStudy(candidate, paper)).map(analyzePaper),
      phrases,
    );
    if (asksForOtherPapers || others.length > 0) return toRetrieval([...ownEvidence, ...others]);
  }
  if (paper.retracted) return decline("paper-retracted");
  if (paper.abstractSections.length === 0) return decline("no-abstract");
  if (ownEvidence.length === 0) return decline("not-in-abstract");
  return { ...toRetrieval(ownEvidence), isSinglePaper: true };
}

/** Finds the papers and sentences that answer `question`. See docs/assistant.md. */
export async function retrieveEvidence(services: Services, question: Question): Promise<Retrieval> {
  const reference = findPaperReference(question);
  if (reference) {
    const [stored] = await selectPapers(services.db, [reference.pmid]);
    if (stored) return retrieveForPaper(services, stored.paper, reference, question.userId);
  }
  const questions = [...question.previousQuestions.slice(-MAX_PREVIOUS_QUESTIONS), question.text];
  const phrases = resolveQuestion(questions);
  if (!hasSubject(question.text, phrases)) return decline("no-subject");

  const excludedPmids = asksForMore(question.text) ? question.previousCitations : [];
  const candidates = await findCandidates(services, phrases, question.userId);
  const analyzed = candidates.filter(({ pmid }) => !excludedPmids.includes(pmid)).map(analyzePaper);
  const aspect = resolveAspect(questions);
  const { previousPassages = [] } = question;
  // A follow-up repeats a passage only if it could not be answered otherwise.
  if (previousPassages.length > 0 && !isSelfContained(question.text)) {
    const marked = analyzed.map((paper) => markRepeatedSentences(paper, previousPassages));
    const retrieval = selectEvidence(marked, phrases, aspect);
    if (retrieval.isSufficient) return retrieval;
  }
  return selectEvidence(analyzed, phrases, aspect);
}
