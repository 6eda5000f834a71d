import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { createPhoneNotifications } from "@/services/notifications/phoneNotifications";

import { createMemoryStorage } from "../support/memoryServices";

const SUNDAY_EVENING = new Date("2027-01-10T18:00");
const DIGEST = {
  id: "digest",
  category: "digest",
  title: "Title",
  body: "Body",
  deliverAt: SUNDAY_EVENING.getTime(),
  repeatsWeekly: true,
};
const getLastRequest = () => Notifications.scheduleNotificationAsync.mock.lastCall[0];

let service;
beforeEach(() => {
  jest.clearAllMocks();
  service = createPhoneNotifications(createMemoryStorage());
});

test("a Sunday digest uses weekday 1", async () => {
  await service.schedule(DIGEST);
  expect(getLastRequest().trigger).toEqual({
    type: "weekly",
    channelId: "digest",
    weekday: 1,
    hour: 18,
    minute: 0,
  });
});

test("a reminder uses a date trigger", async () => {
  await service.schedule({ ...DIGEST, category: "deadlines", repeatsWeekly: false });
  expect(getLastRequest().trigger).toEqual({
    type: "date",
    channelId: "deadlines",
    date: SUNDAY_EVENING,
  });
});

test("a scheduled notification is read back unchanged", async () => {
  await service.schedule(DIGEST);
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([getLastRequest()]);
  expect(await service.listScheduled()).toEqual([DIGEST]);
});

test("scheduling on Android creates the channel", async () => {
  const platform = jest.replaceProperty(Platform, "OS", "android");
  await service.schedule(DIGEST);
  platform.restore();
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
    "digest",
    expect.objectContaining({ name: "Weekly digest" }),
  );
});

test("a first refusal counts as denied although Android could ask again", async () => {
  const refusal = { granted: false, canAskAgain: true };
  Notifications.getPermissionsAsync.mockResolvedValue(refusal);
  Notifications.requestPermissionsAsync.mockResolvedValue(refusal);
  expect(await service.getPermission()).toBe("undetermined");
  await service.requestPermission();
  expect(await service.getPermission()).toBe("denied");
});

test("the tap that launched the app is consumed", () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content: { data: DIGEST } } },
  });
  const onOpen = jest.fn();
  service.subscribe({ onOpen });
  expect(onOpen.mock.calls).toEqual([["digest"]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
