import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { describeError } from "@/api/describeError";
import { Banner, EmptyState, InlineError } from "@/components/shared";
import { useIsOnline } from "@/hooks/useIsOnline";
import { themedStyles } from "@/theme";
import { formatMoment } from "@/utils/dates";

interface CountsFrameProps<Counts> {
  query: UseQueryResult<Counts>;
  skeleton: ReactElement;
  children: (counts: Counts) => ReactElement;
}

/** The loading, failed and offline states that both views of the Matrix tab share. */
export function CountsFrame<Counts>({
  query,
  skeleton,
  children,
}: CountsFrameProps<Counts>): ReactElement {
  const { t } = useTranslation("matrix");
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { data, error } = query;

  if (!isOnline && data === undefined) {
    return (
      <EmptyState picture="offline" title={t("notStored.title")} message={t("notStored.message")} />
    );
  }
  return (
    <>
      {!isOnline && (
        <Banner
          icon="cloud-offline-outline"
          message={t("offline", { moment: formatMoment(query.dataUpdatedAt) })}
        />
      )}
      {isOnline && error && (
        <View style={styles.error}>
          <InlineError message={describeError(error)} onRetry={() => query.refetch()} />
        </View>
      )}
      {data === undefined ? !error && skeleton : children(data)}
    </>
  );
}

const useStyles = themedStyles(({ space }) => ({
  error: { paddingHorizontal: space.lg, paddingTop: space.md },
}));
