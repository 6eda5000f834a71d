import type { EvidenceLevel } from "@lamella/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Text } from "@/components/primitives";
import { Chip } from "@/components/shared";
import { NUMERALS } from "@/features/papers/evidence";
import { useTheme } from "@/theme";

interface LevelBadgeProps {
  level: EvidenceLevel;
  /** The authors print no level. The badge is then outlined and marked "est.". */
  estimated?: boolean;
}

export function LevelBadge({ level, estimated }: LevelBadgeProps): ReactElement {
  const { t } = useTranslation("evidence");
  const { text, ground, edge } = useTheme().colors.level[level];
  const ink = { color: estimated ? edge : text };
  return (
    <Chip
      accessible
      role="img"
      aria-label={t(estimated ? "spokenEstimate" : "level", { numeral: level })}
      style={
        estimated
          ? { backgroundColor: "transparent", borderColor: edge }
          : { backgroundColor: ground }
      }
      label={
        <Text variant="chip" style={ink}>
          {t("level", { numeral: NUMERALS[level] })}
          {estimated && <Text variant="meta" style={ink}>{` ${t("estimatedMark")}`}</Text>}
        </Text>
      }
    />
  );
}
