import type { PlanLimitName, User } from "@lamella/contract";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Text } from "@/components/primitives";
import { Banner, showToast } from "@/components/shared";
import { buildPaywallHeading } from "@/features/premium/paywallHeading";
import { useServices } from "@/hooks/useServices";
import { themedStyles } from "@/theme";

import { CheckoutPanel } from "./CheckoutPanel";
import { PaywallHero } from "./PaywallHero";
import { PlanComparison } from "./PlanComparison";

interface PaywallContentProps {
  user: User;
  limit: PlanLimitName | undefined;
  onClose: () => void;
}

export function PaywallContent({ user, limit, onClose }: PaywallContentProps): ReactElement {
  const { t } = useTranslation("premium");
  const { t: tCommon } = useTranslation("common");
  const styles = useStyles();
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
      <PaywallHero {...buildPaywallHeading(t, user, reachedLimit)} />
      <PlanComparison reachedLimit={reachedLimit} />
      <Text variant="meta" tone="quiet" centered>
        {t("lapse")}
      </Text>
      <View style={styles.footer}>
        {isPremium && (
          <>
            <Button kind="secondary" label={tCommon("done")} onPress={onClose} />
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
      </View>
    </>
  );
}

const useStyles = themedStyles(({ space }) => ({ footer: { gap: space.sm, marginTop: "auto" } }));
