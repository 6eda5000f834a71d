import type { PurchaseReceipt } from "@lamella/contract";

/** An auto-renewing Premium subscription. */
export interface Product {
  id: string;
  /** Formatted by the store, in the buyer's currency. */
  displayPrice: string;
  period: "month" | "year";
}

/** An app store's billing client. Each method rejects if the store fails. See docs/purchases.md. */
export interface PurchaseService {
  getProducts(): Promise<Product[]>;
  /** Binds the purchase to `accountId`. Resolves to null if the user cancels. */
  purchase(productId: string, accountId: string): Promise<PurchaseReceipt | null>;
  /** The receipts of the store account's current subscriptions. */
  restore(): Promise<PurchaseReceipt[]>;
}
