import type { Conference, RecordValue } from "@lamella/contract";

import { i18n } from "@/i18n";
import type { LocalNotification } from "@/services/notifications/types";
import { formatDateWithWeekday } from "@/utils/dates";

import { getNextDigestTime, getReminderTime } from "./deliveryTimes";

/** The iOS limit. Later reminders are scheduled as earlier ones are delivered. */
const MAX_PENDING_COUNT = 64;

export interface NotificationInputs {
  conferences: Conference[];
  reminders: ReadonlyMap<string, RecordValue<"reminder">>;
  settings: ReadonlyMap<string, RecordValue<"notificationSetting">>;
  digestSchedule: RecordValue<"digestSchedule">;
}

/** Includes the deadline, so an extended deadline gets a reminder of its own. */
export function getReminderId({ id, abstractDeadline }: Conference): string {
  return `deadline:${id}:${abstractDeadline}`;
}

function planDigest({ digestSchedule }: NotificationInputs, now: Date): LocalNotification {
  return {
    id: "digest",
    category: "digest",
    title: i18n.t("notifications:digest.title"),
    body: i18n.t("notifications:digest.body"),
    deliverAt: getNextDigestTime(digestSchedule, now),
    repeatsWeekly: true,
  };
}

function planReminders(
  { conferences, reminders }: NotificationInputs,
  now: Date,
): LocalNotification[] {
  return conferences.flatMap((conference) => {
    const reminder = reminders.get(conference.id);
    const deadline = conference.abstractDeadline;
    if (!reminder || !deadline) return [];
    const deliverAt = getReminderTime(deadline, reminder.daysBefore, now);
    if (deliverAt === undefined) return [];
    return {
      id: getReminderId(conference),
      category: "deadlines",
      title: conference.name,
      body: i18n.t("notifications:deadline", { date: formatDateWithWeekday(deadline) }),
      deliverAt,
      repeatsWeekly: false,
    };
  });
}

/** The notifications that should be pending at `now`. */
export function planNotifications(
  inputs: NotificationInputs,
  deliveredIds: ReadonlySet<string>,
  now: Date,
): LocalNotification[] {
  const reminders = planReminders(inputs, now)
    .filter(({ id }) => !deliveredIds.has(id))
    .sort((a, b) => a.deliverAt - b.deliverAt);
  return [planDigest(inputs, now), ...reminders]
    .filter(({ category }) => inputs.settings.get(category)?.enabled ?? true)
    .slice(0, MAX_PENDING_COUNT);
}
