import { expect, test } from "vitest";

import { FIRST_EXPIRY, startBillingServer } from "./billingServer";

test("a verified purchase is acknowledged", async () => {
  const { verifyPurchase, store, purchaseId } = await startBillingServer("google");
  await verifyPurchase();
  expect(store.findSubscription(purchaseId).isAcknowledged).toBe(true);
});

test("a failed acknowledgement still grants Premium, and the job retries it", async () => {
  const { verifyPurchase, store, purchaseId, recheckAfter } = await startBillingServer("google");
  store.setFailure({ mode: "outage", matching: ":acknowledge" });
  expect((await verifyPurchase()).body.plan).toBe("premium");
  expect(store.findSubscription(purchaseId).isAcknowledged).toBe(false);
  store.setFailure(null);
  await recheckAfter({ minutes: 15 });
  expect(store.findSubscription(purchaseId).isAcknowledged).toBe(true);
});

test("a pending purchase is neither granted nor acknowledged", async () => {
  const { verifyPurchase, store, purchaseId } = await startBillingServer("google", {
    purchase: { status: "pending" },
  });
  expect((await verifyPurchase()).body.message).toContain("still pending");
  expect(store.findSubscription(purchaseId).isAcknowledged).toBe(false);
});

test("the job grants a pending purchase once it is paid", async () => {
  const { verifyPurchase, store, purchaseId, recheckAfter, getUser } = await startBillingServer(
    "google",
    { purchase: { status: "pending" } },
  );
  await verifyPurchase();
  store.updateSubscription(purchaseId, { status: "active" });
  await recheckAfter({ minutes: 15 });
  expect((await getUser()).plan).toBe("premium");
});

test("a linked token stops granting Premium, even when it is presented again", async () => {
  const { verifyPurchase, store, purchaseId, signIn, getUser } = await startBillingServer("google");
  await verifyPurchase();
  const otherUser = await signIn();
  const successor = store.createPurchase({
    accountId: otherUser.id,
    linkedPurchaseToken: purchaseId,
  });
  await otherUser.post("/billing/verify", successor.receipt);
  expect((await getUser()).plan).toBe("free");
  expect((await verifyPurchase()).body.code).toBe("invalid_purchase");
});

test("a linked token that was never verified can't be claimed afterwards", async () => {
  const { verifyPurchase, store, purchaseId, signIn, user } = await startBillingServer("google", {
    purchase: { accountId: undefined },
  });
  await user.post(
    "/billing/verify",
    store.createPurchase({ linkedPurchaseToken: purchaseId }).receipt,
  );
  expect((await verifyPurchase(await signIn())).body.code).toBe("purchase_in_use");
});

test("a pending upgrade leaves its linked token in force", async () => {
  const { verifyPurchase, store, purchaseId, user, getUser } = await startBillingServer("google");
  await verifyPurchase();
  const upgrade = store.createPurchase({ status: "pending", linkedPurchaseToken: purchaseId });
  await user.post("/billing/verify", upgrade.receipt);
  expect((await getUser()).plan).toBe("premium");
});

test("the stand-in treats the dev app's token as a 30-day subscription", async () => {
  const { user } = await startBillingServer("google");
  const reply = await user.post("/billing/verify", {
    store: "google",
    receipt: `dev-purchase.${user.id}`,
  });
  expect(reply.body).toMatchObject({ plan: "premium", planExpiresAt: FIRST_EXPIRY });
});
