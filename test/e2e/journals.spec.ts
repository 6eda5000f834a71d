import { headingOf, scrollThroughFeed } from "./feedPage";
import { expect, test } from "./support/fixtures";
import { signInQuickly } from "./support/signIn";

const SPORTS = "Sample Journal of Sports Medicine";
const TRAUMA = "Sample Journal of Orthopaedic Trauma";
const star = (page, name) => page.getByRole("switch", { name: `Favorite: ${name}`, exact: true });
const topOf = async (locator) => (await locator.boundingBox()).y;

async function openJournals(page, backend) {
  const { call } = await signInQuickly(page, backend);
  await page.getByRole("tab", { name: "Matrix" }).click();
  await page.getByRole("radio", { name: "Favorite journals" }).click();
  return { call, journals: (await call("GET", "/journals")).items };
}

test("a star shows at once, moves no row, and leads the list on the next visit", async ({
  page,
  backend,
}) => {
  let letThrough;
  const gate = new Promise((resolve) => (letThrough = resolve));
  await page.route("**/sync", (route) => gate.then(() => route.continue()));
  const { call, journals } = await openJournals(page, backend);
  const [busiest, chosen] = [journals[0], journals[3]].map(({ name }) => star(page, name));
  await chosen.hover();
  const top = await topOf(chosen);
  await chosen.click();
  await expect(chosen).toBeChecked();

  const renewed = Promise.all([/\/feed/, /\/journals$/].map((url) => page.waitForResponse(url)));
  letThrough();
  await renewed;
  expect((await call("GET", "/journals")).items[0]).toMatchObject({
    id: journals[3].id,
    favorite: true,
  });
  expect(await topOf(chosen)).toBe(top);

  await page.reload();
  await expect(chosen).toBeChecked();
  await expect.poll(async () => (await topOf(busiest)) - (await topOf(chosen))).toBeGreaterThan(0);
});

test("an unsent star survives a restart, and is sent later", async ({ page, backend }) => {
  await page.route("**/sync", (route) => route.abort());
  const { call } = await openJournals(page, backend);
  await star(page, SPORTS).click();
  await page.reload();
  await expect(star(page, SPORTS)).toBeChecked();

  await page.unroute("**/sync");
  await expect.poll(async () => (await call("GET", "/journals")).items[0].favorite).toBe(true);
});

test("search finds a journal however its name, abbreviation or ISSN is typed", async ({
  page,
  backend,
}) => {
  await openJournals(page, backend);
  for (const [text, name] of [
    ["  sample SPÖRTS médicine ", SPORTS],
    ["sample orthopedic trauma", TRAUMA],
    ["Sample J. Sports Med.", SPORTS],
    ["sjot", TRAUMA],
    ["9990-0025", SPORTS],
    ["trauma sample orthopa", TRAUMA],
    ["ISSN 99900025", SPORTS],
  ]) {
    await page.getByRole("searchbox").fill(text);
    await expect(page.getByRole("switch"), text).toHaveCount(1);
    await expect(star(page, name), text).toBeVisible();
  }
  await page.getByRole("searchbox").fill("astronomy");
  await page.getByRole("button", { name: "Show all journals" }).click();
  await expect(star(page, SPORTS)).toBeVisible();
});

test("a journal's weekly count opens that many papers", async ({ page, backend }) => {
  const { call, journals } = await openJournals(page, backend);
  const { id, name, weekCount } = journals[2];
  await page.getByRole("button", { name: `${name}: ${weekCount} paper` }).click();
  const { items } = await call("GET", `/feed?journal=${id}`);
  expect(await scrollThroughFeed(page, weekCount)).toEqual(
    items.map(({ paper }) => headingOf(paper)),
  );
});
