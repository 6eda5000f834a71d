import type { ListedJournal } from "@lamella/contract";

const FILLER_WORDS = new Set(["the", "of", "and", "issn"]);

function wordsOf(text: string): string[] {
  return (
    text
      .normalize("NFKD")
      .replace(/\p{M}/gu, "")
      .toLowerCase()
      // "Orthopedic" must find "Orthopaedic".
      .replace(/pae|(?<=ortho)pa/g, "pe")
      .replace(/(\d{4})\p{Pd}(?=\d)/gu, "$1")
      .split(/[^\p{L}\p{N}]+/u)
      .filter((word) => word && !FILLER_WORDS.has(word))
  );
}

function termsOf({ name, abbreviation, issns }: ListedJournal): string[] {
  const nameWords = wordsOf(name);
  const initials = nameWords.map((word) => word[0]).join("");
  return [...nameWords, initials, ...[abbreviation, ...issns].flatMap(wordsOf)];
}

/** Each typed word must begin a word of the name or abbreviation, the initials ("JBJS") or an ISSN. */
export function createJournalSearch(journals: ListedJournal[]): (text: string) => ListedJournal[] {
  const entries = journals.map((journal) => ({ journal, terms: termsOf(journal) }));
  return (text) => {
    const words = wordsOf(text);
    return entries
      .filter(({ terms }) => words.every((word) => terms.some((term) => term.startsWith(word))))
      .map(({ journal }) => journal);
  };
}
