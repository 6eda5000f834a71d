import { useIsFocused } from "@react-navigation/native";
import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { Activity, type ReactElement, type Ref } from "react";
import { Platform } from "react-native";

type VirtualListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

/**
 * A FlashList that is suspended while a browser hides its screen with `display: none`. Every row
 * then measures zero, and the list would render all of them. Phones keep covered screens laid out.
 */
export function VirtualList<Item>(props: VirtualListProps<Item>): ReactElement {
  const isFocused = useIsFocused();
  const isHidden = Platform.OS === "web" && !isFocused;
  return (
    <Activity mode={isHidden ? "hidden" : "visible"}>
      <FlashList {...props} />
    </Activity>
  );
}
