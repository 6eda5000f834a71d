import { createBriefingPlayer } from "@/features/briefing/briefingPlayer";
import { createClipCache } from "@/features/briefing/clipCache";

import { buildCard, listPmids } from "../api/cacheFixtures";
import { createMemoryServices } from "../support/memoryServices";

export const CLIP_BYTES = 100;

export const flushPromises = () => new Promise((resolve) => setTimeout(resolve, 0));

const buildClipResponse = () => ({ arrayBuffer: async () => new ArrayBuffer(CLIP_BYTES) });

export const createClipApi = () => ({ readAudioClip: jest.fn(async () => buildClipResponse()) });

/** Leaves the next clip request pending. Returns a function that completes it. */
export function deferNextDownload(api) {
  let resolveResponse;
  api.readAudioClip.mockReturnValueOnce(new Promise((resolve) => (resolveResponse = resolve)));
  return () => {
    resolveResponse(buildClipResponse());
    return flushPromises();
  };
}

export function buildBriefing(paperCount = 3) {
  const loadPapers = jest.fn(async () => listPmids(paperCount).map(buildCard));
  return { id: `briefing-${paperCount}`, title: "Journal club", loadPapers };
}

export function createPlayerFixture(overrides = {}) {
  const services = { ...createMemoryServices(), isOnline: () => true, ...overrides };
  const api = createClipApi();
  const clipCache = createClipCache(api, services.clipStorage);
  const player = createBriefingPlayer({ ...services, clipCache });
  return {
    ...services,
    api,
    clipCache,
    player,
    getState: player.store.getState,
    startBriefing(briefing = buildBriefing()) {
      player.start(briefing);
      return flushPromises();
    },
    finishClip() {
      services.audioOutput.clip.listener.onFinish();
      return flushPromises();
    },
  };
}
