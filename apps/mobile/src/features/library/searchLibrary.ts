import type { Paper } from "@lamella/contract";

import { foldText } from "@/utils/text";

import type { RecordMap } from "./libraryRecords";

/** Letters that Unicode normalization does not decompose. */
const TRANSLITERATIONS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  ı: "i",
};

const searchTextCache = new WeakMap<object, string>();

export interface SearchableLibrary {
  pmids: readonly string[];
  papers: ReadonlyMap<string, Paper>;
  notes: RecordMap<"note">;
}

/** Each token starts with a space, so that a substring match is a word-prefix match. */
function tokenizeText(text: string): string[] {
  return foldText(text)
    .replace(/[^ -~]/g, (character) => TRANSLITERATIONS[character] ?? character)
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean)
    .map((word) => ` ${word}`);
}

function getSearchText<Item extends object>(
  item: Item | undefined,
  listFields: (item: Item) => string[],
): string {
  if (!item) return "";
  const text = searchTextCache.get(item) ?? tokenizeText(listFields(item).join(" ")).join("");
  searchTextCache.set(item, text);
  return text;
}

function listPaperFields({ pmid, title, journal, authors }: Paper): string[] {
  return [pmid, title, journal.name, journal.abbreviation, ...authors.map(({ name }) => name)];
}

/**
 * Returns the PMIDs for which every word of `query` starts a word of the title, authors, journal,
 * PMID or note. Case and accents are ignored.
 */
export function searchLibrary(
  { pmids, papers, notes }: SearchableLibrary,
  query: string,
): string[] {
  const tokens = tokenizeText(query);
  if (tokens.length === 0) return [];
  return pmids.filter((pmid) => {
    const paperText = getSearchText(papers.get(pmid), listPaperFields);
    const noteText = getSearchText(notes.get(pmid), ({ text }) => [text]);
    return tokens.every((token) => paperText.includes(token) || noteText.includes(token));
  });
}
