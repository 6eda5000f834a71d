import { randomUUID } from "node:crypto";

import { DAY_MS } from "@lamella/contract";
import { expect, test } from "vitest";

import { buildNote, getStatuses, startSyncAccount } from "./syncAccount";

test("an earlier edit loses even though its device's clock is a day ahead", async () => {
  const { pushChanges, readValues } = await startSyncAccount();
  await pushChanges([buildNote("later")]);
  const reply = await pushChanges([buildNote("earlier", { editedAt: DAY_MS - 5000 })], {
    sentAt: DAY_MS,
  });
  expect(getStatuses(reply)).toEqual(["superseded"]);
  expect(await readValues("note")).toEqual([{ text: "later" }]);
});

test("an edit dated after its request does not outrank later edits", async () => {
  const { server, pushChanges, readValues } = await startSyncAccount();
  await pushChanges([buildNote("first", { editedAt: DAY_MS })]);
  server.clock.advance({ minutes: 1 });
  await pushChanges([buildNote("second")]);
  expect(await readValues("note")).toEqual([{ text: "second" }]);
});

test("an edit of the current value wins even if the device's clock jumped", async () => {
  const { pushChanges, readValues } = await startSyncAccount();
  const id = randomUUID();
  await pushChanges([
    buildNote("first", { id }),
    buildNote("second", { baseEditId: id, editedAt: -DAY_MS }),
  ]);
  expect(await readValues("note")).toEqual([{ text: "second" }]);
  expect(await readValues("noteConflict")).toEqual([]);
});

test.each(["before", "after"])(
  "a losing note that arrives %s the winner is kept",
  async (order) => {
    const { pushChanges, readValues } = await startSyncAccount();
    const loser = buildNote("loser", { editedAt: -5000 });
    const winner = buildNote("winner");
    for (const note of order === "before" ? [loser, winner] : [winner, loser])
      await pushChanges([note]);
    expect(await readValues("noteConflict")).toEqual([{ pmid: "1", text: "loser" }]);
  },
);

test("only the last revision of a losing note is kept", async () => {
  const { pushChanges, readValues } = await startSyncAccount();
  const id = randomUUID();
  await pushChanges([buildNote("winner")]);
  await pushChanges([buildNote("draft", { id, editedAt: -9000 })]);
  await pushChanges([buildNote("final", { baseEditId: id, editedAt: -5000 })]);
  expect(await readValues("noteConflict")).toEqual([{ pmid: "1", text: "final" }]);
});

test("a deletion outranks an earlier edit that arrives after it", async () => {
  const { pushChanges, readValues } = await startSyncAccount();
  await pushChanges([{ kind: "hidden", key: "1", value: null }]);
  await pushChanges([{ kind: "hidden", key: "1", value: {}, editedAt: -5000 }]);
  expect(await readValues("hidden")).toEqual([]);
});
