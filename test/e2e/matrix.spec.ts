import { headingOf, scrollThroughFeed } from "./feedPage";
import { createAccount } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { openAppAs } from "./support/signIn";
import { ACL_QUERY } from "./topicsPage";

const ACL_TOPIC = { name: "ACL graft", query: ACL_QUERY };
const isMatrixCall = (url) => url.pathname === "/matrix";
const cell = (page, name) => page.getByRole("button", { name });

async function openMatrix(page, backend, topic) {
  const account = await createAccount(backend, { role: "surgeon", subspecialties: ["knee"] });
  if (topic) {
    await account.call("POST", "/topics", topic);
    await expect
      .poll(() => account.call("GET", "/topics"), { timeout: 60_000 })
      .toMatchObject({ items: [{ searching: false }] });
  }
  await openAppAs(page, account, "/app/matrix");
  return account;
}

test("acceptance 12: a matrix cell showing 12 opens a feed of 12 papers", async ({
  page,
  backend,
}) => {
  const { call } = await openMatrix(page, backend, ACL_TOPIC);
  await expect(cell(page, "Knee, ACL graft")).toHaveText("12");
  await cell(page, "Knee, ACL graft: 12 papers").click();

  const { topics } = await call("GET", "/matrix");
  const { items } = await call("GET", `/feed?subspecialty=knee&topic=${topics[0].id}`);
  expect(await scrollThroughFeed(page, 12)).toEqual(items.map(({ paper }) => headingOf(paper)));
});

test("a cell counts one fewer after a paper in it is hidden", async ({ page, backend }) => {
  await openMatrix(page, backend, ACL_TOPIC);
  await cell(page, "Knee, ACL graft: 12 papers").click();
  await page.getByRole("button", { name: "Hide this paper" }).first().click();
  await page.getByRole("button", { name: /^Back/ }).click();
  await expect(cell(page, "Knee, ACL graft")).toHaveText("11");
});

test("with no topics it counts all papers, yours first, and invites a topic", async ({
  page,
  backend,
}) => {
  const { call } = await openMatrix(page, backend);
  const { total } = await call("GET", "/feed?subspecialty=knee");
  await expect(cell(page, "All papers").first()).toHaveAccessibleName(
    `Knee, All papers: ${total} papers`,
  );
  await expect(page.getByRole("heading", { level: 2 })).toHaveText([
    "Yours",
    "Other subspecialties",
  ]);
  await page.getByRole("button", { name: "Add a topic" }).click();
  await expect(page).toHaveURL(/topics\/edit/);
});

test("a past week's cell opens that week, in a subspecialty that isn't followed", async ({
  page,
  backend,
}) => {
  const { call } = await openMatrix(page, backend);
  await page.getByRole("button", { name: /^Week:/ }).click();
  await expect(page.getByRole("radio", { name: /week/ })).toHaveCount(13);
  const answer = page.waitForResponse(/\/matrix\?week=/);
  await page.getByRole("radio", { name: "Last week" }).click();

  const { weekStart, rows } = await (await answer).json();
  const { name, total, subspecialtyId } = rows.find((row) => !row.followed && row.total > 0);
  await cell(page, `${name}, All papers: ${total} paper`).click();
  const { items } = await call("GET", `/feed?week=${weekStart}&subspecialty=${subspecialtyId}`);
  expect(await scrollThroughFeed(page, total)).toEqual(items.map(({ paper }) => headingOf(paper)));
});

test("25 topics scroll under fixed row names, and their heads stay over them", async ({
  page,
  backend,
}) => {
  const topics = Array.from({ length: 25 }, (_, index) => ({
    id: crypto.randomUUID(),
    name: `Periprosthetic joint infection after revision ${index + 1}`,
  }));
  await page.route(isMatrixCall, async (route) => {
    const { weekStart, rows } = await (await route.fetch()).json();
    const counts = topics.map((_, index) => index);
    await route.fulfill({
      json: { weekStart, topics, rows: rows.map((row) => ({ ...row, counts })) },
    });
  });
  await page.setViewportSize({ width: 320, height: 568 });
  const { call } = await openMatrix(page, backend);
  const rowName = (await call("GET", "/matrix")).rows.at(-1).name;
  const lastCell = cell(page, `${rowName}, ${topics[24].name}: 24 papers`);
  const lastHead = page.getByRole("button", { name: `${topics[24].name}, in every` });
  await lastCell.scrollIntoViewIfNeeded();

  await expect(page.getByText(rowName, { exact: true })).toBeInViewport();
  await expect(lastHead).toBeInViewport();
  expect((await lastHead.boundingBox()).x).toBeCloseTo((await lastCell.boundingBox()).x, 0);
});

test("a failed read can be tried again, and offline the counts stay", async ({ page, backend }) => {
  await page.route(isMatrixCall, (route) =>
    route.fulfill({ status: 500, json: { code: "server_error", message: "Down." } }),
  );
  await openMatrix(page, backend);
  const retry = page.getByRole("button", { name: "Retry" });
  await expect(retry).toBeVisible();
  await page.unroute(isMatrixCall);
  await retry.click();
  await expect(cell(page, "Knee, All papers")).toBeVisible();

  await page.context().setOffline(true);
  await expect(page.getByText("Offline. Showing counts from")).toBeVisible();
  await expect(cell(page, "Knee, All papers")).toBeVisible();
});
