import type { Paper } from "@lamella/contract";
import type { InfiniteData, UseInfiniteQueryResult } from "@tanstack/react-query";
import { type ReactElement, useMemo } from "react";

import { SaveButton } from "@/components/library/SaveButton";
import { listUniquePapers } from "@/components/paper/listUniquePapers";
import { PaperRow } from "@/components/paper/PaperRow";
import { PullToRefresh, VirtualList } from "@/components/shared";
import { PaginationFooter } from "@/components/shared/PaginationFooter";
import { usePull } from "@/hooks/usePull";
import { usePaperList } from "@/features/papers/paperLists";

import { ListPlaceholder } from "./ListPlaceholder";

interface PagedPaperListProps<Item> {
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>>;
  header?: ReactElement;
  emptyState: ReactElement;
  renderReason?: (paper: Item) => ReactElement;
}

export function PagedPaperList<Item extends Paper>({
  query,
  header,
  emptyState,
  renderReason,
}: PagedPaperListProps<Item>): ReactElement {
  const papers = useMemo(() => listUniquePapers(query.data?.pages ?? []), [query.data]);
  const openPaper = usePaperList(papers);
  const refreshProps = usePull(query.refetch);

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  return (
    <VirtualList
      data={papers}
      keyExtractor={({ pmid }) => pmid}
      renderItem={({ item }) => (
        <PaperRow
          paper={item}
          onOpen={openPaper}
          maxSummaryLines={2}
          reason={renderReason?.(item)}
          actions={<SaveButton paper={item} />}
        />
      )}
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      // Keeps the header in view when it grows or a sync prepends papers.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<PullToRefresh {...refreshProps} />}
      ListHeaderComponent={header}
      ListEmptyComponent={query.data ? emptyState : <ListPlaceholder query={query} />}
      ListFooterComponent={<PaginationFooter query={query} />}
    />
  );
}
