import type { PlanLimitName } from "@lamella/contract";
import {
  createNavigationContainerRef,
  type NavigationContainerRefWithCurrent,
} from "@react-navigation/native";
import { onlineManager } from "@tanstack/react-query";
import { createContext, use } from "react";

import { type Api, createApiClient } from "@/api/apiClient";
import { createConnection } from "@/api/connection";
import { refetchOnForeground } from "@/api/queryClient";
import { createSessionKeeper, type SessionKeeper } from "@/features/auth/sessionKeeper";
import { type BriefingPlayer, createBriefingPlayer } from "@/features/briefing/briefingPlayer";
import { createClipCache } from "@/features/briefing/clipCache";
import type { RootStackParamList } from "@/navigation/types";
import { watchReducedMotion } from "@/stores/motionStore";
import { useSessionStore } from "@/stores/sessionStore";
import { openAccountSync } from "@/sync/accountSync";

import type { AppServices } from "./appServices";

/** The services, and the long-lived parts that the app builds on them. */
export interface Runtime {
  services: AppServices;
  api: Api;
  sessionKeeper: SessionKeeper;
  briefingPlayer: BriefingPlayer;
  /** For navigation from outside a screen, such as from a toast. */
  navigationRef: NavigationContainerRefWithCurrent<RootStackParamList>;
  /** Returns a way to stop. */
  start(): () => void;
}

export function createRuntime(services: AppServices): Runtime {
  const navigationRef = createNavigationContainerRef<RootStackParamList>();
  const sessionKeeper = createSessionKeeper(services, (userId, cache) =>
    openAccountSync({ userId, cache, storage: services.storage, api, openPaywall }),
  );
  const connection = createConnection(services.apiUrl, services.connectivity);
  const api = createApiClient({
    baseUrl: services.apiUrl,
    connection,
    readToken: () => useSessionStore.getState().session?.token,
    onUnauthorized: () => void sessionKeeper.lapse(),
  });
  const clipCache = createClipCache(api, services.clipStorage);
  const briefingPlayer = createBriefingPlayer({
    ...services,
    clipCache,
    isOnline: () => onlineManager.isOnline(),
  });

  function clearAudioOnSignOut(): () => void {
    return useSessionStore.subscribe((state, previousState) => {
      if (state.session || !previousState.session) return;
      briefingPlayer.close();
      void clipCache.clear();
    });
  }

  function openPaywall(limit: PlanLimitName): void {
    navigationRef.navigate("Paywall", { limit });
  }

  function start(): () => void {
    const stops = [
      connection.start(),
      refetchOnForeground(),
      watchReducedMotion(),
      clearAudioOnSignOut(),
      briefingPlayer.close,
    ];
    void sessionKeeper.restore();
    void briefingPlayer.restoreRate();
    return () => stops.forEach((stop) => stop());
  }

  return { services, api, sessionKeeper, briefingPlayer, navigationRef, start };
}

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error("This component must be rendered inside <App>.");
  return runtime;
}
