import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { showToast } from "@/components/shared/toast";
import { savePendingReceipt } from "@/features/premium/pendingReceipt";
import { useRuntime } from "@/services/runtime";
import { useSessionStore } from "@/stores/sessionStore";

/** Unlike sign-out, this clears the device only after the server confirms. */
export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { t } = useTranslation("deletion");
  const { api, services, sessionKeeper } = useRuntime();
  const userId = useSessionStore((state) => state.session?.userId);
  return useMutation({
    async mutationFn() {
      await api.deleteAccount();
      await sessionKeeper.end();
      // `end` keeps a pending receipt for the account's next sign-in.
      if (userId) await savePendingReceipt(services.storage, userId, null);
      showToast({ message: t("deleted") });
    },
  });
}
