import type { ComponentProps, ReactElement } from "react";
import { View } from "react-native";

import { SectionLabel } from "@/components/shared";
import { themedStyles } from "@/theme";

export function LibrarySectionLabel(props: ComponentProps<typeof SectionLabel>): ReactElement {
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
