import { shiftDate } from "@lamella/contract";

import { reconcileNotifications } from "@/features/notifications/reconcileNotifications";

import { buildConference } from "../conferences/conferenceFixture";
import { createMemoryServices } from "../support/memoryServices";

const getMorning = (date) => Date.parse(`${date}T09:00`);

/** `reconcile` runs at noon on `date`, with every conference starred. */
function createDevice() {
  const services = createMemoryServices();
  const { pending, schedule } = services.notifications;
  return {
    pending,
    schedule,
    reconcile(date, conferences = [buildConference()], settings = new Map()) {
      const reminders = new Map(conferences.map(({ id }) => [id, { daysBefore: 7 }]));
      const inputs = { conferences, reminders, settings, digestSchedule: { day: 1, hour: 7 } };
      return reconcileNotifications(services, inputs, new Date(`${date}T12:00`));
    },
    listReminderTimes: () =>
      [...pending.values()]
        .filter(({ category }) => category === "deadlines")
        .map(({ deliverAt }) => deliverAt),
  };
}

let device;
beforeEach(() => void (device = createDevice()));

test("an unchanged plan schedules nothing again", async () => {
  await device.reconcile("2091-03-10");
  device.schedule.mockClear();
  await device.reconcile("2091-03-10");
  expect(device.schedule).not.toHaveBeenCalled();
});

test("a delivered reminder is not repeated", async () => {
  await device.reconcile("2091-03-15");
  expect(device.listReminderTimes()).toEqual([getMorning("2091-03-16")]);
  device.pending.clear();
  await device.reconcile("2091-03-16");
  await device.reconcile("2091-03-17");
  expect(device.listReminderTimes()).toEqual([]);
});

test("a due reminder that the system has delayed stays pending", async () => {
  await device.reconcile("2091-03-10");
  await device.reconcile("2091-03-13");
  expect(device.listReminderTimes()).toEqual([getMorning("2091-03-13")]);
});

test("a TBA meeting is scheduled once a deadline appears, even a near one", async () => {
  await device.reconcile("2091-01-01", [buildConference({ abstractDeadline: null })]);
  expect(device.listReminderTimes()).toEqual([]);
  await device.reconcile("2091-03-17");
  expect(device.listReminderTimes()).toEqual([getMorning("2091-03-18")]);
});

test.each(["2091-03-11", "2091-03-19"])(
  "a deadline extended on %s is rescheduled",
  async (date) => {
    await device.reconcile("2091-03-10");
    await device.reconcile(date, [buildConference({ abstractDeadline: "2091-04-10" })]);
    expect(device.listReminderTimes()).toEqual([getMorning("2091-04-03")]);
  },
);

test("a deleted meeting's reminder is canceled", async () => {
  await device.reconcile("2091-03-10");
  await device.reconcile("2091-03-10", []);
  expect(device.listReminderTimes()).toEqual([]);
});

test.each([
  ["digest", "deadlines"],
  ["deadlines", "digest"],
])("disabling %s leaves only %s", async (disabled, expected) => {
  await device.reconcile("2091-03-10");
  await device.reconcile(
    "2091-03-10",
    [buildConference()],
    new Map([[disabled, { enabled: false }]]),
  );
  expect([...device.pending.values()]).toMatchObject([{ category: expected }]);
});

test("the digest and the earliest 63 reminders fill the iOS limit", async () => {
  const conferences = Array.from({ length: 80 }, (_, index) =>
    buildConference({ id: `meeting-${index}`, abstractDeadline: shiftDate("2091-03-20", index) }),
  );
  await device.reconcile("2091-03-10", conferences.reverse());
  expect(device.pending.size).toBe(64);
  expect(Math.max(...device.listReminderTimes())).toBe(getMorning(shiftDate("2091-03-13", 62)));
});
