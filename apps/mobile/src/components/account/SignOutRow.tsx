import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog, ListRow } from "@/components/shared";
import { useSignOut } from "@/features/auth/authActions";

export function SignOutRow(): ReactElement {
  const { t } = useTranslation("you");
  const signOut = useSignOut();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <ListRow
        destructive
        icon="log-out-outline"
        label={t("signOut.action")}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        destructive
        visible={isAsking}
        title={t("signOut.title")}
        message={t("signOut.message")}
        confirmLabel={t("signOut.action")}
        loading={signOut.isPending}
        onConfirm={() => signOut.mutate()}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
