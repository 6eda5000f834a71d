import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/primitives";
import { SectionLabel } from "@/components/shared";
import type { GridLayout } from "@/features/matrix/gridLayout";
import type { MatrixSection } from "@/features/matrix/sections";
import { themedStyles } from "@/theme";

import { SectionBand } from "./SectionBand";

interface RowNamesProps {
  sections: MatrixSection[];
  layout: GridLayout;
}

export function RowNames({ sections, layout }: RowNamesProps): ReactElement {
  const { t } = useTranslation("matrix");
  const styles = useStyles();
  return (
    <View style={{ width: layout.namesWidth }}>
      {sections.map(({ kind, rows }) => (
        <View key={kind}>
          <SectionBand kind={kind}>
            <View style={styles.label}>
              <SectionLabel label={t(`sections.${kind}`)} />
            </View>
          </SectionBand>
          {rows.map(({ subspecialtyId, name }) => (
            <View key={subspecialtyId} style={[styles.name, { height: layout.rowHeight }]}>
              <Text variant="rowName" numberOfLines={3}>
                {name ?? t("unfiled")}
              </Text>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ size, space }) => ({
  // Runs on over the cells, which leave this band empty.
  label: { width: size.dialog },
  name: { justifyContent: "center", paddingRight: space.xs },
}));
