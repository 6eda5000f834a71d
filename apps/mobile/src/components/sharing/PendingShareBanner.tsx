import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/shared";
import { usePendingShareStore } from "@/features/sharing/pendingShare";

/** Shown on Sign-in to a visitor who came from a shared list. */
export function PendingShareBanner(): ReactElement | null {
  const { t } = useTranslation("sharing");
  const navigation = useNavigation();
  const pendingShare = usePendingShareStore((state) => state.pendingShare);
  if (!pendingShare) return null;
  return (
    <Banner
      tone="accent"
      message={t(pendingShare.shouldCopy ? "pending.copy" : "pending.read")}
      action={{
        label: t("pending.back"),
        onPress: () =>
          navigation.navigate("SharedList", { token: pendingShare.token }, { pop: true }),
      }}
    />
  );
}
