import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text, Touchable } from "@/components/primitives";
import { themedStyles } from "@/theme";

import { SearchField } from "./SearchField";

interface SearchBarProps extends ComponentProps<typeof SearchField> {
  onCancel: () => void;
}

/** The header of a search screen: a focused field and Cancel. */
export function SearchBar({ onCancel, ...field }: SearchBarProps): ReactElement {
  const { t } = useTranslation("common");
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View style={styles.field}>
        <SearchField autoFocus {...field} />
      </View>
      <Touchable onPress={onCancel} style={styles.cancel}>
        <Text variant="button" tone="accent">
          {t("cancel")}
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles(({ colors, size, space }) => ({
  bar: {
    flexDirection: "row",
    paddingLeft: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: size.hairline,
    borderColor: colors.hairline,
  },
  field: { flex: 1 },
  cancel: { justifyContent: "center", paddingLeft: space.md, paddingRight: space.lg },
}));
