import { topicQuerySchema } from "@lamella/contract";
import { expect, test } from "vitest";

test.each([
  [" https://pubmed.ncbi.nlm.nih.gov/?term=acl+graft&sort=date#top ", "acl graft"],
  ["pubmed.ncbi.nlm.nih.gov/?term=%22rotator+cuff%22%5Btiab%5D", '"rotator cuff"[tiab]'],
  ["https://www.ncbi.nlm.nih.gov/pubmed?term=menisc*", "menisc*"],
  ["pubmed indexing", "pubmed indexing"],
])("%s is read as the query %s", (pasted, query) => {
  expect(topicQuerySchema.parse(pasted)).toBe(query);
});

test("the length limit holds for a link's query, not for the link", () => {
  const query = Array(30).fill('"knee"[tiab]').join(" OR ");
  const link = `https://pubmed.ncbi.nlm.nih.gov/?term=${encodeURIComponent(query)}`;
  expect(topicQuerySchema.parse(link)).toBe(query);
});

test.each([
  "https://pubmed.ncbi.nlm.nih.gov/99000001/",
  "https://pubmed.ncbi.nlm.nih.gov/?term=acl&filter=pubt.review",
])("%s is refused with its cause", (link) => {
  expect(topicQuerySchema.safeParse(link).error.issues[0].message).toContain("without filters");
});
