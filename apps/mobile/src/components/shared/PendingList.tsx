import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { View } from "react-native";

import { describeError } from "@/api/describeError";
import { themedStyles } from "@/theme";

import { InlineError } from "./InlineError";
import { SkeletonRows } from "./SkeletonRows";

/** Holds the place, inside the page's margins, of a list whose query has no data yet. */
export function PendingList({ query }: { query: UseQueryResult }): ReactElement {
  const styles = useStyles();
  if (query.error) {
    return <InlineError message={describeError(query.error)} onRetry={() => query.refetch()} />;
  }
  return (
    <View style={styles.rows}>
      <SkeletonRows />
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({ rows: { marginHorizontal: -space.lg } }));
