import type { Conference } from "@lamella/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, Text, Touchable } from "@/components/primitives";
import { getDeadlineStatus } from "@/features/conferences/deadlines";
import { useReminder } from "@/features/conferences/useReminder";
import { useToday } from "@/features/conferences/useToday";
import { useOpenLink } from "@/features/papers/useOpenLink";
import { themedStyles } from "@/theme";
import { formatDateRange, formatShortDate } from "@/utils/dates";

import { DeadlineBadge } from "./DeadlineBadge";

/** Runs from edge to edge. The row opens the organizer's site, and the star toggles a reminder. */
export function ConferenceRow({ conference }: { conference: Conference }): ReactElement {
  const { t } = useTranslation("conferences");
  const styles = useStyles();
  const today = useToday();
  const openLink = useOpenLink();
  const { isStarred, scheduledDate, toggleStar } = useReminder(conference);
  const { name, organizer, startDate, endDate, city, abstractDeadline, url } = conference;
  const status = getDeadlineStatus(conference, today);
  const dates = startDate && endDate ? formatDateRange(startDate, endDate) : t("row.datesUnknown");
  const distinctOrganizer = organizer && !name.includes(organizer) ? organizer : null;

  function describeDeadline(): string {
    if (!abstractDeadline) {
      if (status.kind === "passed") return t("row.ended");
      return t(isStarred ? "row.awaitingDeadline" : "row.checkSite");
    }
    const deadline = formatShortDate(abstractDeadline, today);
    if (status.kind === "passed") return t("row.closed", { deadline });
    if (!scheduledDate) return t("row.deadline", { deadline });
    return t("row.deadlineWithReminder", {
      deadline,
      reminder: formatShortDate(scheduledDate, today),
    });
  }

  return (
    <View style={styles.row}>
      <Touchable
        role="link"
        feedback="highlight"
        accessibilityHint={t("row.linkHint")}
        onPress={() => openLink(url)}
        style={styles.link}
      >
        <DeadlineBadge status={status} />
        <View style={styles.details}>
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="small" tone="secondary">
            {[dates, city ?? distinctOrganizer].filter(Boolean).join(" · ")}
          </Text>
          <View style={styles.deadline}>
            <Text variant="meta" tone="quiet" style={styles.deadlineText}>
              {describeDeadline()}
            </Text>
            {status.kind === "unknown" && !isStarred && (
              <Icon name="open-outline" size="sm" tone="quiet" />
            )}
          </View>
        </View>
      </Touchable>
      <Touchable
        role="switch"
        aria-checked={isStarred}
        aria-label={t("row.star", { name })}
        onPress={toggleStar}
        style={styles.star}
      >
        <Icon
          name={isStarred ? "star" : "star-outline"}
          size="lg"
          tone={isStarred ? "accent" : "quiet"}
        />
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles(({ colors, size, space }) => ({
  row: {
    flexDirection: "row",
    borderBottomWidth: size.hairline,
    borderBottomColor: colors.hairline,
  },
  link: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingVertical: space.md,
    paddingLeft: space.lg,
  },
  details: { flex: 1, gap: space.xxs },
  deadline: { flexDirection: "row", alignItems: "center", gap: space.xs },
  deadlineText: { flexShrink: 1 },
  star: { justifyContent: "center", paddingLeft: space.sm, paddingRight: space.lg },
}));
