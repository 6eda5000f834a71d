import { rowOf } from "./feedPage";
import { expect, test } from "./support/fixtures";
import { signInQuickly } from "./support/signIn";

const getButton = (page, name) => page.getByRole("button", { name, exact: true });

async function openSearch(page, backend) {
  const account = await signInQuickly(page, backend);
  await getButton(page, /^Search/).click();
  const [{ paper }] = (await account.call("GET", "/feed")).items;
  return { paper, field: page.getByRole("searchbox") };
}

test("words find a paper, and the search is offered again", async ({ page, backend }) => {
  const { paper, field } = await openSearch(page, backend);
  await expect(field).toBeFocused();
  await field.fill(paper.title);
  await rowOf(page, paper).click();
  await getButton(page, "Back to Search").click();
  await getButton(page, "Clear search").click();
  await expect(page.getByRole("heading", { name: "Recent" })).toBeVisible();
  await getButton(page, paper.title).click();
  await expect(rowOf(page, paper)).toBeVisible();
});

test("the old list stays until the next one arrives", async ({ page, backend }) => {
  const { paper, field } = await openSearch(page, backend);
  await field.fill(`https://doi.org/${paper.doi}.`);
  await expect(page.getByText("Found by DOI")).toBeVisible();
  const pendingRoutes = [];
  await page.route(/\/search\?/, (route) => void pendingRoutes.push(route));
  await field.fill("zzzzz");
  await expect.poll(() => pendingRoutes.length).toBe(1);
  await expect(rowOf(page, paper)).toBeVisible();
  await pendingRoutes[0].continue();
  await expect(page.getByText("No papers match")).toBeVisible();
});

test("an outage, an unknown PMID and no connection each say so", async ({ page, backend }) => {
  const { field } = await openSearch(page, backend);
  backend.pubmed.fail("outage");
  await field.fill("PMID: 77");
  await expect(page.getByText(/PubMed isn't answering/)).toBeVisible();
  backend.pubmed.recover();
  await getButton(page, "Retry").click();
  await expect(page.getByText("No paper with that PMID")).toBeVisible();
  await page.context().setOffline(true);
  await field.fill("knee");
  await expect(page.getByText("Search needs a connection")).toBeVisible();
});
