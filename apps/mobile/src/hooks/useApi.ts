import type { Api } from "@/api/apiClient";
import { useRuntime } from "@/services/runtime";

export function useApi(): Api {
  return useRuntime().api;
}
