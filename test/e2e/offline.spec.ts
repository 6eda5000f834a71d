import { buildSyncBody } from "../support/edits";
import { headingOf, rowOf } from "./feedPage";
import { createAccount } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { openAppAs, signInQuickly } from "./support/signIn";

const findVisibleText = (page, text) => page.getByText(text).filter({ visible: true }).first();

/** Blocks the API but serves the bundle, which a phone has installed. */
async function restartOffline(page) {
  await page.route("**", (route) =>
    route.request().resourceType() === "fetch" ? route.abort() : route.continue(),
  );
  await page.reload();
}

function waitUntilStored(page, { pmid }) {
  const pattern = String.raw`^lamella\.cache\.paper\.v1\.[^.]+\.${pmid}\.`;
  return expect
    .poll(() => page.evaluate(() => Object.keys(localStorage)))
    .toContainEqual(expect.stringMatching(pattern));
}

async function listSavedPmids(call) {
  const { records } = await call("POST", "/sync", buildSyncBody([]));
  return records.filter(({ kind, value }) => kind === "saved" && value).map(({ key }) => key);
}

async function expectAbstract(page, call, { pmid }) {
  const { abstractSections } = await call("GET", `/papers/${pmid}`);
  expect(abstractSections).not.toEqual([]);
  for (const { text } of abstractSections) await expect(findVisibleText(page, text)).toBeVisible();
}

test("acceptance 10: an offline restart shows the cached feed, and a save syncs on reconnect", async ({
  page,
  backend,
}) => {
  const { call } = await signInQuickly(page, backend);
  const { paper } = (await call("GET", "/feed")).items[0];
  const row = rowOf(page, paper);
  const banner = page.getByText("Offline. Showing your feed from");
  await expect(row).toBeVisible();

  await restartOffline(page);
  await expect(banner).toBeVisible();
  await row.getByRole("button", { name: "Save to library" }).click();
  await expect(row.getByRole("button", { name: "Remove from library" })).toBeVisible();
  await page.reload();
  await expect(banner).toBeVisible();
  await expect(row.getByRole("button", { name: "Remove from library" })).toBeVisible();
  expect(await listSavedPmids(call)).toEqual([]);

  await page.unrouteAll();
  await expect.poll(() => listSavedPmids(call), { timeout: 30_000 }).toEqual([paper.pmid]);
  await expect(banner).toBeHidden();
});

test("a feed paper that was never opened shows its abstract offline", async ({ page, backend }) => {
  const { call } = await signInQuickly(page, backend);
  const { paper } = (await call("GET", "/feed")).items[0];
  await waitUntilStored(page, paper);

  await restartOffline(page);
  await rowOf(page, paper).getByRole("button").first().click();
  await expectAbstract(page, call, paper);
});

test("a paper saved on another device opens from the library offline", async ({
  page,
  backend,
}) => {
  const account = await createAccount(backend, { role: "surgeon", subspecialties: ["knee"] });
  const { items } = await account.call("GET", "/feed?subspecialty=spine");
  const { paper } = items.find((item) => !item.paper.subspecialtyIds.includes("knee"));
  const save = { kind: "saved", key: paper.pmid, value: { savedAt: new Date().toISOString() } };
  await account.call("POST", "/sync", buildSyncBody([save]));
  await openAppAs(page, account);
  await waitUntilStored(page, paper);

  await restartOffline(page);
  await page.getByRole("tab", { name: "Library" }).click();
  await page.getByRole("button", { name: "All saved" }).click();
  await page.getByRole("button", { name: headingOf(paper) }).click();
  await expectAbstract(page, account.call, paper);
});
