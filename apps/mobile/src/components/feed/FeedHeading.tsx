import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { describeError } from "@/api/describeError";
import { BuildNotice } from "@/components/paper/BuildNotice";
import { Text } from "@/components/primitives";
import { Banner, InlineError, LargeTitle } from "@/components/shared";
import type { Feed } from "@/features/feed/useFeed";
import type { FeedFiltering } from "@/features/feed/useFeedFilters";
import { useSubjectFacts } from "@/features/feed/useSubjectFacts";
import { weekAge } from "@/features/feed/weekAge";
import { useIsOnline } from "@/hooks/useIsOnline";
import { themedStyles } from "@/theme";
import { formatAgo, formatDate, formatWeek } from "@/utils/dates";

import { BackfillProgress } from "./BackfillProgress";
import { FilterBar } from "./FilterBar";

interface FeedHeadingProps {
  feed: Feed;
  filtering: FeedFiltering;
  titleAction?: ReactElement;
}

export function FeedHeading({
  feed,
  filtering,
  titleAction,
}: FeedHeadingProps): ReactElement | null {
  const { t } = useTranslation("feed");
  const { t: common } = useTranslation("common");
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { name, isMissing } = useSubjectFacts(feed);
  const { subject, weekStart, total, screened, checkedAt, backfillProgress, error } = feed;
  if (isMissing) return null;

  function describeLength(count: number): string {
    if (filtering.isActive) return t("filtered", { count });
    return subject || screened === 0 ? t("papers", { count }) : t("forYou", { count, screened });
  }

  const age = weekAge(weekStart);
  const weekName = t(`week.${age}`, { date: formatDate(weekStart, "day") });
  const ago = checkedAt && formatAgo(checkedAt, common);
  const facts = [
    name && age !== "earlier" && weekName,
    formatWeek(weekStart),
    total !== undefined && describeLength(total),
    ago && t("checked", { ago }).replaceAll(" ", "\u00a0"),
  ];
  const isOverdue = isOnline && feed.isCheckOverdue;

  return (
    <View style={styles.heading}>
      <View style={styles.title}>
        <View style={styles.titleRow}>
          <View style={styles.titleText}>
            <LargeTitle title={name || weekName} />
          </View>
          {titleAction && <View style={styles.titleAction}>{titleAction}</View>}
        </View>
        <Text variant="meta" tone="quiet">
          {facts.filter(Boolean).join(" · ")}
        </Text>
        <BuildNotice />
      </View>
      {isOverdue && (
        <Banner
          inset
          icon="time-outline"
          message={ago ? t("overdue.since", { ago }) : t("overdue.never")}
        />
      )}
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
  titleRow: { flexDirection: "row", alignItems: "center", marginBottom: space.xs },
  titleText: { flex: 1 },
  titleAction: { marginVertical: -space.xs },
}));
