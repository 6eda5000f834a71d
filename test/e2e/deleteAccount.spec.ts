import { createAccount, grantPremium } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { openAppAs, signInQuickly } from "./support/signIn";

const SCREEN_PATH = "/app/settings/delete-account";

const getDeleteButton = (page) => page.getByRole("button", { name: "Delete my account" });

async function confirmDeletion(page) {
  await getDeleteButton(page).click();
  await page.getByRole("dialog").getByRole("button", { name: "Delete forever" }).click();
}

test("deleting the account revokes its token and clears the device", async ({ page, backend }) => {
  const { call } = await signInQuickly(page, backend);
  await expect(page.getByText("Subspecialty: Knee").first()).toBeVisible();
  await page.goto(SCREEN_PATH);
  await confirmDeletion(page);

  await expect(page.getByText("Your account has been deleted.")).toBeVisible();
  await expect(page.getByRole("textbox", { name: "Email" })).toBeVisible();
  await expect(call("GET", "/me")).rejects.toThrow("401");
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});

test("a subscriber is told to cancel with the store", async ({ page, backend }) => {
  const account = await createAccount(backend, { subspecialties: ["knee"] });
  await grantPremium(account);
  await openAppAs(page, account, SCREEN_PATH);
  await expect(page.getByText(account.email).last()).toBeVisible();
  await expect(page.getByText("Deleting your account doesn't cancel Premium.")).toBeVisible();
});

test("deletion needs a connection", async ({ page, context, backend }) => {
  await openAppAs(page, await createAccount(backend, { subspecialties: ["knee"] }), SCREEN_PATH);
  await expect(getDeleteButton(page)).toBeEnabled();
  await context.setOffline(true);
  await expect(page.getByText("Connect to delete your account.")).toBeVisible();
  await expect(getDeleteButton(page)).toBeDisabled();
});

test("a failed deletion shows the error and keeps the session", async ({ page, backend }) => {
  const account = await createAccount(backend, { subspecialties: ["knee"] });
  await page.route("**/me", (route) =>
    route.request().method() === "DELETE"
      ? route.fulfill({ status: 500, json: { code: "server_error", message: "Try again." } })
      : route.continue(),
  );
  await openAppAs(page, account, SCREEN_PATH);
  await confirmDeletion(page);

  await expect(page.getByRole("alert")).toContainText("Try again.");
  expect(await page.evaluate(() => localStorage.getItem("lamella.token"))).toBe(account.token);
});
