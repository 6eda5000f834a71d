import { type ReactElement, useEffect, useState } from "react";

import { ToastHost } from "@/components/shared";
import { hasPapers } from "@/features/briefing/briefingState";
import { useBriefingState } from "@/features/briefing/useBriefing";
import { useIsKeyboardVisible } from "@/hooks/useIsKeyboardVisible";
import { useRuntime } from "@/services/runtime";
import { useTheme } from "@/theme";

/** The lower half of these screens holds errors or purchase terms, which a toast must not cover. */
const TOP_TOAST_SCREENS = ["SignIn", "Paywall"];

/** Positions toasts clear of the tab bar, the briefing player and the keyboard. */
export function AppToasts(): ReactElement {
  const { size } = useTheme();
  const { navigationRef } = useRuntime();
  const isPlayerVisible = useBriefingState(hasPapers);
  const isKeyboardVisible = useIsKeyboardVisible();
  const [isAtTop, setAtTop] = useState(false);

  useEffect(
    () =>
      navigationRef.addListener("state", () =>
        setAtTop(TOP_TOAST_SCREENS.includes(navigationRef.getCurrentRoute()?.name ?? "")),
      ),
    [navigationRef],
  );

  if (isAtTop || isKeyboardVisible) return <ToastHost edge="top" offset={size.row} />;
  return (
    <ToastHost edge="bottom" offset={size.bottomBar + (isPlayerVisible ? size.miniPlayer : 0)} />
  );
}
