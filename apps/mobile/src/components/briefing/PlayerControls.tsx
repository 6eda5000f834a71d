import type { Paper } from "@lamella/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SaveButton } from "@/components/library/SaveButton";
import { Icon, IconButton, Touchable } from "@/components/primitives";
import { hasNextPaper } from "@/features/briefing/briefingState";
import { useBriefingPlayer, useBriefingState } from "@/features/briefing/useBriefing";
import { themedStyles, useTheme } from "@/theme";

import { PaperProgress } from "./PaperProgress";
import { RateButton } from "./RateButton";
import { usePlayAction } from "./usePlayAction";

export function PlayerControls({ paper }: { paper: Paper }): ReactElement {
  const { t } = useTranslation("briefing");
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, useTheme().space.lg);
  const player = useBriefingPlayer();
  const playAction = usePlayAction();
  const canSkip = useBriefingState(hasNextPaper);
  return (
    <View style={[styles.panel, { paddingBottom }]}>
      <PaperProgress />
      <View style={styles.buttons}>
        <View style={styles.leading}>
          <RateButton />
        </View>
        <IconButton icon="play-skip-back" label={t("previous")} onPress={player.skipBackward} />
        <Touchable
          aria-label={playAction.label}
          onPress={playAction.onPress}
          style={styles.playButton}
        >
          <Icon name={playAction.icon} size="xl" tone="onAccent" />
        </Touchable>
        <IconButton
          icon="play-skip-forward"
          label={t("next")}
          disabled={!canSkip}
          onPress={player.skipForward}
        />
        <View style={styles.trailing}>
          <SaveButton paper={paper} variant="header" />
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
  panel: {
    gap: space.sm,
    padding: space.lg,
    backgroundColor: colors.surface,
    borderTopWidth: size.hairline,
    borderColor: colors.hairline,
  },
  buttons: { flexDirection: "row", alignItems: "center", gap: space.sm },
  leading: { flex: 1, alignItems: "flex-start" },
  trailing: { flex: 1, alignItems: "flex-end" },
  playButton: {
    alignItems: "center",
    justifyContent: "center",
    width: size.playButton,
    height: size.playButton,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
    outlineOffset: size.focusRing,
  },
}));
