import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, IconButton, Spinner, Text, Touchable } from "@/components/primitives";
import { hasNextPaper } from "@/features/briefing/briefingState";
import { useBriefingPlayer, useBriefingState } from "@/features/briefing/useBriefing";
import { themedStyles } from "@/theme";

import { usePlayAction } from "./usePlayAction";

/** Laid out below the screen instead of over it, so it never covers content. */
export function MiniPlayer(): ReactElement | null {
  const { t } = useTranslation("briefing");
  const styles = useStyles();
  const navigation = useNavigation();
  const player = useBriefingPlayer();
  const playAction = usePlayAction();
  const title = useBriefingState((state) => state.briefing?.title);
  const status = useBriefingState((state) => state.status);
  const position = useBriefingState((state) => state.index + 1);
  const total = useBriefingState((state) => state.papers.length);
  const rate = useBriefingState((state) => state.rate);
  const canSkip = useBriefingState(hasNextPaper);
  if (total === 0) return null;

  const detail =
    status === "finished" || status === "noVoice"
      ? t(`mini.${status}`)
      : t("mini.position", { position, total, rate });
  return (
    <View role="toolbar" aria-label={t("mini.label")} style={styles.container}>
      <View style={styles.bar}>
        <Touchable
          aria-label={t("mini.open", { title, detail })}
          onPress={() => navigation.navigate("Briefing", undefined, { pop: true })}
          style={styles.summary}
        >
          {status === "loading" ? (
            <Spinner tone="onAccent" />
          ) : (
            <Icon name="headset" tone="onAccent" />
          )}
          <View style={styles.labels}>
            <Text variant="label" tone="onAccent" numberOfLines={1}>
              {title}
            </Text>
            <Text variant="meta" tone="onAccent" numberOfLines={1}>
              {detail}
            </Text>
          </View>
        </Touchable>
        <IconButton {...playAction} tone="onAccent" />
        <IconButton
          icon="play-skip-forward"
          size="md"
          tone="onAccent"
          label={t("next")}
          disabled={!canSkip}
          onPress={player.skipForward}
        />
        <IconButton
          icon="close"
          size="md"
          tone="onAccent"
          label={t("close")}
          onPress={player.close}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
  container: {
    alignSelf: "center",
    width: "100%",
    maxWidth: size.column,
    minHeight: size.miniPlayer,
    padding: space.sm,
  },
  bar: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radius.lg,
    backgroundColor: colors.accent,
  },
  summary: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: size.row,
    paddingLeft: space.md,
    borderRadius: radius.lg,
    outlineColor: colors.onAccent,
  },
  labels: { flex: 1 },
}));
