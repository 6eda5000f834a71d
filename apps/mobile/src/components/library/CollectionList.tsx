import { useNavigation, useScrollToTop } from "@react-navigation/native";
import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, type FlatList } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import ReorderableList, { reorderItems } from "react-native-reorderable-list";

import { SkeletonRows } from "@/components/shared";
import type { Collection } from "@/features/library/libraryRecords";
import { useCollectionActions } from "@/features/library/useCollectionActions";
import { useCollections, useIsLibraryLoading } from "@/features/library/useLibrary";

import { CollectionRow } from "./CollectionRow";
import { LibraryListHeader } from "./LibraryListHeader";
import { LibraryRow } from "./LibraryRow";
import { TopicSection } from "./TopicSection";

/** The Library tab's list: the reorderable collections, between All saved and the topics. */
export function CollectionList({ onCreate }: { onCreate: () => void }): ReactElement {
  const { t } = useTranslation("library");
  const navigation = useNavigation();
  const collections = useCollections();
  const isLoading = useIsLibraryLoading();
  const { saveCollectionOrder } = useCollectionActions();
  const listRef = useRef<FlatList<Collection>>(null);
  useScrollToTop(listRef);

  function moveCollection(fromIndex: number, toIndex: number): void {
    void saveCollectionOrder(reorderItems(collections, fromIndex, toIndex));
    AccessibilityInfo.announceForAccessibility(
      t("collection.moved", { position: toIndex + 1, total: collections.length }),
    );
  }

  // The gesture root is here, its only user, so that launch loads neither it nor Reanimated.
  return (
    <GestureHandlerRootView>
      <ReorderableList
        ref={listRef}
        data={collections}
        keyExtractor={({ id }) => id}
        onReorder={({ from, to }) => moveCollection(from, to)}
        // Touches in a row's rename sheet bubble through this list.
        keyboardShouldPersistTaps="handled"
        renderItem={({ item, index }) => (
          <CollectionRow
            collection={item}
            isFirst={index === 0}
            isLast={index === collections.length - 1}
            onOpen={() => navigation.navigate("Collection", { collectionId: item.id })}
            onMove={(indexOffset) => moveCollection(index, index + indexOffset)}
          />
        )}
        ListHeaderComponent={LibraryListHeader}
        ListEmptyComponent={
          isLoading ? (
            <SkeletonRows />
          ) : (
            <LibraryRow
              icon="add"
              title={t("firstCollection.title")}
              subtitle={t("firstCollection.hint")}
              onPress={onCreate}
            />
          )
        }
        ListFooterComponent={TopicSection}
      />
    </GestureHandlerRootView>
  );
}
