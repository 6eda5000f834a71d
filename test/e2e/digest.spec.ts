import { headingOf, rowOf } from "./feedPage";
import { expect, test } from "./support/fixtures";
import { signInQuickly } from "./support/signIn";

const TIME_ZONE = "America/Chicago";

test.use({ timezoneId: TIME_ZONE });

const getButton = (page, name) => page.getByRole("button", { name, exact: true });

test("the Feed announces a digest until it is opened", async ({ page, backend }) => {
  await signInQuickly(page, backend);
  await getButton(page, "New digest").click();
  await expect(page.getByRole("heading", { name: "Top papers" })).toBeVisible();
  await getButton(page, "Back to Feed").click();
  await expect(getButton(page, "Digest")).toBeVisible();
});

test("an unopened digest can be read and played after an offline restart", async ({
  page,
  backend,
}) => {
  const { call } = await signInQuickly(page, backend);
  const { paper } = (await call("GET", `/digest?timeZone=${TIME_ZONE}`)).topItems[0];
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage)))
    .toContainEqual(expect.stringContaining(`.${paper.pmid}.`));
  await page.route("**", (route) =>
    route.request().resourceType() === "fetch" ? route.abort() : route.continue(),
  );

  await page.goto("/app/digest");
  await expect(page.getByText("Offline. Showing the digest")).toBeVisible();
  await expect(rowOf(page, paper)).toBeVisible();
  await getButton(page, /^Play the top/).click();
  await expect(getButton(page, "Back to Digest")).toBeVisible();
  await expect(page.getByText(headingOf(paper)).filter({ visible: true }).first()).toBeVisible();
});

test("a schedule changed offline moves the next issue on reconnect", async ({
  page,
  context,
  backend,
}) => {
  await signInQuickly(page, backend);
  await getButton(page, "New digest").click();
  await getButton(page, /Next issue/).click();
  await context.setOffline(true);
  await getButton(page, /Day Monday/).click();
  await page.getByRole("radio", { name: "Friday" }).click();
  await getButton(page, /Time 7:00 AM/).click();
  await page.getByRole("radio", { name: "5:00 PM" }).click();
  await expect(getButton(page, /Time 5:00 PM/)).toBeVisible();

  await context.setOffline(false);
  await getButton(page, "Back to Digest").click();
  await expect(getButton(page, /Next issue Fri .* 5\sPM/)).toBeVisible();
});
