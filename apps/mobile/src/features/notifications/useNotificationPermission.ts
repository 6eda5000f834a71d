import { useCallback } from "react";

import { useServices } from "@/hooks/useServices";
import type { NotificationPermission } from "@/services/notifications/types";

import { useNotificationStore } from "./notificationStore";
import { useForegroundEffect } from "./useForegroundEffect";

interface NotificationPermissionControls {
  status: NotificationPermission | undefined;
  /** Prompts only if the user has not decided yet. */
  requestPermission: () => Promise<void>;
  openSystemSettings: () => void;
}

export function useNotificationPermission(): NotificationPermissionControls {
  const { notifications } = useServices();
  const status = useNotificationStore(({ permission }) => permission);

  // The user can change the permission in the system settings at any time.
  useForegroundEffect(
    useCallback(() => {
      void notifications
        .getPermission()
        .then((permission) => useNotificationStore.setState({ permission }));
    }, [notifications]),
  );

  const requestPermission = useCallback(async () => {
    if ((await notifications.getPermission()) !== "undetermined") return;
    useNotificationStore.setState({ permission: await notifications.requestPermission() });
  }, [notifications]);

  return {
    status,
    requestPermission,
    openSystemSettings: () => notifications.openSystemSettings(),
  };
}
