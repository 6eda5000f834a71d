import { openAccountCache } from "@/api/cache/accountCache";
import { queryKeys } from "@/api/queryKeys";

import { createMemoryStorage } from "../support/memoryServices";

async function store(storage, entries, updatedAt?) {
  const cache = await openAccountCache(storage, "ada");
  for (const [name, data] of entries) cache.queryClient.setQueryData([name], data, { updatedAt });
  await cache.close();
}

async function afterRestart(storage, userId = "ada") {
  const { queryClient } = await openAccountCache(storage, userId);
  return Object.fromEntries(queryClient.getQueriesData({}).map(([[name], data]) => [name, data]));
}

test("a year-old query is there after a restart, under a key of its own", async () => {
  const storage = createMemoryStorage();
  await store(storage, Object.entries({ feed: [1], topics: [2] }), Date.now() - 365 * 86_400_000);
  expect(storage.values.size).toBe(2);
  expect(await afterRestart(storage)).toEqual({ feed: [1], topics: [2] });
});

test("another account sees none of it", async () => {
  const storage = createMemoryStorage();
  await store(storage, [["feed", [1]]]);
  expect(await afterRestart(storage, "ben")).toEqual({});
  expect(storage.values.size).toBe(0);
});

test.each(['{"queryKey":["fe', "null", '{"queryKey":7}', ""])(
  "the damaged value %p costs only itself",
  async (damage) => {
    const storage = createMemoryStorage();
    await store(storage, Object.entries({ feed: [1], topics: [2] }));
    storage.values.set([...storage.values.keys()][0], damage);
    expect(await afterRestart(storage)).toEqual({ topics: [2] });
    expect(storage.values.size).toBe(1);
  },
);

test.each([
  ["the budget", Infinity, 2_000_000],
  ["a full device", 450_000, 450_000],
])("%s evicts the oldest inessential queries and nothing else", async (_, capacity, limit) => {
  const storage = createMemoryStorage(capacity);
  await storage.setItem("lamella.appearance", "dark");
  const cache = await openAccountCache(storage, "ada");
  cache.queryClient.setQueryData(queryKeys.me, { role: "surgeon" });
  await cache.close();
  await store(
    storage,
    Array.from({ length: 30 }, (_, index) => [`paper${index}`, "x".repeat(100_000)]),
  );
  const kept = Object.keys(await afterRestart(storage));
  expect(kept).toEqual(expect.arrayContaining(["me", "paper28", "paper29"]));
  expect(kept).not.toContain("paper0");
  expect(storage.size()).toBeLessThanOrEqual(limit);
  expect(storage.values.get("lamella.appearance")).toBe("dark");
});

test("a list too long for one value keeps its first pages", async () => {
  const storage = createMemoryStorage();
  const pageParams = [...Array(40).keys()];
  await store(storage, [["feed", { pageParams, pages: pageParams.map(() => "x".repeat(50_000)) }]]);
  const { feed } = await afterRestart(storage);
  expect(feed.pageParams).toEqual(pageParams.slice(0, 10));
  expect(feed.pages).toHaveLength(10);
});
