import { execFile } from "node:child_process";
import { promisify } from "node:util";

import { beforeAll, expect, test } from "vitest";

let ios;
let androidManifest;

// Introspection runs every config plugin in memory, as `expo prebuild` does on disk.
beforeAll(async () => {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ["node_modules/expo/bin/cli", "config", "apps/mobile", "--type", "introspect", "--json"],
    {
      env: {
        ...process.env,
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        LAMELLA_API_URL: "https://lamella.example.org",
      },
    },
  );
  const { modResults } = JSON.parse(stdout)._internal;
  ios = modResults.ios;
  androidManifest = modResults.android.manifest.manifest;
}, 120_000);

test("iOS has a usage description for Face ID only", () => {
  const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith("UsageDescription"));
  expect(keys).toEqual(["NSFaceIDUsageDescription"]);
});

test("iOS plays audio in the background", () => {
  expect(ios.infoPlist.UIBackgroundModes).toEqual(["audio"]);
});

test("the only iOS entitlement is the server's domain, for links and passkeys", () => {
  expect(ios.entitlements).toEqual({
    "com.apple.developer.associated-domains": [
      "applinks:lamella.example.org",
      "webcredentials:lamella.example.org",
    ],
  });
});

test("the Android manifest declares only network, playback and vibration permissions", () => {
  const permissions = androidManifest["uses-permission"]
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""));
  expect(permissions.sort()).toEqual([
    "FOREGROUND_SERVICE",
    "FOREGROUND_SERVICE_MEDIA_PLAYBACK",
    "INTERNET",
    "MODIFY_AUDIO_SETTINGS",
    "VIBRATE",
  ]);
});
