import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { describeError } from "@/api/describeError";
import { Spinner } from "@/components/primitives";
import { themedStyles } from "@/theme";

import { InlineError } from "./InlineError";

export function PaginationFooter({ query }: { query: UseInfiniteQueryResult }): ReactElement {
  const styles = useStyles();
  const marginBottom = useSafeAreaInsets().bottom;
  return (
    <View style={[styles.footer, { marginBottom }]}>
      {query.isFetchingNextPage && <Spinner />}
      {query.isFetchNextPageError && !query.isFetching && (
        <InlineError
          message={describeError(query.error)}
          onRetry={() => void query.fetchNextPage()}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({ footer: { padding: space.lg } }));
