import { createMemoryStorage } from "../support/memoryServices";
import {
  buildDetail,
  buildFeed,
  buildFeedKey,
  createPaperApi,
  listPmids,
  listStoredPapers,
  openCache,
} from "./cacheFixtures";

const SAVED = listPmids(200);

/** 400,000 characters hold all 200 cards and some abstracts; 100,000 hold only some cards. */
const LIMITS = [
  ["the budget", (size) => ({ storage: createMemoryStorage(), budget: size })],
  ["a full device", (size) => ({ storage: createMemoryStorage(size), budget: undefined })],
];

async function launchAndPrefetch({ storage, budget }) {
  const api = createPaperApi();
  const cache = await openCache(storage, { saved: SAVED, budget });
  await cache.papers.prefetch(api);
  return { api, cache };
}

describe.each(LIMITS)("when limited by %s", (_, createDevice) => {
  test("every card is kept, with the abstracts of the most recently saved papers", async () => {
    const device = createDevice(400_000);
    await launchAndPrefetch(device);
    const { cards, abstracts } = await listStoredPapers(device.storage, SAVED);
    expect(cards).toEqual(SAVED);
    expect(abstracts).toEqual(expect.arrayContaining(SAVED.slice(-10)));
    expect(device.storage.size()).toBeLessThanOrEqual(400_000);
  });

  test("unsaved papers never evict saved ones", async () => {
    const device = createDevice(400_000);
    const { cache } = await launchAndPrefetch(device);
    const expected = await listStoredPapers(device.storage, SAVED);
    await cache.papers.saveDetails(listPmids(50).map((pmid) => buildDetail(`900${pmid}`)));
    expect(await listStoredPapers(device.storage, SAVED)).toEqual(expected);
  });

  test.each([400_000, 100_000])("at %i characters, no paper is downloaded twice", async (size) => {
    const { api, cache } = await launchAndPrefetch(createDevice(size));
    await cache.papers.prefetch(api);
    expect(api.requestedPmids).toEqual([...new Set(api.requestedPmids)]);
  });
});

test.each([400_000, 100_000])("a restart at a budget of %i downloads nothing", async (budget) => {
  const device = { storage: createMemoryStorage(), budget };
  await launchAndPrefetch(device);
  expect((await launchAndPrefetch(device)).api.requestedPmids).toEqual([]);
});

test("a restart on a full device downloads one batch at most", async () => {
  const device = { storage: createMemoryStorage(400_000) };
  await launchAndPrefetch(device);
  expect((await launchAndPrefetch(device)).api.requestedPmids.length).toBeLessThanOrEqual(50);
});

test("freeSpace evicts in tier order, and only the cache's own keys", async () => {
  const storage = createMemoryStorage();
  await storage.setItem("lamella.sync.queue", "edit");
  const cache = await openCache(storage, { saved: ["1"] });
  cache.retention.setFeed(["3"]);
  cache.queryClient.setQueryData(buildFeedKey(), buildFeed(["4"]));
  cache.queryClient.setQueryData(buildFeedKey({ week: "2031-03-03" }), buildFeed(["5"]));
  await cache.papers.saveDetails([
    buildDetail("1", { copyright: "Abstract 1" }),
    buildDetail("2"),
    buildDetail("3"),
  ]);
  const markers = {
    edit: "edit",
    currentFeed: "Paper 4",
    savedCard: "Paper 1",
    feedAbstract: "Paper 3",
    savedAbstract: "Abstract 1",
    oldQuery: "Paper 5",
    unsavedPaper: "Paper 2",
  };

  const evicted = new Set();
  while (await cache.freeSpace()) {
    const storedText = [...storage.values.values()].join();
    for (const [name, marker] of Object.entries(markers)) {
      if (!storedText.includes(marker)) evicted.add(name);
    }
  }

  expect([...evicted]).toEqual([
    "unsavedPaper",
    "oldQuery",
    "savedAbstract",
    "feedAbstract",
    "savedCard",
    "currentFeed",
  ]);
});

test("a prefetch does not refill the space that freeSpace made", async () => {
  const storage = createMemoryStorage();
  await launchAndPrefetch({ storage });
  const { api, cache } = await launchAndPrefetch({ storage });
  await cache.freeSpace();
  await cache.papers.prefetch(api);
  expect(api.requestedPmids).toEqual([]);
});
