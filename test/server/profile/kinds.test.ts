import { expect, test } from "vitest";

import { articleXml } from "../../support/articles";
import { startProfileServer } from "./profileServer";

const WORKS = [
  { title: "Trial", type: "journal-article", journal: "Test Journal", year: 2024 },
  { title: "Trial draft", type: "preprint", journal: "medRxiv", year: 2023 },
  { title: "Meniscus", type: "book-chapter", journal: "Knee Textbook", year: 2022 },
  { title: "Gait data", type: "data-set", year: 2021 },
  { title: "Anchor", type: "patent", year: 2020 },
];

test("every work is listed with its kind", async () => {
  const { linkAndSync } = await startProfileServer({ works: WORKS });
  const { publications } = await linkAndSync();
  expect(publications.map(({ kind }) => kind)).toEqual([
    "paper",
    "preprint",
    "chapter",
    "dataSet",
    "other",
  ]);
});

test("the totals count only papers", async () => {
  const { linkAndSync } = await startProfileServer({ works: WORKS });
  expect((await linkAndSync()).totals).toMatchObject({
    paperCount: 1,
    topJournals: [{ name: "Test Journal", count: 1 }],
    countsByYear: [{ year: 2024, count: 1 }],
  });
});

test("a work of an unmapped type with a PMID is a paper", async () => {
  const { linkAndSync } = await startProfileServer({
    works: [{ title: "Trial", type: "other", pmid: "7" }],
    articles: [articleXml({ pmid: 7 })],
  });
  expect((await linkAndSync()).publications).toMatchObject([{ kind: "paper" }]);
});
