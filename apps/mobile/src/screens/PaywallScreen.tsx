import type { ReactElement } from "react";

import { PaywallContent } from "@/components/premium/PaywallContent";
import { Header, PendingList, Screen, ScrollBody } from "@/components/shared";
import { useMe } from "@/features/account/useMe";
import { isPlanLimitName } from "@/features/premium/usePlanGate";
import type { RootScreenProps } from "@/navigation/types";
import { useBack } from "@/navigation/useBack";

export function PaywallScreen({ navigation, route }: RootScreenProps<"Paywall">): ReactElement {
  const back = useBack();
  const me = useMe();
  // A deep link can carry any string as `limit`.
  const limit = isPlanLimitName(route.params?.limit) ? route.params.limit : undefined;

  function closePaywall(): void {
    // Verification can finish after the user has left this screen.
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen>
      <Header {...back} />
      {me.data ? (
        <PaywallContent user={me.data} limit={limit} onClose={closePaywall} />
      ) : (
        <ScrollBody>
          <PendingList query={me} />
        </ScrollBody>
      )}
    </Screen>
  );
}
