import { expect, test } from "./support/fixtures";
import { navigateInApp } from "./support/navigateInApp";
import { signInQuickly } from "./support/signIn";

test("a toast moves clear of the Paywall's price and terms", async ({ page, backend }) => {
  await signInQuickly(page, backend);
  await page.getByRole("button", { name: "Hide this paper" }).first().click();
  await navigateInApp(page, "/app/premium");

  const readToastTop = async () => (await page.getByText("Hidden from your feed").boundingBox()).y;
  await expect.poll(readToastTop).toBeLessThan(page.viewportSize().height / 4);
});
