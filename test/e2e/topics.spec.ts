import { createAccount } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { openAppAs } from "./support/signIn";

const ACL_QUERY = "anterior cruciate ligament[MeSH] AND graft";

const button = (page, name) => page.getByRole("button", { name, exact: true });
const nameField = (page) => page.getByRole("textbox", { name: "Name" });
const queryField = (page) => page.getByRole("textbox", { name: "PubMed query" });
const row = (page, name) => page.getByRole("listitem").filter({ hasText: name });

async function openTopics(page, backend, words = []) {
  const account = await createAccount(backend, { subspecialties: ["knee"] });
  for (const word of words) await account.call("POST", "/topics", { name: word, query: word });
  await openAppAs(page, account, "/app/topics");
  return account;
}

test("acceptance 3: a tested query shows its hit count, and once saved its cards show the Topic reason", async ({
  page,
  backend,
}) => {
  const { call } = await openTopics(page, backend);
  await button(page, "Add topic").click();
  await queryField(page).fill(ACL_QUERY);
  await button(page, "Test query").click();

  const { count } = await call("POST", "/topics/test", { query: ACL_QUERY });
  expect(count).toBeGreaterThan(0);
  const result = page.getByRole("status").filter({ hasText: "Searched as" });
  await expect(result.getByText(String(count), { exact: true })).toBeVisible();

  await nameField(page).fill("ACL graft");
  await button(page, "Save topic").click();
  await expect(row(page, "ACL graft")).toContainText(/\d+ match(es)? this week.*Last run/);
  await expect(page.getByText("1 of 3", { exact: true })).toBeVisible();

  await button(page, "Back to Feed").click();
  await expect(page.getByText("Topic: ACL graft").first()).toBeVisible();
});

test("operators go in at the cursor, and leaving asks before discarding", async ({
  page,
  backend,
}) => {
  await openTopics(page, backend);
  await button(page, "Add topic").click();
  await queryField(page).pressSequentially("hip pain");
  for (let step = 0; step < "pain".length; step++) await page.keyboard.press("ArrowLeft");
  await button(page, "Insert [tiab]").click();
  await button(page, "Insert AND").click();
  await page.keyboard.type("groin ");
  await expect(queryField(page)).toHaveValue("hip[tiab] AND groin pain");
  await expect(page.getByText("24 / 500")).toBeVisible();

  await button(page, "Back to Topics").click();
  await button(page, "Keep editing").click();
  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(queryField(page)).toHaveValue("hip[tiab] AND groin pain");
  await page.goBack();
  await button(page, "Discard").click();
  await expect(page.getByRole("heading", { name: "No topics yet" })).toBeVisible();
});

test("a topic can be edited", async ({ page, backend }) => {
  const { call } = await openTopics(page, backend, ["meniscus"]);
  await page.getByRole("button", { name: /^meniscus/ }).click();
  await nameField(page).fill("Meniscus repair");
  await page.getByRole("button", { name: /^Subspecialty/ }).click();
  await page.getByRole("radio", { name: "Knee" }).click();
  await button(page, "Save topic").click();

  await expect(row(page, "Meniscus repair")).toBeVisible();
  expect((await call("GET", "/topics")).items).toMatchObject([{ subspecialtyId: "knee" }]);
});

test("the plan's limit is explained, and deleting a topic makes room", async ({
  page,
  backend,
}) => {
  await openTopics(page, backend, ["meniscus", "patella", "cartilage"]);
  await expect(page.getByText("3 of 3", { exact: true })).toBeVisible();
  await button(page, "Add topic").click();
  await expect(page.getByText("The free plan tracks up to 3 topics.")).toBeVisible();
  await button(page, "Got it").click();

  await button(page, "Delete patella").click();
  await button(page, "Delete topic").click();
  await expect(page.getByText("2 of 3", { exact: true })).toBeVisible();
  await button(page, "Add topic").click();
  await expect(page.getByRole("heading", { name: "New topic" })).toBeVisible();
});

test("a failing query gets a warning badge, and the others run", async ({ page, backend }) => {
  backend.pubmed.fail("emptyTerm", { matching: "trochleoplasty" });
  await openTopics(page, backend, ["trochleoplasty", "osteotomy"]);
  await expect(row(page, "trochleoplasty")).toContainText("Check the query");
  await expect(row(page, "osteotomy")).toContainText("Last run");
});

test("offline, Test query is disabled and the text is kept", async ({ page, backend, context }) => {
  await openTopics(page, backend);
  await button(page, "Add topic").click();
  await queryField(page).fill("meniscus");
  await context.setOffline(true);
  await expect(button(page, "Test query")).toBeDisabled();

  await context.setOffline(false);
  await button(page, "Test query").click();
  await expect(page.getByText(/^Searched as .*meniscus/)).toBeVisible();
});
