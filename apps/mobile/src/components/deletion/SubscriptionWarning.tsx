import { type Store, STORES } from "@lamella/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner, ListGroup, ListRow } from "@/components/shared";
import { useMe } from "@/features/account/useMe";
import { useOpenLink } from "@/features/papers/useOpenLink";

const SUBSCRIPTION_URLS: Record<Store, string> = {
  apple: "https://apps.apple.com/account/subscriptions",
  google: "https://play.google.com/store/account/subscriptions",
};

export function SubscriptionWarning(): ReactElement | null {
  const { t } = useTranslation("deletion");
  const { data: user } = useMe();
  const openLink = useOpenLink();
  // An expired plan still gets the warning, since the store may be retrying its payment.
  if (user?.plan === "free" && user.planExpiresAt === null) return null;

  return (
    <>
      <Banner inset icon="card-outline" message={t("subscription.warning")} />
      <ListGroup>
        {STORES.map((store) => (
          <ListRow
            key={store}
            label={t(`subscription.${store}`)}
            trailingIcon="open-outline"
            onPress={() => openLink(SUBSCRIPTION_URLS[store])}
          />
        ))}
      </ListGroup>
    </>
  );
}
