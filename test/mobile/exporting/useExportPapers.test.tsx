import { QueryClientProvider } from "@tanstack/react-query";
import { act, renderHook, waitFor } from "@testing-library/react-native";

import { UnreachableError } from "@/api/errors";
import { createQueryClient } from "@/api/queryClient";
import { useExportPapers } from "@/features/exporting/useExportPapers";
import { RuntimeContext } from "@/services/runtime";
import { useSyncEngine } from "@/sync";

jest.mock("@/sync", () => ({ useSyncEngine: jest.fn() }));

test("no export is requested while queued edits cannot be flushed", async () => {
  const error = new UnreachableError("timeout");
  useSyncEngine.mockReturnValue({ flush: () => Promise.reject(error) });
  const runtime = { api: { exportPapers: jest.fn() }, services: {} };
  const queryClient = createQueryClient();
  const wrapper = ({ children }) => (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </RuntimeContext>
  );
  const { result } = renderHook(() => useExportPapers(undefined), { wrapper });

  act(() => result.current.mutate("ris"));

  await waitFor(() => expect(result.current.error).toBe(error));
  expect(runtime.api.exportPapers).not.toHaveBeenCalled();
});
