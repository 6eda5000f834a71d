import { readFile } from "node:fs/promises";

import { getButton } from "./libraryPage";
import { createAccount } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { openAppAs } from "./support/signIn";

const ASHGROVE_ORCID = "0009-9999-0000-006X";
const UNREGISTERED_ORCID = "0000-0000-0000-0001";
const PNG_WIDTH_OFFSET = 16;

const getOrcidField = (page) => page.getByRole("textbox", { name: "ORCID iD" });
const openPublications = (page) => page.getByRole("button", { name: /^Publications/ }).click();

async function openProfile(page, backend, orcidId = null) {
  const account = await createAccount(backend, {
    role: "surgeon",
    subspecialties: ["knee"],
    orcidId,
  });
  await openAppAs(page, account, "/app/you");
  return account;
}

test.afterEach(({ backend }) => backend.orcid.recover());

test("acceptance 9: a bad checksum shows an inline error, and a valid iD fills the publications", async ({
  page,
  backend,
}) => {
  const { call } = await openProfile(page, backend);
  await getOrcidField(page).fill("0009-9999-0000-0061");
  await expect(page.getByRole("alert")).toContainText("That ORCID iD isn't valid.");

  await getOrcidField(page).fill(` https://orcid.org/${ASHGROVE_ORCID.toLowerCase()} `);
  await expect(page.getByRole("alert")).toBeHidden();
  await getButton(page, "Link ORCID").click();
  await expect(page.getByText("ORCID linked · synced")).toBeVisible();

  const { publications } = await call("GET", "/profile");
  await expect(page.getByRole("heading", { name: "Eleanor Ashgrove" })).toBeVisible();
  await expect(page.getByRole("group", { name: `${publications.length} papers` })).toBeVisible();
  await expect(page.getByRole("img", { name: /^Papers by year: \d+ in \d{4}/ })).toBeVisible();
  await openPublications(page);
  await expect(page.getByText(publications[0].title).first()).toBeVisible();
});

test("an iD without a record is refused beside the field", async ({ page, backend }) => {
  await openProfile(page, backend);
  await getOrcidField(page).fill(UNREGISTERED_ORCID);
  await getOrcidField(page).press("Enter");

  await expect(page.getByRole("alert")).toContainText("no record");
  await expect(getOrcidField(page)).toHaveValue(UNREGISTERED_ORCID);
});

test("an iD linked during an ORCID outage shows the outage", async ({ page, backend }) => {
  backend.orcid.fail();
  await openProfile(page, backend, ASHGROVE_ORCID);

  await expect(page.getByText("ORCID linked", { exact: true })).toBeVisible();
  await expect(page.getByText("ORCID can't be reached.")).toBeVisible();
});

test("a stored publication opens Paper Detail", async ({ page, backend }) => {
  const { call } = await openProfile(page, backend, ASHGROVE_ORCID);
  await expect(getButton(page, "Share snapshot")).toBeVisible();
  const { publications } = await call("GET", "/profile");
  const { title, pmid } = publications.find(({ isStored }) => isStored);

  await openPublications(page);
  await page.getByRole("searchbox").fill(title);
  await page.getByRole("button", { name: title }).first().click();
  await expect(page).toHaveURL(new RegExp(`/papers/${pmid}`));
});

test.describe("on a high-density screen", () => {
  test.use({ deviceScaleFactor: 3 });

  test("the snapshot downloads as a PNG 1248 pixels wide", async ({ page, backend }) => {
    await openProfile(page, backend, ASHGROVE_ORCID);
    await getButton(page, "Share snapshot").click();
    const downloadEvent = page.waitForEvent("download");
    await getButton(page, "Share image").click();

    const image = await readFile(await (await downloadEvent).path());
    expect(image.toString("ascii", 1, 4)).toBe("PNG");
    expect(image.readUInt32BE(PNG_WIDTH_OFFSET)).toBe(1248);
  });
});

test("unlinking deletes the publications only after confirmation", async ({ page, backend }) => {
  const { call } = await openProfile(page, backend, ASHGROVE_ORCID);
  await expect(getButton(page, "Share snapshot")).toBeVisible();
  await getButton(page, "ORCID options").click();
  await getButton(page, "Unlink ORCID").click();
  await expect(page.getByRole("heading", { name: "Unlink your ORCID iD?" })).toBeVisible();
  expect(await call("GET", "/profile")).toMatchObject({ orcidId: ASHGROVE_ORCID });

  await getButton(page, "Unlink").click();
  await expect(getOrcidField(page)).toBeEmpty();
  await openPublications(page);
  await expect(page.getByRole("heading", { name: "No publications yet" })).toBeVisible();
});
