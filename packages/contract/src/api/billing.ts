import { z } from "zod";

import { defineRoute } from "../route";
import { userSchema } from "./account";

export const STORES = ["apple", "google"] as const;
export type Store = (typeof STORES)[number];

export const purchaseReceiptSchema = z.object({
  store: z.enum(STORES),
  /** Apple's signed transaction, or Google's purchase token. */
  receipt: z.string().trim().min(1).max(20_000),
});
export type PurchaseReceipt = z.infer<typeof purchaseReceiptSchema>;

export const billingRoutes = {
  verifyPurchase: defineRoute({
    method: "POST",
    path: "/billing/verify",
    summary: "Verify a purchase with its store, and set the plan from the store's answer",
    body: purchaseReceiptSchema,
    response: userSchema,
  }),
};
