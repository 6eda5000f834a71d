import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { describeError } from "@/api/describeError";
import { Button } from "@/components/primitives";
import { EmptyState, InlineError, ScrollBody, SkeletonRows } from "@/components/shared";
import { TOP_PAPER_COUNT } from "@/features/briefing/topPapers";
import { useBriefingPlayer, useBriefingState } from "@/features/briefing/useBriefing";
import { usePlayTopPapers } from "@/features/briefing/usePlayTopPapers";

/** The Briefing screen's idle, loading, error and empty states. */
export function BriefingFallback(): ReactElement {
  const { t } = useTranslation("briefing");
  const navigation = useNavigation();
  const player = useBriefingPlayer();
  const playTopPapers = usePlayTopPapers();
  const status = useBriefingState((state) => state.status);
  const error = useBriefingState((state) => state.error);

  if (status === "loading") return <SkeletonRows count={5} />;
  return (
    <ScrollBody>
      {status === "failed" && <InlineError message={describeError(error)} onRetry={player.play} />}
      {status === "idle" && (
        <EmptyState picture="audio" title={t("idle.title")} message={t("idle.message")}>
          <Button
            icon="play"
            label={t("playTopPapers", { count: TOP_PAPER_COUNT })}
            onPress={playTopPapers}
          />
        </EmptyState>
      )}
      {status === "finished" && (
        <EmptyState picture="audio" title={t("empty.title")} message={t("empty.message")}>
          <Button label={t("empty.action")} onPress={() => navigation.navigate("Topics")} />
        </EmptyState>
      )}
    </ScrollBody>
  );
}
