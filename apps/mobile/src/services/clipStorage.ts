import { Directory, File, Paths } from "expo-file-system";

export interface StoredClip {
  fileName: string;
  byteCount: number;
}

export interface ClipStorage {
  /** In write order, oldest first. */
  list(): Promise<StoredClip[]>;
  /** A URI that the audio player can load, or null if `fileName` is not stored. */
  findUri(fileName: string): Promise<string | null>;
  write(fileName: string, content: ArrayBuffer): Promise<void>;
  remove(fileName: string): Promise<void>;
}

const STORE_NAME = "briefing-clips";

/** The system may delete the cache directory at any time, so each access creates it. */
function openDirectory(): Directory {
  const directory = new Directory(Paths.cache, STORE_NAME);
  directory.create({ idempotent: true });
  return directory;
}

export const phoneClipStorage: ClipStorage = {
  list: async () =>
    openDirectory()
      .list()
      .filter((entry) => entry instanceof File)
      .map((file) => ({
        fileName: file.name,
        byteCount: file.size,
        writtenAt: file.lastModified ?? 0,
      }))
      .sort((a, b) => a.writtenAt - b.writtenAt),

  async findUri(fileName) {
    const file = new File(openDirectory(), fileName);
    return file.exists ? file.uri : null;
  },

  async write(fileName, content) {
    // The rename keeps a partial write from being played as a complete clip.
    const file = new File(openDirectory(), `${fileName}.partial`);
    file.create({ overwrite: true });
    file.write(new Uint8Array(content));
    file.rename(fileName);
  },

  remove: async (fileName) => new File(openDirectory(), fileName).delete(),
};

export function createBrowserClipStorage(): ClipStorage {
  const objectUrls = new Map<string, string>();

  async function readBlob(fileName: string): Promise<Blob | undefined> {
    const response = await caches.match(`/${fileName}`, { cacheName: STORE_NAME });
    return response?.blob();
  }

  return {
    async list() {
      const cache = await caches.open(STORE_NAME);
      const clips = (await cache.keys()).map(async (request) => ({
        fileName: new URL(request.url).pathname.slice(1),
        byteCount: Number((await cache.match(request))?.headers.get("Content-Length") ?? 0),
      }));
      return Promise.all(clips);
    },

    async findUri(fileName) {
      const blob = await readBlob(fileName);
      if (!blob) return null;
      const objectUrl = objectUrls.get(fileName) ?? URL.createObjectURL(blob);
      objectUrls.set(fileName, objectUrl);
      return objectUrl;
    },

    async write(fileName, content) {
      const cache = await caches.open(STORE_NAME);
      const headers = { "Content-Type": "audio/mpeg", "Content-Length": `${content.byteLength}` };
      await cache.put(`/${fileName}`, new Response(content, { headers }));
    },

    async remove(fileName) {
      const objectUrl = objectUrls.get(fileName);
      if (objectUrl) URL.revokeObjectURL(objectUrl);
      objectUrls.delete(fileName);
      const cache = await caches.open(STORE_NAME);
      await cache.delete(`/${fileName}`);
    },
  };
}
