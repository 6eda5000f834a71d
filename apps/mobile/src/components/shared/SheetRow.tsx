import type { ReactElement } from "react";

import { Touchable, type TouchableProps } from "@/components/primitives";
import { themedStyles } from "@/theme";

/** A pressable line whose highlight reaches into the margins, so that its text stays aligned. */
export function SheetRow(props: Omit<TouchableProps, "style">): ReactElement {
  const styles = useStyles();
  return <Touchable feedback="highlight" style={styles.row} {...props} />;
}

const useStyles = themedStyles(({ radius, size, space }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: size.row,
    marginHorizontal: -space.sm,
    padding: space.sm,
    borderRadius: radius.md,
  },
}));
