import { filterByRole, getHeadKind, isRiskFactor, type Phrase } from "../question/phrase";
import type { AnalyzedPaper, Sentence } from "./analyzePaper";
import {
  listConcepts,
  mentionsAsFactor,
  mentionsConcept,
  mentionsContrast,
  mentionsPhrase,
} from "./mentions";

/** The methods open with who was studied. Later sentences list covariates and measurements. */
const OPENING_METHOD_COUNT = 2;
const EXCLUSION = /\bexclu[ds]/i;
const RISK_FACTOR_TITLE = /\b(?:factors?|predict\w+|determinants|incidence|epidemiology)\b/i;
const UNASKED_TOPIC_PENALTY = 0.12;

function listSubjectSentences({ sentences }: AnalyzedPaper, phrase: Phrase): Sentence[] {
  const aims = sentences.filter(({ role }) => role === "aim");
  if (phrase.role === "focus") return aims;
  // Most methods count their women and men, so a patient group must be in a conclusion instead.
  if (getHeadKind(phrase) === "population")
    return [...aims, ...sentences.filter(({ role }) => role === "conclusion")];
  const methods = sentences.filter(({ role, text }) => role === "methods" && !EXCLUSION.test(text));
  return [...aims, ...methods.slice(0, OPENING_METHOD_COUNT)];
}

function isSubject(paper: AnalyzedPaper, phrase: Phrase, focuses: Phrase[]): boolean {
  const texts = [
    paper.titleStems,
    ...listSubjectSentences(paper, phrase).map(({ stems }) => stems),
  ];
  if (isRiskFactor(phrase)) {
    // A study of many risk factors names them only in its results, where `selectPassages` requires them.
    return (
      RISK_FACTOR_TITLE.test(paper.paper.title) ||
      texts.some((stems) => mentionsAsFactor(stems, phrase))
    );
  }
  const alternatives = focuses.filter((focus) => focus !== phrase);
  const needsContrast = phrase.isComparator && phrase.role === "focus" && alternatives.length > 0;
  return texts.some(
    (stems) =>
      mentionsPhrase(stems, phrase) &&
      (!needsContrast || alternatives.some((other) => mentionsContrast(stems, phrase, other))),
  );
}

function isInTitle({ titleStems }: AnalyzedPaper, phrase: Phrase): boolean {
  if (getHeadKind(phrase) !== "outcome") return mentionsPhrase(titleStems, phrase);
  return phrase.concepts.every((concept) => mentionsConcept(titleStems, concept));
}

/** The title's concepts that narrow the paper beyond the question, such as a second treatment. */
function countUnaskedTopics({ titleStems }: AnalyzedPaper, phrases: Phrase[]): number {
  const askedConcepts = phrases.flatMap(({ concepts }) => concepts);
  return listConcepts(titleStems)
    .filter(({ kind, name }) =>
      kind === "outcome" ? name === "revision" : kind !== "anatomy" && name !== "surgery",
    )
    .filter(({ patterns }) => !askedConcepts.some((asked) => mentionsConcept(patterns[0]!, asked)))
    .length;
}

/**
 * How closely the title matches the question, at most 1. Returns null unless the paper's subject
 * covers every focus and setting, and its title names at least half of them.
 */
export function matchSubject(paper: AnalyzedPaper, phrases: Phrase[]): number | null {
  const subjects = filterByRole(phrases, "focus", "setting");
  const focuses = filterByRole(phrases, "focus");
  if (!subjects.every((phrase) => isSubject(paper, phrase, focuses))) return null;

  const inTitle = phrases.filter((phrase) => isInTitle(paper, phrase));
  const subjectsInTitle = filterByRole(inTitle, "focus", "setting");
  if (inTitle.length === 0 || subjectsInTitle.length < subjects.length / 2) return null;
  return (
    inTitle.length / phrases.length - UNASKED_TOPIC_PENALTY * countUnaskedTopics(paper, phrases)
  );
}
