import { DEFAULT_APP_ID } from "@lamella/server/settings";

import { startAppStoreStandIn } from "./appStore";
import { startGooglePlayStandIn } from "./googlePlay";
import type { StoreStandIn } from "./storeServer";

export interface StoreStandIns {
  apple: StoreStandIn;
  google: StoreStandIn;
  /** The server settings for both stores. */
  settings: Record<string, string>;
  close(): Promise<unknown>;
}

export async function startStoreStandIns(now: () => Date, appId?: string): Promise<StoreStandIns> {
  const options = { now, appId: appId?.trim() || DEFAULT_APP_ID };
  const apple = await startAppStoreStandIn(options);
  const google = await startGooglePlayStandIn(options);
  return {
    apple,
    google,
    settings: { ...apple.settings, ...google.settings },
    close: () => Promise.all([apple.close(), google.close()]),
  };
}
