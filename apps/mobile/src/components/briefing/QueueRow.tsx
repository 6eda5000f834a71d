import type { Paper } from "@lamella/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { displayTitle } from "@/components/paper/displayTitle";
import { SourceLine } from "@/components/paper/SourceLine";
import { Icon, Text, Touchable } from "@/components/primitives";
import { useBriefingState } from "@/features/briefing/useBriefing";
import { themedStyles } from "@/theme";

interface QueueRowProps {
  paper: Paper;
  index: number;
  onSelect: (index: number) => void;
}

export function QueueRow({ paper, index, onSelect }: QueueRowProps): ReactElement {
  const { t } = useTranslation("briefing");
  const styles = useStyles();
  const isCurrent = useBriefingState((state) => state.index === index);
  const title = displayTitle(paper.title);
  const position = index + 1;
  return (
    <Touchable
      feedback="highlight"
      aria-label={t(isCurrent ? "queue.current" : "queue.play", { position, title })}
      onPress={() => onSelect(index)}
      style={[styles.row, isCurrent && styles.currentRow]}
    >
      <View style={styles.position}>
        {isCurrent ? (
          <Icon name="volume-medium" tone="accent" />
        ) : (
          <Text variant="label" tone="quiet">
            {position}
          </Text>
        )}
      </View>
      <View style={styles.labels}>
        <Text variant="button" tone={isCurrent ? "accent" : "main"} numberOfLines={2}>
          {title}
        </Text>
        <SourceLine paper={paper} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, size, space }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.xl,
    paddingVertical: space.md,
    borderTopWidth: size.hairline,
    borderColor: colors.hairline,
  },
  currentRow: { backgroundColor: colors.accentSoft },
  position: { alignItems: "center", minWidth: size.icon.lg },
  labels: { flex: 1, gap: space.xxs },
}));
