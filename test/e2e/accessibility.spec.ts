import { AxeBuilder } from "@axe-core/playwright";
import { weekStartOf } from "@lamella/contract";

import screenTitles from "../../apps/mobile/src/i18n/en/navigation.json" with { type: "json" };
import { createAccount } from "./support/accounts";
import { createFilledAccount } from "./support/filledAccount";
import { expect, test } from "./support/fixtures";
import { navigateInApp } from "./support/navigateInApp";
import { listScreenRoutes } from "./support/screenRoutes";
import { openAppAs } from "./support/signIn";

const BLOCKING_IMPACTS = ["serious", "critical"];
const PAGE_COLORS = { light: "rgb(250, 250, 248)", dark: "rgb(19, 24, 23)" };

function collectConsoleProblems(page) {
  const problems = [];
  page.on("pageerror", (error) => problems.push(`${page.url()}: ${error.message}`));
  page.on("console", (message) => {
    if (["error", "warning"].includes(message.type()))
      problems.push(`${page.url()}: ${message.text()}`);
  });
  return problems;
}

async function listBlockingViolations(page) {
  // Legacy mode skips the extra page that axe opens to merge the results of iframes.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ["violations"] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => BLOCKING_IMPACTS.includes(impact))
    .map(({ id, nodes }) => `${id} (${nodes.length} nodes): ${nodes[0].html}`);
}

async function auditScreen(page, name) {
  await expect(page).toHaveTitle(`${screenTitles[name]} · Lamella`);
  // A paginated list keeps a loading indicator below the viewport.
  await expect(page.getByRole("progressbar", { name: "Loading" }).first()).not.toBeInViewport();
  for (const [colorScheme, pageColor] of Object.entries(PAGE_COLORS)) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator("body")).toHaveCSS("background-color", pageColor);
    expect.soft(await listBlockingViolations(page), `${name}, ${colorScheme}`).toEqual([]);
  }
}

test("every screen opens without a serious axe violation or a console warning", async ({
  page,
  backend,
}) => {
  test.slow();
  const { account, ids } = await createFilledAccount(backend);
  const queryByScreen = {
    Assistant: `?threadId=${ids.threadId}`,
    Researcher: `?orcid=${ids.orcid}`,
  };
  const [signIn, onboarding, ...signedInRoutes] = listScreenRoutes({
    ...ids,
    week: weekStartOf(new Date()),
  });
  const consoleProblems = collectConsoleProblems(page);

  await page.goto(signIn.path);
  await auditScreen(page, signIn.name);

  await openAppAs(page, await createAccount(backend), onboarding.path);
  await auditScreen(page, onboarding.name);

  await openAppAs(page, account);
  await expect(page.getByRole("article").first()).toBeVisible();
  for (const { name, path } of signedInRoutes) {
    await navigateInApp(page, path + (queryByScreen[name] ?? ""));
    await auditScreen(page, name);
  }

  expect(consoleProblems).toEqual([]);
});
