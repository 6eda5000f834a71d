import type { Paper } from "@lamella/contract";
import type { FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useCallback, useEffect, useMemo, useRef, useState } from "react";
import { Keyboard } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { VirtualList } from "@/components/shared";
import type { Collection } from "@/features/library/libraryRecords";
import { usePaperList } from "@/features/papers/paperLists";
import { usePapers } from "@/features/papers/usePapers";

import { PendingPaperRow } from "./PendingPaperRow";
import { SavedPaperMenu } from "./SavedPaperMenu";
import { SavedPaperRow } from "./SavedPaperRow";

interface SavedPaperListProps {
  pmids: string[];
  /** The collection being viewed, if any. */
  collection?: Collection;
  header: ReactElement | null;
  emptyState: ReactElement;
  /** The list scrolls to the top when this changes. */
  scrollResetKey?: string;
}

export function SavedPaperList({
  pmids,
  collection,
  header,
  emptyState,
  scrollResetKey,
}: SavedPaperListProps): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom;
  const papers = usePapers(pmids);
  const loadedPapers = useMemo(
    () => pmids.flatMap((pmid) => papers.get(pmid) ?? []),
    [papers, pmids],
  );
  const openPaper = usePaperList(loadedPapers);
  // Rows are recycled, so the list owns the menu state.
  const [menuPaper, setMenuPaper] = useState<Paper>();
  const [isMenuOpen, setMenuOpen] = useState(false);

  const listRef = useRef<FlashListRef<string>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  const openMenu = useCallback((paper: Paper) => {
    Keyboard.dismiss();
    setMenuPaper(paper);
    setMenuOpen(true);
  }, []);

  const renderItem = useCallback(
    ({ item: pmid }: { item: string }) => {
      const paper = papers.get(pmid);
      if (!paper) return <PendingPaperRow pmid={pmid} />;
      return <SavedPaperRow paper={paper} onOpen={openPaper} onOpenMenu={openMenu} />;
    },
    [openMenu, openPaper, papers],
  );

  return (
    <>
      <VirtualList
        ref={listRef}
        data={pmids}
        keyExtractor={(pmid) => pmid}
        renderItem={renderItem}
        // A first row that Undo restores must come into view.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        contentContainerStyle={{ paddingBottom }}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
      />
      {menuPaper && (
        <SavedPaperMenu
          key={menuPaper.pmid}
          paper={menuPaper}
          collection={collection}
          visible={isMenuOpen}
          onClose={() => setMenuOpen(false)}
        />
      )}
    </>
  );
}
