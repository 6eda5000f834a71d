import { describe, expect, test } from "vitest";

import { dateXml, historyXml, parseAll, parseArticle, setXml } from "./xmlFixtures";

test("reads every field of an indexed article", async () => {
  const record = await parseArticle({
    article: `<Pagination><StartPage>41</StartPage><EndPage>49</EndPage></Pagination>
      <Abstract><AbstractText Label="AIM" NlmCategory="OBJECTIVE">To compare
          two grafts.</AbstractText>
        <AbstractText Label="UNLABELLED" NlmCategory="UNASSIGNED">Both held.</AbstractText>
        <AbstractText Label="LEVEL OF EVIDENCE II"/><AbstractText/>
        <CopyrightInformation>&#xa9; The authors.</CopyrightInformation></Abstract>
      <PublicationTypeList><PublicationType UI="D016454">Review</PublicationType></PublicationTypeList>`,
    citation: `<DateRevised>${dateXml("2026-05-02")}</DateRevised>
      <MedlineJournalInfo><NlmUniqueID>0001</NlmUniqueID><ISSNLinking>0000-0027</ISSNLinking></MedlineJournalInfo>
      <CommentsCorrectionsList><CommentsCorrections RefType="RetractionIn"><PMID>99100002</PMID></CommentsCorrections>
        <CommentsCorrections RefType="ErratumIn"/></CommentsCorrectionsList>
      <MeshHeadingList><MeshHeading><DescriptorName UI="D007719" MajorTopicYN="N">Knee Joint</DescriptorName>
        <QualifierName MajorTopicYN="Y">surgery</QualifierName></MeshHeading></MeshHeadingList>
      <OtherAbstract Language="fre"><AbstractText>Les deux ont tenu.</AbstractText></OtherAbstract>
      <KeywordList><Keyword><i>in situ</i> repair</Keyword></KeywordList>`,
    data: `${historyXml({ pubmed: "2025-1-1", entrez: "2026-2-3", medline: "2026-4-1" })}
      <ArticleIdList><ArticleId IdType="doi">10.5555/own</ArticleId><ArticleId IdType="pmc">PMC1</ArticleId></ArticleIdList>`,
  });
  expect(record).toEqual({
    pmid: "99100001",
    doi: "10.5555/own",
    pmcId: "PMC1",
    title: "Graft choice in teenagers.",
    sections: [
      { label: "AIM", category: "OBJECTIVE", text: "To compare two grafts." },
      { label: null, category: null, text: "Both held." },
      { label: "LEVEL OF EVIDENCE II", category: null, text: "" },
    ],
    copyright: "© The authors.",
    authors: [],
    journal: {
      nlmId: "0001",
      title: "Annals of ligament repair",
      abbreviation: "Ann Lig Repair",
      issns: ["0000-0019", "0000-0027"],
    },
    isBook: false,
    volume: "12",
    issue: "3",
    pages: "41-49",
    pubDate: "2026-03-01",
    pubDatePrecision: "month",
    issueYear: 2026,
    createdOn: "2026-02-03",
    indexedOn: "2026-04-01",
    revisedOn: "2026-05-02",
    status: "Publisher",
    publicationTypes: [{ ui: "D016454", name: "Review" }],
    meshHeadings: [{ ui: "D007719", name: "Knee Joint", major: true, qualifiers: ["surgery"] }],
    keywords: ["in situ repair"],
    links: [
      { type: "RetractionIn", pmid: "99100002" },
      { type: "ErratumIn", pmid: null },
    ],
  });
});

test("a record without MeSH has no indexing date", async () => {
  const record = await parseArticle({ data: historyXml({ medline: "2026-2-3" }) });
  expect(record.indexedOn).toBeNull();
});

test.each(["", "[Not Available]."])("the title %j gives way to the original one", async (title) => {
  const article = "<VernacularTitle>Das steife Knie.</VernacularTitle>";
  expect((await parseArticle({ title, article })).title).toBe("Das steife Knie.");
});

describe("the DOI", () => {
  const data = `<ReferenceList><Reference><ArticleIdList>
    <ArticleId IdType="doi">10.5555/cited</ArticleId></ArticleIdList></Reference></ReferenceList>`;

  test.each([
    ["", null],
    ['<ELocationID EIdType="doi" ValidYN="N">10.5555/wrong</ELocationID>', null],
    ['<ELocationID EIdType="doi">https://doi.org/10.5555/a&lt;1&gt;</ELocationID>', "10.5555/a<1>"],
  ])("is never a reference's: %s", async (article, doi) => {
    expect((await parseArticle({ article, data })).doi).toBe(doi);
  });
});

