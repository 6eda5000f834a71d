import { openAccountCache } from "@/api/cache/accountCache";

import { createMemoryStorage } from "../support/memoryServices";
import { buildCard, buildDetail, createPaperApi, listPmids, openCache } from "./cacheFixtures";

const DAY_MS = 86_400_000;

async function createStorageWithLibrary(saved) {
  const storage = createMemoryStorage();
  await (await openCache(storage, { saved })).papers.prefetch(createPaperApi());
  return storage;
}

afterEach(() => jest.restoreAllMocks());

test("a saved paper that was never opened has its abstract after a restart", async () => {
  const { papers } = await openCache(await createStorageWithLibrary(listPmids(120)));
  expect(await papers.readPaper("7")).toEqual(buildDetail("7"));
});

test("opening the cache reads no paper", async () => {
  const storage = await createStorageWithLibrary(listPmids(120));
  const reads = [jest.spyOn(storage, "getItem"), jest.spyOn(storage, "multiGet")];
  await openCache(storage);
  expect(reads.flatMap((read) => read.mock.calls)).toEqual([]);
});

test("loading cards downloads only those that the device lacks", async () => {
  const { papers } = await openCache(await createStorageWithLibrary(["1"]));
  const api = createPaperApi();
  await papers.loadCards(api, ["1", "2"]);
  expect([...papers.cards.getState().values()]).toEqual([buildCard("1"), buildCard("2")]);
  expect(api.requestedPmids).toEqual(["2"]);
});

test("a list and a prefetch that run together download each paper once", async () => {
  const saved = listPmids(120);
  const { papers } = await openCache(createMemoryStorage(), { saved });
  const api = createPaperApi();
  await Promise.all([papers.loadCards(api, saved), papers.prefetch(api)]);
  expect(api.requestedPmids.sort()).toEqual(saved.sort());
});

test("a paper that the server lacks is not requested again", async () => {
  const { papers } = await openCache(createMemoryStorage(), { saved: ["1"] });
  const api = { readPaperBatch: jest.fn(async () => []) };
  await papers.prefetch(api);
  await papers.loadCards(api, ["1"]);
  expect(api.readPaperBatch).toHaveBeenCalledTimes(1);
});

test("a failed download is retried by the next prefetch", async () => {
  const { papers } = await openCache(createMemoryStorage(), { saved: ["1"] });
  const offlineApi = { readPaperBatch: () => Promise.reject(new Error("offline")) };
  await expect(papers.prefetch(offlineApi)).rejects.toThrow("offline");
  await papers.prefetch(createPaperApi());
  expect(await papers.readPaper("1")).toEqual(buildDetail("1"));
});

test("a paper saved offline has its card after a restart", async () => {
  const storage = createMemoryStorage();
  await (await openCache(storage)).papers.saveCard(buildCard("1"));
  expect(await (await openCache(storage)).papers.readPaper("1")).toEqual(buildCard("1"));
});

test("saving a card keeps the stored abstract", async () => {
  const { papers } = await openCache(await createStorageWithLibrary(["1"]));
  await papers.saveCard(buildCard("1"));
  expect(await papers.readPaper("1")).toEqual(buildDetail("1"));
});

test.each([
  [1, false],
  [7, true],
])("%i days after a download, a retraction has reached the paper: %p", async (days, expected) => {
  const storage = await createStorageWithLibrary(["1"]);
  const later = Date.now() + days * DAY_MS;
  jest.spyOn(Date, "now").mockReturnValue(later);
  const { papers } = await openCache(storage, { saved: ["1"] });
  await papers.prefetch(createPaperApi({ retracted: true }));
  expect((await papers.readPaper("1")).retracted).toBe(expected);
  expect(storage.values.size).toBe(1);
});

test("of two versions left by a kill, the newer is kept", async () => {
  const storage = createMemoryStorage();
  await (await openCache(storage)).papers.saveCard(buildCard("1"));
  const [olderVersion] = storage.values;
  await (await openCache(storage)).papers.saveDetails([buildDetail("1")]);
  storage.values.set(...olderVersion);
  expect(await (await openCache(storage)).papers.readPaper("1")).toEqual(buildDetail("1"));
  expect(storage.values.size).toBe(1);
});

test("only a damaged paper is downloaded again", async () => {
  const storage = await createStorageWithLibrary(["1", "2"]);
  const damagedKey = [...storage.values.keys()].find((key) => key.includes(".ada.2."));
  storage.values.set(damagedKey, '{"pmid":"2"}');
  const api = createPaperApi();
  await (await openCache(storage)).papers.loadCards(api, ["1", "2"]);
  expect(api.requestedPmids).toEqual(["2"]);
});

test("another account's sign-in removes the papers", async () => {
  const storage = await createStorageWithLibrary(["1"]);
  await openAccountCache(storage, "ben");
  expect(storage.values.size).toBe(0);
});

test("a reply that arrives after sign-out is not stored", async () => {
  const storage = await createStorageWithLibrary(["1"]);
  const cache = await openCache(storage);
  await cache.erase();
  await cache.papers.saveDetails([buildDetail("2")]);
  expect(storage.values.size).toBe(0);
});
