import type { PlanLimitName, User } from "@lamella/contract";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, Text } from "@/components/primitives";
import { Banner, ScrollBody, showToast } from "@/components/shared";
import { buildPaywallHeading } from "@/features/premium/paywallHeading";
import { useServices } from "@/hooks/useServices";

import { CheckoutPanel } from "./CheckoutPanel";
import { PaywallFooter } from "./PaywallFooter";
import { PaywallHero } from "./PaywallHero";
import { PlanComparison } from "./PlanComparison";

interface PaywallContentProps {
  user: User;
  limit: PlanLimitName | undefined;
  onClose: () => void;
}

export function PaywallContent({ user, limit, onClose }: PaywallContentProps): ReactElement {
  const { t } = useTranslation(["premium", "common"]);
  const { purchases } = useServices();
  const [initialPlan] = useState(user.plan);
  const isPremium = user.plan === "premium";
  // An upgrade while this screen is open lifts the limit that opened it.
  const reachedLimit = isPremium && initialPlan === "free" ? undefined : limit;

  function finishActivation(): void {
    showToast({ message: t("activated") });
    onClose();
  }

  return (
    <>
      <ScrollBody tabIndex={0}>
        <PaywallHero {...buildPaywallHeading(t, user, reachedLimit)} />
        <PlanComparison reachedLimit={reachedLimit} />
        <Text variant="meta" tone="quiet" centered>
          {t("lapse")}
        </Text>
      </ScrollBody>
      <PaywallFooter>
        {isPremium && (
          <>
            <Button kind="secondary" label={t("common:done")} onPress={onClose} />
            <Text variant="meta" tone="quiet" centered>
              {t("manage")}
            </Text>
          </>
        )}
        {!isPremium && purchases && (
          <CheckoutPanel purchases={purchases} userId={user.id} onActivated={finishActivation} />
        )}
        {!isPremium && !purchases && (
          <Banner inset icon="information-circle-outline" message={t("unavailable")} />
        )}
      </PaywallFooter>
    </>
  );
}
