import { useNavigation } from "@react-navigation/native";
import { useStore } from "zustand";

import { useRuntime } from "@/services/runtime";

import type { BriefingPlayer } from "./briefingPlayer";
import type { Briefing, BriefingState } from "./briefingState";

export function useBriefingPlayer(): BriefingPlayer {
  return useRuntime().briefingPlayer;
}

export function useBriefingState<Value>(selector: (state: BriefingState) => Value): Value {
  return useStore(useBriefingPlayer().store, selector);
}

/** Returns a function that starts a briefing and opens its screen. */
export function useStartBriefing(): (briefing: Briefing) => void {
  const player = useBriefingPlayer();
  const navigation = useNavigation();
  return (briefing) => {
    player.start(briefing);
    navigation.navigate("Briefing");
  };
}
