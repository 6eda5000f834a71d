import { MAX_EDITS_PER_SYNC, NOTE_MAX_LENGTH } from "@lamella/contract";
import { expect, test } from "vitest";

import { buildCollectionChanges } from "../../support/edits";
import { buildNote, startSyncAccount } from "../sync/syncAccount";
import { buildHide, buildHides, openDevice, postSync, reopenOffline } from "./device";

const listBatchSizes = (device) => device.sendRequest.mock.calls.map(([{ edits }]) => edits.length);

test("an edit shows before it is stored, and survives an offline restart", async () => {
  const user = { id: "user-1" };
  const device = await openDevice(user);
  const write = device.write([buildNote("draft")]);
  expect(device.listTexts("note")).toEqual(["draft"]);
  await write;

  expect((await reopenOffline(user, device.storage)).listTexts("note")).toEqual(["draft"]);
});

test("an acknowledged edit keeps the identity of its kind's records", async () => {
  const device = await openDevice((await startSyncAccount()).user);
  await device.write(buildCollectionChanges());
  const collections = device.getRecords("collection");
  await device.flush();

  expect(device.getRecords("collection")).toBe(collections);
});

test("the later edit wins although the other device's clock is a day ahead", async () => {
  const { server, user } = await startSyncAccount();
  const getServerTime = () => server.clock.now().getTime();
  const fastDevice = await openDevice(user, { now: () => getServerTime() + 86_400_000 });
  const accurateDevice = await openDevice(user, { now: getServerTime });
  await fastDevice.write([buildNote("earlier")]);
  server.clock.advance({ minutes: 1 });
  await accurateDevice.write([buildNote("later")]);
  await accurateDevice.flush();
  await fastDevice.flush();

  expect(fastDevice.listTexts("note")).toEqual(["later"]);
  expect(fastDevice.listTexts("noteConflict")).toEqual(["earlier"]);
});

test("a refused collection is reported, and its papers and later edits are kept", async () => {
  const { user, pushChanges } = await startSyncAccount();
  await pushChanges(Array.from({ length: 5 }).flatMap(() => buildCollectionChanges()));
  const device = await openDevice(user);
  await device.write(buildCollectionChanges({ name: "Sixth", pmids: ["1"] }));
  await device.write([buildNote("after the refusal")]);
  await device.flush();

  expect(device.handlers.onRefused.mock.calls).toMatchObject([
    [[{ change: { value: { name: "Sixth" } }, error: { limit: "collections" } }]],
  ]);
  expect(device.listKeys("collection")).toHaveLength(5);
  expect(device.listKeys("saved")).toEqual(["1"]);
  expect(device.listTexts("note")).toEqual(["after the refusal"]);
  expect(device.getStatus().pendingCount).toBe(0);
});

test("a write with an invalid change is reported, and queues nothing", async () => {
  const device = await openDevice({ id: "user-1" });

  expect(await device.write([buildHide(1), buildNote("x".repeat(2001))])).toBe(false);
  expect(device.handlers.onRefused).toHaveBeenCalledOnce();
  expect(device.listKeys("hidden")).toEqual([]);
});

test("batches are bounded by count", async () => {
  const device = await openDevice((await startSyncAccount()).user);
  await device.write(buildHides(MAX_EDITS_PER_SYNC + 1));
  await device.flush();

  expect(listBatchSizes(device)).toEqual([MAX_EDITS_PER_SYNC, 1]);
});

test("notes that together exceed the server's body limit are all delivered", async () => {
  const { user, readValues } = await startSyncAccount();
  const device = await openDevice(user);
  const text = "≥".repeat(NOTE_MAX_LENGTH);
  await device.write(buildHides(200).map(({ key }) => buildNote(text, { key })));
  await device.flush();

  expect(await readValues("note")).toHaveLength(200);
});

test("a write that was partly sent is completed after a restart", async () => {
  const { user, readValues } = await startSyncAccount();
  const device = await openDevice(user);
  device.sendRequest
    .mockImplementationOnce((request) => postSync(user, request))
    .mockRejectedValue(new Error("offline"));
  await device.write(buildHides(MAX_EDITS_PER_SYNC + 1));
  await expect(device.flush()).rejects.toThrow("offline");
  await (await openDevice(user, { storage: device.storage })).flush();

  expect(await readValues("hidden")).toHaveLength(MAX_EDITS_PER_SYNC + 1);
});

test("a reply without a result for an edit leaves it queued", async () => {
  const device = await openDevice({ id: "user-1" });
  device.sendRequest.mockResolvedValue({ results: [], records: [], cursor: 0, hasMore: false });
  await device.write([buildHide(1)]);

  await expect(device.flush()).rejects.toThrow("no result");
  expect(device.getStatus().pendingCount).toBe(1);
});

test("hasSynced becomes true only with the last page of the first pull", async () => {
  const { user } = await startSyncAccount();
  const [writer, reader] = [await openDevice(user), await openDevice(user)];
  await writer.write(buildHides(1001));
  await writer.flush();
  const syncedCounts = new Set();
  reader.subscribe(() => {
    if (reader.getStatus().hasSynced) syncedCounts.add(reader.getRecords("hidden").size);
  });
  await reader.flush();

  expect([...syncedCounts]).toEqual([1001]);
});
