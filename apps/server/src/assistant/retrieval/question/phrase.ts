import type { Concept, ConceptKind } from "../vocabulary/concepts";

/** In "Does TXA reduce blood loss in THA?", TXA is the focus and THA the setting. */
export type Role = "focus" | "outcome" | "setting";

/** A noun phrase of a question: any modifiers, then the head. */
export interface Phrase {
  concepts: Concept[];
  role: Role;
  /** Follows "versus", "than" or "or", so a paper must contrast it with another focus. */
  isComparator?: boolean;
}

export function getHeadKind({ concepts }: Pick<Phrase, "concepts">): ConceptKind {
  return concepts.at(-1)!.kind;
}

export function filterByRole(phrases: Phrase[], ...roles: Role[]): Phrase[] {
  return phrases.filter(({ role }) => roles.includes(role));
}

export function isTreatment(phrase: Pick<Phrase, "concepts">): boolean {
  return ["procedure", "technique", "therapy"].includes(getHeadKind(phrase));
}

/** A trait or state of the patient whose effect the question asks about. */
export function isRiskFactor(phrase: Phrase): boolean {
  return phrase.role === "focus" && ["population", "outcome"].includes(getHeadKind(phrase));
}

export function listSites({ concepts }: Phrase): Concept[] {
  return concepts.filter(({ kind }) => kind === "anatomy");
}

export function formatPhrase({ concepts }: Phrase): string {
  return concepts.map(({ name }) => name).join(" ");
}

/** Keeps the first of equal phrases, as in "tranexamic acid (TXA)". */
export function removeDuplicates(phrases: Phrase[]): Phrase[] {
  const names = phrases.map(formatPhrase);
  return phrases.filter((phrase, index) => names.indexOf(formatPhrase(phrase)) === index);
}
