import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon, Text } from "@/components/primitives";
import { themedStyles } from "@/theme";

import { SheetRow } from "./SheetRow";

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionListProps<Value> {
  options: readonly Option<Value>[];
  selected: readonly Value[];
  /** Called with the option that was pressed, whether or not it was selected. */
  onSelect: (value: Value) => void;
  /** Checkboxes in place of radio buttons. */
  multiple?: boolean;
}

const MARKS = {
  checkbox: { on: "checkbox", off: "square-outline" },
  radio: { on: "checkmark-circle", off: "ellipse-outline" },
} as const;

export function OptionList<Value extends string | number | null>({
  options,
  selected,
  onSelect,
  multiple,
}: OptionListProps<Value>): ReactElement {
  const styles = useStyles();
  const role = multiple ? "checkbox" : "radio";
  return (
    <View role={multiple ? "group" : "radiogroup"}>
      {options.map(({ value, label, description }) => {
        const isSelected = selected.includes(value);
        return (
          <SheetRow
            key={String(value)}
            role={role}
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
          >
            <View style={styles.words}>
              <Text>{label}</Text>
              {description !== undefined && (
                <Text variant="small" tone="quiet">
                  {description}
                </Text>
              )}
            </View>
            <Icon
              name={MARKS[role][isSelected ? "on" : "off"]}
              size="lg"
              tone={isSelected ? "accent" : "quiet"}
            />
          </SheetRow>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(() => ({ words: { flex: 1 } }));
