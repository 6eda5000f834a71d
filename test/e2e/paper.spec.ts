import { AxeBuilder } from "@axe-core/playwright";

import { headingOf, rowOf } from "./feedPage";
import { expect, test } from "./support/fixtures";
import { signInQuickly } from "./support/signIn";

const isPaperCall = (url) => url.pathname.startsWith("/papers/");
const shown = (page, words) => page.getByText(words).filter({ visible: true }).first();

async function readFirstPaper(page, backend) {
  const { call } = await signInQuickly(page, backend);
  const { pmid } = (await call("GET", "/feed")).items[0].paper;
  return call("GET", `/papers/${pmid}`);
}

async function openFirstPaper(page, backend) {
  const paper = await readFirstPaper(page, backend);
  await rowOf(page, paper).getByRole("button").first().click();
  return paper;
}

test("a paper shows its evidence, abstract and metadata, and links to PubMed", async ({
  page,
  backend,
}) => {
  await page.addInitScript(() => (window.open = (url) => void (window.openedUrl = url)));
  const paper = await openFirstPaper(page, backend);

  const expected = [
    headingOf(paper),
    paper.summary,
    paper.journal.name,
    paper.pmid,
    paper.authors[0].name,
    ...paper.abstractSections.map(({ text }) => text),
    ...paper.levelBasis,
    /Stated by the authors|From PubMed indexing|Estimated from the abstract/,
    "Courtesy of the U.S. National Library of Medicine",
  ];
  for (const words of expected) await expect(shown(page, words)).toBeVisible();

  await page.getByRole("button", { name: "About evidence levels" }).click();
  await expect(page.getByRole("dialog", { name: "Levels of evidence" })).toContainText("Level V");
  await page.keyboard.press("Escape");
  await expect(page.getByRole("dialog")).toBeHidden();

  await page.getByRole("button", { name: "Open in PubMed" }).click();
  expect(await page.evaluate(() => window.openedUrl)).toBe(
    `https://pubmed.ncbi.nlm.nih.gov/${paper.pmid}/`,
  );
});

test("a paper opens from its row's data before the server answers", async ({ page, backend }) => {
  await page.route(isPaperCall, () => {});
  const paper = await openFirstPaper(page, backend);
  await expect(page.getByRole("heading", { level: 1, name: headingOf(paper) })).toBeVisible();
  await expect(shown(page, paper.summary)).toBeVisible();
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
});

test("a paper opens from the keyboard", async ({ page, backend }) => {
  const paper = await readFirstPaper(page, backend);
  await rowOf(page, paper).getByRole("button").first().press("Enter");
  await expect(page.getByRole("heading", { level: 1, name: headingOf(paper) })).toBeVisible();
});

test("a link to an unknown paper leads back to the feed", async ({ page, backend }) => {
  await signInQuickly(page, backend);
  await page.goto("/app/papers/12");
  await expect(page.getByText("Paper not found")).toBeVisible();
  await page.getByRole("button", { name: "Go to your feed" }).click();
  await expect(page.getByRole("article").first()).toBeVisible();
});

test("going back returns to the same place in the feed", async ({ page, backend }) => {
  const { call } = await signInQuickly(page, backend);
  const rows = (await call("GET", "/feed?limit=6")).items.map(({ paper }) => rowOf(page, paper));
  for (const row of rows) await row.evaluate((element) => element.scrollIntoView());
  const top = async () => Math.round((await rows[5].boundingBox()).y);
  const before = await top();

  await rows[5].getByRole("button").first().click();
  await page.getByRole("button", { name: "Back to Feed" }).click();
  await expect.poll(top).toBe(before);
});

for (const colorScheme of ["light", "dark"]) {
  test(`the feed and a paper meet WCAG AA in ${colorScheme}`, async ({ page, backend }) => {
    const findViolations = async () =>
      (await new AxeBuilder({ page }).withTags(["wcag2a", "wcag2aa"]).analyze()).violations;
    await page.emulateMedia({ colorScheme });
    const row = rowOf(page, await readFirstPaper(page, backend));
    await expect(row).toBeVisible();
    expect(await findViolations()).toEqual([]);

    await row.getByRole("button").first().click();
    await expect(page.getByRole("heading", { name: "Details" })).toBeVisible();
    expect(await findViolations()).toEqual([]);
  });
}

test("a paper links to its full text, and copies its citation and link", async ({
  page,
  backend,
}) => {
  await page.context().grantPermissions(["clipboard-read", "clipboard-write"]);
  await page.addInitScript(() => (window.open = (url) => void (window.openedUrl = url)));
  const extras = { doi: "10.5555/a#1", pmcId: "PMC12", meshTerms: ["Patellar Ligament"] };
  await page.route(isPaperCall, async (route) =>
    route.fulfill({ json: { ...(await (await route.fetch()).json()), ...extras } }),
  );
  const paper = await openFirstPaper(page, backend);
  const press = (name) => page.getByRole("button", { name }).click();
  const openedUrl = () => page.evaluate(() => window.openedUrl);
  const copied = () => page.evaluate(() => navigator.clipboard.readText());

  await expect(page.getByRole("listitem")).toHaveText(extras.meshTerms);
  await press("Free full text");
  expect(await openedUrl()).toBe("https://pmc.ncbi.nlm.nih.gov/articles/PMC12/");
  await press("Publisher's page");
  expect(await openedUrl()).toBe("https://doi.org/10.5555/a%231");
  await press("Copy citation");
  await expect.poll(copied).toContain(`${paper.title} ${paper.journal.abbreviation}.`);
  await press("Share this paper");
  await expect.poll(copied).toBe(`https://pubmed.ncbi.nlm.nih.gov/${paper.pmid}/`);
});
