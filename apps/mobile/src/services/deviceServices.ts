import AsyncStorage from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";
import { Platform } from "react-native";

import type { AppServices } from "./appServices";
import { createAudioOutput } from "./audioOutput";
import { createBrowserClipStorage, phoneClipStorage } from "./clipStorage";
import { browserConnectivity, phoneConnectivity } from "./connectivity";
import { deviceVoice } from "./deviceVoice";
import { browserFileSharing, phoneFileSharing } from "./fileSharing";
import { deviceHaptics } from "./haptics";
import { browserLinks, phoneLinks } from "./links";
import { browserNotifications } from "./notifications/browserNotifications";
import type * as PhoneNotifications from "./notifications/phoneNotifications";
import { devicePasskeys } from "./passkeys";
import { browserTokenStore, phoneTokenStore } from "./tokenStore";

function readApiUrl(): string {
  const apiUrl: string = Constants.expoConfig?.extra?.apiUrl ?? "";
  if (!apiUrl && Platform.OS !== "web") {
    throw new Error("Set LAMELLA_API_URL to the server's address when building for a phone.");
  }
  return apiUrl.trim().replace(/\/+$/, "");
}

function loadPhoneNotifications(): typeof PhoneNotifications {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- expo-notifications logs a warning on import in a browser
  return require("./notifications/phoneNotifications");
}

export function createDeviceServices(): AppServices {
  const adapters =
    Platform.OS === "web"
      ? {
          tokenStore: browserTokenStore,
          connectivity: browserConnectivity,
          links: browserLinks,
          fileSharing: browserFileSharing,
          clipStorage: createBrowserClipStorage(),
          notifications: browserNotifications,
        }
      : {
          tokenStore: phoneTokenStore,
          connectivity: phoneConnectivity,
          links: phoneLinks,
          fileSharing: phoneFileSharing,
          clipStorage: phoneClipStorage,
          notifications: loadPhoneNotifications().createPhoneNotifications(AsyncStorage),
        };
  return {
    apiUrl: readApiUrl(),
    storage: AsyncStorage,
    haptics: deviceHaptics,
    audioOutput: createAudioOutput(),
    deviceVoice,
    passkeys: devicePasskeys,
    ...adapters,
  };
}