test("authors keep their name parts, and only sound ORCID iDs", async () => {
  const orcid = (id) => `<Identifier Source="ORCID">${id}</Identifier>`;
  const { authors } = await parseArticle({
    article: `<AuthorList>
      <Author><LastName>Okoro</LastName><ForeName>Ben T</ForeName><Initials>BT</Initials><Suffix>Jr</Suffix>
        ${orcid("https://orcid.org/0000-0002-1825-0097")}</Author>
      <Author ValidYN="N"><LastName>Misspelt</LastName></Author>
      <Author><LastName>Lind</LastName><Initials>K</Initials>${orcid("0000000218250097")}</Author>
      <Author><LastName>Sari</LastName>${orcid("0000-0002-1825-0098")}</Author>
      <Author><CollectiveName>The <i>GRAFT</i> Group</CollectiveName></Author></AuthorList>`,
    citation:
      "<InvestigatorList><Investigator><LastName>Aide</LastName></Investigator></InvestigatorList>",
  });
  expect(authors).toMatchObject([
    {
      name: "Ben T Okoro Jr",
      lastName: "Okoro",
      foreName: "Ben T",
      initials: "BT",
      suffix: "Jr",
      orcid: "0000-0002-1825-0097",
    },
    { name: "K Lind", foreName: null, orcid: "0000-0002-1825-0097" },
    { name: "Sari", orcid: null },
    { name: "The GRAFT Group", lastName: null },
  ]);
});

describe("the publication date", () => {
  test.each([
    [dateXml("2026-Feb-7"), "2026-02-07", "day"],
    [dateXml("2026-02-30"), "2026-02-01", "month"],
    ["<Year>2026</Year>", "2026-01-01", "year"],
    ["<Year>2026</Year><Season>Fall-Winter</Season>", "2026-10-01", "season"],
    ["<Year>2026</Year><Season>Jul-Sep</Season>", "2026-07-01", "month"],
    ["<MedlineDate>2025 Dec-2026 Jan</MedlineDate>", "2025-12-01", "month"],
    ["<MedlineDate>2026 May 9-23</MedlineDate>", "2026-05-09", "day"],
    ["<MedlineDate>Spring 2026</MedlineDate>", "2026-04-01", "season"],
    ["<MedlineDate>2025-2026</MedlineDate>", "2025-01-01", "year"],
    ["", null, "year"],
  ])("%s", async (written, pubDate, pubDatePrecision) => {
    expect(await parseArticle({ pubDate: written })).toMatchObject({ pubDate, pubDatePrecision });
  });

  test.each([
    ["2025-11-20", "2025-11-20"],
    ["2026-03-18", "2026-03-18"],
    ["2026-04-02", "2026-03-01"],
  ])("online on %s, in the March 2026 issue", async (online, pubDate) => {
    const record = await parseArticle({ article: `<ArticleDate>${dateXml(online)}</ArticleDate>` });
    expect(record).toMatchObject({ pubDate, issueYear: 2026 });
  });
});

describe("books", () => {
  const names = (type, name) =>
    `<AuthorList Type="${type}"><Author><LastName>${name}</LastName></Author></AuthorList>`;
  async function parseBook(chapter) {
    const [entry] = await parseAll(
      setXml(`<PubmedBookArticle><BookDocument><PMID>99100003</PMID>
      <Book><BookTitle>Bone Basics</BookTitle><PubDate><Year>2001</Year></PubDate>
      ${names("editors", "Editor")}${names("authors", "Whole")}</Book>${chapter}</BookDocument></PubmedBookArticle>`),
    );
    return entry.record;
  }

  test("a chapter has its own title, authors and date", async () => {
    const record = await parseBook(`<ArticleTitle>Casts</ArticleTitle>${names("authors", "Part")}
      <ContributionDate>${dateXml("2024-6-5")}</ContributionDate>`);
    expect(record).toMatchObject({
      isBook: true,
      title: "Casts",
      journal: { title: "Bone Basics" },
      authors: [{ name: "Part" }],
      pubDate: "2024-06-05",
    });
  });

  test("a whole book takes them from the book", async () => {
    expect(await parseBook("")).toMatchObject({
      title: "Bone Basics",
      authors: [{ name: "Whole" }],
      pubDate: "2001-01-01",
    });
  });
});
