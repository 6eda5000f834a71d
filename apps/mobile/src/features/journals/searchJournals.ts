import type { ListedJournal } from "@lamella/contract";

import { foldText } from "@/utils/text";

const FILLER_WORDS = new Set(["the", "of", "and", "issn"]);
const COLLATOR = new Intl.Collator("en");

function splitWords(text: string): string[] {
  return (
    foldText(text)
      // "Orthopedic" must find "Orthopaedic".
      .replace(/pae|(?<=ortho)pa/g, "pe")
      .replace(/(\d{4})\p{Pd}(?=\d)/gu, "$1")
      .split(/[^\p{L}\p{N}]+/u)
      .filter((word) => word && !FILLER_WORDS.has(word))
  );
}

interface SearchEntry {
  journal: ListedJournal;
  /** The name, the abbreviation and the acronyms, each normalized and without spaces. */
  exactNames: string[];
  terms: string[];
}

/** Some acronyms keep the "of" of "Journal of" (JOA), and others drop it (JBJS). */
function listAcronyms(name: string): string[] {
  const initials = splitWords(name)
    .map((word) => word[0])
    .join("");
  return /^(?:the )?journal of /i.test(name) ? [initials, `jo${initials.slice(1)}`] : [initials];
}

function createSearchEntry(journal: ListedJournal): SearchEntry {
  const { name, abbreviation, issns } = journal;
  const acronyms = listAcronyms(name);
  return {
    journal,
    exactNames: [splitWords(name).join(""), splitWords(abbreviation).join(""), ...acronyms],
    terms: [...[name, abbreviation, ...issns].flatMap(splitWords), ...acronyms],
  };
}

/**
 * Each typed word must begin a word of the name or abbreviation, an acronym ("JBJS") or an ISSN.
 * Results are sorted by exact match, then by `weekCount`, then alphabetically.
 */
export function createJournalSearch(journals: ListedJournal[]): (text: string) => ListedJournal[] {
  const entries = journals.map(createSearchEntry);
  return (text) => {
    const words = splitWords(text);
    const isExactMatch = (entry: SearchEntry): boolean => entry.exactNames.includes(words.join(""));
    return entries
      .filter(({ terms }) => words.every((word) => terms.some((term) => term.startsWith(word))))
      .sort(
        (a, b) =>
          Number(isExactMatch(b)) - Number(isExactMatch(a)) ||
          b.journal.weekCount - a.journal.weekCount ||
          COLLATOR.compare(a.journal.abbreviation, b.journal.abbreviation),
      )
      .map(({ journal }) => journal);
  };
}
