import { rowOf } from "./feedPage";
import { createLibraryAccount } from "./libraryPage";
import { expect, test } from "./support/fixtures";
import { openAppAs } from "./support/signIn";

/** Runs in the page. Truncates every cached and synced value, then uses up the storage quota. */
function corruptAndFillStorage() {
  for (const [key, value] of Object.entries(localStorage)) {
    if (/^lamella\.(cache|sync)\./.test(key))
      localStorage.setItem(key, value.slice(0, value.length / 2));
  }
  let padding = "";
  for (let size = 2 ** 23; size >= 1; size /= 2) {
    try {
      localStorage.setItem("padding", padding + "x".repeat(size));
      padding = localStorage.getItem("padding");
    } catch (error) {
      if (error.name !== "QuotaExceededError") throw error;
    }
  }
}

test("the app restores its library and syncs an edit with a damaged, full store", async ({
  page,
  backend,
}) => {
  const { account, paper, readValues } = await createLibraryAccount(backend);
  const row = rowOf(page, paper);
  await openAppAs(page, account);
  await row.getByRole("button", { name: "Save to library" }).click();
  await expect.poll(() => readValues("saved")).toHaveLength(1);
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage)))
    .toContainEqual(expect.stringContaining("lamella.cache.paper."));

  // Same origin without the app, which would overwrite the damaged values.
  await page.goto("/health");
  await page.evaluate(corruptAndFillStorage);
  await page.goto("/");

  await row.getByRole("button", { name: "Remove from library" }).click();
  await expect.poll(() => readValues("saved")).toEqual([]);
});
