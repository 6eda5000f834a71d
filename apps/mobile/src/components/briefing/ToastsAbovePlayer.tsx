import { type ReactElement, useEffect, useState } from "react";

import { ToastHost } from "@/components/shared";
import { hasPapers } from "@/features/briefing/briefingState";
import { useBriefingState } from "@/features/briefing/useBriefing";
import { useRuntime } from "@/services/runtime";
import { useTheme } from "@/theme";

/** The lower half of these screens holds errors or purchase terms, which a toast must not cover. */
const TOP_TOAST_SCREENS = ["SignIn", "Paywall"];

export function ToastsAbovePlayer(): ReactElement {
  const { size } = useTheme();
  const { navigationRef } = useRuntime();
  const isPlayerVisible = useBriefingState(hasPapers);
  const [isAtTop, setAtTop] = useState(false);

  useEffect(
    () =>
      navigationRef.addListener("state", () =>
        setAtTop(TOP_TOAST_SCREENS.includes(navigationRef.getCurrentRoute()?.name ?? "")),
      ),
    [navigationRef],
  );

  if (isAtTop) return <ToastHost edge="top" offset={size.row} />;
  return (
    <ToastHost edge="bottom" offset={size.bottomBar + (isPlayerVisible ? size.miniPlayer : 0)} />
  );
}
