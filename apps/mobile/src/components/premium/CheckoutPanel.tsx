import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/primitives";
import { Banner, InlineError } from "@/components/shared";
import { useCheckout } from "@/features/premium/useCheckout";
import { useIsOnline } from "@/hooks/useIsOnline";
import type { PurchaseService } from "@/services/purchases";

import { ProductOffer } from "./ProductOffer";

interface CheckoutPanelProps {
  purchases: PurchaseService;
  userId: string;
  onActivated: () => void;
}

export function CheckoutPanel({
  purchases,
  userId,
  onActivated,
}: CheckoutPanelProps): ReactElement {
  const { t } = useTranslation("premium");
  const isOnline = useIsOnline();
  const checkout = useCheckout(purchases, userId, onActivated);
  const { startAction, runningAction, errorMessage } = checkout;

  // The purchase button is hidden while a receipt is pending, to prevent a second charge.
  if (checkout.hasPendingReceipt && runningAction !== "purchase") {
    return (
      <>
        <Banner inset tone="accent" icon="receipt-outline" message={t("pending.message")} />
        {errorMessage !== undefined && <InlineError message={errorMessage} />}
        <Button
          label={t("pending.action")}
          loading={runningAction === "verify"}
          onPress={() => startAction({ type: "verify" })}
        />
      </>
    );
  }

  return (
    <>
      {!isOnline && <Banner inset icon="cloud-offline-outline" message={t("offline")} />}
      {isOnline && errorMessage !== undefined && <InlineError message={errorMessage} />}
      <ProductOffer
        purchases={purchases}
        disabled={!isOnline || runningAction === "restore"}
        loading={runningAction === "purchase"}
        onPurchase={(productId) => startAction({ type: "purchase", productId })}
      />
      <Button
        kind="plain"
        label={t("restore.action")}
        disabled={!isOnline || runningAction === "purchase"}
        loading={runningAction === "restore"}
        onPress={() => startAction({ type: "restore" })}
      />
    </>
  );
}
