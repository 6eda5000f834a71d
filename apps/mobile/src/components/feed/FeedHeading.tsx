import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { describeError } from "@/api/describeError";
import { BuildNotice } from "@/components/paper/BuildNotice";
import { InlineError, LargeTitle } from "@/components/shared";
import type { Feed } from "@/features/feed/useFeed";
import type { FeedFiltering } from "@/features/feed/useFeedFilters";
import { weekAge } from "@/features/feed/weekAge";
import { useIsOnline } from "@/hooks/useIsOnline";
import { themedStyles } from "@/theme";
import { formatAgo, formatDate, formatWeek } from "@/utils/dates";

import { BackfillProgress } from "./BackfillProgress";
import { FilterBar } from "./FilterBar";

interface FeedHeadingProps {
  feed: Feed;
  filtering: FeedFiltering;
}

export function FeedHeading({ feed, filtering }: FeedHeadingProps): ReactElement {
  const { t } = useTranslation("feed");
  const { t: common } = useTranslation("common");
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { weekStart, total, checkedAt, backfillProgress, error } = feed;
  const facts = [
    formatWeek(weekStart),
    total !== undefined && t(filtering.isActive ? "filtered" : "forYou", { count: total }),
    checkedAt && t("checked", { ago: formatAgo(checkedAt, common) }),
  ];

  return (
    <View style={styles.heading}>
      <View style={styles.title}>
        <LargeTitle
          title={t(`week.${weekAge(weekStart)}`, { date: formatDate(weekStart, "day") })}
          meta={facts.filter(Boolean).join(" · ")}
        />
        <BuildNotice />
      </View>
      <FilterBar filtering={filtering} total={total} />
      {isOnline && backfillProgress !== null && <BackfillProgress progress={backfillProgress} />}
      {isOnline && error && !feed.isFetching && (
        <InlineError message={describeError(error)} onRetry={feed.refresh} />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, size, space }) => ({
  heading: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: size.hairline,
    borderColor: colors.hairline,
  },
  title: { gap: space.xs },
}));
