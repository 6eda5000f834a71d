import { createClipCache } from "@/features/briefing/clipCache";

import { buildCard } from "../api/cacheFixtures";
import { createMemoryClipStorage } from "../support/audioDoubles";
import { CLIP_BYTES, createClipApi, deferNextDownload, flushPromises } from "./playerFixtures";

const paper = { ...buildCard("1"), summary: "Rupture occurred in 4.7% of knees." };

function createCacheFixture() {
  const api = createClipApi();
  const storage = createMemoryClipStorage();
  return { api, storage, cache: createClipCache(api, storage, 2 * CLIP_BYTES) };
}

test("concurrent and repeated fetches download a clip once", async () => {
  const { api, cache } = createCacheFixture();
  await Promise.all([cache.fetchUri(paper), cache.fetchUri(paper)]);
  await cache.fetchUri(paper);
  expect(api.readAudioClip).toHaveBeenCalledTimes(1);
});

test("a revised summary is a cache miss", async () => {
  const { cache } = createCacheFixture();
  expect(await cache.fetchUri(paper)).not.toBeNull();
  expect(
    await cache.findUri({ ...paper, summary: "Rupture occurred in 4.8% of knees." }),
  ).toBeNull();
});

test("the oldest clip is evicted at the size limit", async () => {
  const { cache } = createCacheFixture();
  const papers = ["1", "2", "3"].map(buildCard);
  for (const card of papers) await cache.fetchUri(card);
  const uris = await Promise.all(papers.map(cache.findUri));
  expect(uris).toEqual([null, expect.any(String), expect.any(String)]);
});

test("clear discards a download in flight", async () => {
  const { api, cache, storage } = createCacheFixture();
  const completeDownload = deferNextDownload(api);
  void cache.fetchUri(paper);
  await flushPromises();
  await cache.clear();
  await completeDownload();
  expect(storage.files.size).toBe(0);
});

test("a failed write resolves to null", async () => {
  const { cache, storage } = createCacheFixture();
  storage.write.mockRejectedValue(new Error("No space left on device."));
  expect(await cache.fetchUri(paper)).toBeNull();
});
