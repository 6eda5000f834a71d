import { shiftDate } from "@lamella/contract";
import { CommonActions, StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/primitives";
import type { Feed } from "@/features/feed/useFeed";
import { weekAge } from "@/features/feed/weekAge";
import { formatWeek } from "@/utils/dates";

export function PreviousWeekButton({ feed }: { feed: Feed }): ReactElement | null {
  const { t } = useTranslation("feed");
  const navigation = useNavigation();
  const count = feed.previousWeekTotal;
  const week = shiftDate(feed.weekStart, -7);
  if (!count) return null;
  // A subject's filters live in its screen, so it turns the week in place and the count holds.
  const action = feed.subject
    ? CommonActions.setParams({ week })
    : StackActions.push("FilteredFeed", { week });
  return (
    <Button
      kind="secondary"
      trailingIcon="chevron-forward"
      label={
        weekAge(week) === "earlier"
          ? t("earlierWeek", { count, week: formatWeek(week) })
          : t("lastWeek", { count })
      }
      onPress={() => navigation.dispatch(action)}
    />
  );
}
