import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withGradleProperties } from "expo/config-plugins";

const APP_ID = "app.lamella";
const ACCENT_COLOR = "#0A6E6A";
const PAGE_COLOR = { light: "#FAFAF8", dark: "#131817" };
const ANDROID_STORAGE_MB = 64;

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
      adaptiveIcon: {
        foregroundImage: `${assets}/adaptive-icon.png`,
        backgroundColor: ACCENT_COLOR,
      },
    },
    web: { output: "single", favicon: `${assets}/favicon.png` },
    plugins: [
      ["expo-secure-store", { faceIDPermission: false }],
      "expo-localization",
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
  return withAppLinks(config, apiUrl);
}

export default (): ExpoConfig => describeApp("./assets");
