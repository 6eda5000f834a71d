import { createAccount, newAddress, readEmailedCode } from "./accounts";

const KNEE_SURGEON = { role: "surgeon", subspecialties: ["knee"] };

/** Opens the app and signs in as a person does. Gives the address used. */
export async function signInThroughScreens(page, backend, email = newAddress()) {
  await page.goto("/");
  const emailField = page.getByRole("textbox", { name: /email/i });
  await emailField.fill(email);
  await emailField.press("Enter");
  await page.getByRole("textbox", { name: /code/i }).fill(await readEmailedCode(backend, email));
  return email;
}

/** Opens the app with the account's session stored, once, so that signing out outlasts a reload. */
export async function openAppAs(page, { token, user }, path = "/") {
  await page.goto("/health");
  await page.evaluate((entries) => void Object.assign(localStorage, entries), {
    "lamella.token": token,
    "lamella.account.v1": JSON.stringify({ id: user.id, onboarded: user.onboarded }),
  });
  await page.goto(path);
}

/** Opens the app as a new account that is past onboarding. Gives that account. */
export async function signInQuickly(page, backend, profile = KNEE_SURGEON) {
  const account = await createAccount(backend, profile);
  await openAppAs(page, account);
  return account;
}

export async function signOutThroughScreens(page) {
  await page.goto("/app/settings");
  await page.getByRole("button", { name: "Sign out", exact: true }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Sign out", exact: true }).click();
  await page.getByRole("textbox", { name: /email/i }).waitFor();
}
