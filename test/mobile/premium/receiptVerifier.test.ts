import { createQueryClient } from "@/api/queryClient";
import { RefusalError, UnreachableError } from "@/api/errors";
import { queryKeys } from "@/api/queryKeys";
import { usePendingReceiptStore } from "@/features/premium/pendingReceipt";
import { createReceiptVerifier } from "@/features/premium/receiptVerifier";

import { createMemoryStorage } from "../support/memoryServices";
import { someUser } from "../support/serverDouble";

const RECEIPT = { store: "google", receipt: "token-1" };
const PREMIUM_USER = { ...someUser, plan: "premium" };
const INVALID_PURCHASE = new RefusalError(400, { code: "invalid_purchase", message: "Invalid." });

/** Simulates an app launch: in-memory state is reset, and `storage` is kept. */
function launchVerifier(storage, userId = someUser.id) {
  usePendingReceiptStore.setState({}, true);
  const verifyPurchase = jest.fn(async () => PREMIUM_USER);
  const queryClient = createQueryClient();
  const verifier = createReceiptVerifier({ api: { verifyPurchase }, storage, queryClient, userId });
  return { verifier, verifyPurchase, queryClient };
}

async function purchaseWithFailure(error) {
  const storage = createMemoryStorage();
  const { verifier, verifyPurchase } = launchVerifier(storage);
  verifyPurchase.mockRejectedValue(error);
  await expect(verifier.verifyPurchased(RECEIPT)).rejects.toBe(error);
  return storage;
}

test.each([
  ["a timeout", new UnreachableError("timeout")],
  ["a store outage", new RefusalError(503, { code: "store_unavailable", message: "Down." })],
  ["a 401", new RefusalError(401, { code: "unauthorized", message: "Sign in." })],
])("a receipt is verified after %s and a restart", async (_name, error) => {
  const { verifier, verifyPurchase, queryClient } = launchVerifier(
    await purchaseWithFailure(error),
  );
  await verifier.verifyPending();
  expect(verifyPurchase).toHaveBeenCalledWith({ body: RECEIPT });
  expect(queryClient.getQueryData(queryKeys.me)).toEqual(PREMIUM_USER);
});

test("a verified receipt is removed from storage", async () => {
  const storage = createMemoryStorage();
  await launchVerifier(storage).verifier.verifyPurchased(RECEIPT);
  expect(await storage.getAllKeys()).toEqual([]);
});

test("a permanently rejected receipt is removed from storage", async () => {
  const storage = await purchaseWithFailure(INVALID_PURCHASE);
  expect(await storage.getAllKeys()).toEqual([]);
});

test("another account never sends the pending receipt", async () => {
  const storage = await purchaseWithFailure(new UnreachableError("offline"));
  const { verifier, verifyPurchase } = launchVerifier(storage, "user-2");
  await verifier.verifyPending();
  expect(verifyPurchase).not.toHaveBeenCalled();
});

test("a purchase is verified when storage is full", async () => {
  const { verifier } = launchVerifier(createMemoryStorage(0));
  expect(await verifier.verifyPurchased(RECEIPT)).toBe(true);
});

test("restore continues past a rejected receipt", async () => {
  const { verifier, verifyPurchase } = launchVerifier(createMemoryStorage());
  verifyPurchase.mockRejectedValueOnce(INVALID_PURCHASE);
  expect(await verifier.verifyRestored([{ ...RECEIPT, receipt: "expired" }, RECEIPT])).toBe(true);
});
