import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { create } from "zustand";

import { useAuthStage } from "./useAuthStage";

/** The shared list that a visitor left in order to sign in. */
interface PendingShare {
  token: string;
  shouldCopy: boolean;
}

/** Not a route param, because a crafted URL could then trigger a copy. */
export const usePendingShareStore = create<{ pendingShare: PendingShare | null }>(() => ({
  pendingShare: null,
}));

export function setPendingShare(pendingShare: PendingShare): void {
  usePendingShareStore.setState({ pendingShare });
}

/** Reopens the pending share's list once sign-in and onboarding are complete. */
export function useReopenSharedList(): void {
  const navigation = useNavigation();
  const isSignedIn = useAuthStage() === "signedIn";

  useEffect(() => {
    const { pendingShare } = usePendingShareStore.getState();
    if (isSignedIn && pendingShare)
      navigation.navigate("SharedList", { token: pendingShare.token });
  }, [isSignedIn, navigation]);
}

function clearPendingShare(): void {
  usePendingShareStore.setState({ pendingShare: null });
}

/**
 * Returns whether a copy of `token` was pending when the screen mounted. Clears the pending share
 * on focus, which follows both a completed and a canceled sign-in.
 */
export function useConsumePendingShare(token: string): boolean {
  const [pendingShare] = useState(() => usePendingShareStore.getState().pendingShare);
  useFocusEffect(clearPendingShare);
  return pendingShare?.token === token && pendingShare.shouldCopy;
}
