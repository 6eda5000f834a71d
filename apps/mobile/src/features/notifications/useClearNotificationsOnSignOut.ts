import { useEffect } from "react";

import { useServices } from "@/hooks/useServices";
import { useSessionStore } from "@/stores/sessionStore";

import { enqueueScheduleUpdate } from "./notificationStore";
import { clearNotifications } from "./reconcileNotifications";

/** Also runs on a signed-out launch, in case the app was killed during sign-out. */
export function useClearNotificationsOnSignOut(): void {
  const services = useServices();
  const isSignedOut = useSessionStore(({ isRestored, session }) => isRestored && !session);
  useEffect(() => {
    if (!isSignedOut) return;
    enqueueScheduleUpdate(services.notifications, () => clearNotifications(services));
  }, [services, isSignedOut]);
}
