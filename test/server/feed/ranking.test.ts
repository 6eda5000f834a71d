import fc from "fast-check";
import { expect, test } from "vitest";

import { startTestServer } from "../../support/testServer";
import { JOURNALS, readWholeFeed, storeWorld, topicId, WEEKS, worldArbitrary } from "./world";

const shared = (some, others) => some.filter((one) => others.includes(one));

function expectedItem(world, paper) {
  const topics = shared(paper.matches, world.topics).map(topicId);
  const researchers = shared(paper.orcids, world.follows);
  const subspecialties = shared(paper.subspecialtyIds, world.subspecialties);
  const journals = shared([paper.journalId], world.favorites);
  const impactFactor = world.impactFactors[JOURNALS.indexOf(paper.journalId)];
  const score =
    0.4 * Math.sign(topics.length) +
    0.2 * Math.sign(subspecialties.length) +
    0.15 * (paper.evidenceLevel ? (6 - paper.evidenceLevel) / 5 : 0) +
    0.1 * Math.min((impactFactor ?? 0) / 10, 1) +
    0.1 * Math.sign(researchers.length) +
    0.05 * journals.length;
  const ties = [...topics, ...researchers, ...subspecialties];
  const isCandidate = ties.length > 0 || (paper.orthopedic && journals.length > 0);
  return {
    ...paper,
    score: Number(score.toFixed(6)),
    reasons: [...ties, ...journals],
    isCandidate,
  };
}

function expectedFeed(world, week, { levels, designs }) {
  return world.papers
    .filter(
      (paper) => paper.weekStart === week && !paper.hidden && !paper.isNotice && !paper.retracted,
    )
    .filter((paper) => levels.length === 0 || levels.includes(paper.evidenceLevel))
    .filter((paper) => designs.length === 0 || designs.includes(paper.design))
    .map((paper) => expectedItem(world, paper))
    .filter((item) => item.isCandidate)
    .sort((a, b) => b.score - a.score || b.pubDate.localeCompare(a.pubDate) || b.pmid - a.pmid)
    .map(({ pmid, score, reasons }) => ({ pmid, score, reasons }));
}

const queryArbitrary = fc.record({
  limit: fc.integer({ min: 1, max: 12 }),
  levels: fc.constantFrom([], [], [1, 2], [3]),
  designs: fc.constantFrom([], [], ["RCT", "cohort"]),
});

test("every page of any feed follows the formula, in order, with its reasons", async () => {
  const server = await startTestServer();
  const user = await server.signIn();
  const property = fc.asyncProperty(worldArbitrary, queryArbitrary, async (world, query) => {
    await storeWorld(server, user, world);
    const feed = await readWholeFeed(user, query);
    const items = feed.items.map(({ paper, score, reasons }) => ({
      pmid: Number(paper.pmid),
      score,
      reasons: reasons.map((reason) => reason.refId),
    }));
    expect(items).toEqual(expectedFeed(world, WEEKS[0], query));
    for (const { score, scoreParts } of feed.items) {
      expect(Object.values(scoreParts).reduce((sum, part) => sum + part)).toBeCloseTo(score, 9);
    }
    expect(feed.total).toBe(items.length);
    expect(feed.previousWeekTotal).toBe(expectedFeed(world, WEEKS[1], query).length);
  });
  await fc.assert(property, { seed: 20_310_312, numRuns: 60 });
});
