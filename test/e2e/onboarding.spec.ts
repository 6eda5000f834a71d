import { expect, test } from "./support/fixtures";
import { signInQuickly } from "./support/signIn";

const button = (page, name) => page.getByRole("button", { name, exact: true });
const field = (page, name) => page.getByRole("textbox", { name });
const openOnboarding = (page, backend) => signInQuickly(page, backend, null);

test("skipping everything opens a feed of the default subspecialties", async ({
  page,
  backend,
}) => {
  const { call } = await openOnboarding(page, backend);
  for (const step of [1, 2, 3]) {
    await expect(page.getByRole("progressbar", { name: `Step ${step} of 3` })).toBeVisible();
    await button(page, "Skip").click();
  }
  await expect(page.getByText(/^Subspecialty: /).first()).toBeVisible();
  expect(await call("GET", "/me")).toMatchObject({
    onboarded: true,
    role: null,
    subspecialties: [],
  });
});

test("answers outlast Back and a mistyped ORCID iD", async ({ page, backend }) => {
  const { call } = await openOnboarding(page, backend);
  await page.getByRole("radio", { name: "Researcher" }).click();
  await button(page, "Continue").click();
  await page.getByRole("checkbox", { name: "Knee" }).click();
  await button(page, "Back").click();
  await expect(page.getByRole("radio", { name: "Researcher" })).toBeChecked();
  await button(page, "Continue").click();
  await expect(page.getByRole("checkbox", { name: "Knee" })).toBeChecked();
  await button(page, "Continue").click();

  await field(page, "ORCID iD").fill("0000-0002-1825-0098");
  await field(page, "ORCID iD").blur();
  await expect(page.getByRole("alert")).toContainText("That ORCID iD isn't valid.");
  await field(page, "ORCID iD").fill("https://orcid.org/0000-0002-1825-0097");
  await field(page, "Name").fill("Meniscus");
  await button(page, "Show my feed").click();
  await expect(page.getByRole("alert")).toHaveText("Enter a query.");
  await field(page, "PubMed query").fill("menisc*");
  await button(page, "Show my feed").click();

  await expect(page.getByText("Topic: Meniscus").first()).toBeVisible();
  expect(await call("GET", "/me")).toMatchObject({
    role: "researcher",
    subspecialties: ["knee"],
    orcidId: "0000-0002-1825-0097",
  });
});

test("an ORCID iD that the server refuses keeps the form's values", async ({ page, backend }) => {
  const { call } = await openOnboarding(page, backend);
  await button(page, "Skip").click();
  await button(page, "Skip").click();
  await field(page, "Name").fill("Grafts");
  await field(page, "PubMed query").fill("graft");
  await field(page, "ORCID iD").fill("0000-0000-0000-0001");
  await button(page, "Show my feed").click();

  await expect(field(page, "ORCID iD")).toHaveAttribute("aria-invalid", "true");
  await expect(field(page, "ORCID iD")).toHaveValue("0000-0000-0000-0001");
  await field(page, "ORCID iD").fill("0000-0002-1825-0097");
  await button(page, "Show my feed").click();

  await expect(page.getByRole("heading", { name: "This week", exact: true })).toBeVisible();
  expect((await call("GET", "/topics")).items).toMatchObject([{ name: "Grafts" }]);
});

test("a first topic takes one tap and no typing", async ({ page, backend }) => {
  const { call } = await openOnboarding(page, backend);
  await button(page, "Skip").click();
  await page.getByRole("checkbox", { name: "Spine" }).click();
  await button(page, "Continue").click();
  await page.getByRole("radio").nth(3).click();
  await button(page, "Show my feed").click();

  await expect(page.getByRole("heading", { name: "This week", exact: true })).toBeVisible();
  const { items } = await call("GET", "/topic-suggestions");
  const { name, query } = items.filter(({ subspecialtyId }) => subspecialtyId === "spine")[3];
  expect((await call("GET", "/topics")).items).toMatchObject([
    { name, query, subspecialtyId: "spine" },
  ]);
});

test("a lost reply loses nothing typed, and the retry makes no second topic", async ({
  page,
  backend,
}) => {
  const { call } = await openOnboarding(page, backend);
  await button(page, "Skip").click();
  await button(page, "Skip").click();
  await field(page, "Name").fill("Grafts");
  await field(page, "PubMed query").fill("graft");
  await page.route("/topics", (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, "Show my feed").click();

  await expect(page.getByRole("alert")).toContainText("can't be reached");
  await expect(field(page, "Name")).toHaveValue("Grafts");
  await field(page, "PubMed query").fill("graft OR autograft");
  await button(page, "Show my feed").click();

  await expect(page.getByRole("heading", { name: "This week", exact: true })).toBeVisible();
  expect((await call("GET", "/topics")).items).toMatchObject([{ query: "graft OR autograft" }]);
});

test("the answers can be changed later, and the feed follows", async ({ page, backend }) => {
  await signInQuickly(page, backend);
  await page.getByRole("tab", { name: "You" }).click();
  await button(page, "Edit role and subspecialties").click();
  await page.getByRole("radio", { name: "Student" }).click();
  await page.getByRole("checkbox", { name: "Knee" }).click();
  await page.getByRole("checkbox", { name: "Spine" }).click();
  await button(page, "Save changes").click();

  await expect(page.getByRole("tab", { name: "You" })).toBeVisible();
  await expect(page.getByText("Student", { exact: true })).toBeVisible();
  await page.getByRole("tab", { name: "Feed" }).click();
  await expect(page.getByText("Subspecialty: Spine").first()).toBeVisible();
});
