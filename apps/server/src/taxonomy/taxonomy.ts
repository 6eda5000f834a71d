/**
 * The row that stands for orthopedics as a whole. It tags a paper only when no other row does, and
 * its excluded terms name neighbouring fields, which count against a paper being orthopedic at all.
 */
export const GENERAL_SUBSPECIALTY_ID = "general";

/** A term is a word or phrase. Case, accents and hyphens are ignored; a word may end in `*`. */
export interface SubspecialtyDefinition {
  id: string;
  name: string;
  order: number;
  isDefault: boolean;
  /** A part of the body. Regions compete, so one named in passing loses to the paper's own. */
  isRegion: boolean;
  /** The PubMed query that ingest runs. */
  query: string;
  /** Name this subspecialty and by themselves mark a paper as orthopedic. */
  terms: string[];
  /** Name it only once the paper is known to be orthopedic, such as "child*". */
  weakTerms: string[];
  /** Contain one of its terms and mean something else, such as "hand hygiene". */
  excludedTerms: string[];
  meshHeadings: string[];
}

export interface JournalDefinition {
  /** NLM's id. */
  id: string;
  name: string;
  abbreviation: string;
  issns: string[];
  /** Nearly all of a core journal is orthopedic, some of an adjacent one, little of the rest. */
  scope: "core" | "adjacent" | "general";
  subspecialtyIds: string[];
  /** A former or discontinued title, kept so that older papers match. */
  historical: boolean;
}

export interface Taxonomy {
  subspecialties: SubspecialtyDefinition[];
  journals: JournalDefinition[];
}
