import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { BriefingFallback } from "@/components/briefing/BriefingFallback";
import { BriefingQueue } from "@/components/briefing/BriefingQueue";
import { PlayerControls } from "@/components/briefing/PlayerControls";
import { Banner, Header, Screen } from "@/components/shared";
import { useBriefingPlayer, useBriefingState } from "@/features/briefing/useBriefing";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useBack } from "@/navigation/useBack";

export function BriefingScreen(): ReactElement {
  const { t } = useTranslation(["briefing", "common"]);
  const back = useBack();
  const isOnline = useIsOnline();
  const player = useBriefingPlayer();
  const paper = useBriefingState(({ papers, index }) => papers[index]);
  const hasNoVoice = useBriefingState(({ status }) => status === "noVoice");
  return (
    <Screen>
      <Header {...back} />
      {paper ? <BriefingQueue currentPaper={paper} /> : <BriefingFallback />}
      {hasNoVoice && (
        <Banner
          icon="volume-mute-outline"
          message={t(isOnline ? "noVoice.online" : "noVoice.offline")}
          action={{ label: t("common:retry"), onPress: player.play }}
        />
      )}
      {paper && <PlayerControls paper={paper} />}
    </Screen>
  );
}
