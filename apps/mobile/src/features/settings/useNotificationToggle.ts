import { useNotificationPermission } from "@/features/notifications/useNotificationPermission";
import { useRecord, useSyncEngine } from "@/sync";

interface NotificationToggle {
  value: boolean;
  disabled: boolean;
  onValueChange: (enabled: boolean) => void;
}

/** The switch is on only if notifications of `category` are both enabled and permitted. */
export function useNotificationToggle(category: "digest" | "deadlines"): NotificationToggle {
  const engine = useSyncEngine();
  const permission = useNotificationPermission();
  const isEnabled = useRecord("notificationSetting", category)?.enabled ?? true;
  return {
    value: isEnabled && permission.status === "granted",
    disabled: permission.status !== "granted" && permission.status !== "undetermined",
    onValueChange: (enabled) => {
      void engine.write([{ kind: "notificationSetting", key: category, value: { enabled } }]);
      if (permission.status === "undetermined") void permission.requestPermission();
    },
  };
}
