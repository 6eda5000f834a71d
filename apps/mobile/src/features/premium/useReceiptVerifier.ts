import { useQueryClient } from "@tanstack/react-query";
import { useMemo } from "react";

import { useApi } from "@/hooks/useApi";
import { useServices } from "@/hooks/useServices";

import { createReceiptVerifier, type ReceiptVerifier } from "./receiptVerifier";

export function useReceiptVerifier(userId: string): ReceiptVerifier {
  const api = useApi();
  const { storage } = useServices();
  const queryClient = useQueryClient();
  return useMemo(
    () => createReceiptVerifier({ api, storage, queryClient, userId }),
    [api, storage, queryClient, userId],
  );
}
