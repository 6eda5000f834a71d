import type { ReactElement } from "react";

import { useIsOnline } from "@/hooks/useIsOnline";

import { HeaderBanner } from "./HeaderBanner";

/** Goes directly below a screen's `Header`. Null while the device is online. */
export function OfflineBanner({ message }: { message: string }): ReactElement | null {
  return useIsOnline() ? null : <HeaderBanner icon="cloud-offline-outline" message={message} />;
}
