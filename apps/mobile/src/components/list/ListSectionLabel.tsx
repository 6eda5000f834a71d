import type { ComponentProps, ReactElement } from "react";
import { View } from "react-native";

import { SectionLabel } from "@/components/shared";
import { themedStyles } from "@/theme";

/** A `SectionLabel` for a list that runs from edge to edge. */
export function ListSectionLabel(props: ComponentProps<typeof SectionLabel>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <SectionLabel {...props} />
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  container: { paddingHorizontal: space.lg, paddingTop: space.xxl, paddingBottom: space.xs },
}));
