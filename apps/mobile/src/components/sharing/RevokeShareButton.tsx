import type { Share } from "@lamella/contract";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/primitives";
import { ConfirmDialog } from "@/components/shared";
import { useRevokeShare } from "@/features/sharing/shareMutations";
import { useIsOnline } from "@/hooks/useIsOnline";

export function RevokeShareButton({ share }: { share: Share }): ReactElement {
  const { t } = useTranslation("sharing");
  const isOnline = useIsOnline();
  const revokeShare = useRevokeShare(share);
  const [isConfirming, setConfirming] = useState(false);

  function confirmRevocation(): void {
    setConfirming(false);
    revokeShare.mutate();
  }

  return (
    <>
      <Button
        kind="destructive"
        label={t("revoke.action")}
        disabled={!isOnline}
        loading={revokeShare.isPending}
        onPress={() => setConfirming(true)}
      />
      <ConfirmDialog
        destructive
        visible={isConfirming}
        title={t("revoke.title")}
        message={t("revoke.message")}
        confirmLabel={t("revoke.confirm")}
        onConfirm={confirmRevocation}
        onClose={() => setConfirming(false)}
      />
    </>
  );
}
