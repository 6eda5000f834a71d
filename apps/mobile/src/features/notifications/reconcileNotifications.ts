import { z } from "zod";
import { shallow } from "zustand/shallow";

import type { AppServices } from "@/services/appServices";
import { localNotificationSchema } from "@/services/notifications/types";
import { readStored } from "@/services/readStored";

import { getReminderId, type NotificationInputs, planNotifications } from "./planNotifications";

export type SchedulingServices = Pick<AppServices, "notifications" | "storage">;

/** The system forgets delivered notifications, so this log prevents a repeat on each later morning. */
const REMINDER_LOG_KEY = "lamella.reminderLog.v1";
const reminderLogSchema = z.array(localNotificationSchema);

/** Makes the device's pending notifications match the plan for `inputs`. */
export async function reconcileNotifications(
  { notifications, storage }: SchedulingServices,
  inputs: NotificationInputs,
  now: Date,
): Promise<void> {
  const currentIds = new Set(inputs.conferences.map(getReminderId));
  const log = (await readStored(storage, REMINDER_LOG_KEY, reminderLogSchema)) ?? [];
  const delivered = log.filter(
    ({ id, deliverAt }) => currentIds.has(id) && deliverAt <= now.getTime(),
  );
  const deliveredIds = new Set(delivered.map(({ id }) => id));
  const planned = planNotifications(inputs, deliveredIds, now);
  const scheduled = await notifications.listScheduled();

  for (const { id } of scheduled) {
    const isPlanned = planned.some((notification) => notification.id === id);
    // Android delivers inexact alarms late, so a reminder that is already due stays pending.
    if (!isPlanned && !deliveredIds.has(id)) await notifications.cancel(id);
  }
  for (const notification of planned) {
    const isScheduled = scheduled.some((existing) => shallow(existing, notification));
    if (!isScheduled) await notifications.schedule(notification);
  }

  const reminders = planned.filter(({ category }) => category === "deadlines");
  await storage.setItem(REMINDER_LOG_KEY, JSON.stringify([...delivered, ...reminders]));
}

export async function clearNotifications({
  notifications,
  storage,
}: SchedulingServices): Promise<void> {
  await notifications.cancelAll();
  await storage.removeItem(REMINDER_LOG_KEY);
}
