import {
  createAudioOutputDouble,
  createMemoryClipStorage,
  createVoiceDouble,
} from "./audioDoubles";
import { createNotificationsDouble } from "./notificationsDouble";

export function createMemoryStorage(capacity = Infinity) {
  const values = new Map<string, string>();
  const size = () => [...values.values()].reduce((total, value) => total + value.length, 0);
  const storage = {
    values,
    size,
    getItem: async (key: string) => values.get(key) ?? null,
    async setItem(key: string, value: string) {
      if (size() - (values.get(key)?.length ?? 0) + value.length > capacity) {
        throw new Error("The device is full.");
      }
      values.set(key, value);
    },
    removeItem: async (key: string) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys: string[]) => keys.map((key) => [key, values.get(key) ?? null]),
    async multiSet(entries: [string, string][]) {
      for (const [key, value] of entries) await storage.setItem(key, value);
    },
    multiRemove: async (keys: string[]) => keys.forEach((key) => values.delete(key)),
  };
  return storage;
}

/** A device that lives in memory. `connectivity.set(false)` is its airplane mode. */
export function createMemoryServices() {
  let token: string | null = null;
  let isConnected = true;
  const listeners = new Set<(isConnected: boolean) => void>();
  return {
    apiUrl: "http://lamella.test",
    storage: createMemoryStorage(),
    tokenStore: {
      read: async () => token,
      write: async (next: string) => void (token = next),
      clear: async () => void (token = null),
    },
    connectivity: {
      watch(listener: (isConnected: boolean) => void) {
        listeners.add(listener);
        listener(isConnected);
        return () => void listeners.delete(listener);
      },
      set(next: boolean) {
        isConnected = next;
        listeners.forEach((listener) => listener(next));
      },
    },
    audioOutput: createAudioOutputDouble(),
    clipStorage: createMemoryClipStorage(),
    deviceVoice: createVoiceDouble(),
    notifications: createNotificationsDouble(),
    passkeys: { isSupported: () => false, createCredential: jest.fn(), getCredential: jest.fn() },
    haptics: { tick: jest.fn() },
    fileSharing: { shareFile: jest.fn(async () => {}) },
    links: { open: jest.fn(async () => {}) },
  };
}
