import { selectionAsync } from "expo-haptics";

export interface Haptics {
  /** The light tap of a switch that changes. */
  tick(): void;
}

export const deviceHaptics: Haptics = {
  tick() {
    // A device that can't vibrate still shows the change.
    selectionAsync().catch(() => undefined);
  },
};
