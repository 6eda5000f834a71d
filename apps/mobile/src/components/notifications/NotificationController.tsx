import { useNotificationRouting } from "@/features/notifications/useNotificationRouting";
import { useNotificationSchedule } from "@/features/notifications/useNotificationSchedule";

/** A component of its own, so that its subscriptions don't re-render the tab navigator. */
export function NotificationController(): null {
  useNotificationRouting();
  useNotificationSchedule();
  return null;
}
