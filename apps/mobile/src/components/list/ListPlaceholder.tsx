import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { View } from "react-native";

import { OfflineState, PendingList } from "@/components/shared";
import { useIsOnline } from "@/hooks/useIsOnline";
import { themedStyles } from "@/theme";

/** The loading, offline or error state of `query`, for a list that runs from edge to edge. */
export function ListPlaceholder({ query }: { query: UseQueryResult }): ReactElement {
  const styles = useStyles();
  const isOnline = useIsOnline();
  if (!isOnline) return <OfflineState />;
  return (
    <View style={styles.container}>
      <PendingList query={query} />
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({ container: { padding: space.lg } }));
