import type { FeedPage, FeedQuery } from "@lamella/contract";
import type { InfiniteData, Query, QueryClient } from "@tanstack/react-query";

import { queryKeys } from "../queryKeys";

/** Matches every list of feed pages. Such a key ends with the request's query parameters. */
export const FEED_PAGES_FILTER = { queryKey: [...queryKeys.feed, "pages"] };

function isHomeFeed({ queryKey }: Query): boolean {
  const { week, subspecialty, topic, journal } = queryKey.at(-1) as FeedQuery;
  return !(week ?? subspecialty ?? topic ?? journal);
}

/** The feeds that are mounted, and the Feed tab's latest, which the next launch shows. */
export function findCurrentFeeds(queryClient: QueryClient): Query[] {
  const feeds = queryClient.getQueryCache().findAll(FEED_PAGES_FILTER);
  const [latestHomeFeed] = feeds
    .filter(isHomeFeed)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  return feeds.filter((feed) => feed === latestHomeFeed || feed.isActive());
}

export function listCurrentFeedPmids(queryClient: QueryClient): string[] {
  return findCurrentFeeds(queryClient)
    .flatMap(({ state }) => (state.data as InfiniteData<FeedPage> | undefined)?.pages ?? [])
    .flatMap(({ items }) => items.map(({ paper }) => paper.pmid));
}
