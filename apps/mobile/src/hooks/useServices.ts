import type { AppServices } from "@/services/appServices";
import { useRuntime } from "@/services/runtime";

export function useServices(): AppServices {
  return useRuntime().services;
}
