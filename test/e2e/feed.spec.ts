import { shiftDate, weekStartOf } from "@lamella/contract";

import { buildHideBody } from "../support/edits";
import { headingOf, isFeedCall, pullToRefresh, rowOf, scrollThroughFeed } from "./feedPage";
import { createAccount } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { openAppAs, signInQuickly, signInThroughScreens } from "./support/signIn";

const titlesOf = (feed) => feed.items.map(({ paper }) => headingOf(paper));
const button = (page, name) => page.getByRole("button", { name, exact: true });

/** Opens the feed without its best paper, which then turns up on the server. */
async function openFeedThatGrows(page, backend) {
  const account = await createAccount(backend, { subspecialties: ["knee"] });
  const [best, second] = (await account.call("GET", "/feed")).items.map(({ paper }) => paper);
  await account.call("POST", "/sync", buildHideBody(best.pmid));
  await openAppAs(page, account);
  await expect(rowOf(page, second)).toBeVisible();
  await account.call("POST", "/sync", buildHideBody(best.pmid, false));
  return { best, second };
}

test("acceptance 1: a new Knee account reads only this week's knee papers", async ({
  page,
  backend,
}) => {
  await signInThroughScreens(page, backend);
  await page.getByRole("radio", { name: /Surgeon/ }).click();
  await button(page, "Continue").click();
  await page.getByRole("checkbox", { name: "Knee" }).click();
  await button(page, "Continue").click();
  const firstCall = page.waitForRequest((request) => isFeedCall(new URL(request.url())));
  await button(page, "Show my feed").click();

  const headers = { authorization: await (await firstCall).headerValue("authorization") };
  const readFeed = async (week) =>
    (await page.request.get(`/feed?limit=100&week=${week}`, { headers })).json();
  const week = weekStartOf(new Date());
  const thisWeek = await readFeed(week);
  const lastWeek = await readFeed(shiftDate(week, -7));
  expect(thisWeek.total).toBeGreaterThanOrEqual(25);
  for (const { paper } of thisWeek.items) expect(paper.subspecialtyIds).toContain("knee");

  await expect(page.getByRole("heading", { name: "This week" })).toBeVisible();
  const shown = await scrollThroughFeed(page, thisWeek.total);
  expect(shown).toEqual(titlesOf(thisWeek));
  for (const title of titlesOf(lastWeek)) expect(shown).not.toContain(title);

  await page.getByRole("button", { name: `Last week · ${lastWeek.total} paper` }).click();
  await expect(page.getByRole("heading", { name: "Last week" })).toBeVisible();
  expect(await scrollThroughFeed(page, lastWeek.total)).toEqual(titlesOf(lastWeek));
});

test("filters combine, and a feed that they empty offers to clear them", async ({
  page,
  backend,
}) => {
  const { call } = await signInQuickly(page, backend);
  const whole = await call("GET", "/feed");
  const best = await call("GET", "/feed?levels=1");

  await button(page, "Level").click();
  await page.getByRole("checkbox", { name: /^Level I\b/ }).click();
  await page.getByRole("button", { name: `Show ${best.total} paper` }).click();
  expect(await scrollThroughFeed(page, best.total)).toEqual(titlesOf(best));

  await button(page, "Design").click();
  await page.getByRole("checkbox", { name: "Case series" }).click();
  await button(page, "No papers match").click();
  await expect(page.getByText("No papers match these filters")).toBeVisible();

  await button(page, "Clear filters").click();
  await expect(page.getByText(`${whole.total} for you`)).toBeVisible();
  await expect(rowOf(page, whole.items[0].paper)).toBeInViewport();
});

test("an empty week leads to topics and to last week", async ({ page, backend }) => {
  const account = await createAccount(backend, { subspecialties: ["knee"] });
  const { items } = await account.call("GET", "/feed?limit=100");
  for (const { paper } of items) await account.call("POST", "/sync", buildHideBody(paper.pmid));
  await openAppAs(page, account);

  await expect(page.getByText("No matches this week — add a topic")).toBeVisible();
  await expect(page.getByRole("button", { name: /^Last week · \d+ paper/ })).toBeVisible();
  await button(page, "Go to tracked topics").click();
  await expect(page.getByRole("heading", { name: "Tracked topics" })).toBeVisible();
});

test("a pull with the mouse refreshes, and opens no paper", async ({ page, backend }) => {
  const { best } = await openFeedThatGrows(page, backend);
  await pullToRefresh(page);
  await expect(rowOf(page, best)).toBeInViewport();
  await expect(page).toHaveURL(/feed$/);
});

test("a new paper is announced, and joins the list only when asked for", async ({
  page,
  backend,
}) => {
  const { best, second } = await openFeedThatGrows(page, backend);
  await page.reload();
  await expect(button(page, "1 new paper")).toBeVisible();
  await expect(rowOf(page, second)).toBeInViewport();
  await expect(rowOf(page, best)).toBeHidden();

  await button(page, "1 new paper").click();
  await expect(rowOf(page, best)).toBeInViewport();
  await expect(button(page, "1 new paper")).toBeHidden();
});

test("with the server away, a restart shows the stored feed under a banner", async ({
  page,
  backend,
}) => {
  const { call } = await signInQuickly(page, backend);
  const { paper } = (await call("GET", "/feed")).items[0];
  await expect(rowOf(page, paper)).toBeVisible();

  await page.route("**", (route) =>
    route.request().resourceType() === "fetch" ? route.abort() : route.continue(),
  );
  await page.reload();
  const banner = page.getByText("Offline. Showing your feed from");
  await expect(banner).toBeVisible();
  await expect(rowOf(page, paper)).toBeVisible();

  await page.unrouteAll();
  await expect(banner).toBeHidden();
});

test("a feed that the server refuses says why, and can be tried again", async ({
  page,
  backend,
}) => {
  const json = { code: "rate_limited", message: "Too many requests. Wait a moment." };
  await page.route(isFeedCall, (route) => route.fulfill({ status: 429, json }));
  await signInQuickly(page, backend);
  await expect(page.getByRole("alert")).toContainText(json.message);

  await page.unrouteAll();
  await button(page, "Retry").click();
  await expect(page.getByRole("article").first()).toBeVisible();
});

test("a first start shows its progress, and papers arrive by themselves", async ({
  page,
  backend,
}) => {
  const starting = { items: [], total: 0, nextCursor: null, backfillProgress: 0.25 };
  await page.route(isFeedCall, async (route) => {
    const feed = await (await route.fetch()).json();
    await route.fulfill({ json: { ...feed, ...starting } });
  });
  await signInQuickly(page, backend);
  const progress = page.getByRole("progressbar", { name: /PubMed/ });
  await expect(progress).toHaveAttribute("aria-valuenow", "25");
  await expect(page.getByText("Gathering your papers")).toBeVisible();

  await page.unrouteAll({ behavior: "wait" });
  await expect(page.getByRole("article").first()).toBeVisible();
  await expect(progress).toBeHidden();
});
