import type { FeedPage, Paper } from "@lamella/contract";
import type { InfiniteData, InfiniteQueryObserverResult } from "@tanstack/react-query";

import { listUniquePapers } from "@/components/paper/listUniquePapers";

export const TOP_PAPER_COUNT = 10;

type FeedResult = InfiniteQueryObserverResult<InfiniteData<FeedPage>>;

export function selectTopPapers(feed: FeedResult, hiddenPmids: ReadonlySet<string>): Paper[] {
  const pages = feed.data?.pages ?? [];
  return listUniquePapers(pages.map(({ items }) => ({ items: items.map(({ paper }) => paper) })))
    .filter(({ pmid }) => !hiddenPmids.has(pmid))
    .slice(0, TOP_PAPER_COUNT);
}

/** Fetches pages until the list is full. A failed fetch rejects only if there is nothing to play. */
export async function loadTopPapers(
  cachedFeed: FeedResult,
  hiddenPmids: ReadonlySet<string>,
): Promise<Paper[]> {
  let feed = cachedFeed;
  while (
    (!feed.data || feed.hasNextPage) &&
    selectTopPapers(feed, hiddenPmids).length < TOP_PAPER_COUNT
  ) {
    feed = await feed.fetchNextPage({ cancelRefetch: false });
    if (feed.error) break;
  }
  const papers = selectTopPapers(feed, hiddenPmids);
  if (papers.length === 0 && feed.error) throw feed.error;
  return papers;
}
