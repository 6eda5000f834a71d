import type { Digest, IsoDate } from "@lamella/contract";
import { useFocusEffect } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";

import { queryKeys } from "@/api/queryKeys";
import { useAccountValue } from "@/features/feed/useAccountValue";

import { useDigest } from "./useDigest";

/** Holds the `endDate` of the digest last opened on this device. Feed keys are evicted last. */
const OPENED_DIGEST_KEY = [...queryKeys.feed, "openedDigest"];

export function useHasUnopenedDigest(): boolean {
  const digest = useDigest().data;
  const [openedEndDate] = useAccountValue<IsoDate>(OPENED_DIGEST_KEY, "");
  if (!digest) return false;
  const hasContent = digest.total > 0 || digest.deadlines.length > 0;
  return hasContent && digest.endDate > openedEndDate;
}

export function useMarkDigestOpened({ endDate }: Digest): void {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      queryClient.setQueryData(OPENED_DIGEST_KEY, endDate);
    }, [endDate, queryClient]),
  );
}
