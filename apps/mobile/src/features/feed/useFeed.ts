import { type FeedPage, type IsoDate, weekStartOf } from "@lamella/contract";
import { useNavigation } from "@react-navigation/native";
import { hashKey } from "@tanstack/react-query";
import { useState } from "react";

import { type FeedScope, useFeedPages } from "./useFeedPages";
import { useHiddenPapers } from "./useHiddenPapers";
import { type SteadyItems, useSteadyItems } from "./useSteadyItems";

type PageFacts = Pick<
  FeedPage,
  "checkedAt" | "backfillProgress" | "previousWeekTotal" | "isCheckOverdue" | "screened"
>;

export interface Feed extends SteadyItems, PageFacts, Pick<FeedScope, "subject"> {
  weekStart: IsoDate;
  /** When the server last answered. Null until it has. */
  readAt: number | null;
  /** Why the list could not be read, or read again. */
  error: Error | null;
  moreError: Error | null;
  hasMore: boolean;
  isFetching: boolean;
  isRefreshing: boolean;
  loadMore: () => void;
  refresh: () => void;
  hide: (pmid: string) => void;
}

export function useFeed(scope: FeedScope, isAtTop: boolean): Feed {
  const navigation = useNavigation();
  const query = useFeedPages(scope);
  const { hidden, hide } = useHiddenPapers();
  const [refreshes, setRefreshes] = useState({ asked: 0, finished: 0 });
  const pages = query.data?.pages;
  const firstPage = pages?.[0];
  // A stored copy of these could contradict the count or the star that the user has just seen.
  const replacesStored = Boolean(scope.subject ?? scope.favoritesOnly) && query.isFetchedAfterMount;
  const steady = useSteadyItems({
    pages,
    hidden,
    listName: hashKey([scope, refreshes.finished, replacesStored]),
    // Read only when `pages` changes, so a focus change needs no re-render.
    isInView: navigation.isFocused(),
    isAtTop,
  });

  async function refresh(): Promise<void> {
    setRefreshes((counts) => ({ ...counts, asked: counts.asked + 1 }));
    await query.refetch();
    setRefreshes((counts) => ({ ...counts, finished: counts.finished + 1 }));
  }

  return {
    ...steady,
    weekStart: firstPage?.weekStart ?? weekStartOf(scope.week ?? new Date()),
    checkedAt: firstPage?.checkedAt ?? null,
    subject: scope.subject,
    isCheckOverdue: firstPage?.isCheckOverdue ?? false,
    screened: firstPage?.screened ?? 0,
    backfillProgress: firstPage?.backfillProgress ?? null,
    previousWeekTotal: pages?.at(-1)?.previousWeekTotal ?? null,
    readAt: firstPage ? query.dataUpdatedAt : null,
    error: query.isFetchNextPageError ? null : query.error,
    moreError: query.isFetchNextPageError ? query.error : null,
    hasMore: query.hasNextPage,
    isFetching: query.isFetching,
    isRefreshing: refreshes.asked > refreshes.finished,
    loadMore: () => void query.fetchNextPage({ cancelRefetch: false }),
    refresh: () => void refresh(),
    hide,
  };
}
