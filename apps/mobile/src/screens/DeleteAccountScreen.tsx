import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { describeError } from "@/api/describeError";
import { OfflineBanner } from "@/components/connection/OfflineBanner";
import { DeletedDataList } from "@/components/deletion/DeletedDataList";
import { SubscriptionWarning } from "@/components/deletion/SubscriptionWarning";
import { Button } from "@/components/primitives";
import {
  ActionBar,
  Banner,
  ConfirmDialog,
  Header,
  LargeTitle,
  Screen,
  ScrollBody,
} from "@/components/shared";
import { useMe } from "@/features/account/useMe";
import { useDeleteAccount } from "@/features/deletion/useDeleteAccount";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useBack } from "@/navigation/useBack";

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation("deletion");
  const back = useBack();
  const isOnline = useIsOnline();
  const { data: user } = useMe();
  const deleteAccount = useDeleteAccount();
  const [isDialogVisible, setDialogVisible] = useState(false);

  function confirmDeletion(): void {
    // The request can't be aborted, so the dialog's cancel button must not stay on screen.
    setDialogVisible(false);
    deleteAccount.mutate();
  }

  return (
    <Screen>
      <Header {...back} />
      <OfflineBanner message={t("offline")} />
      <ScrollBody tabIndex={0}>
        <LargeTitle title={t("title")} subtitle={t("subtitle")} meta={user?.email} />
        <SubscriptionWarning />
        <DeletedDataList />
      </ScrollBody>
      {isOnline && deleteAccount.error && (
        <Banner
          tone="error"
          icon="alert-circle-outline"
          message={describeError(deleteAccount.error)}
        />
      )}
      <ActionBar>
        <Button
          kind="destructive"
          label={t("action")}
          disabled={!isOnline}
          loading={deleteAccount.isPending}
          onPress={() => setDialogVisible(true)}
        />
      </ActionBar>
      <ConfirmDialog
        destructive
        visible={isDialogVisible}
        title={t("confirm.title")}
        message={t("confirm.message")}
        confirmLabel={t("confirm.action")}
        cancelLabel={t("confirm.cancel")}
        onConfirm={confirmDeletion}
        onClose={() => setDialogVisible(false)}
      />
    </Screen>
  );
}
