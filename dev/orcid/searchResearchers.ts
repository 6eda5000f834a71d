import { isSameWord, splitName } from "@lamella/server/profile/nameWords";

import type { StandInResearcher } from "./researcher";

const ORCID_QUERY = /^orcid:"([\dX-]+)"$/;
const NAME_QUERY = /^given-and-family-names:\(("[^"\\]+"(?: AND "[^"\\]+")*)\)$/;

/** Supports the two Solr queries that the client sends. Returns null for any other `query`. */
export function searchResearchers(
  researchers: StandInResearcher[],
  query: string,
): StandInResearcher[] | null {
  const searchable = researchers.filter(({ state, mergedInto }) => !state && !mergedInto);
  const orcid = ORCID_QUERY.exec(query)?.[1];
  if (orcid) return searchable.filter((researcher) => researcher.orcid === orcid);

  const terms = NAME_QUERY.exec(query)?.[1]?.split(" AND ").flatMap(splitName);
  if (!terms) return null;
  if (terms.length === 0) return [];
  return searchable.filter(({ foreName, lastName }) => {
    const words = splitName([foreName, lastName].join(" "));
    return terms.every((term) => words.some((word) => isSameWord(word, term)));
  });
}
