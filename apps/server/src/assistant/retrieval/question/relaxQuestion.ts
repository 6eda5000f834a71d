import type { Concept, ConceptKind, OptionalUse } from "../vocabulary/concepts";
import type { Phrase } from "./phrase";

/** A question without some of its optional concepts. */
export interface Relaxation {
  phrases: Phrase[];
  omittedConcepts: Concept[];
}

/** A question has at most 2 to this power relaxations. */
const MAX_OMITTED_CONCEPTS = 3;
const MAX_OMITTED_WEIGHT_SHARE = 0.25;
/** How much a concept narrows a question. The other kinds weigh 1. */
const WEIGHTS: Partial<Record<ConceptKind | OptionalUse, number>> = {
  aside: 0.1,
  anatomy: 0.5,
  qualifier: 0.6,
  modifier: 0.75,
};

function getWeight({ kind, optionalUse }: Concept): number {
  return WEIGHTS[optionalUse ?? kind] ?? 1;
}

function sumWeights(concepts: Concept[]): number {
  return concepts.reduce((sum, concept) => sum + getWeight(concept), 0);
}

function listQuestionConcepts(phrases: Phrase[]): Concept[] {
  return [...new Set(phrases.flatMap(({ concepts }) => concepts))];
}

/** A treatment, a diagnosis, an outcome, a risk factor and a rare word are never optional. */
function isOptional({ kind, optionalUse }: Concept, { role }: Phrase): boolean {
  if (kind === "qualifier" || kind === "population") return role === "setting";
  return optionalUse !== undefined;
}

function omitConcepts(phrases: Phrase[], omittedConcepts: Concept[]): Phrase[] {
  return phrases
    .map((phrase) => ({
      ...phrase,
      concepts: phrase.concepts.filter((concept) => !omittedConcepts.includes(concept)),
    }))
    .filter(({ concepts }) => concepts.length > 0);
}

/** The whole question, then each version that keeps most of its weight, the closest first. */
export function listRelaxations(phrases: Phrase[]): Relaxation[] {
  const concepts = listQuestionConcepts(phrases);
  const optionalConcepts = concepts
    .filter((concept) =>
      phrases
        .filter((phrase) => phrase.concepts.includes(concept))
        .every((phrase) => isOptional(concept, phrase)),
    )
    .sort((a, b) => getWeight(a) - getWeight(b))
    .slice(0, MAX_OMITTED_CONCEPTS);
  const subsets: Concept[][] = [[]];
  for (const concept of optionalConcepts)
    subsets.push(...subsets.map((subset) => [...subset, concept]));

  return subsets
    .filter((subset) => sumWeights(subset) <= MAX_OMITTED_WEIGHT_SHARE * sumWeights(concepts))
    .sort((a, b) => sumWeights(a) - sumWeights(b))
    .map((subset) => ({ phrases: omitConcepts(phrases, subset), omittedConcepts: subset }));
}

/** The part of the question that every relaxation keeps, so that one search serves them all. */
export function listRequiredPhrases(phrases: Phrase[]): Phrase[] {
  return omitConcepts(
    phrases,
    listRelaxations(phrases).flatMap(({ omittedConcepts }) => omittedConcepts),
  );
}
