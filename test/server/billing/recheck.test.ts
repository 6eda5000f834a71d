import { describe, expect, test } from "vitest";

import { FIRST_EXPIRY, SECOND_EXPIRY, startBillingServer } from "./billingServer";

async function startWithSubscriber(storeName, options) {
  const server = await startBillingServer(storeName, options);
  await server.verifyPurchase();
  return server;
}

describe.each(["apple", "google"])("%s", (storeName) => {
  test("the check at expiry picks up a renewal", async () => {
    const { store, purchaseId, recheckAfter, getUser } = await startWithSubscriber(storeName);
    await recheckAfter({ days: 29, hours: 23 });
    store.renewSubscription(purchaseId);
    await recheckAfter({ hours: 1 });
    expect(await getUser()).toMatchObject({ plan: "premium", planExpiresAt: SECOND_EXPIRY });
  });

  test("a renewing subscriber keeps Premium between the expiry and its check", async () => {
    const { recheckAfter, getUser, clock } = await startWithSubscriber(storeName);
    await recheckAfter({ days: 29 });
    clock.advance({ days: 1, hours: 1 });
    expect((await getUser()).plan).toBe("premium");
  });

  test("an outage at renewal keeps Premium for three days past the expiry", async () => {
    const { store, recheckAfter, getUser } = await startWithSubscriber(storeName);
    store.setFailure({ mode: "outage" });
    await recheckAfter({ days: 29 });
    await recheckAfter({ days: 3, hours: 23 });
    expect((await getUser()).plan).toBe("premium");
    await recheckAfter({ hours: 1 });
    expect((await getUser()).plan).toBe("free");
  });

  test("a failed check is retried after 15 minutes", async () => {
    const { store, purchaseId, recheckAfter, getUser } = await startWithSubscriber(storeName);
    store.renewSubscription(purchaseId);
    store.setFailure({ mode: "garbage" });
    await recheckAfter({ days: 1 });
    expect((await getUser()).planExpiresAt).toBe(FIRST_EXPIRY);
    store.setFailure(null);
    await recheckAfter({ minutes: 15 });
    expect((await getUser()).planExpiresAt).toBe(SECOND_EXPIRY);
  });

  test("the daily check ends Premium after a refund", async () => {
    const { store, purchaseId, recheckAfter, getUser } = await startWithSubscriber(storeName);
    store.refundSubscription(purchaseId);
    await recheckAfter({ days: 1 });
    expect(await getUser()).toMatchObject({ plan: "free", planExpiresAt: null });
  });

  test("a canceled subscription lasts exactly until its expiry", async () => {
    const { store, purchaseId, recheckAfter, getUser, clock } =
      await startWithSubscriber(storeName);
    store.updateSubscription(purchaseId, { willRenew: false });
    await recheckAfter({ days: 29 });
    expect((await getUser()).plan).toBe("premium");
    clock.set(FIRST_EXPIRY);
    expect((await getUser()).plan).toBe("free");
  });

  test("a grace period keeps Premium", async () => {
    const { store, purchaseId, recheckAfter, getUser } = await startWithSubscriber(storeName);
    const gracePeriodEndsAt = new Date("2031-04-27T10:00:00Z");
    store.updateSubscription(purchaseId, { status: "gracePeriod", gracePeriodEndsAt });
    await recheckAfter({ days: 35 });
    expect(await getUser()).toMatchObject({
      plan: "premium",
      planExpiresAt: gracePeriodEndsAt.toISOString(),
    });
  });

  test("Premium returns when a payment on hold is recovered", async () => {
    const { store, purchaseId, recheckAfter, getUser } = await startWithSubscriber(storeName);
    store.updateSubscription(purchaseId, { status: "onHold" });
    await recheckAfter({ days: 30 });
    expect((await getUser()).plan).toBe("free");
    store.renewSubscription(purchaseId);
    await recheckAfter({ days: 1 });
    expect((await getUser()).plan).toBe("premium");
  });
});

test("a refund in one store leaves the other store's subscription in force", async () => {
  const { stores, purchaseId, user, recheckAfter, getUser } = await startWithSubscriber("apple");
  await user.post("/billing/verify", stores.google.createPurchase().receipt);
  stores.apple.refundSubscription(purchaseId);
  await recheckAfter({ days: 1 });
  expect((await getUser()).plan).toBe("premium");
});

test("disabling ALLOW_SANDBOX_PURCHASES ends a sandbox subscription at its next check", async () => {
  const { services, recheckAfter, getUser } = await startWithSubscriber("apple", {
    purchase: { isSandbox: true },
    env: { ALLOW_SANDBOX_PURCHASES: "true" },
  });
  expect((await getUser()).plan).toBe("premium");
  services.settings.ALLOW_SANDBOX_PURCHASES = false;
  await recheckAfter({ days: 1 });
  expect((await getUser()).plan).toBe("free");
});

test("checks stop 60 days after the expiry", async () => {
  const { recheckAfter, sql } = await startWithSubscriber("google", {
    purchase: { willRenew: false },
  });
  await recheckAfter({ days: 90 });
  expect(await sql("select next_check_at from purchases")).toEqual([{ next_check_at: null }]);
});
