import { type PurchaseReceipt, purchaseReceiptSchema } from "@lamella/contract";
import { create } from "zustand";

import type { KeyValueStorage } from "@/services/appServices";
import { readStored } from "@/services/readStored";

/** By user id, the receipt of a paid purchase that the server has not verified yet. */
export const usePendingReceiptStore = create<Record<string, PurchaseReceipt | null>>(() => ({}));

function buildStorageKey(userId: string): string {
  return `lamella.pendingReceipt.v1.${userId}`;
}

export async function loadPendingReceipt(
  storage: KeyValueStorage,
  userId: string,
): Promise<PurchaseReceipt | null> {
  const stored = await readStored(storage, buildStorageKey(userId), purchaseReceiptSchema);
  // An in-memory value is at least as recent as the stored one.
  usePendingReceiptStore.setState((receipts) => ({ [userId]: stored, ...receipts }));
  return usePendingReceiptStore.getState()[userId] ?? null;
}

/** A null `receipt` clears it. */
export async function savePendingReceipt(
  storage: KeyValueStorage,
  userId: string,
  receipt: PurchaseReceipt | null,
): Promise<void> {
  usePendingReceiptStore.setState({ [userId]: receipt });
  const key = buildStorageKey(userId);
  const write = receipt ? storage.setItem(key, JSON.stringify(receipt)) : storage.removeItem(key);
  // A failed write must not block verification. `restore()` can return the receipt again.
  await write.catch(() => undefined);
}
