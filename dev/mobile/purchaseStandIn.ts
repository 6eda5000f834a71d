import type { PurchaseReceipt } from "@lamella/contract";
import type { AppServices, Product, PurchaseService } from "@lamella/mobile/root";

import { promptForOutcome } from "./promptForOutcome";

const PRODUCT: Product = { id: "lamella.premium.monthly", displayPrice: "$6.99", period: "month" };
const BUYER_KEY = "dev.store.buyerAccountId";

/** The Google Play stand-in in dev/stores accepts this token as an active subscription. */
function buildReceipt(accountId: string): PurchaseReceipt {
  return { store: "google", receipt: `dev-purchase.${accountId}` };
}

/** A store with one product. Each purchase prompts for its outcome; `restore` returns the latest. */
export function createPurchaseStandIn(storage: AppServices["storage"]): PurchaseService {
  return {
    getProducts: async () => [PRODUCT],

    async purchase(_productId, accountId) {
      const outcome = await promptForOutcome();
      if (outcome === "Cancel") return null;
      if (outcome === "Fail") throw new Error("The development store declined the purchase.");
      await storage.setItem(BUYER_KEY, accountId);
      return buildReceipt(accountId);
    },

    async restore() {
      const accountId = await storage.getItem(BUYER_KEY);
      return accountId === null ? [] : [buildReceipt(accountId)];
    },
  };
}
