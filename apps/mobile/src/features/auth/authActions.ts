import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { setPasskeyOfferVisible } from "@/features/passkeys/passkeyOfferStore";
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
      const { token, user, shouldOfferPasskey } = await api.verifySignIn({ body });
      setPasskeyOfferVisible(shouldOfferPasskey);
      await sessionKeeper.begin(token, user);
    },
  });
}

export function usePasskeySignIn(): UseMutationResult<void, Error, void> {
  const { api, services, sessionKeeper } = useRuntime();
  return useMutation({
    async mutationFn() {
      const { passkeyOptions } = await api.startSignIn({ body: { method: "passkey" } });
      if (!passkeyOptions) throw new Error("The /auth/start response has no passkeyOptions.");
      const credential = await services.passkeys.getCredential(passkeyOptions);
      const { token, user } = await api.verifySignIn({
        body: { method: "passkey", challenge: passkeyOptions.challenge, credential },
      });
      setPasskeyOfferVisible(false);
      await sessionKeeper.begin(token, user);
    },
  });
}

/** The device is cleared even with no connection. The token, now held by nobody, then lapses. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  const { api, sessionKeeper } = useRuntime();
  return useMutation({ mutationFn: () => api.signOut(), onSettled: () => sessionKeeper.end() });
}
