import { matrixSchema, UNFILED_ROW } from "@lamella/contract";
import fc from "fast-check";
import { expect, test } from "vitest";

import { articleXml, pmidsOf } from "../../support/articles";
import { buildFavoriteBody } from "../../support/edits";
import { startTestServer } from "../../support/testServer";
import {
  JOURNALS,
  readWholeFeed,
  storeWorld,
  SUBSPECIALTIES,
  WEEKS,
  worldArbitrary,
} from "../feed/world";

test("every cell, topic and journal counts exactly the feed that it opens", async () => {
  const server = await startTestServer();
  const user = await server.signIn();
  const lengthOf = async (query) => (await readWholeFeed(user, query)).items.length;
  const filledRows = new Set();

  const property = fc.asyncProperty(
    worldArbitrary,
    fc.constantFrom(...WEEKS),
    async (world, week) => {
      await storeWorld(server, user, world);
      const { rows, topics } = matrixSchema.parse((await user.get(`/matrix?week=${week}`)).body);
      for (const { subspecialtyId: subspecialty, total, counts } of rows) {
        if (total > 0) filledRows.add(subspecialty);
        if (!filledRows.has(subspecialty)) continue;
        expect(await lengthOf({ week, subspecialty })).toBe(total);
        expect(
          await Promise.all(topics.map(({ id }) => lengthOf({ week, subspecialty, topic: id }))),
        ).toEqual(counts);
      }
      for (const { id, weekMatchCount } of (await user.get("/topics")).body.items) {
        expect(await lengthOf({ topic: id })).toBe(weekMatchCount);
      }
      const journals = (await user.get("/journals")).body.items;
      for (const id of JOURNALS) {
        expect(await lengthOf({ journal: id })).toBe(
          journals.find((journal) => journal.id === id)?.weekCount ?? 0,
        );
      }
    },
  );
  await fc.assert(property, { seed: 12, numRuns: 25 });
  expect(filledRows).toEqual(new Set([...SUBSPECIALTIES, "trauma", UNFILED_ROW]));
});

async function startWithAsthmaTopic() {
  const articles = [
    { pmid: 1, title: "Asthma in winter" },
    { pmid: 2, title: "Asthma and total knee arthroplasty" },
    { pmid: 3 },
  ];
  const server = await startTestServer({ articles: articles.map(articleXml) });
  const user = await server.signIn({ subspecialties: ["spine"] });
  const topic = (
    await user.post("/topics", { name: "Asthma", query: "asthma", subspecialtyId: "hip" })
  ).body;
  await Promise.all([server.runJobs(), server.tasks.ingest()]);
  return { user, topic };
}

test("a topic's subspecialty files its untagged matches, and narrows nothing", async () => {
  const { user } = await startWithAsthmaTopic();
  const { rows } = (await user.get("/matrix")).body;
  expect(rows[0]).toMatchObject({ subspecialtyId: "spine", followed: true, total: 0 });
  expect(rows.find((row) => row.subspecialtyId === "hip")).toMatchObject({ total: 1, counts: [1] });
  expect(rows.find((row) => row.subspecialtyId === "knee")).toMatchObject({
    total: 2,
    counts: [1],
  });
});

test("a favorite journal comes first and brings only its orthopedic papers", async () => {
  const { user, topic } = await startWithAsthmaTopic();
  await user.delete(`/topics/${topic.id}`);
  await user.post("/sync", buildFavoriteBody("900001"));
  expect(pmidsOf(await user.get("/feed?favoritesOnly=true"))).toEqual([3, 2]);
  expect((await user.get("/journals")).body.items[0]).toMatchObject({
    favorite: true,
    weekCount: 2,
  });
});
