import { randomUUID } from "node:crypto";

import { MAX_EDITS_PER_SYNC } from "@lamella/contract";
import { expect, test } from "vitest";

import { buildCollectionChanges, buildSyncBody } from "../../support/edits";
import { buildNote, getStatuses, startSyncAccount } from "./syncAccount";

const buildCollections = (count) =>
  Array.from({ length: count }).flatMap(() => buildCollectionChanges());

function buildHides(firstPmid, count) {
  return Array.from({ length: count }, (_, index) => ({
    kind: "hidden",
    key: String(firstPmid + index),
    value: {},
  }));
}

test("a repeated edit gets its first result and is not applied again", async () => {
  const { pushChanges, readValues } = await startSyncAccount();
  const first = buildNote("first", { id: randomUUID() });
  await pushChanges([first, buildNote("second", { baseEditId: first.id })]);
  expect(getStatuses(await pushChanges([first]))).toEqual(["applied"]);
  expect(await readValues("note")).toEqual([{ text: "second" }]);
});

test("invalid edits are refused one by one, and the rest of the batch applies", async () => {
  const { pushChanges } = await startSyncAccount();
  const invalidChanges = [
    { kind: "constructor", key: "1", value: {} },
    { kind: "hidden", key: "1\0", value: {} },
    { kind: "saved", key: "404", value: { savedAt: "2031-03-01T00:00:00Z" } },
    { kind: "favoriteJournal", key: "unknown", value: {} },
    buildNote("x".repeat(2001)),
  ];
  const reply = await pushChanges([...invalidChanges, buildNote("valid")]);
  expect(getStatuses(reply)).toEqual([...invalidChanges.map(() => "refused"), "applied"]);
});

test("a note keeps emoji and line breaks, and drops NUL and unpaired surrogates", async () => {
  const { pushChanges, readValues } = await startSyncAccount();
  await pushChanges([buildNote("🦴\n\0b\ud83d")]);
  expect(await readValues("note")).toEqual([{ text: "🦴\nb" }]);
});

test("the free plan's collection limit holds under concurrent requests", async () => {
  const { pushChanges, readValues } = await startSyncAccount();
  const replies = await Promise.all([
    pushChanges(buildCollections(3)),
    pushChanges(buildCollections(3)),
  ]);
  const errors = replies.flatMap((reply) => reply.results).flatMap((result) => result.error ?? []);
  expect(errors).toMatchObject([{ code: "plan_limit", limit: "collections" }]);
  expect(await readValues("collection")).toHaveLength(5);
});

test("after Premium lapses, a collection beyond the limit can still be renamed", async () => {
  const { server, pushChanges } = await startSyncAccount();
  await server.sql("update users set plan = 'premium'");
  const collections = buildCollections(7);
  await pushChanges(collections);
  await server.sql("update users set plan = 'free'");
  const reply = await pushChanges(
    buildCollectionChanges({ id: collections[6].key, name: "Renamed" }),
  );
  expect(getStatuses(reply)).toEqual(["applied"]);
});

test("pages deliver every record once", async () => {
  const { pushChanges } = await startSyncAccount();
  for (const firstPmid of [1, 1001, 2001])
    await pushChanges(buildHides(firstPmid, MAX_EDITS_PER_SYNC));
  const firstPage = await pushChanges([]);
  const secondPage = await pushChanges([], { cursor: firstPage.cursor });
  const keys = [...firstPage.records, ...secondPage.records].map((record) => record.key);
  expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
  expect([keys.length, new Set(keys).size]).toEqual([1500, 1500]);
});

test("an edited record is in the reply even when it lies beyond the page", async () => {
  const { pushChanges } = await startSyncAccount();
  for (const firstPmid of [1, 1001]) await pushChanges(buildHides(firstPmid, MAX_EDITS_PER_SYNC));
  const { records } = await pushChanges([buildNote("newest")]);
  expect(records.at(-1)).toMatchObject({ kind: "note", value: { text: "newest" } });
});

test("another account with the same edit id and key has its own record", async () => {
  const { server, pushChanges, readValues } = await startSyncAccount();
  const id = randomUUID();
  await pushChanges([buildNote("mine", { id })]);
  const otherUser = await server.signIn();
  const { body } = await otherUser.post("/sync", buildSyncBody([buildNote("theirs", { id })]));
  expect(body.records.map((record) => record.value)).toEqual([{ text: "theirs" }]);
  expect(await readValues("note")).toEqual([{ text: "mine" }]);
});
