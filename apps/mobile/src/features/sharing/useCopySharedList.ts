import { StackActions, useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { describeError } from "@/api/describeError";
import { isRefusal } from "@/api/errors";
import { showToast } from "@/components/shared";
import { usePlanRefusalHandler } from "@/features/premium/usePlanGate";
import { useApi } from "@/hooks/useApi";
import { useSyncEngine } from "@/sync";

interface SharedListCopier {
  copyList: () => void;
  isCopying: boolean;
}

/** Requires a session. Calls `onShareChanged` if the share was revoked or made read-only. */
export function useCopySharedList(token: string, onShareChanged: () => void): SharedListCopier {
  const { t } = useTranslation("sharing");
  const api = useApi();
  const syncEngine = useSyncEngine();
  const navigation = useNavigation();
  const handlePlanRefusal = usePlanRefusalHandler();

  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      // Queued edits change the collection count that the server checks against the plan.
      await syncEngine.flush();
      const { collectionId } = await api.copySharedList({ params: { token } });
      await syncEngine.flush();
      return collectionId;
    },
    onSuccess: (collectionId) => {
      showToast({ message: t("list.copied") });
      if (navigation.isFocused()) {
        navigation.dispatch(StackActions.replace("Collection", { collectionId }));
      }
    },
    onError: (error) => {
      if (handlePlanRefusal(error)) return;
      if (isRefusal(error, "not_found") || isRefusal(error, "forbidden")) onShareChanged();
      showToast({ message: describeError(error) });
    },
  });

  return { copyList: mutate, isCopying: isPending };
}
