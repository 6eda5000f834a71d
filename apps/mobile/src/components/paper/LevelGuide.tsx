import { EVIDENCE_LEVELS } from "@lamella/contract";
import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/primitives";
import { SectionLabel, Sheet } from "@/components/shared";
import { themedStyles } from "@/theme";

import { LevelBadge } from "./LevelBadge";

interface LevelGuideProps {
  visible: boolean;
  onClose: () => void;
}

export function LevelGuide(props: LevelGuideProps): ReactElement {
  const { t } = useTranslation("evidence");
  return (
    <Sheet title={t("guide.title")} {...props}>
      <Text variant="small" tone="secondary">
        {t("guide.intro")}
      </Text>
      {EVIDENCE_LEVELS.map((level) => (
        <Legend key={level} level={level} meaning={t(`levels.${level}`)} />
      ))}
      <Text variant="small" tone="secondary">
        {t("guide.reviews")}
      </Text>
      <SectionLabel label={t("guide.badges")} />
      <Legend level={3} meaning={t("guide.stated")} />
      <Legend level={3} estimated meaning={t("guide.estimated")} />
    </Sheet>
  );
}

function Legend({
  meaning,
  ...badge
}: ComponentProps<typeof LevelBadge> & { meaning: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.legend}>
      <View style={styles.badge}>
        <LevelBadge {...badge} />
      </View>
      <Text variant="small" style={styles.meaning}>
        {meaning}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ size, space }) => ({
  legend: { flexDirection: "row", gap: space.sm },
  badge: { minWidth: size.term, alignItems: "flex-start" },
  meaning: { flex: 1 },
}));
