import type { PurchaseReceipt } from "@lamella/contract";
import type { QueryClient } from "@tanstack/react-query";

import type { Api } from "@/api/apiClient";
import { isRefusal } from "@/api/errors";
import { queryKeys } from "@/api/queryKeys";
import type { KeyValueStorage } from "@/services/appServices";

import { loadPendingReceipt, savePendingReceipt } from "./pendingReceipt";

/** Each method resolves to true if the server confirmed Premium. */
export interface ReceiptVerifier {
  /** Persists `receipt` first, and keeps it until the server accepts or permanently rejects it. */
  verifyPurchased(receipt: PurchaseReceipt): Promise<boolean>;
  verifyPending(): Promise<boolean>;
  verifyRestored(receipts: PurchaseReceipt[]): Promise<boolean>;
}

interface VerifierDependencies {
  api: Api;
  storage: KeyValueStorage;
  queryClient: QueryClient;
  userId: string;
}

function isPermanentRejection(error: unknown): boolean {
  return isRefusal(error, "invalid_purchase") || isRefusal(error, "purchase_in_use");
}

export function createReceiptVerifier({
  api,
  storage,
  queryClient,
  userId,
}: VerifierDependencies): ReceiptVerifier {
  async function verifyReceipt(receipt: PurchaseReceipt): Promise<boolean> {
    const user = await api.verifyPurchase({ body: receipt });
    await queryClient.cancelQueries({ queryKey: queryKeys.me });
    queryClient.setQueryData(queryKeys.me, user);
    return user.plan === "premium";
  }

  async function verifyPending(): Promise<boolean> {
    const receipt = await loadPendingReceipt(storage, userId);
    if (!receipt) return false;
    try {
      const isPremium = await verifyReceipt(receipt);
      await savePendingReceipt(storage, userId, null);
      return isPremium;
    } catch (error) {
      if (isPermanentRejection(error)) await savePendingReceipt(storage, userId, null);
      throw error;
    }
  }

  async function verifyPurchased(receipt: PurchaseReceipt): Promise<boolean> {
    await savePendingReceipt(storage, userId, receipt);
    return verifyPending();
  }

  async function verifyRestored(receipts: PurchaseReceipt[]): Promise<boolean> {
    const errors: unknown[] = [];
    for (const receipt of receipts) {
      try {
        if (await verifyReceipt(receipt)) return true;
      } catch (error) {
        errors.push(error);
      }
    }
    if (errors.length > 0) throw errors[0];
    return false;
  }

  return { verifyPurchased, verifyPending, verifyRestored };
}
