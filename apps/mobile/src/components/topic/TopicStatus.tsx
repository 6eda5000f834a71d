import type { Topic } from "@lamella/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, Text } from "@/components/primitives";
import { themedStyles } from "@/theme";
import { formatAgo } from "@/utils/dates";

export function TopicStatus({ topic }: { topic: Topic }): ReactElement {
  const { t } = useTranslation("topics");
  const { t: tCommon } = useTranslation("common");
  const styles = useStyles();
  const { fault, lastRunAt, searching, weekMatchCount } = topic;

  return (
    <View aria-live="polite" style={styles.block}>
      {lastRunAt && !searching ? (
        <View style={styles.facts}>
          <Text variant="chip" tone={weekMatchCount > 0 ? "accent" : "secondary"}>
            {t("row.matches", { count: weekMatchCount })}
          </Text>
          <Text variant="meta" tone="quiet">
            {t("row.lastRun", { ago: formatAgo(lastRunAt, tCommon) })}
          </Text>
        </View>
      ) : (
        <Text variant="meta" tone={searching ? "accent" : "quiet"}>
          {t(searching ? "row.searching" : "row.neverRun")}
        </Text>
      )}
      {fault && (
        <>
          <View style={styles.badge}>
            <Icon name="warning-outline" size="sm" tone="warning" />
            <Text variant="chip" tone="warning">
              {t(`row.fault.${fault.kind}`)}
            </Text>
          </View>
          <Text variant="meta" tone="warning">
            {fault.message}
          </Text>
        </>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  block: { gap: space.sm, marginTop: space.xs },
  facts: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm, rowGap: space.xxs },
  badge: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
    backgroundColor: colors.warningSoft,
  },
}));
