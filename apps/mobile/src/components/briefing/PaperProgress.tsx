import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/primitives";
import { ProgressBar } from "@/components/shared";
import type { BriefingState } from "@/features/briefing/briefingState";
import { useBriefingState } from "@/features/briefing/useBriefing";
import { themedStyles } from "@/theme";

function formatSeconds(seconds: number): string {
  const wholeSeconds = Math.max(Math.round(seconds), 0);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, "0")}`;
}

function selectCaption({
  status,
  sourceType,
}: BriefingState): "loading" | "finished" | "deviceVoice" | null {
  if (status === "loading" || status === "finished") return status;
  return sourceType === "deviceVoice" ? sourceType : null;
}

export function PaperProgress(): ReactElement {
  const { t } = useTranslation("briefing");
  const styles = useStyles();
  const { fraction, durationSeconds } = useBriefingState((state) => state.progress);
  const caption = useBriefingState(selectCaption);
  return (
    <View style={styles.container}>
      <ProgressBar progress={fraction} label={t("progress")} />
      <View style={styles.labels}>
        <Text variant="meta" tone="quiet" style={styles.time}>
          {durationSeconds !== null && formatSeconds(fraction * durationSeconds)}
        </Text>
        <Text variant="meta" tone="quiet">
          {caption && t(`caption.${caption}`)}
        </Text>
        <Text variant="meta" tone="quiet" style={styles.time}>
          {durationSeconds !== null &&
            t("remaining", { time: formatSeconds((1 - fraction) * durationSeconds) })}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ space, typography }) => ({
  container: { gap: space.sm },
  labels: {
    flexDirection: "row",
    justifyContent: "space-between",
    minHeight: typography.meta.lineHeight,
  },
  time: { fontVariant: ["tabular-nums"] },
}));
