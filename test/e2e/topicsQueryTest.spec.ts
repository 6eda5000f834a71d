import { expect, test } from "./support/fixtures";
import { ACL_QUERY, button, openTopics, queryField } from "./topicsPage";

const card = (page) => page.getByRole("status", { name: "Test result" });

async function testQuery(page, backend, query) {
  const account = await openTopics(page, backend);
  await button(page, "Add topic").click();
  await queryField(page).fill(query);
  await button(page, "Test query").click();
  return account;
}

test("a MeSH query widens only when asked, is retested, and can be put back", async ({
  page,
  backend,
}) => {
  const { call } = await testQuery(page, backend, ACL_QUERY);
  const narrow = await call("POST", "/topics/test", { query: ACL_QUERY });
  const wide = await call("POST", "/topics/test", { query: narrow.widerQuery });
  await expect(card(page)).toContainText(
    `${narrow.count}in PubMed${narrow.last30DaysCount}in the last 30 days`,
  );
  await expect(queryField(page)).toHaveValue(ACL_QUERY);

  await button(page, "Also search titles and abstracts").click();
  await expect(queryField(page)).toHaveValue(narrow.widerQuery);
  await expect(card(page)).toContainText(`Searched as ${wide.translation}`);

  await button(page, "Undo").click();
  await expect(queryField(page)).toHaveValue(ACL_QUERY);
  await expect(button(page, "Also search titles and abstracts")).toBeVisible();

  await queryField(page).fill("patella");
  await expect(card(page)).toContainText("The query has changed.");
  await expect(button(page, "Also search titles and abstracts")).toBeHidden();
});

test("a latest match opens its paper, and the draft waits", async ({ page, backend }) => {
  await testQuery(page, backend, "meniscus");
  const match = card(page).getByRole("link").first().getByText(/\w/);
  const title = await match.innerText();
  await match.click();
  await expect(page.getByRole("heading", { name: title })).toBeVisible();
  await page.goBack();
  await expect(queryField(page)).toHaveValue("meniscus");
});

test("broken syntax and a dropped phrase are named", async ({ page, backend }) => {
  const { call } = await testQuery(page, backend, "(meniscus AND repair");
  await expect(page.getByRole("alert")).toContainText(/bracket|parenthes/i);

  const query = 'meniscus OR "xyzzy stitch"';
  await queryField(page).fill(query);
  await button(page, "Test query").click();
  const { faults } = await call("POST", "/topics/test", { query });
  await expect(card(page)).toContainText(faults[0].message);
});
