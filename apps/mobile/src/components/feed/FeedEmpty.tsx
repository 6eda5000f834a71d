import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PaperRowsSkeleton } from "@/components/paper/PaperRowsSkeleton";
import { Button } from "@/components/primitives";
import { EmptyState } from "@/components/shared";
import type { Feed } from "@/features/feed/useFeed";
import type { FeedFiltering } from "@/features/feed/useFeedFilters";
import { useSubjectFacts } from "@/features/feed/useSubjectFacts";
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
  const { isMissing, isSearching } = useSubjectFacts(feed);
  const clearFilters = filtering.isActive && (
    <Button label={t("filters.clear")} onPress={filtering.clear} />
  );

  if (isMissing) {
    const kind = feed.subject?.topic ? "topic" : "list";
    return (
      <EmptyState
        picture="topics"
        title={t(`missing.${kind}Title`)}
        message={t(`missing.${kind}Message`)}
      >
        <Button
          label={t("missing.action")}
          onPress={() => navigation.navigate("Tabs", { screen: "Feed" }, { pop: true })}
        />
      </EmptyState>
    );
  }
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
  if (isSearching || feed.backfillProgress !== null) {
    return (
      <EmptyState
        picture="waiting"
        title={t("empty.backfillTitle")}
        message={t(isSearching ? "empty.searchingMessage" : "empty.backfillMessage")}
      >
        <PreviousWeekButton feed={feed} />
      </EmptyState>
    );
  }
  const isCurrent = weekAge(feed.weekStart) === "current";
  if (feed.subject) {
    return (
      <EmptyState
        picture="papers"
        title={t(isCurrent ? "empty.subjectTitle" : "empty.pastTitle")}
        message={isCurrent ? t("empty.subjectMessage") : undefined}
      >
        <PreviousWeekButton feed={feed} />
      </EmptyState>
    );
  }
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
