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
  const confirmed = page.waitForResponse("**/hidden/*", { timeout: 60_000 });
  const { row, total, hiddenOnServer } = await hideFirstPaper(page, backend);
  await confirmed;
  await expect(row).toBeHidden();
  expect(await hiddenOnServer()).toBe(1);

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
  await page.route("**/hidden/*", (route) => gate.then(() => route.continue()));
  const { row, hiddenOnServer } = await hideFirstPaper(page, backend);
  await expect(row).toBeHidden();
  await page.getByRole("button", { name: "Undo" }).click();
  await expect(row).toBeInViewport();

  const undone = page.waitForResponse((response) => response.request().method() === "DELETE");
  letThrough();
  await undone;
  expect(await hiddenOnServer()).toBe(0);
  await expect(row).toBeInViewport();
});

test("a hide that fails says so, returns the paper, and can be tried again", async ({
  page,
  backend,
}) => {
  await page.route("**/hidden/*", (route) => route.abort(), { times: 1 });
  const { row, hiddenOnServer } = await hideFirstPaper(page, backend);
  await expect(page.getByText("That paper wasn't hidden.")).toBeVisible();
  await expect(row).toBeVisible();

  await page.getByRole("button", { name: "Retry" }).click();
  await expect(row).toBeHidden();
  await expect.poll(hiddenOnServer).toBe(1);
});
