import { buildCollectionChanges } from "../support/edits";
import { rowOf } from "./feedPage";
import {
  createLibraryAccount,
  dragCollection,
  expectCollectionOrder,
  getButton,
} from "./libraryPage";
import { expect, test } from "./support/fixtures";
import { openAppAs } from "./support/signIn";

/** Opens the Library tab with one paper in "Journal club" and none in the other collections. */
async function openLibrary(page, backend, otherNames = []) {
  const library = await createLibraryAccount(backend);
  const collections = [
    buildCollectionChanges({ name: "Journal club", pmids: [library.paper.pmid] }),
    ...otherNames.map((name) => buildCollectionChanges({ name })),
  ];
  const ids = collections.map(([collection]) => collection.key);
  await library.writeRecords([
    ...collections.flat(),
    { kind: "collectionOrder", key: "all", value: { ids } },
  ]);
  await openAppAs(page, library.account, "/app/library");
  await expectCollectionOrder(page, ["Journal club", ...otherNames]);
  return library;
}

test("acceptance 4: a new collection keeps its paper and its dragged position after a restart", async ({
  page,
  backend,
}) => {
  const { paper } = await openLibrary(page, backend, ["Meniscus"]);
  await getButton(page, "New collection").click();
  await page.getByRole("textbox", { name: "Name" }).fill("Fellowship reading");
  await getButton(page, "Create").click();

  await getButton(page, /^All saved/).click();
  await getButton(page, "Paper options").click();
  await getButton(page, "Save to collection").click();
  await page.getByRole("checkbox", { name: /Fellowship reading/ }).click();
  await getButton(page, "Done").click();
  await getButton(page, "Back to Library").click();

  const expectedOrder = ["Fellowship reading", "Journal club", "Meniscus"];
  await dragCollection(page, "Fellowship reading", "Journal club");
  await expectCollectionOrder(page, expectedOrder);

  await page.reload();
  await expectCollectionOrder(page, expectedOrder);
  await getButton(page, /^Fellowship reading/).click();
  await expect(rowOf(page, paper)).toBeVisible();
});

test("one tap on a feed card saves the paper", async ({ page, backend }) => {
  const { account, paper } = await createLibraryAccount(backend);
  await openAppAs(page, account);
  await getButton(rowOf(page, paper), "Save to library").click();
  await expect(getButton(rowOf(page, paper), "Remove from library")).toBeVisible();

  await page.goto("/app/library/papers");
  await expect(rowOf(page, paper)).toBeVisible();
});

test("the menu reorders collections without a drag", async ({ page, backend }) => {
  await openLibrary(page, backend, ["Meniscus"]);
  await getButton(page, "Reorder or edit Meniscus").press("Enter");
  await getButton(page, "Move up").click();
  await expectCollectionOrder(page, ["Meniscus", "Journal club"]);
});

test("Undo returns a moved paper to its collection", async ({ page, backend }) => {
  const { paper } = await openLibrary(page, backend, ["Meniscus"]);
  await getButton(page, /^Journal club/).click();
  await getButton(page, "Paper options").click();
  await getButton(page, "Move to another collection").click();
  await page.getByRole("radio", { name: /Meniscus/ }).click();
  await expect(page.getByText("No papers here yet")).toBeVisible();

  await getButton(page, "Undo").click();
  await expect(rowOf(page, paper)).toBeVisible();
});

test("deleting a collection keeps its papers in All saved", async ({ page, backend }) => {
  await openLibrary(page, backend);
  await getButton(page, /^Journal club/).click();
  await getButton(page, "Collection options").click();
  await getButton(page, "Delete").click();
  await getButton(page, "Delete collection").click();

  await expect(page.getByText("0 of 5")).toBeVisible();
  await expect(getButton(page, /^All saved/)).toContainText("1 paper");
});

test("a sixth collection on the free plan opens the Paywall", async ({ page, backend }) => {
  await openLibrary(page, backend, ["Hip", "Spine", "Hand", "Foot"]);
  await expect(page.getByText("5 of 5")).toBeVisible();
  await getButton(page, "New collection").click();
  await expect(page).toHaveURL(/premium\?limit=collections/);
});
