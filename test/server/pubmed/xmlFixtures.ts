import { parseRecords } from "@lamella/server/pubmed/parseRecords";

/** Each part is raw XML; `article`, `citation` and `data` are added to the element of that name. */
export function articleXml({
  pmid = "99100001",
  title = "Graft choice in teenagers.",
  pubDate = "<Year>2026</Year><Month>Mar</Month>",
  article = "",
  citation = "",
  data = "",
} = {}) {
  return `<PubmedArticle><MedlineCitation Status="Publisher"><PMID Version="1">${pmid}</PMID>
    <Article><Journal><ISSN IssnType="Electronic">0000-0019</ISSN>
      <JournalIssue><Volume>12</Volume><Issue>3</Issue><PubDate>${pubDate}</PubDate></JournalIssue>
      <Title>Annals of ligament repair</Title><ISOAbbreviation>Ann Lig Repair</ISOAbbreviation></Journal>
      <ArticleTitle>${title}</ArticleTitle>${article}</Article>${citation}</MedlineCitation>
    <PubmedData>${data}</PubmedData></PubmedArticle>`;
}

export function setXml(...entries) {
  return `<?xml version="1.0" ?>\n<!DOCTYPE PubmedArticleSet SYSTEM "pubmed.dtd">
<PubmedArticleSet>\n${entries.join("\n")}\n</PubmedArticleSet>`;
}

export function dateXml(date) {
  const [year, month, day] = date.split("-");
  return `<Year>${year}</Year><Month>${month}</Month><Day>${day}</Day>`;
}

export function historyXml(datesByStatus) {
  const dates = Object.entries(datesByStatus).map(
    ([status, date]) => `<PubMedPubDate PubStatus="${status}">${dateXml(date)}</PubMedPubDate>`,
  );
  return `<History>${dates.join("")}</History>`;
}

export async function collect(stream) {
  const entries = [];
  for await (const entry of stream) entries.push(entry);
  return entries;
}

export const parseAll = (...chunks) => collect(parseRecords(chunks));

export async function parseArticle(parts) {
  const [entry] = await parseAll(setXml(articleXml(parts)));
  return entry.record;
}
