import { routes } from "@lamella/contract";
import { onlineManager } from "@tanstack/react-query";

import type { Connectivity } from "@/services/connectivity";

import { sendRequest } from "./sendRequest";

const FIRST_PROBE_MS = 1_000;
const SLOWEST_PROBE_MS = 10_000;

export interface Connection {
  hasNetwork(): boolean;
  reportServer(isReachable: boolean): void;
  /** Returns a way to stop. */
  start(): () => void;
}

/**
 * Tells TanStack Query that the app is online when the device has a network and the server
 * answers. While only the server is missing, it is asked again until it is back.
 */
export function createConnection(baseUrl: string, connectivity: Connectivity): Connection {
  let isStarted = false;
  let hasNetwork = true;
  let probeDelay = FIRST_PROBE_MS;
  let probeTimer: ReturnType<typeof setTimeout> | undefined;

  function probe(): void {
    probeDelay = Math.min(probeDelay * 2, SLOWEST_PROBE_MS);
    sendRequest({ baseUrl, token: undefined }, routes.readHealth, {}).then(
      () => reportServer(true),
      () => reportServer(false),
    );
  }

  function reportServer(isReachable: boolean): void {
    if (!isStarted) return;
    clearTimeout(probeTimer);
    if (isReachable) probeDelay = FIRST_PROBE_MS;
    else if (hasNetwork) probeTimer = setTimeout(probe, probeDelay);
    onlineManager.setOnline(hasNetwork && isReachable);
  }

  function start(): () => void {
    isStarted = true;
    const stopWatching = connectivity.watch((isConnected) => {
      hasNetwork = isConnected;
      // On a new network the server counts as there until a call shows otherwise.
      reportServer(true);
    });
    return () => {
      isStarted = false;
      clearTimeout(probeTimer);
      stopWatching();
    };
  }

  return { hasNetwork: () => hasNetwork, reportServer, start };
}
