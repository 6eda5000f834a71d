import { expect, test } from "./support/fixtures";
import { button, nameField, openTopics, queryField } from "./topicsPage";

const TOPIC_NAMES = ["meniscus", "patella", "cartilage"];

const getSubscribeButton = (page) => button(page, "Subscribe for $6.99 a month");

async function openPaywallAtTopicLimit(page, backend) {
  const account = await openTopics(page, backend, TOPIC_NAMES);
  await expect(page.getByText("3 of 3 topics")).toBeVisible();
  await button(page, "Add topic").click();
  return account;
}

async function purchaseWithOutcome(page, outcome) {
  await getSubscribeButton(page).click();
  await button(page, outcome).click();
}

test("acceptance 2: on the free plan with 3 topics, Add topic opens the Paywall and creates no topic", async ({
  page,
  backend,
}) => {
  const { call } = await openPaywallAtTopicLimit(page, backend);
  await expect(page.getByRole("heading", { name: "Topic limit reached" })).toBeVisible();
  await expect(page.getByLabel("Tracked topics. Free: 3. Premium: 25.")).toBeVisible();
  await expect(getSubscribeButton(page)).toBeVisible();
  expect((await call("GET", "/topics")).items).toHaveLength(3);
});

test("a failed purchase shows an error, and a canceled one does not", async ({ page, backend }) => {
  await openPaywallAtTopicLimit(page, backend);
  await purchaseWithOutcome(page, "Fail");
  await expect(page.getByRole("alert")).toContainText("couldn't complete the purchase");

  await purchaseWithOutcome(page, "Cancel");
  await expect(getSubscribeButton(page)).toBeEnabled();
  await expect(page.getByRole("alert")).toBeHidden();
});

test("a 402 opens the Paywall, and a purchase returns to the unsaved form", async ({
  page,
  backend,
}) => {
  const { call } = await openTopics(page, backend, TOPIC_NAMES.slice(0, 2));
  await expect(page.getByText("2 of 3 topics")).toBeVisible();
  await button(page, "Add topic").click();
  await nameField(page).fill("Osteotomy");
  await queryField(page).fill("osteotomy");
  await call("POST", "/topics", { name: "From another device", query: "graft" });
  await button(page, "Save topic").click();

  await purchaseWithOutcome(page, "Succeed");
  await button(page, "Save topic").click();
  await expect(page.getByText("4 of 25 topics")).toBeVisible();
});

test("a purchase whose verification failed can be confirmed without a second charge", async ({
  page,
  backend,
}) => {
  await openPaywallAtTopicLimit(page, backend);
  const json = { code: "store_unavailable", message: "The store can't be reached." };
  await page.route("**/billing/verify", (route) => route.fulfill({ status: 503, json }), {
    times: 1,
  });
  await purchaseWithOutcome(page, "Succeed");
  await expect(page.getByText("Your purchase is saved")).toBeVisible();
  await expect(getSubscribeButton(page)).toBeHidden();

  await button(page, "Confirm purchase").click();
  await expect(page.getByText("3 of 25 topics")).toBeVisible();
});

test("Restore purchases activates a subscription that only the store knows", async ({
  page,
  backend,
}) => {
  const { user } = await openPaywallAtTopicLimit(page, backend);
  await button(page, "Restore purchases").click();
  await expect(page.getByRole("alert")).toContainText("No active subscription");

  await page.evaluate((id) => localStorage.setItem("dev.store.buyerAccountId", id), user.id);
  await button(page, "Restore purchases").click();
  await expect(page.getByText("3 of 25 topics")).toBeVisible();
});
