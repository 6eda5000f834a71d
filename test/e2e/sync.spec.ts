import { buildCollectionChanges, buildSyncBody } from "../support/edits";
import { createAccount } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { openAppAs, signInQuickly } from "./support/signIn";

const getButton = (page, name) => page.getByRole("button", { name, exact: true });

test("a queued collection that exceeds the plan is reported, and offers the Paywall", async ({
  page,
  backend,
}) => {
  const account = await createAccount(backend, { subspecialties: ["knee"] });
  const fiveCollections = Array.from({ length: 5 }).flatMap(() => buildCollectionChanges());
  await account.call("POST", "/sync", buildSyncBody(fiveCollections));
  const { edits } = buildSyncBody(buildCollectionChanges({ name: "Journal club" }));
  await page.goto("/health");
  await page.evaluate(
    ([key, entry]) => localStorage.setItem(key, JSON.stringify(entry)),
    [`lamella.sync.v1.${account.user.id}.queue.offline`, { id: "offline", sequence: 1, edits }],
  );
  await openAppAs(page, account);

  await expect(page.getByText("“Journal club” wasn't saved.")).toBeVisible();
  await getButton(page, "Upgrade").click();
  await expect(page).toHaveURL(/limit=collections/);
});

test("sign-out warns of unsent edits, then clears the device", async ({
  page,
  context,
  backend,
}) => {
  const { user } = await signInQuickly(page, backend);
  const hideButton = getButton(page, "Hide this paper").first();
  await expect(hideButton).toBeVisible();
  await context.setOffline(true);
  await hideButton.click();
  await page.getByRole("tab", { name: "You" }).click();
  await getButton(page, "Settings").click();
  await getButton(page, "Sign out").click();
  await expect(page.getByRole("dialog")).toContainText("1 change hasn't synced");
  await getButton(page, "Sign out anyway").click();

  await expect(page.getByRole("textbox", { name: "Email" })).toBeVisible();
  const keys = await page.evaluate(() => Object.keys(localStorage));
  expect(keys.filter((key) => key.includes(user.id))).toEqual([]);
});
