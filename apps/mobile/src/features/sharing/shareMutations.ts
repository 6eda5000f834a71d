import type { Share, ShareMode } from "@lamella/contract";
import { useMutation, type UseMutationResult, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { describeError } from "@/api/describeError";
import { queryKeys } from "@/api/queryKeys";
import { showToast } from "@/components/shared";
import { useApi } from "@/hooks/useApi";
import { useSyncEngine } from "@/sync";

type ShareMutation<Input> = UseMutationResult<Share | null, Error, Input>;

/** `mutationFn` resolves to the collection's new share, or to null if it is no longer shared. */
function useShareMutation<Input>(
  collectionId: string,
  mutationFn: (input: Input) => Promise<Share | null>,
): ShareMutation<Input> {
  const queryClient = useQueryClient();
  const queryKey = queryKeys.shares;
  return useMutation({
    mutationFn,
    // Serializes the requests for one collection, so that the last tap wins.
    scope: { id: `share:${collectionId}` },
    onSuccess: async (share) => {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<Share[]>(queryKey, (shares = []) => {
        const otherShares = shares.filter((other) => other.collectionId !== collectionId);
        return share ? [...otherShares, share] : otherShares;
      });
    },
    onError: (error) => {
      showToast({ message: describeError(error) });
      // The request may have taken effect, or another device may have changed the share.
      void queryClient.invalidateQueries({ queryKey });
    },
  });
}

export function useCreateShare(collectionId: string): ShareMutation<ShareMode> {
  const api = useApi();
  const syncEngine = useSyncEngine();
  return useShareMutation(collectionId, async (mode: ShareMode) => {
    // The collection or its latest papers may exist only in the queue.
    await syncEngine.flush();
    return api.createShare({ body: { collectionId, mode } });
  });
}

export function useUpdateShareMode({ id, collectionId }: Share): ShareMutation<ShareMode> {
  const api = useApi();
  return useShareMutation(collectionId, (mode: ShareMode) =>
    api.updateShare({ params: { id }, body: { mode } }),
  );
}

export function useRevokeShare({ id, collectionId }: Share): ShareMutation<void> {
  const { t } = useTranslation("sharing");
  const api = useApi();
  return useShareMutation<void>(collectionId, async () => {
    await api.revokeShare({ params: { id } });
    showToast({ message: t("revoke.done") });
    return null;
  });
}
