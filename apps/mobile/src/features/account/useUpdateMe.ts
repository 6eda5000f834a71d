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
    async onSuccess(user) {
      await queryClient.cancelQueries({ queryKey: queryKeys.me });
      queryClient.setQueryData(queryKeys.me, user);
      void queryClient.invalidateQueries({ queryKey: queryKeys.feed });
      renewCounts(queryClient);
    },
  });
}
