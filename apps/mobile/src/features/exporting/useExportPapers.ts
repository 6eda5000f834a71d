import type { ExportFormat } from "@lamella/contract";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useApi } from "@/hooks/useApi";
import { useServices } from "@/hooks/useServices";
import { useSyncEngine } from "@/sync";

/** Exports a collection, or all saved papers without `collectionId`. The result is the file name. */
export function useExportPapers(
  collectionId: string | undefined,
): UseMutationResult<string, Error, ExportFormat> {
  const api = useApi();
  const syncEngine = useSyncEngine();
  const { fileSharing } = useServices();
  return useMutation({
    async mutationFn(format) {
      // The server builds the file, so it needs the queued edits first.
      await syncEngine.flush();
      const file = await api.exportPapers({ body: { format, collectionId } });
      await fileSharing.shareFile(file);
      return file.fileName;
    },
  });
}
