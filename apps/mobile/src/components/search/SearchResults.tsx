import type { Paper } from "@lamella/contract";
import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { PaperRow } from "@/components/paper/PaperRow";
import { Text } from "@/components/primitives";
import { useOpenPaper } from "@/features/papers/usePaper";
import type { Search } from "@/features/search/useSearch";
import { themedStyles } from "@/theme";

import { SearchEmpty } from "./SearchEmpty";
import { SearchEnd } from "./SearchEnd";

interface SearchResultsProps {
  search: Search;
  onOpen: () => void;
}

export function SearchResults({ search, onOpen }: SearchResultsProps): ReactElement {
  const { t } = useTranslation("search");
  const styles = useStyles();
  const openPaper = useOpenPaper();
  const pages = search.data?.pages.filter((page) => page !== null) ?? [];
  const [first] = pages;
  // A paper that arrives between two pages pushes a row onto both.
  const papers = new Map(pages.flatMap(({ items }) => items).map((paper) => [paper.pmid, paper]));

  function open(paper: Paper): void {
    Keyboard.dismiss();
    onOpen();
    openPaper(paper);
  }

  function loadMore(): void {
    if (search.hasNextPage && !search.isFetchingNextPage) void search.fetchNextPage();
  }

  return (
    <FlashList
      // Other results start from the top.
      key={first?.items.map(({ pmid }) => pmid).join()}
      data={[...papers.values()]}
      keyExtractor={({ pmid }) => pmid}
      renderItem={({ item }) => <PaperRow paper={item} onOpen={open} />}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      onEndReached={loadMore}
      onEndReachedThreshold={2}
      ListHeaderComponent={
        first?.total ? (
          <Text role="status" variant="meta" tone="quiet" style={styles.count}>
            {t(`found.${first.isPartial ? "newest" : first.readAs}`, { count: first.total })}
          </Text>
        ) : null
      }
      ListEmptyComponent={<SearchEmpty search={search} />}
      ListFooterComponent={<SearchEnd search={search} />}
    />
  );
}

const useStyles = themedStyles(({ space }) => ({
  count: { paddingHorizontal: space.lg, paddingTop: space.md },
}));
