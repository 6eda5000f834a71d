import { type ChildProcess, spawn, type StdioOptions } from "node:child_process";
import { hash } from "node:crypto";
import { cpSync, mkdirSync } from "node:fs";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

const DEV_FOLDER = fileURLToPath(new URL("..", import.meta.url));
const EXPO_CLI = createRequire(import.meta.url).resolve("expo/bin/cli");

export interface AppSettings {
  /** Empty makes the web app call its own origin. */
  apiUrl: string;
  hasRealPapers: boolean;
  /** The host that phones load the bundle from. Undefined serves this computer only. */
  lanHost?: string;
}

/** Metro's cache, in the temporary folder, keeps old settings. So each set has its own folder. */
function cacheFolderOf(settings: AppSettings): string {
  const key = hash("md5", JSON.stringify([DEV_FOLDER, settings])).slice(0, 8);
  const folder = join(tmpdir(), `lamella-expo-${key}`);
  mkdirSync(folder, { recursive: true });
  return folder;
}

/** Runs an Expo command on the dev entry of the app. */
export function runExpo(args: string[], settings: AppSettings, stdio: StdioOptions): ChildProcess {
  // Expo takes the web page only from inside its own folder, and refuses a link.
  cpSync(join(DEV_FOLDER, "../apps/mobile/public"), join(DEV_FOLDER, "public"), {
    recursive: true,
  });
  return spawn(process.execPath, [EXPO_CLI, ...args], {
    cwd: DEV_FOLDER,
    stdio,
    env: {
      BROWSER: "none",
      // Otherwise Expo downloads a debugger and announces itself on the network, even offline.
      // Setting it to 0 allows both, and brings back the QR code and keyboard commands.
      EXPO_UNSTABLE_HEADLESS: "1",
      ...process.env,
      TMPDIR: cacheFolderOf(settings),
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_NO_TYPESCRIPT_SETUP: "1",
      REACT_NATIVE_PACKAGER_HOSTNAME: settings.lanHost,
      LAMELLA_API_URL: settings.apiUrl,
      EXPO_PUBLIC_REAL_PAPERS: settings.hasRealPapers ? "1" : "0",
    },
  });
}
