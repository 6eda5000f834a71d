import { addWeeks } from "date-fns/addWeeks";
import { differenceInWeeks } from "date-fns/differenceInWeeks";
import { z } from "zod";

import {
  type LocalNotification,
  localNotificationSchema,
  type NotificationListener,
  type NotificationService,
} from "./types";

const STORAGE_KEY = "lamella.notices.v1";
/** One notice is delivered per interval, so that none replaces another on screen. */
const POLL_INTERVAL_MS = 15_000;

// Synchronous storage keeps a delivery from interleaving with `schedule` or `cancel`.
function readNotices(): LocalNotification[] {
  try {
    return z
      .array(localNotificationSchema)
      .parse(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? "[]"));
  } catch {
    return [];
  }
}

function replaceNotice(id: string, replacements: LocalNotification[]): void {
  const others = readNotices().filter((notice) => notice.id !== id);
  localStorage.setItem(STORAGE_KEY, JSON.stringify([...others, ...replacements]));
}

function isDue({ deliverAt }: LocalNotification): boolean {
  return deliverAt <= Date.now();
}

function getNextOccurrence(notice: LocalNotification): LocalNotification {
  const weekCount = differenceInWeeks(Date.now(), notice.deliverAt) + 1;
  return { ...notice, deliverAt: addWeeks(notice.deliverAt, weekCount).getTime() };
}

/** A notice that became due while the app was closed is kept until it has been displayed. */
function scheduleNotice(notice: LocalNotification): void {
  const existing = readNotices().find(({ id }) => id === notice.id);
  if (!existing || !isDue(existing)) replaceNotice(notice.id, [notice]);
}

function deliverDueNotice({ onNotice }: NotificationListener): void {
  if (document.hidden) return;
  const notice = readNotices().find(isDue);
  if (!notice) return;
  replaceNotice(notice.id, notice.repeatsWeekly ? [getNextOccurrence(notice)] : []);
  onNotice(notice);
}

/** A browser can't schedule system notifications, so due ones appear while the app is open. */
export const browserNotifications: NotificationService = {
  getPermission: async () => "unsupported",
  requestPermission: async () => "unsupported",
  openSystemSettings: () => undefined,
  listScheduled: async () => readNotices(),
  schedule: async (notice) => scheduleNotice(notice),
  cancel: async (id) => replaceNotice(id, []),
  cancelAll: async () => localStorage.removeItem(STORAGE_KEY),
  subscribe(listener) {
    deliverDueNotice(listener);
    const timer = setInterval(() => deliverDueNotice(listener), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  },
};
