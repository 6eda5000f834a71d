import { type Plan, PLAN_LIMITS, type PlanLimitName } from "@lamella/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, Text } from "@/components/primitives";
import { ListGroup } from "@/components/shared";
import { themedStyles } from "@/theme";

const LIMIT_NAMES = Object.keys(PLAN_LIMITS.free) as PlanLimitName[];

export function PlanComparison({ reachedLimit }: { reachedLimit?: PlanLimitName }): ReactElement {
  const { t } = useTranslation("premium", { keyPrefix: "comparison" });
  const styles = useStyles();

  function formatLimit(plan: Plan, limit: PlanLimitName): string {
    const maxCount = PLAN_LIMITS[plan][limit];
    if (maxCount === 0) return t("excluded");
    return maxCount === Infinity ? t("unlimited") : String(maxCount);
  }

  return (
    <ListGroup>
      <View aria-hidden style={styles.row}>
        <Text variant="section" tone="quiet" style={styles.nameCell}>
          {t("title")}
        </Text>
        <View style={styles.cell}>
          <Text variant="label" tone="secondary">
            {t("free")}
          </Text>
        </View>
        <View style={[styles.cell, styles.premiumCell, styles.premiumHeader]}>
          <Text variant="label" tone="onAccent">
            {t("premium")}
          </Text>
        </View>
      </View>
      {LIMIT_NAMES.map((limit) => {
        const free = formatLimit("free", limit);
        const premium = formatLimit("premium", limit);
        const label = t("rowLabel", { name: t(limit), free, premium });
        return (
          <View key={limit} accessible role="group" aria-label={label} style={styles.row}>
            <Text variant={limit === reachedLimit ? "button" : "small"} style={styles.nameCell}>
              {t(limit)}
            </Text>
            <View style={styles.cell}>
              {PLAN_LIMITS.free[limit] === 0 ? (
                <Icon name="remove" tone="quiet" />
              ) : (
                <Text tone="secondary">{free}</Text>
              )}
            </View>
            <View style={[styles.cell, styles.premiumCell]}>
              <Text variant="button" tone="accent" centered>
                {premium}
              </Text>
            </View>
          </View>
        );
      })}
    </ListGroup>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  row: { flexDirection: "row" },
  nameCell: { flex: 1, alignSelf: "center", paddingLeft: space.lg, paddingVertical: space.md },
  cell: { width: "20%", alignItems: "center", justifyContent: "center" },
  premiumCell: { width: "31%", backgroundColor: colors.accentSoft },
  premiumHeader: { backgroundColor: colors.accent },
}));
