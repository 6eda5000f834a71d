import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { View } from "react-native";

import { PendingList } from "@/components/shared";
import { themedStyles } from "@/theme";

/** The skeleton or error of `query`, for a list that runs from edge to edge. */
export function ListPlaceholder({ query }: { query: UseQueryResult }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <PendingList query={query} />
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({ container: { padding: space.lg } }));
