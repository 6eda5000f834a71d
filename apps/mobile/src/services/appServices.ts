import type { AudioOutput } from "./audioOutput";
import type { ClipStorage } from "./clipStorage";
import type { Connectivity } from "./connectivity";
import type { DeviceVoice } from "./deviceVoice";
import type { FileSharing } from "./fileSharing";
import type { Haptics } from "./haptics";
import type { Links } from "./links";
import type { NotificationService } from "./notifications/types";
import type { Passkeys } from "./passkeys";
import type { PurchaseService } from "./purchases";
import type { TokenStore } from "./tokenStore";

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** All that the app needs from the world around it. An entry point hands it in. */
export interface AppServices {
  /** The server's address, with no slash at the end. Empty means the page's own origin. */
  apiUrl: string;
  tokenStore: TokenStore;
  storage: KeyValueStorage;
  connectivity: Connectivity;
  links: Links;
  haptics: Haptics;
  fileSharing: FileSharing;
  audioOutput: AudioOutput;
  clipStorage: ClipStorage;
  deviceVoice: DeviceVoice;
  notifications: NotificationService;
  passkeys: Passkeys;
  /** Undefined in a build without store billing. */
  purchases?: PurchaseService;
  /** A quiet line about this build, shown with the papers. */
  notice?: string;
}
