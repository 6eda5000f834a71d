import { randomUUID } from "node:crypto";

import { buildCollectionChanges, buildSyncBody } from "../support/edits";
import { rowOf } from "./feedPage";
import { createAccount, newAddress, readEmailedCode } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { openAppAs } from "./support/signIn";

const PROFILE = { subspecialties: ["knee"] };
const LIST_NAME = "Journal club";

const getButton = (page, name) => page.getByRole("button", { name, exact: true });

async function createCollection(backend) {
  const owner = await createAccount(backend, PROFILE);
  const [{ paper }] = (await owner.call("GET", "/feed")).items;
  const collectionId = randomUUID();
  const changes = buildCollectionChanges({
    id: collectionId,
    name: LIST_NAME,
    pmids: [paper.pmid],
  });
  await owner.call("POST", "/sync", buildSyncBody(changes));
  return { owner, paper, collectionId };
}

async function createSharedList(backend, mode) {
  const { owner, paper, collectionId } = await createCollection(backend);
  const { token } = await owner.call("POST", "/shares", { collectionId, mode });
  return { paper, token, path: `/app/shared/${token}` };
}

test("acceptance 6: a revoked link shows the not-shared message", async ({
  page,
  browser,
  backend,
}) => {
  const { owner, paper, collectionId } = await createCollection(backend);
  await openAppAs(page, owner, `/app/library/share/${collectionId}`);
  await getButton(page, "Create link").click();
  await expect(page.getByRole("img", { name: "QR code for the link" })).toBeVisible();
  const url = await page.getByText(/\/app\/shared\//).innerText();

  const visitorPage = await browser.newPage();
  await visitorPage.goto(url);
  await expect(rowOf(visitorPage, paper)).toContainText(paper.summary);

  await getButton(page, "Revoke link").click();
  await getButton(page, "Revoke").click();
  await expect(getButton(page, "Create link")).toBeVisible();

  await visitorPage.goto(url);
  await expect(visitorPage.getByText("This list is no longer shared.")).toBeVisible();
  await expect(visitorPage.getByRole("article")).toHaveCount(0);
  await visitorPage.close();
});

test("a paper opens in PubMed for a visitor", async ({ page, backend }) => {
  const { paper, path } = await createSharedList(backend, "read");
  await page.addInitScript(() => (window.open = (url) => void (window.openedUrl = url)));
  await page.goto(path);
  await rowOf(page, paper).getByRole("button").click();
  expect(await page.evaluate(() => window.openedUrl)).toBe(
    `https://pubmed.ncbi.nlm.nih.gov/${paper.pmid}/`,
  );
});

test("a new user's copy resumes after sign-in and onboarding", async ({ page, backend }) => {
  const { paper, path } = await createSharedList(backend, "copy");
  await page.goto(path);
  await getButton(page, "Add to my library").click();

  const email = newAddress();
  await page.getByRole("textbox", { name: /email/i }).fill(email);
  await page.keyboard.press("Enter");
  await page.getByRole("textbox", { name: /code/i }).fill(await readEmailedCode(backend, email));
  for (const step of [1, 2, 3]) {
    await expect(page.getByRole("progressbar", { name: `Step ${step} of 3` })).toBeVisible();
    await getButton(page, "Skip").click();
  }

  await expect(page).toHaveURL(/\/app\/library\/papers\/.+/);
  await expect(page.getByRole("heading", { name: LIST_NAME })).toBeVisible();
  await expect(rowOf(page, paper)).toBeVisible();
});

test("a copy beyond the free plan opens the Paywall", async ({ page, backend }) => {
  const { path } = await createSharedList(backend, "copy");
  const recipient = await createAccount(backend, PROFILE);
  const changes = Array.from({ length: 5 }, () => buildCollectionChanges()).flat();
  await recipient.call("POST", "/sync", buildSyncBody(changes));
  await openAppAs(page, recipient, path);
  await getButton(page, "Add to my library").click();
  await expect(page).toHaveURL(/\/app\/premium\?limit=collections/);
});

test("a signed-in reader's device does not store the list", async ({ page, backend }) => {
  const { paper, path, token } = await createSharedList(backend, "read");
  await openAppAs(page, await createAccount(backend, PROFILE), path);
  await rowOf(page, paper).getByRole("button").first().click();

  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage, "the cache has been written").toContain("abstractSections");
  expect(await readStorage()).not.toMatch(new RegExp(`${token}|${LIST_NAME}`));
});
