import { expect, test } from "vitest";

import { buildNote, startSyncAccount } from "../sync/syncAccount";
import { buildHide, openDevice, postSync, reopenOffline } from "./device";

async function openTwoTabs() {
  const account = await startSyncAccount();
  const firstTab = await openDevice(account.user);
  const secondTab = await openDevice(account.user, { storage: firstTab.storage });
  return { ...account, firstTab, secondTab };
}

test("a tab sends the edits of a tab that was closed offline", async () => {
  const { firstTab, secondTab, readValues } = await openTwoTabs();
  await Promise.all([firstTab.write([buildHide(1)]), secondTab.write([buildHide(2)])]);
  await firstTab.close();
  await secondTab.flush();

  expect(await readValues("hidden")).toHaveLength(2);
});

test("tabs that edit one note and sync together keep each text once", async () => {
  const { firstTab, secondTab } = await openTwoTabs();
  await firstTab.write([buildNote("first")]);
  await secondTab.write([buildNote("second")]);
  await Promise.all([firstTab.flush(), secondTab.flush()]);

  for (const tab of [firstTab, secondTab]) {
    const texts = [...tab.listTexts("note"), ...tab.listTexts("noteConflict")];
    expect(texts.sort()).toEqual(["first", "second"]);
  }
});

test("a delayed reply does not overwrite a later record that another tab stored", async () => {
  const { user, firstTab, secondTab } = await openTwoTabs();
  await firstTab.write([buildNote("old")]);
  await firstTab.flush();
  secondTab.sendRequest.mockImplementationOnce(async (request) => {
    const reply = await postSync(user, request);
    await firstTab.write([buildNote("new")]);
    await firstTab.flush();
    return reply;
  });
  await secondTab.flush();

  expect((await reopenOffline(user, firstTab.storage)).listTexts("note")).toEqual(["new"]);
});
