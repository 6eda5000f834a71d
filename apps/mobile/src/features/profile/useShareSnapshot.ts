import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import type { RefObject } from "react";
import type { View } from "react-native";
import { captureRef } from "react-native-view-shot";

import { useServices } from "@/hooks/useServices";

/** Captures the view in `cardRef` as a PNG and shares the file. */
export function useShareSnapshot(
  cardRef: RefObject<View | null>,
): UseMutationResult<void, Error, void> {
  const { fileSharing } = useServices();
  return useMutation({
    async mutationFn() {
      // The default iOS strategy, drawViewHierarchyInRect, needs the view to be visible.
      const base64 = await captureRef(cardRef, {
        format: "png",
        result: "base64",
        useRenderInContext: true,
      });
      await fileSharing.shareFile({
        fileName: "Lamella-snapshot.png",
        mimeType: "image/png",
        content: Uint8Array.from(atob(base64), (character) => character.charCodeAt(0)),
      });
    },
  });
}
