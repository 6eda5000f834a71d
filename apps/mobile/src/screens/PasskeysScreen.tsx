import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { OfflineBanner } from "@/components/connection/OfflineBanner";
import { PasskeyGroup } from "@/components/passkeys/PasskeyGroup";
import { Button } from "@/components/primitives";
import {
  ActionBar,
  Banner,
  Header,
  LargeTitle,
  PendingList,
  Screen,
  ScrollBody,
} from "@/components/shared";
import { describePasskeyError } from "@/features/passkeys/describePasskeyError";
import { useAddPasskey, usePasskeys } from "@/features/passkeys/usePasskeys";
import { useUnavailableReason } from "@/features/passkeys/useUnavailableReason";
import { useBack } from "@/navigation/useBack";

export function PasskeysScreen(): ReactElement {
  const { t } = useTranslation("passkeys");
  const back = useBack();
  const passkeysQuery = usePasskeys();
  const addPasskey = useAddPasskey();
  const unavailableReason = useUnavailableReason();
  const isOffline = unavailableReason === "offline";

  return (
    <Screen>
      <Header {...back} />
      <OfflineBanner message={t("unavailable.offline")} />
      <ScrollBody>
        <LargeTitle title={t("title")} subtitle={t("subtitle")} />
        {unavailableReason && !isOffline && (
          <Banner
            inset
            icon="information-circle-outline"
            message={t(`unavailable.${unavailableReason}`)}
          />
        )}
        {passkeysQuery.data && <PasskeyGroup passkeys={passkeysQuery.data.items} />}
        {!passkeysQuery.data && !isOffline && <PendingList query={passkeysQuery} />}
      </ScrollBody>
      {addPasskey.error && (
        <Banner
          tone="error"
          icon="alert-circle-outline"
          message={describePasskeyError(addPasskey.error)}
        />
      )}
      <ActionBar>
        <Button
          icon="add"
          label={t("add")}
          disabled={unavailableReason !== null}
          loading={addPasskey.isPending}
          onPress={() => addPasskey.mutate()}
        />
      </ActionBar>
    </Screen>
  );
}
