import { expect, test } from "vitest";

import { buildNote, startSyncAccount } from "../sync/syncAccount";
import { openDevice, postSync } from "./device";

/** A device that was closed by a 401 with one note still queued. */
async function expireSession() {
  const { server, user } = await startSyncAccount();
  const device = await openDevice(user);
  await device.write([buildNote("unsent")]);
  await user.post("/auth/sign-out");
  await expect(device.flush()).rejects.toMatchObject({ status: 401 });
  await device.close();
  server.clock.advance({ minutes: 5 });
  return { server, user, device };
}

test("after a 401 the same account replays its queue", async () => {
  const { server, user, device } = await expireSession();
  const sameUser = await server.signIn({ email: user.email });
  await (await openDevice(sameUser, { storage: device.storage })).flush();

  expect(await server.sql("select user_id, value from sync_records")).toEqual([
    { user_id: user.id, value: { text: "unsent" } },
  ]);
});

test("after a 401 another account neither sees, replays nor erases the queue", async () => {
  const { server, device } = await expireSession();
  const expected = new Map(device.storage.values);
  const otherDevice = await openDevice(await server.signIn(), { storage: device.storage });
  await otherDevice.flush();
  await otherDevice.erase();

  expect(otherDevice.listKeys("note")).toEqual([]);
  expect(await server.sql("select 1 from sync_records")).toEqual([]);
  expect(device.storage.values).toEqual(expected);
});

test("a closed engine sends no request", async () => {
  const device = await openDevice({ id: "user-1" });
  await device.write([buildNote("unsent")]);
  await device.close();

  await expect(device.flush()).rejects.toThrow("closed");
  expect(device.sendRequest).not.toHaveBeenCalled();
});

test("a reply that arrives after sign-out leaves the storage empty", async () => {
  const { user } = await startSyncAccount();
  const device = await openDevice(user);
  await device.write([buildNote("private")]);
  device.sendRequest.mockImplementation((request) =>
    device.erase().then(() => postSync(user, request)),
  );

  await expect(device.flush()).rejects.toThrow("closed");
  expect(device.storage.values.size).toBe(0);
});
