import type { FeedItem } from "@lamella/contract";

/** How the server's list differs from the one on screen. With no new papers, their order changed. */
export interface FeedNews {
  newPapers: number;
}

export function pmidOf(item: FeedItem): string {
  return item.paper.pmid;
}

/**
 * Brings the shown list up to date without moving anything: rows take their latest content, and
 * only papers that rank below every known one are added.
 */
export function keepOrder(shown: FeedItem[], latest: FeedItem[]): FeedItem[] {
  const shownPmids = new Set(shown.map(pmidOf));
  const latestByPmid = new Map(latest.map((item) => [pmidOf(item), item]));
  const lastKnown = latest.findLastIndex((item) => shownPmids.has(pmidOf(item)));
  const below = lastKnown === -1 ? [] : latest.slice(lastKnown + 1);
  return [...shown.map((item) => latestByPmid.get(pmidOf(item)) ?? item), ...below];
}

export function findNews(shown: FeedItem[], latest: FeedItem[]): FeedNews | null {
  const shownPmids = shown.map(pmidOf);
  const latestPmids = latest.map(pmidOf);
  if (shownPmids.join() === latestPmids.join()) return null;
  const known = new Set(shownPmids);
  return { newPapers: latestPmids.filter((pmid) => !known.has(pmid)).length };
}
