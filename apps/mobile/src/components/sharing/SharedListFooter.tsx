import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { describeError } from "@/api/describeError";
import { Spinner, Text } from "@/components/primitives";
import { InlineError } from "@/components/shared";
import type { SharedListQuery } from "@/features/sharing/useSharedList";
import { themedStyles } from "@/theme";

export function SharedListFooter({ query }: { query: SharedListQuery }): ReactElement {
  const { t } = useTranslation("sharing");
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { list, error, hasNextPage, reload } = query;
  return (
    <View style={[styles.footer, { marginBottom: bottom }]}>
      {error && <InlineError message={describeError(error)} onRetry={reload} />}
      {hasNextPage && !error && <Spinner />}
      {!hasNextPage && Boolean(list?.total) && (
        <Text variant="meta" tone="quiet" centered>
          {t("list.credit")}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  footer: { gap: space.lg, paddingHorizontal: space.lg, paddingVertical: space.xxl },
}));
