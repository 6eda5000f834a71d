import { useIsOnline } from "@/hooks/useIsOnline";
import { useServices } from "@/hooks/useServices";

import { usePasskeys } from "./usePasskeys";

/** Why no passkey can be added now, or null if one can. */
export function useUnavailableReason(): "offline" | "disabled" | "unsupported" | null {
  const isOnline = useIsOnline();
  const { passkeys } = useServices();
  const { data } = usePasskeys();
  if (!isOnline) return "offline";
  if (data?.isEnabled === false) return "disabled";
  return passkeys.isSupported() ? null : "unsupported";
}
