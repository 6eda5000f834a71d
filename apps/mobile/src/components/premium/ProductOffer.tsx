import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, Text } from "@/components/primitives";
import { InlineError, OptionList, Skeleton, SkeletonLine } from "@/components/shared";
import { useProducts } from "@/features/premium/useProducts";
import type { Product, PurchaseService } from "@/services/purchases";

interface ProductOfferProps {
  purchases: PurchaseService;
  disabled: boolean;
  loading: boolean;
  onPurchase: (productId: string) => void;
}

/** The store's price, its renewal terms and the purchase button. */
export function ProductOffer({
  purchases,
  onPurchase,
  ...buttonState
}: ProductOfferProps): ReactElement {
  const { t } = useTranslation("premium");
  const { data: products = [], isFetching, refetch } = useProducts(purchases);
  const [selectedId, setSelectedId] = useState<string>();
  const product = products.find(({ id }) => id === selectedId) ?? products[0];

  function formatPrice({ period, displayPrice }: Product): string {
    return t(`price.${period}`, { price: displayPrice });
  }

  if (!product && isFetching) {
    return (
      <Skeleton>
        <SkeletonLine thick />
        <SkeletonLine />
      </Skeleton>
    );
  }
  if (!product) return <InlineError message={t("priceFailed")} onRetry={() => refetch()} />;

  const price = formatPrice(product);
  return (
    <>
      {products.length > 1 && (
        <OptionList
          options={products.map((option) => ({ value: option.id, label: formatPrice(option) }))}
          selected={[product.id]}
          onSelect={setSelectedId}
        />
      )}
      <Button
        {...buttonState}
        label={t("purchase.action", { price })}
        onPress={() => onPurchase(product.id)}
      />
      <Text variant="meta" tone="quiet" centered>
        {t("terms", { price })}
      </Text>
    </>
  );
}
