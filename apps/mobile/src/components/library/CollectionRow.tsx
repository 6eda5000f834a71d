import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useReorderableDrag } from "react-native-reorderable-list";

import { Icon, Touchable } from "@/components/primitives";
import type { MenuAction } from "@/components/shared/ActionMenu";
import type { Collection } from "@/features/library/libraryRecords";
import { useCollectionSummary } from "@/features/library/useCollectionSummary";
import { useServices } from "@/hooks/useServices";
import { themedStyles } from "@/theme";

import { CollectionMenu } from "./CollectionMenu";
import { LibraryRow } from "./LibraryRow";

/** A shorter press on the handle is a tap, which opens the menu. */
const HANDLE_DRAG_DELAY_MS = 150;

interface CollectionRowProps {
  collection: Collection;
  isFirst: boolean;
  isLast: boolean;
  onOpen: () => void;
  onMove: (indexOffset: number) => void;
}

export function CollectionRow({
  collection,
  isFirst,
  isLast,
  onOpen,
  onMove,
}: CollectionRowProps): ReactElement {
  const { t } = useTranslation("library");
  const styles = useStyles();
  const { haptics } = useServices();
  const drag = useReorderableDrag();
  const summary = useCollectionSummary(collection);
  const [isMenuOpen, setMenuOpen] = useState(false);

  const moveActions: MenuAction[] = [];
  if (!isFirst) {
    moveActions.push({
      label: t("collection.moveUp"),
      icon: "arrow-up",
      onPress: () => onMove(-1),
    });
  }
  if (!isLast) {
    moveActions.push({
      label: t("collection.moveDown"),
      icon: "arrow-down",
      onPress: () => onMove(1),
    });
  }

  function startDrag(): void {
    haptics.tick();
    drag();
  }

  return (
    <>
      <LibraryRow
        icon="folder-outline"
        title={collection.name}
        subtitle={summary}
        onPress={onOpen}
        onLongPress={startDrag}
        accessory={
          <Touchable
            aria-label={t("collection.reorder", { name: collection.name })}
            delayLongPress={HANDLE_DRAG_DELAY_MS}
            onLongPress={startDrag}
            onPress={() => setMenuOpen(true)}
            style={styles.handle}
          >
            <Icon name="reorder-two-outline" size="lg" tone="quiet" />
          </Touchable>
        }
      />
      <CollectionMenu
        collection={collection}
        visible={isMenuOpen}
        leadingActions={moveActions}
        onClose={() => setMenuOpen(false)}
      />
    </>
  );
}

const useStyles = themedStyles(() => ({
  // Without `touchAction`, a touch browser claims the drag as a scroll.
  handle: { flex: 1, touchAction: "none", alignItems: "center", justifyContent: "center" },
}));
