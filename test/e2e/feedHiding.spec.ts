import { buildHideBody } from "../support/edits";
import { isFeedCall, rowOf } from "./feedPage";
import { expect, test } from "./support/fixtures";
import { signInQuickly } from "./support/signIn";

async function hideFirstPaper(page, backend) {
  const { call } = await signInQuickly(page, backend);
  const { items, total } = await call("GET", "/feed");
  const row = rowOf(page, items[0].paper);
  await row.getByRole("button", { name: "Hide this paper" }).click();
  const hiddenOnServer = async () => total - (await call("GET", "/feed")).total;
  return { row, total, hiddenOnServer };
}

test("a hidden paper stays out of the stored feed after a restart", async ({ page, backend }) => {
  const { row, total, hiddenOnServer } = await hideFirstPaper(page, backend);
  await expect(row).toBeHidden();
  await expect.poll(hiddenOnServer).toBe(1);

  await page.route(isFeedCall, (route) => route.abort());
  await page.reload();
  await expect(page.getByText(`${total - 1} for you`)).toBeVisible();
  await expect(page.getByRole("article").first()).toBeVisible();
  await expect(row).toBeHidden();
});

test("Undo brings a paper back, even before its hide has reached the server", async ({
  page,
  backend,
}) => {
  let letThrough;
  const gate = new Promise((resolve) => (letThrough = resolve));
  await page.route("**/sync", (route) => gate.then(() => route.continue()));
  const { row, hiddenOnServer } = await hideFirstPaper(page, backend);
  await expect(row).toBeHidden();
  await page.getByRole("button", { name: "Undo" }).click();
  await expect(row).toBeInViewport();

  const undone = page.waitForResponse((response) =>
    response.request().postData()?.includes('"value":null'),
  );
  letThrough();
  await undone;
  expect(await hiddenOnServer()).toBe(0);
  await expect(row).toBeInViewport();
});

test("an offline hide reaches the server on reconnect", async ({ page, context, backend }) => {
  await page.route("**/sync", (route) => route.abort());
  const { row, hiddenOnServer } = await hideFirstPaper(page, backend);
  await context.setOffline(true);
  await page.unroute("**/sync");
  await expect(row).toBeHidden();
  expect(await hiddenOnServer()).toBe(0);

  await context.setOffline(false);
  await expect.poll(hiddenOnServer).toBe(1);
});

test("a hide from another device applies when the app enters the foreground", async ({
  page,
  backend,
}) => {
  const { call } = await signInQuickly(page, backend);
  const { items, total } = await call("GET", "/feed");
  const row = rowOf(page, items[0].paper);
  await expect(row).toBeVisible();
  await call("POST", "/sync", buildHideBody(items[0].paper.pmid));
  await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));

  await expect(row).toBeHidden();
  await expect(page.getByText(`${total - 1} for you`)).toBeVisible();
});
