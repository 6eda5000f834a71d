import { shiftDate, weekStartOf } from "@lamella/contract";

import { buildFavoriteBody } from "../support/edits";
import { headingOf, isFeedCall, rowOf, scrollThroughFeed } from "./feedPage";
import { expect, test } from "./support/fixtures";
import { signInQuickly } from "./support/signIn";

test("Up next reads past the first page, and Back finds the opened papers marked", async ({
  page,
  backend,
}) => {
  const { call } = await signInQuickly(page, backend);
  const [first, ...others] = (await call("GET", "/feed?limit=22")).items.map(({ paper }) => paper);
  await rowOf(page, first).getByRole("button").first().click();
  for (const paper of others.filter((_, index) => index % 3 === 2)) {
    await page.getByRole("navigation", { name: "Up next" }).getByText(headingOf(paper)).click();
    await expect(page.getByRole("heading", { level: 1, name: headingOf(paper) })).toBeInViewport();
  }
  await page.getByRole("button", { name: "Back to Feed" }).click();
  await expect(rowOf(page, first)).toContainText("Opened");
  await page.reload();
  await expect(rowOf(page, first)).toContainText("Opened");
  await expect(rowOf(page, others[0])).not.toContainText("Opened");
});

test("the feed explains a score, a late index and an overdue check", async ({ page, backend }) => {
  await page.route(isFeedCall, async (route) => {
    const feed = await (await route.fetch()).json();
    feed.items[0].newlyIndexed = true;
    await route.fulfill({ json: { ...feed, isCheckOverdue: true } });
  });
  const { call } = await signInQuickly(page, backend);
  const { items, total, screened } = await call("GET", "/feed");
  await expect(page.getByText(`${total} for you, from ${screened} screened`)).toBeVisible();
  await expect(page.getByText("The PubMed check is overdue")).toBeVisible();
  const row = rowOf(page, items[0].paper);
  await expect(row).toContainText("Newly indexed");
  await row.getByRole("button", { name: "Why this paper" }).click();
  const sheet = page.getByRole("dialog", { name: "Why this paper" });
  await expect(sheet).toContainText(`${Math.round(items[0].score * 100)} of 100 points`);
  await expect(sheet).toContainText(/Your subspecialty: Knee\s*20 of 20/);
});

test("the favorites filter leads to the journals, then filters and is remembered", async ({
  page,
  backend,
}) => {
  const { call } = await signInQuickly(page, backend);
  const pill = page.getByRole("checkbox", { name: "Favorite journals" });
  await expect(page.getByRole("article").first()).toBeVisible();
  await pill.click();
  await expect(page).toHaveURL(/matrix\?view=journals/);

  const { journalId } = (await call("GET", "/feed")).items[0].paper;
  await call("POST", "/sync", buildFavoriteBody(journalId));
  const { total } = await call("GET", "/feed?favoritesOnly=true");
  await page.reload();
  await expect(page.getByRole("switch", { checked: true })).toBeVisible();
  await page.getByRole("tab", { name: "Feed" }).click();
  await pill.click();
  await expect(page.getByText(`· ${total} matching`)).toBeVisible();
  await page.reload();
  await expect(pill).toBeChecked();
});

test("a subspecialty's list ignores the feed's filters and keeps its scope last week", async ({
  page,
  backend,
}) => {
  const { call } = await signInQuickly(page, backend);
  await page.getByRole("button", { name: "Level", exact: true }).click();
  await page.getByRole("checkbox", { name: /^Level I\b/ }).click();
  await page.getByRole("button", { name: /^Show \d+ paper/ }).click();

  const week = weekStartOf(new Date());
  const { total } = await call("GET", "/feed?subspecialty=hip");
  const before = await call("GET", `/feed?subspecialty=hip&week=${shiftDate(week, -7)}`);
  await page.goto(`/app/weeks/${week}?subspecialty=hip`);
  await expect(page.getByText(new RegExp(`^This week · .* · ${total} paper`))).toBeVisible();
  await scrollThroughFeed(page, total);
  await page.getByRole("button", { name: `Last week · ${before.total} paper` }).click();
  await expect(page.getByRole("heading", { name: "Hip", exact: true })).toBeInViewport();
  await expect(page.getByText(new RegExp(`^Last week · .* · ${before.total} paper`))).toBeVisible();
});

test("a link to a deleted topic says so, though the device holds its papers", async ({
  page,
  backend,
}) => {
  const { call } = await signInQuickly(page, backend);
  const { id } = await call("POST", "/topics", { name: "Knees", query: "knee[tiab]" });
  await page.goto(`/app/weeks/${weekStartOf(new Date())}?topic=${id}`);
  await expect(page.getByRole("heading", { name: "Knees", exact: true })).toBeVisible();
  await expect(page.getByRole("article").first()).toBeVisible();
  await call("DELETE", `/topics/${id}`);
  await page.reload();
  await expect(page.getByText("Topic not found")).toBeVisible();
  await page.getByRole("button", { name: "Go to your feed" }).click();
  await expect(page.getByRole("heading", { name: "This week" })).toBeVisible();
});
