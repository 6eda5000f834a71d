import type { Paper, PaperDetail } from "@lamella/contract";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton, Text } from "@/components/primitives";
import { Card } from "@/components/shared";
import { type EvidenceOrigin, originsOf } from "@/features/papers/evidence";
import { themedStyles } from "@/theme";

import { EvidenceChips } from "./EvidenceChips";
import { evidenceGapOf } from "./evidenceGap";
import { LevelGuide } from "./LevelGuide";

/** The chips, and where each comes from. */
export function EvidenceBox({ paper }: { paper: Paper | PaperDetail }): ReactElement {
  const { t } = useTranslation("evidence");
  const styles = useStyles();
  const [showsGuide, setShowsGuide] = useState(false);
  const origins = originsOf(paper);
  const gap = evidenceGapOf(paper);

  function describe(origin: EvidenceOrigin): string {
    const source = t(`source.${origin.source}`);
    const basis = origin.basis.map((words) => t("quote", { words })).join(", ");
    return basis ? t("sourceWithBasis", { source, basis }) : source;
  }

  return (
    <Card>
      <View style={styles.top}>
        <EvidenceChips paper={paper} />
        <View style={styles.help}>
          <IconButton
            icon="information-circle-outline"
            size="md"
            tone="quiet"
            label={t("guide.open")}
            onPress={() => setShowsGuide(true)}
          />
        </View>
      </View>
      {origins.map((origin) => (
        <Text key={origin.subject} variant="small" tone="secondary">
          {origins.length > 1 && (
            <Text variant="label">{`${t(`subject.${origin.subject}`)} · `}</Text>
          )}
          {describe(origin)}
        </Text>
      ))}
      {gap && (
        <Text variant="small" tone="secondary">
          {t(`gap.${gap}`)}
        </Text>
      )}
      <LevelGuide visible={showsGuide} onClose={() => setShowsGuide(false)} />
    </Card>
  );
}

const useStyles = themedStyles(({ space }) => ({
  top: {
    flexDirection: "row",
    alignItems: "flex-start",
    justifyContent: "space-between",
    gap: space.md,
  },
  help: { margin: -space.md },
}));
