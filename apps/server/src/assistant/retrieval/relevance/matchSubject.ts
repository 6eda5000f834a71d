import { filterByRole, getHeadKind, isTreatment, type Phrase } from "../question/phrase";
import type { AnalyzedPaper } from "./analyzePaper";
import { listConcepts, mentionsConcept, mentionsPhrase } from "./mentions";

/** The methods open with who was studied. Later sentences list covariates and measurements. */
const OPENING_METHOD_COUNT = 2;
const EXCLUSION = /\bexclu[ds]/i;
const UNASKED_TOPIC_PENALTY = 0.15;

function listSubjectStems(
  { titleStems, sentences }: AnalyzedPaper,
  methodCount: number,
): string[][] {
  const aims = sentences.filter(({ role }) => role === "aim");
  const methods = sentences.filter(({ role, text }) => role === "methods" && !EXCLUSION.test(text));
  return [titleStems, ...[...aims, ...methods.slice(0, methodCount)].map(({ stems }) => stems)];
}

function isSubject(paper: AnalyzedPaper, phrase: Phrase): boolean {
  const isRiskFactor = phrase.role === "focus" && getHeadKind(phrase) === "population";
  // A study of risk factors names them only in its results, where `selectPassages` requires them.
  if (isRiskFactor) return true;
  const methodCount =
    phrase.role === "setting" && getHeadKind(phrase) !== "population" ? OPENING_METHOD_COUNT : 0;
  return listSubjectStems(paper, methodCount).some((stems) => mentionsPhrase(stems, phrase));
}

/** The title's treatments and patient groups that the question doesn't name. */
function countUnaskedTopics({ titleStems }: AnalyzedPaper, phrases: Phrase[]): number {
  const askedConcepts = phrases.flatMap(({ concepts }) => concepts);
  return listConcepts(titleStems)
    .filter(
      (concept) =>
        concept.kind === "population" || isTreatment({ concepts: [concept], role: "focus" }),
    )
    .filter(({ name }) => name !== "surgery")
    .filter(({ patterns }) => !askedConcepts.some((asked) => mentionsConcept(patterns[0]!, asked)))
    .length;
}

/**
 * How closely the title matches the question, at most 1. Returns null unless the paper's subject
 * covers every focus and setting, and its title names at least half of them.
 */
export function matchSubject(paper: AnalyzedPaper, phrases: Phrase[]): number | null {
  const subjects = filterByRole(phrases, "focus", "setting");
  if (!subjects.every((phrase) => isSubject(paper, phrase))) return null;

  const inTitle = phrases.filter((phrase) => mentionsPhrase(paper.titleStems, phrase));
  const subjectsInTitle = filterByRole(inTitle, "focus", "setting");
  if (inTitle.length === 0 || subjectsInTitle.length < subjects.length / 2) return null;
  return (
    inTitle.length / phrases.length - UNASKED_TOPIC_PENALTY * countUnaskedTopics(paper, phrases)
  );
}
