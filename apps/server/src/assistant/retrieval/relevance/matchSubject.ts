import {
  filterByRole,
  getHeadKind,
  isRiskFactor,
  isTreatment,
  listSites,
  type Phrase,
  type Role,
} from "../question/phrase";
import type { AnalyzedPaper, Sentence } from "./analyzePaper";
import {
  getTitleSubject,
  listConcepts,
  mentionsAsFactor,
  mentionsConcept,
  mentionsContrast,
  mentionsPhrase,
  mentionsPhraseInContext,
  mentionsPhraseWithoutSite,
} from "./mentions";

/** How central a phrase is to a paper, by the most prominent part that mentions it. */
const COVERAGE = { title: 1, aimOrConclusion: 0.5, body: 0.2, none: 0 };
/** Titles seldom name every outcome, and the quoted sentence has to report it anyway. */
const ROLE_WEIGHTS: Record<Role, number> = { focus: 1, setting: 1, outcome: 0.6 };
const MIN_MEAN_COVERAGE = 0.3;
const OTHER_SUBJECT_PENALTY = 0.3;
const UNASKED_TOPIC_PENALTY = 0.08;
const EXCLUSION = /\bexclu[ds]/i;

function isAimOrConclusion({ role }: Sentence): boolean {
  return role === "aim" || role === "conclusion";
}

function isTitleAboutOtherSite({ titleStems }: AnalyzedPaper, phrases: Phrase[]): boolean {
  return (
    !phrases.flatMap(listSites).some((site) => mentionsConcept(titleStems, site)) &&
    listConcepts(titleStems).some(({ kind }) => kind === "anatomy")
  );
}

/** The sentences besides the aim and conclusion in which a mention of `phrase` is not incidental. */
function listBodySentences(paper: AnalyzedPaper, phrase: Phrase, phrases: Phrase[]): Sentence[] {
  if (listSites(phrase).length > 0 && isTitleAboutOtherSite(paper, phrases)) return [];
  if (phrase.role !== "setting") return paper.sentences.filter(({ role }) => role === "results");
  // Most abstracts count their women and men, without being about either.
  if (getHeadKind(phrase) === "population") return [];
  return paper.sentences.filter(({ text }) => !EXCLUSION.test(text));
}

/** False for "hip fracture" in a paper on "fracture after hip arthroplasty". */
function attachesSites({ titleStems, sentences }: AnalyzedPaper, phrase: Phrase): boolean {
  if (!["condition", "procedure"].includes(getHeadKind(phrase))) return true;
  const localizedHead = { ...phrase, concepts: [...listSites(phrase), phrase.concepts.at(-1)!] };
  return [titleStems, ...sentences.map(({ stems }) => stems)].some((stems) =>
    mentionsPhrase(stems, localizedHead),
  );
}

function measureCoverage(paper: AnalyzedPaper, phrase: Phrase, phrases: Phrase[]): number {
  if (!attachesSites(paper, phrase)) return COVERAGE.none;
  const hasMention = ({ stems }: Pick<Sentence, "stems">): boolean =>
    isRiskFactor(phrase)
      ? mentionsAsFactor(stems, phrase)
      : mentionsPhraseInContext(stems, phrase, paper.titleStems);
  if (hasMention({ stems: paper.titleStems })) return COVERAGE.title;
  if (paper.sentences.filter(isAimOrConclusion).some(hasMention)) return COVERAGE.aimOrConclusion;
  return listBodySentences(paper, phrase, phrases).some(hasMention) ? COVERAGE.body : COVERAGE.none;
}

/** True if `focuses` hold no comparison, or the paper contrasts two of the alternatives. */
function contrastsAlternatives(paper: AnalyzedPaper, focuses: Phrase[]): boolean {
  const comparators = focuses.slice(1).filter(({ isComparator }) => isComparator);
  if (comparators.length === 0) return true;
  const ownSentences = paper.sentences.filter(({ role }) => role !== "background");
  return [paper.titleStems, ...ownSentences.map(({ stems }) => stems)].some((stems) =>
    comparators.some((comparator) =>
      focuses.some((other) => other !== comparator && mentionsContrast(stems, comparator, other)),
    ),
  );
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

/** True for "PRP in ACL reconstruction", if the question is about the reconstruction itself. */
function studiesOtherTreatment({ titleStems }: AnalyzedPaper, phrases: Phrase[]): boolean {
  const subjectStems = getTitleSubject(titleStems);
  return (
    !phrases.some((phrase) => mentionsPhraseWithoutSite(subjectStems, phrase)) &&
    listConcepts(subjectStems).some((concept) => isTreatment({ concepts: [concept] }))
  );
}

export interface SubjectMatch {
  /** How central the question is to the paper, at most 1. */
  coverage: number;
  /** `coverage`, less a penalty for what else the paper studies. */
  score: number;
}

/** Returns null if the paper lacks a focus or a setting, or mentions the phrases only in passing. */
export function matchSubject(paper: AnalyzedPaper, phrases: Phrase[]): SubjectMatch | null {
  const coverages = phrases.map((phrase) => measureCoverage(paper, phrase, phrases));
  const lacksSubject = phrases.some(
    ({ role }, index) => role !== "outcome" && coverages[index] === COVERAGE.none,
  );
  const weights = phrases.map(({ role }) => ROLE_WEIGHTS[role]);
  const meanCoverage =
    coverages.reduce((sum, coverage, index) => sum + coverage * weights[index]!, 0) /
    weights.reduce((sum, weight) => sum + weight, 0);
  if (lacksSubject || meanCoverage < MIN_MEAN_COVERAGE) return null;
  if (!contrastsAlternatives(paper, filterByRole(phrases, "focus"))) return null;
  const penalty =
    UNASKED_TOPIC_PENALTY * countUnaskedTopics(paper, phrases) +
    (studiesOtherTreatment(paper, phrases) ? OTHER_SUBJECT_PENALTY : 0);
  return { coverage: meanCoverage, score: meanCoverage - penalty };
}
