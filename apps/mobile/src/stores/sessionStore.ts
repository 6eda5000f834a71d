import { create } from "zustand";

import type { AccountCache } from "@/api/cache/accountCache";
import type { AccountSync } from "@/sync/engine/syncEngine";

export interface Session {
  token: string;
  userId: string;
  onboarded: boolean;
  cache: AccountCache;
  sync: AccountSync;
}

interface SessionState {
  /** False until the device has been read at launch. */
  isRestored: boolean;
  session: Session | null;
  /** The server, not the user, ended the last session. */
  hasLapsed: boolean;
}

/** Only the session keeper writes here. */
export const useSessionStore = create<SessionState>(() => ({
  isRestored: false,
  session: null,
  hasLapsed: false,
}));
