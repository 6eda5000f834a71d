import { rowOf } from "./feedPage";
import { createLibraryAccount, getButton } from "./libraryPage";
import { expect, test } from "./support/fixtures";
import { openAppAs } from "./support/signIn";

const getNoteField = (page) => page.getByRole("textbox", { name: "Your note" });

async function typeNote(page, backend, text) {
  const { account, paper } = await createLibraryAccount(backend);
  await openAppAs(page, account, `/app/papers/${paper.pmid}`);
  await getButton(page, "Add a note").click();
  await getNoteField(page).fill(text);
  return paper;
}

test("a note written on Paper Detail is searchable offline", async ({ page, backend }) => {
  const paper = await typeNote(page, backend, "Ask Dr. Muñoz");
  await getButton(page, "Save note").click();
  await expect(getButton(page, "Remove from library")).toBeVisible();

  await page.goto("/app/library/papers");
  await expect(rowOf(page, paper)).toBeVisible();
  await page.context().setOffline(true);
  await getButton(page, "Search your library").click();
  await page.getByRole("searchbox").fill("munoz");
  await expect(rowOf(page, paper)).toContainText("Ask Dr. Muñoz");
});

test("the bookmark asks before removing a paper that has a note", async ({ page, backend }) => {
  await typeNote(page, backend, "Cite in chapter 2");
  await getButton(page, "Save note").click();
  await getButton(page, "Remove from library").click();
  await expect(page.getByRole("dialog")).toContainText("deletes any note");

  await getButton(page, "Remove paper").click();
  await expect(getButton(page, "Save to library")).toBeVisible();
});

test("leaving the editor asks before discarding typed text", async ({ page, backend }) => {
  await typeNote(page, backend, "Unsaved draft");
  await getButton(page, "Back to Paper").click();
  await getButton(page, "Keep editing").click();
  await expect(getNoteField(page)).toHaveValue("Unsaved draft");
});

test("a note over the limit is rejected without truncation", async ({ page, backend }) => {
  const text = "a".repeat(2001);
  await typeNote(page, backend, text);
  await getButton(page, "Save note").click();
  await expect(page.getByText("Keep the note to 2000 characters or fewer.")).toBeVisible();
  await expect(getNoteField(page)).toHaveValue(text);
});

test("a note that lost a conflict can be merged into the current note", async ({
  page,
  backend,
}) => {
  const { account, paper, writeRecords, readValues } = await createLibraryAccount(backend);
  await writeRecords([{ kind: "note", key: paper.pmid, value: { text: "From the phone" } }]);
  await writeRecords([{ kind: "note", key: paper.pmid, value: { text: "From the tablet" } }]);
  await openAppAs(page, account, "/app/library");

  await getButton(page, "Review").click();
  await getButton(page, "Keep both").click();

  await expect
    .poll(() => readValues("note"))
    .toEqual([{ text: "From the tablet\n\nFrom the phone" }]);
  await expect(getButton(page, "Review")).toBeHidden();
});
