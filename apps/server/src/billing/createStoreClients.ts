import type { Store } from "@lamella/contract";

import type { Settings } from "../settings";
import { createAppStoreClient } from "./appStoreClient";
import { createGooglePlayClient } from "./googlePlayClient";
import type { StoreClient } from "./storeClient";

/** Holds only the stores that have credentials. */
export type StoreClients = Partial<Record<Store, StoreClient>>;

/** A verification makes up to three requests, and the app's own timeout is 15 seconds. */
const REQUEST_TIMEOUT_MS = 4_500;

export function createStoreClients(
  settings: Settings,
  now: () => Date,
  timeoutMs = REQUEST_TIMEOUT_MS,
): StoreClients {
  const options = { appId: settings.APP_ID, now, timeoutMs };
  const clients: StoreClients = {};
  if (settings.APP_STORE_ISSUER_ID && settings.APP_STORE_KEY_ID && settings.APP_STORE_PRIVATE_KEY) {
    clients.apple = createAppStoreClient({
      ...options,
      apiUrls: { production: settings.APP_STORE_URL, sandbox: settings.APP_STORE_SANDBOX_URL },
      issuerId: settings.APP_STORE_ISSUER_ID,
      keyId: settings.APP_STORE_KEY_ID,
      privateKey: settings.APP_STORE_PRIVATE_KEY,
    });
  }
  if (settings.GOOGLE_PLAY_CLIENT_EMAIL && settings.GOOGLE_PLAY_PRIVATE_KEY) {
    clients.google = createGooglePlayClient({
      ...options,
      apiUrl: settings.GOOGLE_PLAY_URL,
      tokenUrl: settings.GOOGLE_PLAY_TOKEN_URL,
      clientEmail: settings.GOOGLE_PLAY_CLIENT_EMAIL,
      privateKey: settings.GOOGLE_PLAY_PRIVATE_KEY,
    });
  }
  return clients;
}
