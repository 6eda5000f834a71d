import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PaperRowsSkeleton } from "@/components/paper/PaperRowsSkeleton";
import { Button } from "@/components/primitives";
import { EmptyState } from "@/components/shared";
import type { Feed } from "@/features/feed/useFeed";
import type { FeedFiltering } from "@/features/feed/useFeedFilters";
import { weekAge } from "@/features/feed/weekAge";
import { useIsOnline } from "@/hooks/useIsOnline";

import { PreviousWeekButton } from "./PreviousWeekButton";

interface FeedEmptyProps {
  feed: Feed;
  filtering: FeedFiltering;
}

/** Says why there are no rows, and what to do about it. */
export function FeedEmpty({ feed, filtering }: FeedEmptyProps): ReactElement | null {
  const { t } = useTranslation("feed");
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const clearFilters = filtering.isActive && (
    <Button label={t("filters.clear")} onPress={filtering.clear} />
  );

  if (feed.readAt === null) {
    if (isOnline) return feed.error ? null : <PaperRowsSkeleton />;
    return (
      <EmptyState
        picture="offline"
        title={t("empty.offlineTitle")}
        message={t("empty.offlineMessage")}
      >
        {clearFilters}
      </EmptyState>
    );
  }
  if (filtering.isActive) {
    return (
      <EmptyState
        picture="filters"
        title={t("empty.filteredTitle")}
        message={t("empty.filteredMessage")}
      >
        {clearFilters}
        <PreviousWeekButton feed={feed} />
      </EmptyState>
    );
  }
  if (feed.backfillProgress !== null) {
    return (
      <EmptyState
        picture="waiting"
        title={t("empty.backfillTitle")}
        message={t("empty.backfillMessage")}
      >
        <PreviousWeekButton feed={feed} />
      </EmptyState>
    );
  }
  const isCurrent = weekAge(feed.weekStart) === "current";
  return (
    <EmptyState
      picture="topics"
      title={t(isCurrent ? "empty.title" : "empty.pastTitle")}
      message={t(isCurrent ? "empty.message" : "empty.pastMessage")}
    >
      <Button label={t("empty.action")} onPress={() => navigation.navigate("Topics")} />
      <PreviousWeekButton feed={feed} />
    </EmptyState>
  );
}
