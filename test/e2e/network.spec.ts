import { AxeBuilder } from "@axe-core/playwright";

import { expect, test } from "./support/fixtures";
import { signInQuickly } from "./support/signIn";

const FORTY_AUTHOR_PMID = "99000159";
const NAME = "Zeynep Karagöz";

const getFollowButton = (page) => page.getByRole("button", { name: `Follow ${NAME}` });
const getUnfollowButton = (page) => page.getByRole("button", { name: `Following ${NAME}` });

async function searchForResearcher(page) {
  await page.getByRole("tab", { name: "You" }).click();
  await page.getByRole("button", { name: /Network/ }).click();
  await page.getByRole("searchbox").fill("zeynep karagoz");
  await getFollowButton(page).waitFor();
}

test("a followed researcher's papers appear under New work", async ({ page, backend }) => {
  await signInQuickly(page, backend);
  await searchForResearcher(page);
  await expect(page.getByRole("listitem")).toContainText("Universitätsklinikum Falkenried");
  expect(
    (await new AxeBuilder({ page }).withTags(["wcag2a", "wcag2aa"]).analyze()).violations,
  ).toEqual([]);

  await getFollowButton(page).click();
  await page.getByRole("searchbox").clear();
  await page.getByRole("tab", { name: "New work" }).click();
  await expect(page.getByRole("article").first()).toContainText(`From: ${NAME}`);
});

test("Undo restores a follow", async ({ page, backend }) => {
  const { call } = await signInQuickly(page, backend);
  const [{ orcid }] = (await call("GET", "/researchers?q=zeynep+karagoz")).items;
  await call("PUT", `/follows/${orcid}`, { name: NAME });
  const listFollows = async () => (await call("GET", "/follows")).items;
  await page.goto("/app/network");

  await getUnfollowButton(page).click();
  await expect.poll(listFollows).toEqual([]);
  await page.getByRole("button", { name: "Undo" }).click();
  await expect(getUnfollowButton(page)).toBeVisible();
  await expect.poll(listFollows).toMatchObject([{ orcid }]);
});

test("a follow that fails is rolled back", async ({ page, backend }) => {
  await signInQuickly(page, backend);
  await searchForResearcher(page);
  const interceptedRoute = new Promise((resolve) => page.route("**/follows/*", resolve));

  await getFollowButton(page).click();
  await expect(getUnfollowButton(page)).toBeVisible();
  await (await interceptedRoute).abort();
  await expect(getFollowButton(page)).toBeVisible();
});

test("the feed refreshes when a sync ends after the screen was closed", async ({
  page,
  backend,
}) => {
  const { call } = await signInQuickly(page, backend);
  const { pmid } = (await call("GET", "/feed")).items[0].paper;
  backend.orcid.addResearchers([
    {
      orcid: "0000-0001-5109-3700",
      foreName: "Omar",
      lastName: "Said",
      works: [{ title: "Work", pmid }],
    },
  ]);
  backend.pubmed.fail("slow", { matching: "[auid]", delayMs: 3000 });
  await page.getByRole("tab", { name: "You" }).click();
  await page.getByRole("button", { name: /Network/ }).click();
  await page.getByRole("searchbox").fill("omar said");

  await page.getByRole("button", { name: "Follow Omar Said" }).click();
  await page.getByRole("button", { name: "Back to You" }).click();
  await page.getByRole("tab", { name: "Feed" }).click();
  await expect(page.getByRole("button", { name: /^From: / })).toBeVisible({ timeout: 30_000 });
});

test("each of 40 authors has a 44-point touch target", async ({ page, backend }) => {
  const { call } = await signInQuickly(page, backend);
  const { authors } = await call("GET", `/papers/${FORTY_AUTHOR_PMID}`);
  await page.goto(`/app/papers/${FORTY_AUTHOR_PMID}`);

  await page.getByRole("button", { name: "+37 more" }).click();
  for (const { name } of authors) {
    const { width, height } = await page.getByRole("button", { name, exact: true }).boundingBox();
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
  }
});

test("an author without an iD opens papers matched by name, with ORCID candidates", async ({
  page,
  backend,
}) => {
  const { call } = await signInQuickly(page, backend);
  const { name, foreName, lastName } = (await call("GET", `/papers/${FORTY_AUTHOR_PMID}`))
    .authors[1];
  backend.orcid.addResearchers([
    { orcid: "0000-0002-1694-233X", foreName, lastName, institutions: ["Harbor Clinic"] },
  ]);
  await page.goto(`/app/papers/${FORTY_AUTHOR_PMID}`);

  await page.getByRole("button", { name, exact: true }).click();
  await expect(page.getByText("Matched by name.")).toBeVisible();
  await expect(page.getByRole("article").first()).toBeVisible();
  await page.getByRole("button", { name: /Harbor Clinic/ }).click();
  await expect(page.getByRole("button", { name: "ORCID 0000-0002-1694-233X" })).toBeVisible();
});

test("a search made offline runs when the connection returns", async ({
  page,
  context,
  backend,
}) => {
  await signInQuickly(page, backend);
  await page.goto("/app/network");
  await page.getByRole("heading", { name: "Follow a researcher" }).waitFor();

  await context.setOffline(true);
  await page.getByRole("searchbox").fill("zeynep karagoz");
  await expect(page.getByRole("heading", { name: "You're offline" })).toBeVisible();
  await context.setOffline(false);

  await expect(getFollowButton(page)).toBeVisible();
});
