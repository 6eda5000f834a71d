import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/primitives";
import { Chip, SectionLabel } from "@/components/shared";
import { themedStyles } from "@/theme";

export function MeshTerms({ terms }: { terms: string[] }): ReactElement {
  const { t } = useTranslation("paper");
  const styles = useStyles();
  return (
    <View style={styles.block}>
      <SectionLabel label={t("mesh.title")} />
      {terms.length === 0 ? (
        <Text variant="small" tone="quiet">
          {t("mesh.none")}
        </Text>
      ) : (
        <View role="list" style={styles.terms}>
          {terms.map((term) => (
            <Chip key={term} role="listitem" label={term} />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  block: { gap: space.sm, marginVertical: space.sm },
  terms: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
}));
