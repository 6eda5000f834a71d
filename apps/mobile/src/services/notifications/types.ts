import { RECORD_SCHEMAS } from "@lamella/contract";
import { z } from "zod";

export const localNotificationSchema = z.object({
  id: z.string(),
  category: RECORD_SCHEMAS.notificationSetting.key,
  title: z.string(),
  body: z.string(),
  /** The next delivery, in epoch milliseconds. */
  deliverAt: z.number(),
  /** Repeats on the local weekday and hour of `deliverAt`. */
  repeatsWeekly: z.boolean(),
});
export type LocalNotification = z.infer<typeof localNotificationSchema>;
export type NotificationCategory = LocalNotification["category"];

/** "unsupported" means that notifications are delivered only as in-app notices. */
export type NotificationPermission = "granted" | "denied" | "undetermined" | "unsupported";

export interface NotificationListener {
  /** The user tapped a system notification, possibly the one that launched the app. */
  onOpen: (category: NotificationCategory) => void;
  /** A notification is due and the app must display it itself. */
  onNotice: (notification: LocalNotification) => void;
}

export interface NotificationService {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSystemSettings(): void;
  listScheduled(): Promise<LocalNotification[]>;
  /** Replaces a scheduled notification with the same `id`. */
  schedule(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Also dismisses delivered notifications. */
  cancelAll(): Promise<void>;
  /** Returns the unsubscribe function. */
  subscribe(listener: NotificationListener): () => void;
}
