import { buildSpeechScript, type Paper } from "@lamella/contract";
import uuid from "react-native-uuid";

import type { Api } from "@/api/apiClient";
import type { ClipStorage } from "@/services/clipStorage";
import { withTimeout } from "@/services/withTimeout";

const MAX_CACHE_BYTES = 50 * 1024 * 1024;
const BODY_TIMEOUT_MS = 20_000;

/** No method rejects. A URI is null if the server or the storage could not provide the clip. */
export interface ClipCache {
  findUri(paper: Paper): Promise<string | null>;
  /** Downloads the clip unless it is stored. Concurrent calls share one request. */
  fetchUri(paper: Paper): Promise<string | null>;
  remove(paper: Paper): Promise<void>;
  /** Also discards the downloads in flight. */
  clear(): Promise<void>;
}

/** Includes a hash of the script, so that a revised summary is a cache miss. */
function buildFileName(paper: Paper): string {
  return `${paper.pmid}-${String(uuid.v5(buildSpeechScript(paper), uuid.URL))}.mp3`;
}

export function createClipCache(
  api: Pick<Api, "readAudioClip">,
  storage: ClipStorage,
  maxBytes = MAX_CACHE_BYTES,
): ClipCache {
  const pendingFetches = new Map<string, Promise<string | null>>();
  let lastWrite = Promise.resolve();
  let generation = 0;

  /** Serializes changes to `storage`. A failed change only results in a cache miss. */
  function enqueueWrite(task: () => Promise<void>): Promise<void> {
    lastWrite = lastWrite.then(task).catch(() => undefined);
    return lastWrite;
  }

  async function evictOldest(targetBytes: number): Promise<void> {
    const clips = await storage.list();
    let totalBytes = clips.reduce((sum, { byteCount }) => sum + byteCount, 0);
    for (const { fileName, byteCount } of clips) {
      if (totalBytes <= targetBytes) return;
      await storage.remove(fileName);
      totalBytes -= byteCount;
    }
  }

  async function findOrDownload(pmid: string, fileName: string): Promise<string | null> {
    const startGeneration = generation;
    const storedUri = await storage.findUri(fileName);
    if (storedUri) return storedUri;

    const response = await api.readAudioClip({ params: { pmid } });
    const content = await withTimeout(response.arrayBuffer(), BODY_TIMEOUT_MS);
    if (generation !== startGeneration) return null;
    await enqueueWrite(async () => {
      await evictOldest(maxBytes - content.byteLength);
      await storage.write(fileName, content);
    });
    return storage.findUri(fileName);
  }

  return {
    findUri: (paper) => storage.findUri(buildFileName(paper)).catch(() => null),

    fetchUri(paper) {
      const fileName = buildFileName(paper);
      const pendingFetch =
        pendingFetches.get(fileName) ??
        findOrDownload(paper.pmid, fileName)
          .catch(() => null)
          .finally(() => pendingFetches.delete(fileName));
      pendingFetches.set(fileName, pendingFetch);
      return pendingFetch;
    },

    remove: (paper) => enqueueWrite(() => storage.remove(buildFileName(paper))),

    clear() {
      generation += 1;
      return enqueueWrite(async () => {
        for (const { fileName } of await storage.list()) await storage.remove(fileName);
      });
    },
  };
}
