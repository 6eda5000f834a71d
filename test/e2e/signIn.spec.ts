import { createAccount, newAddress, readEmailedCode } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { signInQuickly } from "./support/signIn";

const button = (page, name) => page.getByRole("button", { name, exact: true });
const emailField = (page) => page.getByRole("textbox", { name: "Email" });
const codeField = (page) => page.getByRole("textbox", { name: "Six-digit code" });

async function askForCode(page, email) {
  await emailField(page).fill(email);
  await button(page, "Email me a code").click();
}

test("mistakes are named inline, and a loosely typed address and code work", async ({
  page,
  backend,
}) => {
  const email = newAddress();
  await page.goto("/");
  await askForCode(page, "ada@");
  await expect(page.getByRole("alert")).toContainText("Enter an email address");

  await askForCode(page, ` ${email.toUpperCase()} `);
  const code = await readEmailedCode(backend, email);
  await codeField(page).fill(code === "000000" ? "111111" : "000000");
  await expect(page.getByRole("alert")).toContainText("code");

  await codeField(page).fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(page.getByRole("heading", { name: "What is your role?" })).toBeVisible();
});

test("the address can be corrected and the code sent again", async ({ page, backend }) => {
  const [mistyped, email] = [newAddress(), newAddress()];
  await page.clock.install();
  await page.goto("/");
  await askForCode(page, mistyped);
  await button(page, "Use a different email").click();
  await expect(emailField(page)).toHaveValue(mistyped);

  await askForCode(page, email);
  await readEmailedCode(backend, email);
  await expect(codeField(page)).toBeFocused();
  await page.clock.fastForward(31_000);
  await button(page, "Send a new code").click();
  await expect(page.getByText("A new code is on its way.")).toBeVisible();
  await codeField(page).fill(await readEmailedCode(backend, email));
  await expect(page.getByRole("heading", { name: "What is your role?" })).toBeVisible();
});

test("with no connection it says so and makes no call", async ({ page, context }) => {
  const calls = [];
  page.on("request", (request) => request.url().includes("/auth/") && calls.push(request.url()));
  await page.goto("/");
  await expect(emailField(page)).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByText("Connect to sign in.")).toBeVisible();
  await askForCode(page, newAddress());
  await expect(button(page, "Email me a code")).toBeEnabled();

  await context.setOffline(false);
  await expect(page.getByText("Connect to sign in.")).toBeHidden();
  expect(calls).toEqual([]);
  await button(page, "Email me a code").click();
  await expect(codeField(page)).toBeVisible();
});

test("a returning reader skips onboarding and lands on the link they opened", async ({
  page,
  backend,
}) => {
  const { email } = await createAccount(backend, { subspecialties: ["knee"] });
  await page.goto("/app/topics");
  await askForCode(page, email);
  await codeField(page).fill(await readEmailedCode(backend, email));
  await expect(page.getByRole("heading", { name: "Tracked topics" })).toBeVisible();
  await button(page, "Back to Feed").click();
  await expect(page.getByRole("heading", { name: "This week", exact: true })).toBeVisible();
});

test("signing out revokes the token and clears the device for the next reader", async ({
  page,
  backend,
}) => {
  const { call } = await signInQuickly(page, backend);
  await page.getByRole("tab", { name: "You" }).click();
  await button(page, "Settings").click();
  await button(page, "Sign out").click();
  await button(page.getByRole("dialog"), "Sign out").click();

  await expect(emailField(page)).toBeVisible();
  await expect(call("GET", "/me")).rejects.toThrow("401");
  const keys = await page.evaluate(() => Object.keys(localStorage));
  expect(keys.filter((key) => !key.includes("appearance"))).toEqual([]);

  const next = await createAccount(backend, { subspecialties: ["spine"] });
  await askForCode(page, next.email);
  await codeField(page).fill(await readEmailedCode(backend, next.email));
  await expect(page.getByText("Subspecialty: Spine").first()).toBeVisible();
});

test("a refused token returns to sign-in", async ({ page, backend }) => {
  const { call } = await signInQuickly(page, backend);
  await expect(page.getByText("Subspecialty: Knee").first()).toBeVisible();
  await page.goto("/health");
  await call("POST", "/auth/sign-out");
  await page.goto("/");
  await expect(page.getByText("Your session has ended.")).toBeVisible();
  expect(await page.evaluate(() => localStorage.getItem("lamella.token"))).toBeNull();
});
