import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "@/components/shared";

interface DiscardDialogProps {
  visible: boolean;
  onKeep: () => void;
  onDiscard: () => void;
}

export function DiscardDialog({ visible, onKeep, onDiscard }: DiscardDialogProps): ReactElement {
  const { t } = useTranslation("errors");
  return (
    <ConfirmDialog
      destructive
      visible={visible}
      title={t("unsaved.title")}
      message={t("unsaved.message")}
      confirmLabel={t("unsaved.discard")}
      cancelLabel={t("unsaved.keep")}
      onConfirm={onDiscard}
      onClose={onKeep}
    />
  );
}
