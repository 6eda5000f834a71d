import { expect, test } from "vitest";

import { buildNote, startSyncAccount } from "../sync/syncAccount";
import { buildHide, createMemoryStorage, openDevice, postSync, reopenOffline } from "./device";
import { createSimulatedPhone } from "./simulatedPhone";

const OFFLINE_USER = { id: "user-1" };
const findKey = (storage, part) => [...storage.values.keys()].find((key) => key.includes(part));

/** A device that has stored the server's records `hidden/1` and `note/1`. */
async function openSyncedDevice() {
  const { user } = await startSyncAccount();
  const device = await openDevice(user);
  await device.write([buildHide(1), buildNote("synced")]);
  await device.flush();
  return { user, device, storage: device.storage };
}

test.each([
  ["corrupted record", (storage) => storage.setItem(findKey(storage, "note/1"), "{")],
  ["missing record", (storage) => storage.removeItem(findKey(storage, "note/1"))],
  ["corrupted checkpoint", (storage) => storage.setItem(findKey(storage, "checkpoint"), "[]")],
])("a %s affects no other record, and the next pull repairs it", async (_, damageStorage) => {
  const { user, storage } = await openSyncedDevice();
  const expected = new Map(storage.values);
  await damageStorage(storage);
  expect((await reopenOffline(user, storage)).listKeys("hidden")).toEqual(["1"]);

  await (await openDevice(user, { storage })).flush();
  expect(storage.values).toEqual(expected);
});

test("a corrupted queue entry is reported once, and the other entries are kept", async () => {
  const { storage, write } = await openDevice(OFFLINE_USER);
  await write([buildHide(1)]);
  await write([buildHide(2)]);
  await storage.setItem(findKey(storage, "queue."), "{");
  const device = await reopenOffline(OFFLINE_USER, storage);

  expect(device.handlers.onQueueCorrupted).toHaveBeenCalledOnce();
  expect(device.listKeys("hidden")).toEqual(["2"]);
});

test("an unreadable queue entry stays stored, and hides no other entry", async () => {
  const { storage, write } = await openDevice(OFFLINE_USER);
  await write([buildHide(1)]);
  await write([buildHide(2)]);
  const unreadableKey = findKey(storage, "queue.");
  const rejectRead = () => Promise.reject(new Error("Disk I/O error."));
  const device = await reopenOffline(OFFLINE_USER, {
    ...storage,
    multiGet: (keys) => (keys.includes(unreadableKey) ? rejectRead() : storage.multiGet(keys)),
    getItem: (key) => (key === unreadableKey ? rejectRead() : storage.getItem(key)),
  });

  expect(device.listKeys("hidden")).toEqual(["2"]);
  expect(storage.values.has(unreadableKey)).toBe(true);
});

test("a full store evicts cache until the edit fits", async () => {
  const storage = createMemoryStorage(1000);
  const cacheKeys = [..."0123456789"];
  await storage.multiSet(cacheKeys.map((key) => [key, "x".repeat(100)]));
  const freeSpace = async () => storage.values.delete(cacheKeys.pop());
  const device = await openDevice(OFFLINE_USER, { storage, freeSpace });

  expect(await device.write([buildNote("kept")])).toBe(true);
  expect(cacheKeys).not.toHaveLength(0);
  expect((await reopenOffline(OFFLINE_USER, storage)).listTexts("note")).toEqual(["kept"]);
});

test("an edit that can't be stored is reverted and reported", async () => {
  const device = await openDevice(OFFLINE_USER, { storage: createMemoryStorage(400) });
  await device.write([buildNote("short")]);

  expect(await device.write([buildNote("long ".repeat(100))])).toBe(false);
  expect(device.listTexts("note")).toEqual(["short"]);
  expect(device.handlers.onWriteFailed).toHaveBeenCalledOnce();
});

test("a queue that fills the store still drains, and its records are stored", async () => {
  const { user } = await startSyncAccount();
  const device = await openDevice(user, { storage: createMemoryStorage(1500) });
  await device.write([buildNote("x".repeat(1000))]);
  await device.flush();
  const restarted = await reopenOffline(user, device.storage);

  expect(restarted.listKeys("note")).toEqual(["1"]);
  expect(restarted.getStatus().pendingCount).toBe(0);
});

test("a record that doesn't fit is pulled again after a restart", async () => {
  const { user, pushChanges } = await startSyncAccount();
  const storage = createMemoryStorage(500);
  const device = await openDevice(user, { storage });
  const longText = "x".repeat(1000);
  for (const text of ["short", longText]) {
    await pushChanges([buildNote(text)]);
    await device.flush();
  }
  const restarted = await openDevice(user, { storage });
  await restarted.flush();

  expect(restarted.listTexts("note")).toEqual([longText]);
});

test("a kill at any write of a pull does not skip an updated record", async () => {
  const { server, user, pushChanges } = await startSyncAccount();
  const phone = await createSimulatedPhone(server, user, 0);
  for (const writeCount of [0, 1, 2]) {
    await pushChanges([buildNote(`version ${writeCount}`)]);
    phone.scheduleKill(writeCount);
    await phone.sync();
    await phone.restart();
    await phone.sync();

    expect(phone.device.listTexts("note")).toEqual([`version ${writeCount}`]);
  }
});

test("a record kind from a newer server is stored and blocks nothing", async () => {
  const { user, device, storage } = await openSyncedDevice();
  const unknownRecord = { kind: "highlight", key: "1", value: { at: 3 }, editId: "e", version: 1 };
  device.sendRequest.mockImplementation(async (request) => {
    const reply = await postSync(user, request);
    return { ...reply, records: [unknownRecord, ...reply.records] };
  });
  await device.write([buildHide(2)]);
  await device.flush();

  expect((await reopenOffline(user, storage)).listKeys("hidden")).toEqual(["1", "2"]);
  expect(JSON.parse(storage.values.get(findKey(storage, "highlight/1")))).toEqual(unknownRecord);
});

test("the engine opens with the feed's records before the library's are read", async () => {
  const { user, storage } = await openSyncedDevice();
  const multiGet = (keys) =>
    keys.some((key) => key.includes("note/")) ? new Promise(() => {}) : storage.multiGet(keys);
  const device = await openDevice(user, { storage: { ...storage, multiGet } });

  expect(device.listKeys("hidden")).toEqual(["1"]);
  expect(device.getStatus().hasSynced).toBe(false);
});
