import { useNotificationPermission } from "@/features/notifications/useNotificationPermission";
import { useRecord, useSyncEngine } from "@/sync";

interface NotificationToggle {
  value: boolean;
  disabled: boolean;
  onValueChange: (enabled: boolean) => void;
}

/** The switch is on only if notifications of `category` are both enabled and deliverable. */
export function useNotificationToggle(category: "digest" | "deadlines"): NotificationToggle {
  const engine = useSyncEngine();
  const permission = useNotificationPermission();
  const isEnabled = useRecord("notificationSetting", category)?.enabled ?? true;
  // Without system notifications, the app displays them itself and needs no permission.
  const canDeliver = permission.status === "granted" || permission.status === "unsupported";
  return {
    value: isEnabled && canDeliver,
    disabled: !canDeliver && permission.status !== "undetermined",
    onValueChange: (enabled) => {
      void engine.write([{ kind: "notificationSetting", key: category, value: { enabled } }]);
      if (permission.status === "undetermined") void permission.requestPermission();
    },
  };
}
