import type { PaperDetail } from "@lamella/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/primitives";
import { SectionLabel } from "@/components/shared";
import { themedStyles } from "@/theme";

export function Abstract({ paper }: { paper: PaperDetail }): ReactElement {
  const { t } = useTranslation("paper");
  const styles = useStyles();
  return (
    <View style={styles.abstract}>
      {paper.abstractSections.length === 0 && (
        <Text variant="reading" tone="secondary">
          {t("noAbstract")}
        </Text>
      )}
      {paper.abstractSections.map(({ label, text }, index) => (
        <View key={index} style={styles.section}>
          {(label !== null || index === 0) && <SectionLabel label={label ?? t("abstract")} />}
          <Text selectable variant="reading">
            {text}
          </Text>
        </View>
      ))}
      {paper.copyright !== null && (
        <Text variant="meta" tone="quiet">
          {paper.copyright}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  abstract: { gap: space.xl, marginVertical: space.sm },
  section: { gap: space.xs },
}));
