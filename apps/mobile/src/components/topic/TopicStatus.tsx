import { PAST_WEEKS, type Topic } from "@lamella/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/primitives";
import { Chip } from "@/components/shared";
import { themedStyles } from "@/theme";
import { formatAgo } from "@/utils/dates";

export function TopicStatus({ topic }: { topic: Topic }): ReactElement {
  const { t } = useTranslation("topics");
  const { t: tCommon } = useTranslation("common");
  const styles = useStyles();
  const { lastRunAt, searching, status, weekMatchCount } = topic;

  return (
    <View aria-live="polite" style={styles.facts}>
      {status === "paused" && <Chip label={t("row.paused")} />}
      {lastRunAt && !searching ? (
        <>
          <Text variant="chip" tone={weekMatchCount > 0 ? "accent" : "secondary"}>
            {t("row.matches", { count: weekMatchCount })}
          </Text>
          <Text variant="meta" tone="quiet">
            {t("row.lastRun", { ago: formatAgo(lastRunAt, tCommon) })}
          </Text>
        </>
      ) : (
        <Text variant="meta" tone={searching ? "accent" : "quiet"}>
          {searching ? t("row.searching", { weeks: PAST_WEEKS }) : t("row.neverRun")}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  facts: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.sm,
    rowGap: space.xxs,
    marginTop: space.xs,
  },
}));
