import { focusManager, onlineManager } from "@tanstack/react-query";
import { useEffect } from "react";

import { showToast } from "@/components/shared";
import { i18n } from "@/i18n";
import { useSessionStore } from "@/stores/sessionStore";

import { useReceiptVerifier } from "./useReceiptVerifier";

/** Resends an unverified receipt on mount, on reconnection and on foregrounding. Mount it once. */
export function usePendingPurchaseRetry(): void {
  const userId = useSessionStore((state) => state.session?.userId ?? "");
  const verifier = useReceiptVerifier(userId);

  useEffect(() => {
    async function retryVerification(): Promise<void> {
      // After a transient failure the receipt stays pending, and the Paywall shows that state.
      const isPremium = await verifier.verifyPending().catch(() => false);
      if (isPremium) showToast({ message: i18n.t("activated", { ns: "premium" }) });
    }

    void retryVerification();
    const unsubscribers = [onlineManager, focusManager].map((manager) =>
      manager.subscribe((isActive) => {
        if (isActive) void retryVerification();
      }),
    );
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [verifier]);
}
