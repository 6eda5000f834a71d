import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { describeError } from "@/api/describeError";
import { Banner, InlineError, OfflineState, Skeleton, SkeletonLine } from "@/components/shared";
import type { PaperReading } from "@/features/papers/usePaper";
import { useIsOnline } from "@/hooks/useIsOnline";

/** Takes the abstract's place until it has loaded. */
export function PaperPending({
  paper,
  error,
  retry,
}: Pick<PaperReading, "paper" | "error" | "retry">): ReactElement {
  const { t } = useTranslation("paper");
  const isOnline = useIsOnline();
  if (error && !isOnline) {
    if (!paper) return <OfflineState />;
    return <Banner inset icon="cloud-offline-outline" message={t("offline")} />;
  }
  if (error) return <InlineError message={describeError(error)} onRetry={retry} />;
  return (
    <Skeleton>
      <SkeletonLine width="28%" />
      <SkeletonLine thick />
      <SkeletonLine thick />
      <SkeletonLine thick />
      <SkeletonLine thick width="64%" />
    </Skeleton>
  );
}
