import type { User, UserChanges } from "@lamella/contract";
import { useMutation, type UseMutationResult, useQueryClient } from "@tanstack/react-query";

import { queryKeys } from "@/api/queryKeys";
import { renewCounts } from "@/api/renewCounts";
import { useApi } from "@/hooks/useApi";

export function useUpdateMe(): UseMutationResult<User, Error, UserChanges> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => api.updateMe({ body }),
    async onSuccess(user, changes) {
      await queryClient.cancelQueries({ queryKey: queryKeys.me });
      queryClient.setQueryData(queryKeys.me, user);
      void queryClient.invalidateQueries({ queryKey: queryKeys.feed });
      renewCounts(queryClient);
      if (changes.orcidId !== undefined) {
        // Reset, not invalidated: the previous iD's publications must leave the cache at once.
        void queryClient.resetQueries({ queryKey: queryKeys.profile });
        void queryClient.invalidateQueries({ queryKey: queryKeys.network });
      }
    },
  });
}
