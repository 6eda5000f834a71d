import { ANATOMY } from "./anatomy";
import { COMPOUNDS } from "./compounds";
import { CONDITIONS, POPULATIONS } from "./conditions";
import { OUTCOMES } from "./outcomes";
import { toStems } from "./tokenize";
import { PROCEDURES, QUALIFIERS, TECHNIQUES, THERAPIES } from "./treatments";

/**
 * Each line of a table is one concept: `synonyms > narrower terms ! excluded terms`. An excluded
 * term contains a synonym but means something else, as "septic arthritis" does for "arthritis".
 */
const TABLES = {
  anatomy: ANATOMY,
  condition: CONDITIONS,
  population: POPULATIONS,
  procedure: PROCEDURES,
  technique: TECHNIQUES,
  therapy: THERAPIES,
  qualifier: QUALIFIERS,
  outcome: OUTCOMES,
};

export type ConceptKind = keyof typeof TABLES | "unknown";

/** A modifier narrows a term: "a snapped Achilles". An aside does not: "is PRP worth the hassle". */
export type OptionalUse = "modifier" | "aside";

export interface Concept {
  name: string;
  kind: ConceptKind;
  /** Every term that counts as a mention: synonyms, narrower terms and compounds. */
  terms: string[];
  /** The stems of each of `terms`. */
  patterns: string[][];
  excludedPatterns: string[][];
  /** Set for an unknown word that an answer may leave out. */
  optionalUse?: OptionalUse;
}

interface Entry {
  kind: ConceptKind;
  synonyms: string[];
  narrowerTerms: string[];
  excludedTerms: string[];
}

function splitTerms(list = ""): string[] {
  return list.split(", ").filter(Boolean);
}

function toKey(term: string): string {
  return toStems(term).join(" ");
}

/** Maps each term's key to its entry. A narrower term without a line becomes its own entry. */
function parseTables(): Map<string, Entry> {
  const entries = Object.entries(TABLES).flatMap(([kind, table]) =>
    table
      .trim()
      .split("\n")
      .map((line) => {
        const [includedTerms = "", excludedTerms] = line.split(" ! ");
        const [synonyms, narrowerTerms] = includedTerms.split(" > ");
        return {
          kind: kind as ConceptKind,
          synonyms: splitTerms(synonyms),
          narrowerTerms: splitTerms(narrowerTerms),
          excludedTerms: splitTerms(excludedTerms),
        };
      }),
  );
  const implicitEntries = entries.flatMap(({ kind, narrowerTerms }) =>
    narrowerTerms.map((term): Entry => ({
      kind,
      synonyms: [term],
      narrowerTerms: [],
      excludedTerms: [],
    })),
  );
  return new Map(
    [...implicitEntries, ...entries].flatMap((entry) =>
      entry.synonyms.map((term) => [toKey(term), entry]),
    ),
  );
}

const ENTRIES = parseTables();
const EXPANSIONS = COMPOUNDS.trim()
  .split("\n")
  .flatMap((line) => {
    const [expansion = "", terms] = line.split(" = ");
    return splitTerms(terms).map((term) => ({ term, parts: expansion.split(" + ").map(getEntry) }));
  });

function getEntry(term: string): Entry {
  const entry = ENTRIES.get(toKey(term));
  if (!entry) throw new Error(`The vocabulary has no entry for the term "${term}".`);
  return entry;
}

function buildConcept(entry: Entry): Concept {
  // A Set iterator also visits the entries added during iteration, and each of them only once.
  const closure = new Set([entry]);
  for (const { narrowerTerms } of closure) {
    for (const term of narrowerTerms) closure.add(getEntry(term));
  }
  const terms = [
    ...[...closure].flatMap(({ synonyms }) => synonyms),
    ...EXPANSIONS.filter(({ parts }) => parts.some((part) => closure.has(part))).map(
      ({ term }) => term,
    ),
  ];
  return {
    name: entry.synonyms[0]!,
    kind: entry.kind,
    terms,
    patterns: terms.map(toStems),
    excludedPatterns: [...closure].flatMap(({ excludedTerms }) => excludedTerms).map(toStems),
  };
}

const CONCEPTS = new Map(
  [...new Set(ENTRIES.values())].map((entry) => [entry, buildConcept(entry)]),
);
const ENTRIES_BY_KEY = new Map<string, Entry[]>([
  ...[...ENTRIES].map(([key, entry]): [string, Entry[]] => [key, [entry]]),
  ...EXPANSIONS.map(({ term, parts }): [string, Entry[]] => [toKey(term), parts]),
]);
const MAX_TERM_LENGTH_BY_FIRST_STEM = new Map(
  [...ENTRIES_BY_KEY.keys()]
    .map((key) => key.split(" "))
    .sort((a, b) => a.length - b.length)
    .map((stems) => [stems[0], stems.length]),
);

/** The longest vocabulary term that starts at `stems[start]`, or null if none does. */
export function matchTerm(
  stems: string[],
  start: number,
): { concepts: Concept[]; length: number } | null {
  const maxLength = MAX_TERM_LENGTH_BY_FIRST_STEM.get(stems[start]) ?? 0;
  for (let length = Math.min(maxLength, stems.length - start); length > 0; length--) {
    const entries = ENTRIES_BY_KEY.get(stems.slice(start, start + length).join(" "));
    if (entries) return { concepts: entries.map((entry) => CONCEPTS.get(entry)!), length };
  }
  return null;
}

/** A word outside the vocabulary. It is never sent to PubMed. */
export function createUnknownConcept(word: string, optionalUse?: OptionalUse): Concept {
  return {
    name: word,
    kind: "unknown",
    terms: [word],
    patterns: [toStems(word)],
    excludedPatterns: [],
    optionalUse,
  };
}
