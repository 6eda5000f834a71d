import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { describeError } from "@/api/describeError";
import { Icon, Spinner, Text } from "@/components/primitives";
import { InlineError } from "@/components/shared";
import type { Feed } from "@/features/feed/useFeed";
import { weekAge } from "@/features/feed/weekAge";
import { useIsOnline } from "@/hooks/useIsOnline";
import { themedStyles } from "@/theme";

import { PreviousWeekButton } from "./PreviousWeekButton";

export function FeedEnd({ feed }: { feed: Feed }): ReactElement | null {
  const { t } = useTranslation("feed");
  const styles = useStyles();
  const isOnline = useIsOnline();

  if (feed.hasMore) {
    return (
      <View style={styles.end}>
        {!isOnline && (
          <Text variant="small" tone="quiet" centered>
            {t("end.offline")}
          </Text>
        )}
        {isOnline &&
          (feed.moreError && !feed.isFetching ? (
            <InlineError message={describeError(feed.moreError)} onRetry={feed.loadMore} />
          ) : (
            <Spinner />
          ))}
      </View>
    );
  }
  if (feed.items.length === 0) return null;
  const isUpToDate = isOnline && !feed.news && weekAge(feed.weekStart) === "current";
  return (
    <View style={[styles.end, styles.finished]}>
      <Icon name="checkmark-circle-outline" size="lg" tone="accent" />
      <Text variant="heading" centered style={styles.verdict}>
        {t(isUpToDate ? "end.current" : "end.past")}
      </Text>
      <PreviousWeekButton feed={feed} />
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  end: { paddingHorizontal: space.lg, paddingVertical: space.xxxl },
  finished: { alignItems: "center", gap: space.xs },
  verdict: { marginBottom: space.md },
}));
