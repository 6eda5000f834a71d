import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withEntitlementsPlist, withGradleProperties } from "expo/config-plugins";

const APP_ID = "app.lamella";
const ACCENT_COLOR = "#0A6E6A";
const PAGE_COLOR = { light: "#FAFAF8", dark: "#131817" };
const ANDROID_STORAGE_MB = 64;

/** Declared by Expo's template and libraries, for features that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "com.google.android.c2dm.permission.RECEIVE",
];

/** Android caps AsyncStorage at 6 MB, too little for a cache and a library. */
function withLargerStorage(config: ExpoConfig): ExpoConfig {
  return withGradleProperties(config, (gradle) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      "AsyncStorage_db_size_in_MB",
      String(ANDROID_STORAGE_MB),
    );
    return gradle;
  });
}

/** expo-notifications always adds the push entitlement, but every notification here is local. */
function withoutPushEntitlement(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults["aps-environment"];
    return entitlements;
  });
}

/** Declares universal links and App Links for the host of `apiUrl`. Both require HTTPS. */
function withAppLinks(config: ExpoConfig, apiUrl: string | undefined): ExpoConfig {
  if (!apiUrl?.startsWith("https://")) return config;
  const { hostname } = new URL(apiUrl);
  return {
    ...config,
    ios: {
      ...config.ios,
      associatedDomains: [`applinks:${hostname}`, `webcredentials:${hostname}`],
    },
    android: {
      ...config.android,
      intentFilters: [
        {
          action: "VIEW",
          autoVerify: true,
          category: ["BROWSABLE", "DEFAULT"],
          data: [{ scheme: "https", host: hostname, pathPrefix: "/app/" }],
        },
      ],
    },
  };
}

/** `assets` is the path of the assets folder from the project that Expo runs in. */
export function describeApp(assets: string): ExpoConfig {
  const apiUrl = process.env.LAMELLA_API_URL?.trim();
  const config = withLargerStorage({
    name: "Lamella",
    slug: "lamella",
    scheme: "lamella",
    version: "0.1.0",
    userInterfaceStyle: "automatic",
    icon: `${assets}/icon.png`,
    ios: {
      bundleIdentifier: APP_ID,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APP_ID,
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: `${assets}/adaptive-icon.png`,
        backgroundColor: ACCENT_COLOR,
      },
    },
    web: { output: "single", favicon: `${assets}/favicon.png` },
    plugins: [
      // react-native-passkeys checks for biometrics, and Face ID requires this usage description.
      [
        "expo-secure-store",
        { faceIDPermission: "Lamella uses Face ID to sign you in with a passkey." },
      ],
      // The app is in English only, so a right-to-left system language must not mirror it.
      ["expo-localization", { supportsRTL: false }],
      ["expo-notifications", { icon: `${assets}/notification-icon.png`, color: ACCENT_COLOR }],
      [
        "expo-audio",
        { enableBackgroundPlayback: true, microphonePermission: false, recordAudioAndroid: false },
      ],
      [
        "expo-splash-screen",
        {
          image: `${assets}/splash-light.png`,
          imageWidth: 160,
          backgroundColor: PAGE_COLOR.light,
          dark: { image: `${assets}/splash-dark.png`, backgroundColor: PAGE_COLOR.dark },
        },
      ],
    ],
    extra: { apiUrl },
  });
  return withAppLinks(withoutPushEntitlement(config), apiUrl);
}

export default (): ExpoConfig => describeApp("./assets");
