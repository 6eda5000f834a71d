import type { ReactElement } from "react";
import { View } from "react-native";

import { LargeTitle } from "@/components/shared";
import { themedStyles } from "@/theme";

export function ListTitle({ title, meta }: { title: string; meta?: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <LargeTitle title={title} meta={meta} />
    </View>
  );
}

const useStyles = themedStyles(({ colors, size, space }) => ({
  container: {
    padding: space.lg,
    paddingTop: space.xs,
    borderBottomWidth: size.hairline,
    borderColor: colors.hairline,
  },
}));
