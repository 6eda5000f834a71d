import type { ReactElement } from "react";

import { ToastHost } from "@/components/shared";
import { hasPapers } from "@/features/briefing/briefingState";
import { useBriefingState } from "@/features/briefing/useBriefing";
import { useTheme } from "@/theme";

export function ToastsAbovePlayer(): ReactElement {
  const { size } = useTheme();
  const isPlayerVisible = useBriefingState(hasPapers);
  return <ToastHost bottomOffset={isPlayerVisible ? size.miniPlayer : 0} />;
}
