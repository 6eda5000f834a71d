import { expect, test } from "./support/fixtures";
import {
  ACL_QUERY,
  button,
  chooseAction,
  nameField,
  openTopics,
  queryField,
  row,
} from "./topicsPage";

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
  await expect(result.getByText(String(count), { exact: true }).first()).toBeVisible();

  await nameField(page).fill("ACL graft");
  await button(page, "Save topic").click();
  await expect(row(page, "ACL graft")).toContainText(/\d+ match(es)? this week.*Last run/);
  await expect(page.getByText("1 of 3 topics")).toBeVisible();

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
  await chooseAction(page, "meniscus", "Edit");
  await nameField(page).fill("Meniscus repair");
  await page.getByRole("button", { name: /^Subspecialty/ }).click();
  await page.getByRole("radio", { name: "Knee" }).click();
  await button(page, "Save topic").click();

  await expect(page.getByRole("list", { name: "Knee" })).toContainText("Meniscus repair");
  expect((await call("GET", "/topics")).items).toMatchObject([{ subspecialtyId: "knee" }]);
});

test("at the plan's limit, deleting a topic allows a new one", async ({ page, backend }) => {
  await openTopics(page, backend, ["meniscus", "patella", "cartilage"]);
  await expect(page.getByText("3 of 3 topics")).toBeVisible();

  await chooseAction(page, "patella", "Delete");
  await button(page, "Delete topic").click();
  await expect(page.getByText("2 of 3 topics")).toBeVisible();
  await button(page, "Add topic").click();
  await expect(page.getByRole("heading", { name: "New topic" })).toBeVisible();
});

test("a failing query gets a warning badge, and the others run", async ({ page, backend }) => {
  // The first call is the check on save, which must succeed.
  backend.pubmed.fail("slow", { matching: "trochleoplasty", times: 1, delayMs: 0 });
  backend.pubmed.fail("emptyTerm", { matching: "trochleoplasty" });
  await openTopics(page, backend, ["trochleoplasty", "osteotomy"]);
  await expect(row(page, "trochleoplasty")).toContainText("Check the query");
  await expect(row(page, "osteotomy")).toContainText("Last run");

  await button(page, "Edit query").click();
  await queryField(page).fill("trochlea");
  await button(page, "Save topic").click();
  await expect(row(page, "trochleoplasty")).toContainText("Last run");
  await expect(page.getByText("Check the query")).toBeHidden();
});

test("an outage is not blamed on the query", async ({ page, backend }) => {
  backend.pubmed.fail("outage", { matching: "arthrodesis" });
  await openTopics(page, backend, ["arthrodesis"]);
  await expect(row(page, "arthrodesis")).toContainText("PubMed unavailable");
  await expect(button(page, "Edit query")).toBeHidden();
});

test("a topic pauses and resumes, and its row opens its papers", async ({ page, backend }) => {
  const { call } = await openTopics(page, backend, ["graft"]);
  await chooseAction(page, "graft", "Pause");
  await expect(row(page, "graft")).toContainText("Paused");
  const [topic] = (await call("GET", "/topics")).items;
  expect(topic.status).toBe("paused");

  await chooseAction(page, "graft", "Resume");
  await expect(row(page, "graft")).not.toContainText("Paused");
  await page.getByRole("button", { name: /\d+ match(es)? this week/ }).click();
  await expect(page).toHaveURL(new RegExp(topic.id));
  await expect(page.getByText("Topic: graft").filter({ visible: true }).first()).toBeVisible();
});

test("a suggestion fills the form, gives typed text back, and is not offered twice", async ({
  page,
  backend,
}) => {
  const { call } = await openTopics(page, backend);
  const { items } = await call("GET", "/topic-suggestions");
  const { name, query } = items.find(({ subspecialtyId }) => subspecialtyId === "knee");
  const suggestion = page.getByRole("radio", { name, exact: true });
  await button(page, "Add topic").click();
  await queryField(page).fill("my own words");
  await suggestion.click();
  await expect(queryField(page)).toHaveValue(query);
  await button(page, "Undo").click();
  await expect(queryField(page)).toHaveValue("my own words");

  await button(page, "See all").click();
  const firstGroup = page.getByRole("dialog").getByRole("radiogroup").first();
  await expect(firstGroup).toHaveAccessibleName("Knee");
  await firstGroup.locator(suggestion).click();
  await button(page, "Save topic").click();
  await expect(row(page, name)).toContainText("Last run");
  expect((await call("GET", "/topics")).items).toMatchObject([
    { name, query, subspecialtyId: "knee" },
  ]);

  await button(page, "Add topic").click();
  await expect(page.getByRole("radio").first()).toBeVisible();
  await expect(suggestion).toBeHidden();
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
