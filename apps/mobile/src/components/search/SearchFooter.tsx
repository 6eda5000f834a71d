import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { describeError } from "@/api/describeError";
import { Spinner } from "@/components/primitives";
import { InlineError } from "@/components/shared";
import type { Search } from "@/features/search/useSearch";
import { themedStyles } from "@/theme";

export function SearchFooter({ search }: { search: Search }): ReactElement {
  const styles = useStyles();
  const marginBottom = useSafeAreaInsets().bottom;
  return (
    <View style={[styles.footer, { marginBottom }]}>
      {search.isFetchingNextPage && <Spinner />}
      {search.isFetchNextPageError && !search.isFetching && (
        <InlineError
          message={describeError(search.error)}
          onRetry={() => void search.fetchNextPage()}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({ footer: { padding: space.lg } }));
