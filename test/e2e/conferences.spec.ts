import { createAccount } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { openAppAs } from "./support/signIn";

const MEETING = "Sample Knee Congress";
const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

test.use({ timezoneId: "Asia/Tokyo" });

const getStar = (page) => page.getByRole("switch", { name: `Remind me: ${MEETING}` });
const getRow = (page, name = MEETING) => page.getByRole("link", { name });

async function listScheduled(page, category = "deadlines") {
  const stored = await page.evaluate(() => localStorage.getItem("lamella.notices.v1"));
  return JSON.parse(stored ?? "[]").filter((notice) => notice.category === category);
}

/** Opens Conferences at noon, 10 days before the meeting's deadline. */
async function openConferences(page, backend) {
  const account = await createAccount(backend, { role: "surgeon", subspecialties: ["knee"] });
  const { items } = await account.call("GET", "/conferences");
  const { abstractDeadline } = items.find(({ name }) => name === MEETING);
  const deadlineMorning = Date.parse(`${abstractDeadline}T09:00+09:00`);
  await page.clock.install({ time: deadlineMorning - 10 * DAY_MS + 3 * HOUR_MS });
  await openAppAs(page, account, "/app/conferences");
  await expect.poll(() => listScheduled(page, "digest")).toHaveLength(1);
  return { account, reminderTime: deadlineMorning - 7 * DAY_MS };
}

async function starMeeting(page) {
  await getStar(page).click();
  await expect(getRow(page)).toContainText("reminder");
}

test("acceptance 11: starring a meeting 10 days from its deadline schedules a reminder 7 days before", async ({
  page,
  backend,
}) => {
  const { reminderTime } = await openConferences(page, backend);
  await expect(getRow(page)).toContainText(/^10\s*days left/);
  await starMeeting(page);
  expect(await listScheduled(page)).toMatchObject([{ title: MEETING, deliverAt: reminderTime }]);
});

test("removing the star cancels the reminder", async ({ page, backend }) => {
  await openConferences(page, backend);
  await starMeeting(page);
  await getStar(page).click();
  await expect.poll(() => listScheduled(page)).toEqual([]);
});

test("a star made offline is scheduled on a new device", async ({ page, context, backend }) => {
  const { account, reminderTime } = await openConferences(page, backend);
  await context.setOffline(true);
  await starMeeting(page);
  const upload = page.waitForResponse((response) =>
    response.request().postData()?.includes("reminder"),
  );
  await context.setOffline(false);
  await upload;

  await page.goto("/health");
  await page.evaluate(() => localStorage.clear());
  await openAppAs(page, account);
  await expect.poll(() => listScheduled(page)).toMatchObject([{ deliverAt: reminderTime }]);
});

test("a digest that became due while the app was closed opens from its notice", async ({
  page,
  backend,
}) => {
  await openConferences(page, backend);
  const [{ deliverAt }] = await listScheduled(page, "digest");
  await page.goto("/health");
  await page.clock.setSystemTime(deliverAt + HOUR_MS);
  await page.goto("/app/conferences");
  await page.getByRole("button", { name: "Open", exact: true }).click();
  await expect(page).toHaveURL(/\/app\/digest/);
  expect(await listScheduled(page, "digest")).toMatchObject([
    { deliverAt: deliverAt + 7 * DAY_MS },
  ]);
});

test("the subspecialty filter applies to every section", async ({ page, backend }) => {
  await openConferences(page, backend);
  await page.getByRole("button", { name: "Subspecialty" }).click();
  await page.getByRole("checkbox", { name: /oncology/i }).click();
  await page.getByRole("button", { name: "Done" }).click();
  await expect(getRow(page, "MSTS Annual Meeting")).toContainText(/^TBA/);
  await expect(page.getByRole("heading", { level: 2 })).toHaveText(["No deadline on file"]);
});
