import { PLAN_LIMITS } from "@lamella/contract";
import { expect, test } from "vitest";

import { buildCollectionChanges } from "../../support/edits";
import { pushChanges, startSharedCollection } from "./sharedCollection";

async function startWithRecipient(mode = "copy") {
  const context = await startSharedCollection({ mode });
  const recipient = await context.server.signIn();
  const copyList = (user = recipient) => user.post(`${context.listPath}/copy`);
  return { ...context, recipient, copyList };
}

/** The user's live records of one kind, by key. */
async function pullRecords(user, kind) {
  const { records } = (await pushChanges(user, [])).body;
  const liveRecords = records.filter((record) => record.kind === kind && record.value);
  return Object.fromEntries(liveRecords.map(({ key, value }) => [key, value]));
}

async function pullMemberPmids(user) {
  return Object.entries(await pullRecords(user, "membership"))
    .sort(([, first], [, second]) => second.addedAt.localeCompare(first.addedAt))
    .map(([key]) => key.split(":")[1]);
}

test("a copy has the list's name and its papers in order", async () => {
  const { recipient, copyList } = await startWithRecipient();
  const { collectionId } = (await copyList()).body;
  expect(await pullRecords(recipient, "collection")).toMatchObject({
    [collectionId]: { name: "Journal club" },
  });
  expect(await pullMemberPmids(recipient)).toEqual(["3", "2", "1"]);
});

test("a copy has none of the owner's notes", async () => {
  const { recipient, copyList } = await startWithRecipient();
  expect((await copyList()).status).toBe(200);
  expect(await pullRecords(recipient, "note")).toEqual({});
});

test("a paper that the recipient had saved keeps its savedAt", async () => {
  const { recipient, copyList } = await startWithRecipient();
  const value = { savedAt: "2030-01-01T00:00:00.000Z" };
  await pushChanges(recipient, [{ kind: "saved", key: "2", value }]);
  expect((await copyList()).status).toBe(200);
  expect((await pullRecords(recipient, "saved"))["2"]).toEqual(value);
});

test("concurrent copies create one collection", async () => {
  const { recipient, copyList } = await startWithRecipient();
  await Promise.all([copyList(), copyList()]);
  expect(Object.keys(await pullRecords(recipient, "collection"))).toHaveLength(1);
});

test("a repeated copy adds missing papers to the renamed collection", async () => {
  const { recipient, copyList } = await startWithRecipient();
  const { collectionId } = (await copyList()).body;
  await pushChanges(recipient, [
    ...buildCollectionChanges({ id: collectionId, name: "Renamed" }),
    { kind: "saved", key: "3", value: null },
  ]);
  await copyList();
  expect((await pullRecords(recipient, "collection"))[collectionId].name).toBe("Renamed");
  expect(await pullRecords(recipient, "saved")).toHaveProperty("3");
});

test("copying again after deleting the copy gives only the current papers", async () => {
  const { owner, recipient, copyList } = await startWithRecipient();
  const { collectionId } = (await copyList()).body;
  await pushChanges(recipient, [{ kind: "collection", key: collectionId, value: null }]);
  await pushChanges(owner, [{ kind: "saved", key: "2", value: null }]);
  await copyList();
  expect(await pullMemberPmids(recipient)).toEqual(["3", "1"]);
});

test("a copy beyond the plan's collection limit saves nothing", async () => {
  const { recipient, copyList } = await startWithRecipient();
  const length = PLAN_LIMITS.free.collections;
  await pushChanges(recipient, Array.from({ length }, () => buildCollectionChanges()).flat());
  expect(await copyList()).toMatchObject({ status: 402, body: { limit: "collections" } });
  expect(await pullRecords(recipient, "saved")).toEqual({});
});

test("the owner's copy resolves to the original collection", async () => {
  const { owner, collectionId, copyList } = await startWithRecipient();
  expect((await copyList(owner)).body).toEqual({ collectionId });
});

test("a read-only list cannot be copied", async () => {
  const { copyList } = await startWithRecipient("read");
  expect((await copyList()).status).toBe(403);
});

test("a revoked list cannot be copied", async () => {
  const { owner, share, copyList } = await startWithRecipient();
  await owner.delete(`/shares/${share.id}`);
  expect((await copyList()).status).toBe(404);
});
