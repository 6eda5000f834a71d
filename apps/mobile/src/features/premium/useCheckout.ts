import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { describeError } from "@/api/describeError";
import { RefusalError, UnreachableError } from "@/api/errors";
import type { PurchaseService } from "@/services/purchases";

import { usePendingReceiptStore } from "./pendingReceipt";
import { useReceiptVerifier } from "./useReceiptVerifier";

type CheckoutAction = { type: "purchase"; productId: string } | { type: "restore" | "verify" };
type CheckoutResult = "activated" | "inactive" | "canceled";

interface Checkout {
  startAction(action: CheckoutAction): void;
  runningAction: CheckoutAction["type"] | undefined;
  /** The store has charged the user, and the server has not verified the receipt yet. */
  hasPendingReceipt: boolean;
  errorMessage: string | undefined;
}

export function useCheckout(
  purchases: PurchaseService,
  userId: string,
  onActivated: () => void,
): Checkout {
  const { t } = useTranslation("premium");
  const verifier = useReceiptVerifier(userId);
  const hasPendingReceipt = usePendingReceiptStore((receipts) => Boolean(receipts[userId]));

  async function runAction(action: CheckoutAction): Promise<CheckoutResult> {
    let isPremium: boolean;
    if (action.type === "purchase") {
      const receipt = await purchases.purchase(action.productId, userId);
      if (!receipt) return "canceled";
      isPremium = await verifier.verifyPurchased(receipt);
    } else if (action.type === "restore") {
      isPremium = await verifier.verifyRestored(await purchases.restore());
    } else {
      isPremium = await verifier.verifyPending();
    }
    return isPremium ? "activated" : "inactive";
  }

  const mutation = useMutation({
    mutationFn: runAction,
    onSuccess(result) {
      if (result === "activated") onActivated();
    },
  });

  function getErrorMessage(): string | undefined {
    const { data: result, error, variables: action } = mutation;
    const flow = action?.type === "restore" ? "restore" : "purchase";
    if (result === "inactive") return t(`${flow}.inactive`);
    if (!error) return undefined;
    const isApiError = error instanceof RefusalError || error instanceof UnreachableError;
    return isApiError ? describeError(error) : t(`${flow}.failed`);
  }

  return {
    startAction: mutation.mutate,
    runningAction: mutation.isPending ? mutation.variables.type : undefined,
    hasPendingReceipt,
    errorMessage: getErrorMessage(),
  };
}
