import { type Conference, DEFAULT_REMINDER_DAYS, type IsoDate } from "@lamella/contract";

import { useNotificationStore } from "@/features/notifications/notificationStore";
import { getReminderId } from "@/features/notifications/planNotifications";
import { useServices } from "@/hooks/useServices";
import { useRecord, useSyncEngine } from "@/sync";
import { getLocalDate } from "@/utils/dates";

interface Reminder {
  isStarred: boolean;
  /** The date of the notification that is pending on this device, if any. */
  scheduledDate: IsoDate | undefined;
  toggleStar: () => void;
}

export function useReminder(conference: Conference): Reminder {
  const { haptics } = useServices();
  const engine = useSyncEngine();
  const isStarred = useRecord("reminder", conference.id) !== undefined;
  const deliverAt = useNotificationStore(
    ({ scheduled }) => scheduled.find(({ id }) => id === getReminderId(conference))?.deliverAt,
  );

  function toggleStar(): void {
    haptics.tick();
    const value = isStarred
      ? null
      : { daysBefore: DEFAULT_REMINDER_DAYS, createdAt: new Date().toISOString() };
    void engine.write([{ kind: "reminder", key: conference.id, value }]);
  }

  const scheduledDate = isStarred && deliverAt ? getLocalDate(new Date(deliverAt)) : undefined;
  return { isStarred, scheduledDate, toggleStar };
}
