import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";

import { i18n } from "@/i18n";

import type { KeyValueStorage } from "../appServices";
import {
  type LocalNotification,
  localNotificationSchema,
  type NotificationCategory,
  type NotificationListener,
  type NotificationService,
} from "./types";

const PROMPTED_KEY = "lamella.notificationPrompt.v1";

async function createAndroidChannel(category: NotificationCategory): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(category, {
    name: i18n.t(`notifications:channels.${category}`),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

function buildTrigger({
  category,
  deliverAt,
  repeatsWeekly,
}: LocalNotification): Notifications.NotificationTriggerInput {
  const date = new Date(deliverAt);
  if (!repeatsWeekly) {
    return { type: Notifications.SchedulableTriggerInputTypes.DATE, channelId: category, date };
  }
  return {
    type: Notifications.SchedulableTriggerInputTypes.WEEKLY,
    channelId: category,
    // expo-notifications numbers weekdays from 1, which is Sunday.
    weekday: date.getDay() + 1,
    hour: date.getHours(),
    minute: 0,
  };
}

function parseRequest({
  content,
}: Notifications.NotificationRequest): LocalNotification | undefined {
  return localNotificationSchema.safeParse(content.data).data;
}

function subscribe({ onOpen }: NotificationListener): () => void {
  function handleResponse(response: Notifications.NotificationResponse): void {
    // Otherwise the next subscriber would handle the same tap again.
    Notifications.clearLastNotificationResponse();
    const notification = parseRequest(response.notification.request);
    if (notification) onOpen(notification.category);
  }

  // Without a handler, a notification that is due in the foreground is dropped.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createPhoneNotifications(storage: KeyValueStorage): NotificationService {
  return {
    async getPermission() {
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (granted) return "granted";
      // On Android, `canAskAgain` stays true after the first refusal.
      const hasPrompted = (await storage.getItem(PROMPTED_KEY)) !== null;
      return canAskAgain && !hasPrompted ? "undetermined" : "denied";
    },

    async requestPermission() {
      // Android 13 shows its prompt only once a channel exists.
      await createAndroidChannel("digest");
      await createAndroidChannel("deadlines");
      const { granted } = await Notifications.requestPermissionsAsync();
      // A failed write only repeats the prompt.
      await storage.setItem(PROMPTED_KEY, "true").catch(() => undefined);
      return granted ? "granted" : "denied";
    },

    openSystemSettings: () => void Linking.openSettings(),

    async listScheduled() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.flatMap((request) => parseRequest(request) ?? []);
    },

    async schedule(notification) {
      const { id, category, title, body } = notification;
      await createAndroidChannel(category);
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        // Each platform reports triggers in its own format, so `data` holds the original.
        content: { title, body, sound: true, data: notification },
        trigger: buildTrigger(notification),
      });
    },

    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

    async cancelAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },

    subscribe,
  };
}
