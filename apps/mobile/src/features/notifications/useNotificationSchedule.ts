import { DEFAULT_DIGEST_SCHEDULE } from "@lamella/contract";
import { useCallback, useEffect } from "react";

import { useConferences } from "@/features/conferences/useConferences";
import { useServices } from "@/hooks/useServices";
import { useRecord, useRecords, useHasSynced } from "@/sync";

import { enqueueScheduleUpdate } from "./notificationStore";
import { reconcileNotifications } from "./reconcileNotifications";
import { useForegroundEffect } from "./useForegroundEffect";
import { useNotificationPermission } from "./useNotificationPermission";

/** Keeps the device's pending notifications consistent with the account and the conferences. */
export function useNotificationSchedule(): void {
  const services = useServices();
  const { status, requestPermission } = useNotificationPermission();
  const hasSynced = useHasSynced();
  const conferences = useConferences().data;
  const reminders = useRecords("reminder");
  const settings = useRecords("notificationSetting");
  const digestSchedule = useRecord("digestSchedule", "account") ?? DEFAULT_DIGEST_SCHEDULE;
  const canDeliver = status === "granted" || status === "unsupported";
  // True after the first star, and after stars sync to a new device.
  const needsPermission = reminders.size > 0 && settings.get("deadlines")?.enabled !== false;

  useEffect(() => {
    if (needsPermission) void requestPermission();
  }, [needsPermission, requestPermission]);

  useForegroundEffect(
    useCallback(() => {
      // Planning from incomplete data would cancel valid reminders.
      if (!canDeliver || !hasSynced || !conferences) return;
      const inputs = { conferences, reminders, settings, digestSchedule };
      enqueueScheduleUpdate(services.notifications, () =>
        reconcileNotifications(services, inputs, new Date()),
      );
    }, [services, canDeliver, hasSynced, conferences, reminders, settings, digestSchedule]),
  );
}
