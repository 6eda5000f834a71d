import { normalizeOrcid } from "@lamella/contract";

/** Excludes `"` and `\`, the only characters that Solr interprets inside quotes. */
const NAME_WORD = /[\p{L}\p{N}][\p{L}\p{M}\p{N}'-]*/gu;
const INITIAL = /^\p{LC}$/u;

/** Builds a Solr query for a name or an iD. Returns null if `text` contains no word. */
export function buildSearchQuery(text: string): string | null {
  const orcid = normalizeOrcid(text);
  if (orcid) return `orcid:"${orcid}"`;
  const words = text.normalize("NFC").replaceAll("’", "'").match(NAME_WORD) ?? [];
  // Solr matches whole words, so an initial would exclude records that spell it out or omit it.
  const terms = words.filter((word) => !INITIAL.test(word)).map((word) => `"${word}"`);
  // This is the only name field that ignores accents.
  return terms.length > 0 ? `given-and-family-names:(${terms.join(" AND ")})` : null;
}
