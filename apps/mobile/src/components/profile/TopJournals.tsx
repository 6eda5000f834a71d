import type { PublicationTotals } from "@lamella/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/primitives";
import { themedStyles } from "@/theme";
import { formatCount } from "@/utils/numbers";

const MAX_JOURNAL_COUNT = 3;

interface TopJournalsProps {
  journals: PublicationTotals["topJournals"];
}

export function TopJournals({ journals }: TopJournalsProps): ReactElement | null {
  const { t } = useTranslation("profile");
  const styles = useStyles();
  if (journals.length === 0) return null;
  return (
    <View style={styles.list}>
      <Text variant="section" tone="quiet">
        {t("topJournals")}
      </Text>
      {journals.slice(0, MAX_JOURNAL_COUNT).map(({ name, count }) => (
        <View key={name} accessible style={styles.row}>
          <Text variant="small" tone="secondary" style={styles.name}>
            {name}
          </Text>
          <Text variant="label">{formatCount(count)}</Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  list: { gap: space.xs },
  row: { flexDirection: "row", alignItems: "baseline", gap: space.md },
  name: { flex: 1 },
}));
