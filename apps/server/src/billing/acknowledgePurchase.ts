import { purchases } from "../db/schema/billing";
import { CallFailure } from "../outside/callFailure";
import type { Services } from "../services";
import { matchPurchase, type Purchase } from "./purchaseRows";

/**
 * Google refunds a purchase that is not acknowledged within three days. A failure here leaves
 * Premium granted; the purchase's next check, already scheduled for soon, retries.
 */
export async function acknowledgePurchase(
  { db, log, stores }: Services,
  purchase: Purchase,
): Promise<void> {
  if (!purchase.needsAcknowledgement || !purchase.entitledUntil) return;
  try {
    await stores[purchase.store]?.acknowledgePurchase?.(purchase);
    await db.update(purchases).set({ needsAcknowledgement: false }).where(matchPurchase(purchase));
  } catch (error) {
    if (!(error instanceof CallFailure)) throw error;
    log.warn({ err: error, store: purchase.store }, "Could not acknowledge a purchase");
  }
}
