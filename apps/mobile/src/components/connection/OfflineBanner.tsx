import type { ReactElement } from "react";

import { Banner } from "@/components/shared";
import { useIsOnline } from "@/hooks/useIsOnline";

/** Goes directly below a screen's `Header`. Null while the device is online. */
export function OfflineBanner({ message }: { message: string }): ReactElement | null {
  return useIsOnline() ? null : <Banner icon="cloud-offline-outline" message={message} />;
}
