import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";

import { buildCollectionChanges, buildSyncBody } from "../support/edits";
import { createAccount, grantPremium } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { openAppAs } from "./support/signIn";

test("acceptance 5: a Premium user's collection of 3 papers exports as 3 RIS records", async ({
  page,
  backend,
}) => {
  const account = await createAccount(backend, { subspecialties: ["knee"] });
  await grantPremium(account);
  const { items } = await account.call("GET", "/feed?limit=3");
  const collection = {
    id: randomUUID(),
    name: "Journal club",
    pmids: items.map(({ paper }) => paper.pmid),
  };
  await account.call("POST", "/sync", buildSyncBody(buildCollectionChanges(collection)));
  await openAppAs(page, account, `/app/library/export/${collection.id}`);

  const downloadPromise = page.waitForEvent("download");
  await page.getByRole("button", { name: "Export RIS file" }).click();
  const download = await downloadPromise;

  expect(download.suggestedFilename()).toBe("Journal-club.ris");
  const content = await readFile(await download.path(), "utf8");
  expect(content.match(/^TY {2}- JOUR$/gm)).toHaveLength(3);
});
