import { expect, test } from "vitest";

import { SEED_TAXONOMY } from "../../../apps/server/src/taxonomy/seedTaxonomy";
import { ArticleIndex } from "../../../dev/pubmed/articleIndex";
import { readArticles } from "../../../dev/pubmed/readArticles";
import { runQuery } from "../../../dev/pubmed/runQuery";
import { articleXml } from "../../support/articles";
import { ORTHOPEDIC_TITLES } from "./titles";

const { subspecialties, journals } = SEED_TAXONOMY;

async function titlesFound(titles) {
  const xmls = titles.map((title, index) => articleXml({ pmid: String(index + 1), title }));
  const index = new ArticleIndex(await readArticles(xmls));
  const found = subspecialties.flatMap(({ query }) => runQuery(index, query, new Date()).articles);
  return titles.filter((title) => found.some((article) => article.title === title));
}

test("the queries find orthopedic papers that have no MeSH yet", async () => {
  const titles = ORTHOPEDIC_TITLES.map(([title]) => title);
  expect(await titlesFound(titles)).toEqual(titles);
});

test("the queries do not fetch by everyday words", async () => {
  const titles = ["Hand hygiene and infection", "Asthma in children", "Foot traffic in clinics"];
  expect(await titlesFound(titles)).toEqual([]);
});

test.each(subspecialties)("$id truncates only after the four characters PubMed needs", (row) => {
  expect(row.query.match(/\b\w{1,3}\*/g)).toBeNull();
});

test("each journal is complete, listed once and names only known subspecialties", () => {
  const keys = journals.flatMap(({ id, abbreviation, issns }) => [id, abbreviation, ...issns]);
  expect(new Set(keys).size).toBe(keys.length);
  for (const journal of journals) {
    expect(journal.id).toMatch(/^\d{7,16}R?$/);
    expect(journal.issns.join(" ")).toMatch(/^(\d{4}-\d{3}[\dX] ?){1,2}$/);
    expect(subspecialties.map(({ id }) => id)).toEqual(
      expect.arrayContaining(journal.subspecialtyIds),
    );
  }
});
