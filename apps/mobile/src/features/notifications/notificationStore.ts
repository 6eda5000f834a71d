import { create } from "zustand";

import type {
  LocalNotification,
  NotificationPermission,
  NotificationService,
} from "@/services/notifications/types";

interface NotificationState {
  /** Undefined until the system has answered. */
  permission: NotificationPermission | undefined;
  /** What the device reported as pending after the last update. */
  scheduled: LocalNotification[];
  hasUpdateFailed: boolean;
}

export const useNotificationStore = create<NotificationState>(() => ({
  permission: undefined,
  scheduled: [],
  hasUpdateFailed: false,
}));

let lastUpdate = Promise.resolve();

/** Runs updates serially, so that a reconciliation in progress can't undo a sign-out. */
export function enqueueScheduleUpdate(
  notifications: NotificationService,
  update: () => Promise<void>,
): void {
  lastUpdate = lastUpdate
    .then(async () => {
      await update();
      const scheduled = await notifications.listScheduled();
      useNotificationStore.setState({ scheduled, hasUpdateFailed: false });
    })
    .catch(() => useNotificationStore.setState({ hasUpdateFailed: true }));
}
