import { startTestServer } from "../../support/testServer";

/** 30 and 60 days after `TEST_NOW`. */
export const FIRST_EXPIRY = "2031-04-11T10:00:00.000Z";
export const SECOND_EXPIRY = "2031-05-11T10:00:00.000Z";

/** A test server with one user, and an unverified purchase in `storeName` that is bound to them. */
export async function startBillingServer(storeName, { purchase = {}, ...serverOptions } = {}) {
  const server = await startTestServer(serverOptions);
  const store = server.stores[storeName];
  const user = await server.signIn();
  const { id, receipt } = store.createPurchase({ accountId: user.id, ...purchase });
  return {
    ...server,
    store,
    user,
    purchaseId: id,
    receipt,
    verifyPurchase: (client = user) => client.post("/billing/verify", receipt),
    getUser: async (client = user) => (await client.get("/me")).body,
    async recheckAfter(duration) {
      server.clock.advance(duration);
      await server.tasks.recheckPurchases({});
    },
  };
}
