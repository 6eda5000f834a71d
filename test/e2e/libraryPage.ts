import { buildSyncBody } from "../support/edits";
import { createAccount } from "./support/accounts";
import { expect } from "./support/fixtures";

export const getButton = (scope, name) => scope.getByRole("button", { name, exact: true });

/** Creates an account, and returns it with its first feed paper and direct access to its records. */
export async function createLibraryAccount(backend) {
  const account = await createAccount(backend, { role: "surgeon", subspecialties: ["knee"] });
  const { items } = await account.call("GET", "/feed");
  const writeRecords = (changes) => account.call("POST", "/sync", buildSyncBody(changes));

  async function readValues(kind) {
    const { records } = await writeRecords([]);
    return records
      .filter((record) => record.kind === kind && record.value)
      .map(({ value }) => value);
  }

  return { account, paper: items[0].paper, writeRecords, readValues };
}

export async function expectCollectionOrder(page, names) {
  const labels = page.getByText(new RegExp(`^(${names.join("|")})$`)).filter({ visible: true });
  await expect(labels).toHaveText(names);
}

export async function dragCollection(page, name, targetName) {
  const longPressMs = 800;
  await getButton(page, `Reorder or edit ${name}`).hover();
  const target = await getButton(page, `Reorder or edit ${targetName}`).boundingBox();
  await page.mouse.down();
  await page.waitForTimeout(longPressMs);
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 4, { steps: 20 });
  await page.mouse.up();
}
