import { generateKeyPairSync } from "node:crypto";

import { describe, expect, test } from "vitest";

import { FIRST_EXPIRY, startBillingServer } from "./billingServer";

const INVALID = { status: 400, body: { code: "invalid_purchase" } };
const IN_USE = { status: 409, body: { code: "purchase_in_use" } };
const UNAVAILABLE = { status: 503, body: { code: "store_unavailable" } };
const GRANTED = { status: 200, body: { plan: "premium", planExpiresAt: FIRST_EXPIRY } };

const generatePem = (type, options) =>
  generateKeyPairSync(type, options).privateKey.export({ type: "pkcs8", format: "pem" });

describe.each(["apple", "google"])("%s", (storeName) => {
  test("a verified purchase grants Premium until the store's expiry", async () => {
    const { verifyPurchase, getUser } = await startBillingServer(storeName);
    expect(await verifyPurchase()).toMatchObject(GRANTED);
    expect(await getUser()).toMatchObject(GRANTED.body);
  });

  test("repeating a verification adds no time", async () => {
    const { verifyPurchase, clock } = await startBillingServer(storeName);
    await verifyPurchase();
    clock.advance({ days: 3 });
    expect(await Promise.all([verifyPurchase(), verifyPurchase()])).toMatchObject([
      GRANTED,
      GRANTED,
    ]);
  });

  test("a receipt issued before a refund is refused", async () => {
    const { verifyPurchase, store, purchaseId } = await startBillingServer(storeName);
    store.refundSubscription(purchaseId);
    expect(await verifyPurchase()).toMatchObject(INVALID);
  });

  test("malformed and unknown receipts are refused", async () => {
    const { user } = await startBillingServer(storeName);
    const payload = Buffer.from('{"originalTransactionId":"1"}').toString("base64url");
    for (const receipt of ["unknown", "..", "two words\u0000", `e30.${payload}.e30`]) {
      expect(await user.post("/billing/verify", { store: storeName, receipt })).toMatchObject(
        INVALID,
      );
    }
  });

  test("a product outside PREMIUM_PRODUCT_IDS is refused", async () => {
    const { verifyPurchase } = await startBillingServer(storeName, {
      purchase: { productId: "other" },
    });
    expect(await verifyPurchase()).toMatchObject(INVALID);
  });

  test.each([
    ["", INVALID],
    ["true", GRANTED],
  ])("a sandbox purchase follows ALLOW_SANDBOX_PURCHASES=%s", async (value, expected) => {
    const { verifyPurchase } = await startBillingServer(storeName, {
      purchase: { isSandbox: true },
      env: { ALLOW_SANDBOX_PURCHASES: value },
    });
    expect(await verifyPurchase()).toMatchObject(expected);
  });

  test("a purchase bound to another account is refused", async () => {
    const { verifyPurchase, signIn, getUser } = await startBillingServer(storeName);
    const otherUser = await signIn();
    expect(await verifyPurchase(otherUser)).toMatchObject(IN_USE);
    expect((await getUser(otherUser)).plan).toBe("free");
  });

  test("an unbound purchase goes to exactly one of two concurrent accounts", async () => {
    const { verifyPurchase, signIn } = await startBillingServer(storeName, {
      purchase: { accountId: undefined },
    });
    const otherUser = await signIn();
    const replies = await Promise.all([verifyPurchase(), verifyPurchase(otherUser)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test("a deleted account's purchase can be restored by one other account", async () => {
    const { verifyPurchase, signIn, sql, user } = await startBillingServer(storeName);
    await verifyPurchase();
    await sql("delete from users where id = $1", [user.id]);
    expect(await verifyPurchase(await signIn())).toMatchObject(GRANTED);
    expect(await verifyPurchase(await signIn())).toMatchObject(IN_USE);
  });

  test.each(["outage", "garbage"])("a store failure (%s) can be retried", async (mode) => {
    const { verifyPurchase, store } = await startBillingServer(storeName);
    store.setFailure({ mode, matching: "/subscriptions" });
    expect(await verifyPurchase()).toMatchObject(UNAVAILABLE);
    store.setFailure(null);
    expect(await verifyPurchase()).toMatchObject(GRANTED);
  });

  test("a timeout is reported as unavailable", async () => {
    const { verifyPurchase, store } = await startBillingServer(storeName, {
      callTiming: { timeoutMs: 50 },
    });
    store.setFailure({ mode: "slow" });
    expect(await verifyPurchase()).toMatchObject(UNAVAILABLE);
  });

  test("rejected credentials are reported as unavailable", async () => {
    const env = {
      APP_STORE_PRIVATE_KEY: generatePem("ec", { namedCurve: "P-256" }),
      GOOGLE_PLAY_PRIVATE_KEY: generatePem("rsa", { modulusLength: 2048 }),
    };
    const { verifyPurchase } = await startBillingServer(storeName, { env });
    expect(await verifyPurchase()).toMatchObject(UNAVAILABLE);
  });

  test("a wrong APP_ID is reported as unavailable", async () => {
    const { verifyPurchase } = await startBillingServer(storeName, {
      env: { APP_ID: "app.other" },
    });
    expect(await verifyPurchase()).toMatchObject(UNAVAILABLE);
  });

  test("a failure is logged without the purchase id", async () => {
    const { verifyPurchase, store, logLines, purchaseId } = await startBillingServer(storeName);
    store.setFailure({ mode: "outage", matching: "/subscriptions" });
    await verifyPurchase();
    expect(logLines.join("")).toContain("answered HTTP 503");
    expect(logLines.join("")).not.toContain(purchaseId);
  });
});

test("a store without credentials refuses every purchase", async () => {
  const env = { GOOGLE_PLAY_CLIENT_EMAIL: "", GOOGLE_PLAY_PRIVATE_KEY: "" };
  const { verifyPurchase } = await startBillingServer("google", { env });
  expect((await verifyPurchase()).body).toEqual({
    code: "store_unavailable",
    message: "This server isn't set up for purchases from Google Play.",
  });
});

test("an App Store resubscription from another account moves the purchase to it", async () => {
  const { verifyPurchase, signIn, getUser, store, purchaseId } = await startBillingServer("apple");
  await verifyPurchase();
  const otherUser = await signIn();
  store.updateSubscription(purchaseId, { accountId: otherUser.id.toUpperCase() });
  expect(await verifyPurchase(otherUser)).toMatchObject(GRANTED);
  expect((await getUser()).plan).toBe("free");
});
