import { DAY_MS, shiftDate } from "@lamella/contract";

import { PubmedQueryError } from "./errors";
import type { DateWindow, SearchResult } from "./pubmedClient";

/** PubMed lists no more PMIDs than this for one search, however it is paged. */
export const SEARCH_CAP = 9_999;

/** Halves the window until each part fits under the cap. The newer half comes first. */
export async function searchPastCap(
  window: DateWindow,
  search: (part: DateWindow) => Promise<Pick<SearchResult, "count" | "pmids">>,
): Promise<string[]> {
  const { count, pmids } = await search(window);
  if (count <= SEARCH_CAP) return pmids;

  const daysApart = (Date.parse(window.to) - Date.parse(window.from)) / DAY_MS;
  if (daysApart < 1) {
    const cap = SEARCH_CAP.toLocaleString("en-US");
    throw new PubmedQueryError(`This query is too broad: it matches over ${cap} papers in a day.`);
  }
  const middle = shiftDate(window.from, Math.floor(daysApart / 2));
  const newer = await searchPastCap({ ...window, from: shiftDate(middle, 1) }, search);
  const older = await searchPastCap({ ...window, to: middle }, search);
  // A record created in one half may have been indexed or revised in the other.
  return [...new Set([...newer, ...older])];
}
