export interface KnownJournal {
  name: string;
  abbreviation: string;
}

/** Words that abbreviations and informal spellings omit. */
const OMITTED_WORDS = new Set(["the", "of", "and", "for", "in", "on", "volume"]);
/** A descriptive subtitle, as in "Arthroscopy: The Journal of…", but not a section's name. */
const SUBTITLE = /(?: : |(?::| -) (?:the |an? )?(?:official|journal)\b).*/i;

/** Ignores case, accents, punctuation and subtitles. */
function buildKey(name: string): string {
  const words = name
    .replace(SUBTITLE, "")
    .normalize("NFD")
    .replace(/\p{M}/gu, "")
    .toLowerCase()
    .match(/[\p{L}\p{N}]+/gu);
  return words?.filter((word) => !OMITTED_WORDS.has(word)).join(" ") || name;
}

/** One-word titles are never abbreviated: "Cancer" and "Cancers" are different journals. */
function isAbbreviation(shortKey: string, fullKey: string): boolean {
  const shortWords = shortKey.split(" ");
  const fullWords = fullKey.split(" ");
  return (
    shortKey !== fullKey &&
    shortWords.length > 1 &&
    shortWords.length === fullWords.length &&
    shortWords.every((word, index) => fullWords[index]?.startsWith(word))
  );
}

function findUnique(keys: string[], isMatch: (key: string) => boolean): string | undefined {
  const matches = keys.filter(isMatch);
  return matches.length === 1 ? matches[0] : undefined;
}

/**
 * Maps each of `spellings` to one name for its journal: a known journal's name, else the only
 * spelling that it abbreviates, else the first equivalent spelling.
 */
export function unifyJournalNames(
  spellings: string[],
  knownJournals: KnownJournal[],
): Map<string, string> {
  const knownNames = new Map([
    ...knownJournals.map(({ name, abbreviation }) => [buildKey(abbreviation), name] as const),
    ...knownJournals.map(({ name }) => [buildKey(name), name] as const),
  ]);
  const abbreviationKeys = [
    ...new Set(knownJournals.map(({ abbreviation }) => buildKey(abbreviation))),
  ];
  const firstSpellings = new Map(spellings.toReversed().map((name) => [buildKey(name), name]));
  const keys = [...firstSpellings.keys()];

  function findKnownName(key: string): string | undefined {
    const abbreviation = findUnique(abbreviationKeys, (other) => isAbbreviation(other, key));
    return knownNames.get(key) ?? (abbreviation && knownNames.get(abbreviation));
  }

  function chooseName(spelling: string): string {
    const key = buildKey(spelling);
    const fullKey = findUnique(keys, (other) => isAbbreviation(key, other)) ?? key;
    return findKnownName(key) ?? findKnownName(fullKey) ?? firstSpellings.get(fullKey) ?? spelling;
  }

  return new Map([...new Set(spellings)].map((spelling) => [spelling, chooseName(spelling)]));
}
