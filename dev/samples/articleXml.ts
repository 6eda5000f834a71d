import { shiftDate } from "@lamella/contract";
import { abstractXml } from "./abstractXml";
import { authorListXml } from "./authorListXml";
import { JOURNALS_BY_KEY } from "./journals";
import type { ResearchField } from "./researchers";
import { PUBLICATION_TYPES, type SamplePaper } from "./samplePaper";
import { element, textElement } from "./xml";

const FOUNDING_YEAR = 1990;
const MONTH_NAME = new Intl.DateTimeFormat("en-US", { month: "short", timeZone: "UTC" });
/** Publishers supply these types; every other one waits for indexing. */
const TYPED_ON_ARRIVAL: SamplePaper["design"][] = ["preprint", "letter", "erratum"];

function isInIssue({ weeksAgo, pmid }: SamplePaper): boolean {
  return weeksAgo >= 2 && pmid % 9 !== 0;
}

function doiOf(pmid: number): string {
  return `10.5555/sample.${pmid}`;
}

function dateParts(date: string): string[] {
  return [
    textElement("Year", date.slice(0, 4)),
    textElement("Month", date.slice(5, 7)),
    textElement("Day", date.slice(8)),
  ];
}

function journalXml(paper: SamplePaper, published: string): string {
  const journal = JOURNALS_BY_KEY[paper.journal];
  const date = new Date(published);
  const issue = isInIssue(paper)
    ? [
        textElement("Volume", date.getUTCFullYear() - FOUNDING_YEAR),
        textElement("Issue", date.getUTCMonth() + 1),
        element("PubDate", [
          textElement("Year", date.getUTCFullYear()),
          textElement("Month", MONTH_NAME.format(date)),
        ]),
      ]
    : [element("PubDate", dateParts(published))];
  return element("Journal", [
    textElement("ISSN", journal.issns[0]!, { IssnType: "Electronic" }),
    element("JournalIssue", issue, { CitedMedium: "Internet" }),
    textElement("Title", journal.name),
    textElement("ISOAbbreviation", journal.abbreviation),
  ]);
}

function paginationXml({ pmid }: SamplePaper): string {
  const first = (pmid % 1000) * 12 + 1;
  const last = first + 6 + (pmid % 5);
  return element("Pagination", [
    textElement("StartPage", first),
    textElement("EndPage", last),
    textElement("MedlinePgn", `${first}-${last}`),
  ]);
}

function publicationTypesXml({ design, mesh, retracted }: SamplePaper): string {
  const types =
    mesh || TYPED_ON_ARRIVAL.includes(design) ? PUBLICATION_TYPES[design] : ["Journal Article"];
  return element("PublicationTypeList", [
    ...types.map((type) => textElement("PublicationType", type)),
    retracted && textElement("PublicationType", "Retracted Publication"),
  ]);
}

function catalogXml({ journal, refersTo, mesh, keywords }: SamplePaper): (string | undefined)[] {
  const { abbreviation, id, issns } = JOURNALS_BY_KEY[journal];
  return [
    element("MedlineJournalInfo", [
      textElement("Country", "United States"),
      textElement("MedlineTA", abbreviation),
      textElement("NlmUniqueID", id),
      textElement("ISSNLinking", issns[0]!),
    ]),
    refersTo &&
      element("CommentsCorrectionsList", [
        element(
          "CommentsCorrections",
          [
            textElement("RefSource", `${abbreviation}. doi: ${doiOf(refersTo.pmid)}.`),
            textElement("PMID", refersTo.pmid, { Version: "1" }),
          ],
          { RefType: refersTo.type },
        ),
      ]),
    mesh &&
      element(
        "MeshHeadingList",
        mesh.map((heading, index) =>
          element("MeshHeading", [
            textElement("DescriptorName", heading, { MajorTopicYN: index === 0 ? "Y" : "N" }),
          ]),
        ),
      ),
    keywords &&
      element(
        "KeywordList",
        keywords.map((keyword) => textElement("Keyword", keyword, { MajorTopicYN: "N" })),
        { Owner: "NOTNLM" },
      ),
  ];
}

function pubmedDataXml(paper: SamplePaper, created: string): string {
  const midnight = [...dateParts(created), textElement("Hour", 0), textElement("Minute", 0)];
  const isOpenAccess = paper.journal === "open" || paper.pmid % 10 === 1;
  return element("PubmedData", [
    element(
      "History",
      ["medline", "pubmed", "entrez"].map((PubStatus) =>
        element("PubMedPubDate", midnight, { PubStatus }),
      ),
    ),
    textElement("PublicationStatus", isInIssue(paper) ? "ppublish" : "aheadofprint"),
    element("ArticleIdList", [
      textElement("ArticleId", paper.pmid, { IdType: "pubmed" }),
      isOpenAccess && textElement("ArticleId", `PMC${paper.pmid}`, { IdType: "pmc" }),
      textElement("ArticleId", doiOf(paper.pmid), { IdType: "doi" }),
    ]),
  ]);
}

export function articleXml(
  paper: SamplePaper,
  field: ResearchField | null,
  created: string,
): string {
  const published = shiftDate(created, -(paper.pmid % 2));
  const article = element(
    "Article",
    [
      journalXml(paper, published),
      textElement("ArticleTitle", paper.title),
      isInIssue(paper) && paginationXml(paper),
      textElement("ELocationID", doiOf(paper.pmid), { EIdType: "doi", ValidYN: "Y" }),
      abstractXml(paper, published.slice(0, 4)),
      paper.design !== "erratum" && authorListXml(paper, field),
      textElement("Language", "eng"),
      publicationTypesXml(paper),
      element("ArticleDate", dateParts(published), { DateType: "Electronic" }),
    ],
    { PubModel: "Print-Electronic" },
  );
  const citation = element(
    "MedlineCitation",
    [
      textElement("PMID", paper.pmid, { Version: "1" }),
      element("DateRevised", dateParts(created)),
      article,
      ...catalogXml(paper),
    ],
    { Status: paper.mesh ? "MEDLINE" : "Publisher", Owner: "NLM" },
  );
  return element("PubmedArticle", [citation, pubmedDataXml(paper, created)]);
}
