import { createContext, use } from "react";

import { type Api, createApiClient } from "@/api/apiClient";
import { createConnection } from "@/api/connection";
import { refetchOnForeground } from "@/api/queryClient";
import { createSessionKeeper, type SessionKeeper } from "@/features/auth/sessionKeeper";
import { useSessionStore } from "@/stores/sessionStore";

import type { AppServices } from "./appServices";

/** The services, and the long-lived parts that the app builds on them. */
export interface Runtime {
  services: AppServices;
  api: Api;
  sessionKeeper: SessionKeeper;
  /** Returns a way to stop. */
  start(): () => void;
}

export function createRuntime(services: AppServices): Runtime {
  const sessionKeeper = createSessionKeeper(services);
  const connection = createConnection(services.apiUrl, services.connectivity);
  const api = createApiClient({
    baseUrl: services.apiUrl,
    connection,
    readToken: () => useSessionStore.getState().session?.token,
    onUnauthorized: () => void sessionKeeper.lapse(),
  });

  function start(): () => void {
    const stops = [connection.start(), refetchOnForeground()];
    void sessionKeeper.restore();
    return () => stops.forEach((stop) => stop());
  }

  return { services, api, sessionKeeper, start };
}

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error("This component must be rendered inside <App>.");
  return runtime;
}
