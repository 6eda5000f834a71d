import type { Researcher } from "@lamella/contract";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ListPlaceholder } from "@/components/list/ListPlaceholder";
import { VirtualList } from "@/components/shared";
import { useTheme } from "@/theme";

import { ResearcherRow } from "./ResearcherRow";

interface ResearcherListProps<Item> {
  query: UseQueryResult<Item[]>;
  emptyState: ReactElement;
  getCaption?: (item: Item) => string | undefined;
}

export function ResearcherList<Item extends Researcher>({
  query,
  emptyState,
  getCaption,
}: ResearcherListProps<Item>): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + useTheme().size.bottomBar;
  if (!query.data) return <ListPlaceholder query={query} />;
  return (
    <VirtualList
      role={query.data.length > 0 ? "list" : undefined}
      data={query.data}
      keyExtractor={({ orcid }) => orcid}
      renderItem={({ item }) => <ResearcherRow researcher={item} caption={getCaption?.(item)} />}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // Otherwise a first row that Undo restores is inserted above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom }}
      ListEmptyComponent={emptyState}
    />
  );
}
