import { useTranslation } from "react-i18next";

import type { IconName } from "@/components/primitives";
import { isPlayingOrLoading } from "@/features/briefing/briefingState";
import { useBriefingPlayer, useBriefingState } from "@/features/briefing/useBriefing";

/** The props of the play/pause button for the player's current status. */
export function usePlayAction(): { icon: IconName; label: string; onPress: () => void } {
  const { t } = useTranslation("briefing");
  const player = useBriefingPlayer();
  const canPause = useBriefingState(isPlayingOrLoading);
  const isFinished = useBriefingState(({ status }) => status === "finished");
  if (canPause) return { icon: "pause", label: t("pause"), onPress: player.pause };
  if (isFinished) return { icon: "refresh", label: t("replay"), onPress: player.play };
  return { icon: "play", label: t("play"), onPress: player.play };
}
