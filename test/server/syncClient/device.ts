import { randomUUID } from "node:crypto";

import { vi } from "vitest";

import { RefusalError, UnreachableError } from "@/api/errors";
import { openSyncEngine } from "@/sync/engine/syncEngine";

import { createMemoryStorage } from "../../mobile/support/memoryServices";

export { createMemoryStorage };

export const buildHide = (pmid) => ({ kind: "hidden", key: String(pmid), value: {} });
export const buildHides = (count) => Array.from({ length: count }, (_, i) => buildHide(i + 1));
export const rejectAsOffline = () => Promise.reject(new UnreachableError("offline"));

export async function postSync(user, request) {
  const { status, body } = await user.post("/sync", request);
  if (status !== 200) throw new RefusalError(status, body);
  return body;
}

/** The app's engine, signed in as `user`. Opening it again on the same `storage` is a restart. */
export async function openDevice(user, overrides = {}) {
  const options = {
    userId: user.id,
    storage: createMemoryStorage(),
    freeSpace: async () => false,
    sendRequest: vi.fn((request) => postSync(user, request)),
    now: () => 0,
    createUuid: randomUUID,
    handlers: {
      onConfirmed: vi.fn(),
      onRefused: vi.fn(),
      onWriteFailed: vi.fn(),
      onQueueCorrupted: vi.fn(),
    },
    ...overrides,
  };
  const { engine, ...lifecycle } = await openSyncEngine(options);
  const listKeys = (kind) => [...engine.getRecords(kind).keys()];
  const listTexts = (kind) => [...engine.getRecords(kind).values()].map(({ text }) => text);
  return { ...options, ...engine, ...lifecycle, listKeys, listTexts };
}

/** Restarts with no network, and waits until every stored record is loaded. */
export async function reopenOffline(user, storage) {
  const device = await openDevice(user, { storage, sendRequest: rejectAsOffline });
  await device.flush().catch(() => undefined);
  return device;
}
