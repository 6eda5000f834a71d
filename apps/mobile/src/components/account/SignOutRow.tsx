import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog, ListRow } from "@/components/shared";
import { useSignOut } from "@/features/auth/authActions";
import { useSyncEngine, useSyncStatus } from "@/sync";

export function SignOutRow(): ReactElement {
  const { t } = useTranslation(["settings", "sync"]);
  const signOut = useSignOut();
  const engine = useSyncEngine();
  const { pendingCount: count } = useSyncStatus();
  const [isDialogVisible, setDialogVisible] = useState(false);
  const hasUnsentEdits = count > 0;

  function openDialog(): void {
    // If the queue drains while the dialog is open, the warning disappears.
    engine.requestSync();
    setDialogVisible(true);
  }

  return (
    <>
      <ListRow
        destructive
        icon="log-out-outline"
        label={t("signOut.action")}
        onPress={openDialog}
      />
      <ConfirmDialog
        destructive
        visible={isDialogVisible}
        title={hasUnsentEdits ? t("sync:signOut.title", { count }) : t("signOut.title")}
        message={hasUnsentEdits ? t("sync:signOut.message", { count }) : t("signOut.message")}
        confirmLabel={hasUnsentEdits ? t("sync:signOut.action") : t("signOut.action")}
        loading={signOut.isPending}
        onConfirm={() => signOut.mutate()}
        onClose={() => setDialogVisible(false)}
      />
    </>
  );
}
