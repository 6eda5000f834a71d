import type { PasskeyList } from "@lamella/contract";
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { queryKeys } from "@/api/queryKeys";
import { showToast } from "@/components/shared/toast";
import { useApi } from "@/hooks/useApi";
import { useServices } from "@/hooks/useServices";

import { setPasskeyOfferVisible } from "./passkeyOfferStore";

export function usePasskeys(): UseQueryResult<PasskeyList> {
  const api = useApi();
  return useQuery({ queryKey: queryKeys.passkeys, queryFn: () => api.listPasskeys() });
}

export function useAddPasskey(): UseMutationResult<void, Error, void> {
  const { t } = useTranslation("passkeys");
  const api = useApi();
  const { passkeys } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn() {
      const options = await api.startPasskeyRegistration();
      const credential = await passkeys.createCredential(options);
      await api.registerPasskey({ body: { challenge: options.challenge, credential } });
    },
    async onSuccess() {
      await queryClient.invalidateQueries({ queryKey: queryKeys.passkeys });
      setPasskeyOfferVisible(false);
      showToast({ message: t("added") });
    },
  });
}

export function useRemovePasskey(): UseMutationResult<void, Error, string> {
  const { t } = useTranslation("passkeys");
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id) => api.deletePasskey({ params: { id } }),
    async onSuccess() {
      await queryClient.invalidateQueries({ queryKey: queryKeys.passkeys });
      showToast({ message: t("removed") });
    },
  });
}
