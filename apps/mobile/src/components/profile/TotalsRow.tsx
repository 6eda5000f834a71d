import type { PublicationTotals } from "@lamella/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/primitives";
import { themedStyles } from "@/theme";
import { formatCount } from "@/utils/numbers";

const TOTAL_KEYS = ["paperCount", "firstAuthorCount", "yearsActive"] as const;

export function TotalsRow({ totals }: { totals: PublicationTotals }): ReactElement {
  const { t } = useTranslation("profile");
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {TOTAL_KEYS.map((key) => {
        const value = formatCount(totals[key]);
        const label = t(`totals.${key}`, { count: totals[key] });
        return (
          <View
            key={key}
            accessible
            role="group"
            aria-label={`${value} ${label}`}
            style={styles.total}
          >
            <Text variant="figure">{value}</Text>
            <Text variant="meta" tone="quiet">
              {label}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  row: { flexDirection: "row", gap: space.sm },
  total: { flex: 1 },
}));
