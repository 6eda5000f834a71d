import { DESIGNS } from "@lamella/contract";
import { papers } from "@lamella/server/db/schema/papers";
import { upsertRows } from "@lamella/server/db/upsertRows";
import { loadRowMaker } from "@lamella/server/papers/paperRows";
import { parseRecords } from "@lamella/server/pubmed/parseRecords";
import fc from "fast-check";

import { articleXml } from "../../support/articles";

export const WEEKS = ["2031-03-10", "2031-03-03"];
export const SUBSPECIALTIES = ["knee", "hip", "spine"];
export const JOURNALS = ["j0", "j1", "j2", "j3"];
export const TOPICS = [1, 2, 3];
const RESEARCHERS = ["r0", "r1"];

export const topicId = (topic) => `00000000-0000-4000-8000-00000000000${topic}`;

const rarely = fc.nat(7).map((drawn) => drawn === 3);

const paperArbitrary = fc.record({
  weekStart: fc.constantFrom(WEEKS[0], ...WEEKS),
  pubDate: fc.constantFrom("2031-03-01", "2031-03-09", "2031-03-11"),
  journalId: fc.constantFrom(...JOURNALS),
  subspecialtyIds: fc.subarray(SUBSPECIALTIES),
  evidenceLevel: fc.constantFrom(null, 1, 2, 3, 4, 5),
  design: fc.constantFrom(null, ...DESIGNS.slice(0, 3)),
  isNotice: rarely,
  retracted: rarely,
  hidden: rarely,
  matches: fc.subarray(TOPICS, { maxLength: 2 }),
  orcids: fc.subarray(RESEARCHERS, { maxLength: 1 }),
});

/** A database's worth of papers, and one user's interests in them. */
export const worldArbitrary = fc.record({
  papers: fc.array(paperArbitrary, { maxLength: 40, size: "max" }).map((drawn) =>
    // The PMIDs cross a power of ten, where sorting them as text would go wrong.
    drawn.map((paper, n) => ({
      ...paper,
      pmid: 985 + n,
      orthopedic: paper.subspecialtyIds.length > 0,
    })),
  ),
  impactFactors: fc.tuple(
    ...JOURNALS.map(() =>
      fc.option(
        fc.nat(15_000).map((n) => n / 1000),
        { freq: 3 },
      ),
    ),
  ),
  subspecialties: fc.subarray(SUBSPECIALTIES, { minLength: 1 }),
  topics: fc.subarray(TOPICS),
  topicRows: fc.tuple(...TOPICS.map(() => fc.constantFrom(null, "knee", "trauma"))),
  follows: fc.subarray(RESEARCHERS),
  favorites: fc.subarray(JOURNALS),
});

export async function storeWorld({ services, sql }, user, world) {
  const xml = `<PubmedArticleSet>${articleXml({ pmid: 1 })}</PubmedArticleSet>`;
  const { record } = (await parseRecords([xml]).next()).value;
  const blank = (await loadRowMaker(services))(record).paper;
  const insert = async (table, rows) => {
    if (rows.length === 0) return;
    const columns = Object.keys(rows[0]).join();
    await sql(
      `insert into ${table} (${columns}) overriding system value
       select ${columns} from json_populate_recordset(null::${table}, $1)`,
      [JSON.stringify(rows)],
    );
  };
  const perPaper = (rowsOf) =>
    world.papers.flatMap((paper) =>
      rowsOf(paper).map((row) => ({ pmid: paper.pmid, week_start: paper.weekStart, ...row })),
    );
  const user_id = user.id;

  await sql(`delete from topics; delete from searches; delete from papers; delete from follows;
             delete from hidden_papers; delete from journals where scope is null`);
  await user.patch("/me", { subspecialties: world.subspecialties });
  await insert(
    "journals",
    JOURNALS.map((id, n) => ({
      id,
      name: id,
      abbreviation: id,
      impact_factor: world.impactFactors[n],
    })),
  );
  await upsertRows(
    services.db,
    papers,
    world.papers.map((paper) => ({ ...blank, ...paper })),
  );
  await insert(
    "searches",
    TOPICS.map((id) => ({ id, query: `q${id}`, due_at: "2040-01-01" })),
  );
  await insert(
    "search_matches",
    perPaper((paper) => paper.matches.map((search_id) => ({ search_id }))),
  );
  await insert(
    "researcher_papers",
    perPaper((paper) => paper.orcids.map((orcid) => ({ orcid }))),
  );
  await insert(
    "topics",
    world.topics.map((n) => ({
      id: topicId(n),
      user_id,
      name: `Topic ${n}`,
      query: `q${n}`,
      search_id: n,
      subspecialty_id: world.topicRows[n - 1],
    })),
  );
  await insert(
    "follows",
    world.follows.map((orcid) => ({ user_id, researcher_orcid: orcid, researcher_name: orcid })),
  );
  await insert(
    "favorite_journals",
    world.favorites.map((journal_id) => ({ user_id, journal_id })),
  );
  await insert(
    "hidden_papers",
    world.papers.filter((paper) => paper.hidden).map(({ pmid }) => ({ user_id, pmid })),
  );
}

export async function readWholeFeed(user, query) {
  const items = [];
  for (let cursor = ""; ;) {
    const { body } = await user.get(`/feed?${new URLSearchParams({ ...query, cursor })}`);
    items.push(...body.items);
    if (!body.nextCursor) return { ...body, items };
    cursor = body.nextCursor;
  }
}
