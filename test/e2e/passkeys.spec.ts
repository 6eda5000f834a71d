import { createAccount } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { signInQuickly, signInThroughScreens, signOutThroughScreens } from "./support/signIn";

const getButton = (page, name) => page.getByRole("button", { name, exact: true });
const getFeedHeading = (page) => page.getByRole("heading", { name: "This week", exact: true });
const getOffer = (page) => page.getByText("Skip the code next time");

test.use({ baseURL: ({ backend }, use) => use(backend.services.settings.PUBLIC_URL) });

test.beforeEach(async ({ page, context }) => {
  const session = await context.newCDPSession(page);
  await session.send("WebAuthn.enable");
  await session.send("WebAuthn.addVirtualAuthenticator", {
    options: {
      protocol: "ctap2",
      transport: "internal",
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
});

test("a passkey is offered after a code, registers, and signs in", async ({ page, backend }) => {
  const { email } = await createAccount(backend, { subspecialties: ["knee"] });
  await signInThroughScreens(page, backend, email);
  await getButton(page, "Add a passkey").click();
  await expect(page.getByText("Passkey added")).toBeVisible();
  await expect(getOffer(page)).toBeHidden();

  await signOutThroughScreens(page);
  await page.goto("/");
  await getButton(page, "Use a passkey").click();
  await expect(getFeedHeading(page)).toBeVisible();
  await page.goto("/app/settings/passkeys");
  await expect(page.getByText(/^Last used/)).toBeVisible();
});

test("a dismissed offer does not return after a reload", async ({ page, backend }) => {
  const { email } = await createAccount(backend, { subspecialties: ["knee"] });
  await signInThroughScreens(page, backend, email);
  await getButton(page, "Not now").click();
  await expect(getOffer(page)).toBeHidden();

  await page.reload();
  await expect(page.getByText("Subspecialty: Knee").first()).toBeVisible();
  await expect(getOffer(page)).toBeHidden();
});

test("a passkey removed in Settings no longer signs in", async ({ page, backend }) => {
  await signInQuickly(page, backend);
  await page.goto("/app/settings/passkeys");
  await getButton(page, "Add a passkey").click();
  await page.getByRole("button", { name: /^Remove Passkey, added/ }).click();
  await getButton(page.getByRole("dialog"), "Remove passkey").click();
  await expect(page.getByText("No passkeys yet")).toBeVisible();

  await signOutThroughScreens(page);
  await getButton(page, "Use a passkey").click();
  await expect(page.getByRole("alert")).toContainText("Sign in with a code.");
});
