import { notifyManager } from "@tanstack/react-query";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";

import { App } from "@/App";
import { useNotificationStore } from "@/features/notifications/notificationStore";
import { createRuntime } from "@/services/runtime";
import { useSessionStore } from "@/stores/sessionStore";

import { buildConference } from "../conferences/conferenceFixture";
import { createMemoryServices } from "../support/memoryServices";
import { answerWith, reply, someUser } from "../support/serverDouble";

const WAIT_OPTIONS = { timeout: 30_000 };
const REMINDER_ID = "deadline:knee:2091-03-20";
const REMINDER_RECORD = {
  kind: "reminder",
  key: "knee",
  value: { daysBefore: 7, createdAt: someUser.createdAt },
  editId: "edit-1",
  version: 1,
};

/** Starts the signed-in app as a tap on a deadline notification does. */
async function launchApp({ records = [], promptResult = "granted" } = {}) {
  answerWith((url, { body }) => {
    if (url.endsWith("/conferences")) return reply(200, { items: [buildConference()] });
    if (!url.endsWith("/sync")) return reply(404, { code: "not_found", message: "Not found." });
    const results = JSON.parse(body).edits.map(({ id }) => ({ id, status: "applied" }));
    const syncedRecords = results.length > 0 ? [REMINDER_RECORD] : records;
    return reply(200, {
      results,
      records: syncedRecords,
      cursor: syncedRecords.length,
      hasMore: false,
    });
  });
  const services = createMemoryServices();
  Object.assign(services.notifications, { launchCategory: "deadlines", promptResult });
  await services.tokenStore.write("token");
  await services.storage.setItem("lamella.account.v1", JSON.stringify(someUser));
  render(<App services={services} />);
  const star = await screen.findByLabelText("Remind me: Knee Congress", {}, WAIT_OPTIONS);
  return { services, star, ...services.notifications };
}

notifyManager.setNotifyFunction(act);
beforeEach(() => {
  useSessionStore.setState(useSessionStore.getInitialState());
  useNotificationStore.setState(useNotificationStore.getInitialState());
});

test("permission is requested at the first star, not at launch", async () => {
  const { star, pending, requestPermission } = await launchApp();
  expect(requestPermission).not.toHaveBeenCalled();
  fireEvent.press(star);
  await waitFor(() => expect([...pending.keys()]).toEqual(["digest", REMINDER_ID]), WAIT_OPTIONS);
  expect(requestPermission).toHaveBeenCalledTimes(1);
});

test("a denied permission shows a hint and schedules nothing", async () => {
  const { star, pending } = await launchApp({ promptResult: "denied" });
  fireEvent.press(star);
  await screen.findByText("Allow notifications to get deadline reminders.", {}, WAIT_OPTIONS);
  expect(pending.size).toBe(0);
});

test("sign-out cancels every notification", async () => {
  const { services, pending } = await launchApp({ records: [REMINDER_RECORD] });
  await waitFor(() => expect(pending.has(REMINDER_ID)).toBe(true), WAIT_OPTIONS);
  await act(() => createRuntime(services).sessionKeeper.end());
  await waitFor(() => expect(pending.size).toBe(0), WAIT_OPTIONS);
});
