import type { IsoDate } from "@lamella/contract";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { getLocalDate } from "@/utils/dates";

const POLL_INTERVAL_MS = 60_000;

function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener("change", onChange);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** The device's calendar date. Re-renders its caller when the date changes. */
export function useToday(): IsoDate {
  return useSyncExternalStore(subscribeToClock, () => getLocalDate(new Date()));
}
