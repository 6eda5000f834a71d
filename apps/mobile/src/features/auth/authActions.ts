import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useApi } from "@/hooks/useApi";
import { useRuntime } from "@/services/runtime";

export function useSendCode(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  return useMutation({ mutationFn: (email) => api.startSignIn({ body: { email } }) });
}

export function useVerifyCode(): UseMutationResult<void, Error, { email: string; code: string }> {
  const { api, sessionKeeper } = useRuntime();
  return useMutation({
    async mutationFn(body) {
      const { token, user } = await api.verifySignIn({ body });
      await sessionKeeper.begin(token, user);
    },
  });
}

/** The device is cleared even with no connection. The token, now held by nobody, then lapses. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  const { api, sessionKeeper } = useRuntime();
  return useMutation({ mutationFn: () => api.signOut(), onSettled: () => sessionKeeper.end() });
}
