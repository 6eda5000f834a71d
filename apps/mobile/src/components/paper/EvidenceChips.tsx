import type { Paper } from "@lamella/contract";
import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/primitives";
import { Chip } from "@/components/shared";
import { themedStyles } from "@/theme";

import { LevelBadge } from "./LevelBadge";

/** Level, design and size. Children come first, for chips that outrank them. */
export function EvidenceChips({
  paper,
  children,
}: PropsWithChildren<{ paper: Paper }>): ReactElement {
  const { t } = useTranslation("evidence");
  const styles = useStyles();
  const { design, studyType, evidenceLevel, levelSource, sampleSize } = paper;
  const broadDesign = design ? t(`design.${design}`) : t("unclassified");
  return (
    <View style={styles.chips}>
      {children}
      {evidenceLevel !== null && (
        <LevelBadge level={evidenceLevel} estimated={levelSource !== "stated"} />
      )}
      <Chip label={studyType ? t(`studyType.${studyType}`) : broadDesign} />
      {sampleSize !== null && (
        <Text variant="meta" tone="quiet">
          {t("sampleSize", { size: sampleSize })}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  chips: {
    flexShrink: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.sm,
    rowGap: space.xs,
  },
}));
