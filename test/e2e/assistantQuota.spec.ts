import {
  getButton,
  getComposer,
  MESSAGES_URL,
  openAssistant,
  QUESTION,
  sendQuestion,
} from "./assistantPage";
import { expect, test } from "./support/fixtures";

const FREE_QUESTION_LIMIT = 5;

async function exhaustQuota(backend, { call, token }) {
  const thread = await call("POST", "/assistant/threads", {});
  for (let count = 0; count < FREE_QUESTION_LIMIT; count++) {
    const response = await fetch(`${backend.url}/assistant/threads/${thread.id}/messages`, {
      method: "POST",
      headers: { "authorization": `Bearer ${token}`, "content-type": "application/json" },
      body: JSON.stringify({ text: QUESTION }),
    });
    expect(await response.text()).toContain("event: done");
  }
}

async function expectPaywallWithDraftKept(page) {
  await expect(page.getByRole("heading", { name: "Daily question limit reached" })).toBeVisible();
  await getButton(page, "Back to Assistant").click();
  await expect(getComposer(page)).toHaveValue(QUESTION);
}

test("acceptance 8: a sixth question on the free plan opens the Paywall", async ({
  page,
  backend,
}) => {
  await exhaustQuota(backend, await openAssistant(page, backend));
  await page.reload();
  await expect(page.getByText("0 of 5 questions left today")).toBeVisible();
  // With the endpoint blocked, only the client-side check can open the Paywall.
  await page.route(MESSAGES_URL, (route) => route.abort());
  await sendQuestion(page);
  await expectPaywallWithDraftKept(page);
});

test("quota_exceeded opens the Paywall when another device used the quota", async ({
  page,
  backend,
}) => {
  await exhaustQuota(backend, await openAssistant(page, backend));
  await sendQuestion(page);
  await expectPaywallWithDraftKept(page);
});

test("rate_limited shows an inline error instead of the Paywall", async ({ page, backend }) => {
  await openAssistant(page, backend);
  const json = { code: "rate_limited", message: "Try again in a minute." };
  await page.route(MESSAGES_URL, (route) => route.fulfill({ status: 429, json }));
  await sendQuestion(page);
  await expect(page.getByRole("alert")).toHaveText(json.message);
  await expect(getComposer(page)).toHaveValue(QUESTION);
  await expect(page).toHaveURL("/app/assistant");
});
