import type { Author, IsoDate } from "@lamella/contract";
import type { MeshHeading, PubmedRecord } from "@lamella/server/pubmed/record";

export interface Article extends PubmedRecord {
  xml: string;
}

type Values = (string | null | undefined | false)[];

/** "Silva AR" is also found as "Silva", "Silva A", "Ana Silva" and "Silva, Ana R". */
function authorNames({ name, lastName, foreName, initials }: Author): Values {
  if (!lastName) return [name];
  const firstName = foreName?.split(" ")[0];
  return [
    name,
    lastName,
    firstName && `${firstName} ${lastName}`,
    ...[initials, initials?.[0], foreName, firstName].map(
      (given) => given && `${lastName} ${given}`,
    ),
  ];
}

/**
 * There is no MeSH tree here: a heading brings no narrower ones, and its only entry term is its
 * natural word order ("Knee Osteoarthritis" for "Osteoarthritis, Knee").
 */
function headingNames({ name, qualifiers }: MeshHeading): Values {
  const forms = new Set([name, name.split(", ").reverse().join(" ")]);
  return [...forms].flatMap((form) => [form, ...qualifiers.map((part) => `${form}/${part}`)]);
}

/** For the few searchable elements that the product's parser has no use for. */
function elementTexts(xml: string, element: string): string[] {
  return [...xml.matchAll(new RegExp(`<${element}>([^<]*)`, "g"))].map((match) => match[1]!);
}

const languageNames = new Intl.DisplayNames("en", { type: "language" });

function languages({ xml }: Article): Values {
  const codes = elementTexts(xml, "Language").filter((code) => /^[a-z]{3}$/.test(code));
  return (codes.length > 0 ? codes : ["eng"]).flatMap((code) => [code, languageNames.of(code)]);
}

function subsets({ status, sections, pmcId, publicationTypes }: Article): Values {
  return [
    "all",
    status,
    sections.length > 0 && "hasabstract",
    pmcId && "free full text",
    publicationTypes.some((type) => type.name === "Systematic Review") && "systematic",
  ];
}

/** What each text index holds of an article. */
export const TEXT_SOURCES = {
  title: (article) => [article.title],
  abstract: (article) => article.sections.map((section) => section.text),
  keywords: (article) => article.keywords,
  headings: (article) => article.meshHeadings.flatMap(headingNames),
  majorHeadings: (article) =>
    article.meshHeadings.filter(({ major }) => major).flatMap(headingNames),
  subheadings: (article) => article.meshHeadings.flatMap((heading) => heading.qualifiers),
  types: (article) => article.publicationTypes.map((type) => type.name),
  journal: ({ journal }) => [journal.title, journal.abbreviation, ...journal.issns],
  journalId: ({ journal }) => [journal.nlmId],
  authors: (article) => article.authors.flatMap(authorNames),
  firstAuthor: (article) => article.authors.slice(0, 1).flatMap(authorNames),
  lastAuthor: (article) => article.authors.slice(-1).flatMap(authorNames),
  orcids: (article) => article.authors.flatMap(({ orcid }) => orcid && [orcid, `orcid ${orcid}`]),
  affiliations: (article) => elementTexts(article.xml, "Affiliation"),
  pmid: (article) => [article.pmid],
  articleIds: (article) => [article.doi, article.pmcId],
  volume: (article) => [article.volume],
  issue: (article) => [article.issue],
  languages,
  subsets,
} satisfies Record<string, (article: Article) => Values>;

export type TextSource = keyof typeof TEXT_SOURCES;

export const DATE_SOURCES = {
  created: (article) => article.createdOn,
  indexed: (article) => article.indexedOn ?? article.createdOn,
  revised: (article) => article.revisedOn,
  published: (article) => article.pubDate,
} satisfies Record<string, (article: Article) => IsoDate | null>;

export type DateSource = keyof typeof DATE_SOURCES;
