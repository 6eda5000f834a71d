import { type ReactElement, useRef } from "react";
import { View } from "react-native";

import { Icon, type IconName, Text } from "@/components/primitives";

import type { OverlayProps } from "./Overlay";
import { Sheet } from "./Sheet";
import { SheetRow } from "./SheetRow";

export interface MenuAction {
  label: string;
  icon: IconName;
  destructive?: boolean;
  onPress: () => void;
}

interface ActionMenuProps extends Omit<OverlayProps, "onClosed"> {
  actions: readonly MenuAction[];
}

/** An action runs once the menu has gone, because iOS can't open a dialog over a closing sheet. */
export function ActionMenu({ actions, ...sheet }: ActionMenuProps): ReactElement {
  const chosen = useRef<MenuAction>(null);

  function choose(action: MenuAction): void {
    chosen.current = action;
    sheet.onClose();
  }

  function runChosen(): void {
    chosen.current?.onPress();
    chosen.current = null;
  }

  return (
    <Sheet {...sheet} onClosed={runChosen}>
      <View>
        {actions.map((action) => (
          <SheetRow key={action.label} onPress={() => choose(action)}>
            <Icon name={action.icon} tone={action.destructive ? "error" : "accent"} />
            <Text tone={action.destructive ? "error" : "main"}>{action.label}</Text>
          </SheetRow>
        ))}
      </View>
    </Sheet>
  );
}
