import type { Paper } from "@lamella/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { SaveButton } from "@/components/library/SaveButton";
import { listUniquePapers } from "@/components/paper/listUniquePapers";
import { PaperRow } from "@/components/paper/PaperRow";
import { Text } from "@/components/primitives";
import { VirtualList } from "@/components/shared";
import { PaginationFooter } from "@/components/shared/PaginationFooter";
import { useOpenPaper } from "@/features/papers/usePaper";
import type { Search } from "@/features/search/useSearch";
import { themedStyles } from "@/theme";

import { SearchEmpty } from "./SearchEmpty";

interface SearchResultsProps {
  search: Search;
  onOpen: () => void;
}

export function SearchResults({ search, onOpen }: SearchResultsProps): ReactElement {
  const { t } = useTranslation("search");
  const styles = useStyles();
  const openPaper = useOpenPaper();
  const pages = search.data?.pages.filter((page) => page !== null) ?? [];
  const [firstPage] = pages;

  function openResult(paper: Paper): void {
    Keyboard.dismiss();
    onOpen();
    openPaper(paper);
  }

  function loadMore(): void {
    if (search.hasNextPage && !search.isFetchingNextPage) void search.fetchNextPage();
  }

  return (
    <VirtualList
      // Remounting on a new result set resets the scroll offset.
      key={firstPage?.items.map(({ pmid }) => pmid).join()}
      data={listUniquePapers(pages)}
      keyExtractor={({ pmid }) => pmid}
      renderItem={({ item }) => (
        <PaperRow
          paper={item}
          onOpen={openResult}
          maxSummaryLines={2}
          actions={<SaveButton paper={item} />}
        />
      )}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      onEndReached={loadMore}
      onEndReachedThreshold={2}
      ListHeaderComponent={
        firstPage?.total ? (
          <Text role="status" variant="meta" tone="quiet" style={styles.count}>
            {t(`found.${firstPage.isPartial ? "newest" : firstPage.readAs}`, {
              count: firstPage.total,
            })}
          </Text>
        ) : null
      }
      ListEmptyComponent={<SearchEmpty search={search} />}
      ListFooterComponent={<PaginationFooter query={search} />}
    />
  );
}

const useStyles = themedStyles(({ space }) => ({
  count: { paddingHorizontal: space.lg, paddingTop: space.md },
}));
