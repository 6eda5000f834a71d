import { shiftDate } from "@lamella/contract";
import { StackActions, useNavigation } from "@react-navigation/native";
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
  return (
    <Button
      kind="secondary"
      trailingIcon="chevron-forward"
      label={
        weekAge(week) === "earlier"
          ? t("earlierWeek", { count, week: formatWeek(week) })
          : t("lastWeek", { count })
      }
      onPress={() => navigation.dispatch(StackActions.push("FilteredFeed", { week }))}
    />
  );
}
