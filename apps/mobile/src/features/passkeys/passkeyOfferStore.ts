import { create } from "zustand";

/** Not persisted, so an ignored offer does not return at the next launch. */
export const usePasskeyOfferStore = create<{ isVisible: boolean }>(() => ({ isVisible: false }));

export function setPasskeyOfferVisible(isVisible: boolean): void {
  usePasskeyOfferStore.setState({ isVisible });
}
