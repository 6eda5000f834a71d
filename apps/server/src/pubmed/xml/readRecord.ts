import type { IsoDate } from "@lamella/contract";

import type { PubmedRecord, RecordSection } from "../record";
import { child, children, type XmlElement } from "./element";
import { oneLine, textOf } from "./plainText";
import { readAuthors } from "./readAuthors";
import { readDate, yearOf } from "./readDates";
import { readKeywords, readLinks, readMeshHeadings, readPublicationTypes } from "./readIndexing";
import { readBookSource, readJournalSource } from "./readSource";

/** Reads a PubmedArticle or a PubmedBookArticle. Throws when it names no paper. */
export function readRecord(entry: XmlElement): PubmedRecord {
  const bookDocument = child(entry, "BookDocument");
  const citation = bookDocument ?? child(entry, "MedlineCitation");
  const article = bookDocument ?? child(citation, "Article");
  const pubmedData = child(entry, bookDocument ? "PubmedBookData" : "PubmedData");
  const pmid = readPmid(child(citation, "PMID"));
  if (!article) throw new Error("no Article element.");

  const source = bookDocument ? readBookSource(bookDocument) : readJournalSource(citation);
  const abstract = child(article, "Abstract");
  const title = readTitle(article);
  const wholeBook = title ? undefined : child(bookDocument, "Book");
  const meshHeadings = readMeshHeadings(citation);
  return {
    pmid,
    doi: bareDoi(
      ownId(pubmedData, "doi") ?? ownId(bookDocument, "doi") ?? eLocation(article, "doi"),
    ),
    pmcId: ownId(pubmedData, "pmc"),
    title: title ?? textOf(child(wholeBook, "BookTitle")) ?? "",
    sections: readSections(abstract),
    copyright: textOf(child(abstract, "CopyrightInformation")),
    authors: readAuthors(wholeBook ?? article),
    journal: source.journal,
    isBook: bookDocument !== undefined,
    volume: source.volume,
    issue: source.issue,
    pages: readPages(child(article, "Pagination")),
    pubDate: source.published?.date ?? null,
    pubDatePrecision: source.published?.precision ?? "year",
    issueYear: source.issueDate && yearOf(source.issueDate.date),
    createdOn: historyDate(pubmedData, "entrez"),
    // Until MeSH is added, PubMed fills this date with the entry date.
    indexedOn: meshHeadings.length > 0 ? historyDate(pubmedData, "medline") : null,
    revisedOn: readDate(child(citation, "DateRevised"))?.date ?? null,
    status: citation?.attributes.Status ?? null,
    publicationTypes: readPublicationTypes(bookDocument ?? child(article, "PublicationTypeList")),
    meshHeadings,
    keywords: readKeywords(citation),
    links: readLinks(citation),
  };
}

export function readPmid(element: XmlElement | undefined): string {
  const pmid = textOf(element) ?? "";
  if (!/^[1-9]\d{0,8}$/.test(pmid)) throw new Error("no valid PMID.");
  return pmid;
}

/** An untranslated title is left empty or marked "[Not Available]." */
function readTitle(article: XmlElement): string | null {
  const title = textOf(child(article, "ArticleTitle"));
  if (title && !/^\[not available\]\.?$/i.test(title)) return title;
  return textOf(child(article, "VernacularTitle")) ?? title;
}

function readSections(abstract: XmlElement | undefined): RecordSection[] {
  return children(abstract, "AbstractText")
    .map((section) => {
      const { Label: label, NlmCategory: category } = section.attributes;
      return {
        label: label === "UNLABELLED" ? null : oneLine(label),
        category: category === "UNASSIGNED" ? null : oneLine(category),
        text: textOf(section) ?? "",
      };
    })
    .filter((section) => section.text !== "" || section.label !== null);
}

function readPages(pagination: XmlElement | undefined): string | null {
  const part = (name: string): string | null => textOf(child(pagination, name));
  return (
    part("MedlinePgn") ?? ([part("StartPage"), part("EndPage")].filter(Boolean).join("-") || null)
  );
}

/** Only the direct list counts: each reference has an ArticleIdList of its own. */
function ownId(owner: XmlElement | undefined, type: string): string | null {
  const ids = children(child(owner, "ArticleIdList"), "ArticleId");
  return textOf(ids.find((id) => id.attributes.IdType === type));
}

function eLocation(article: XmlElement, type: string): string | null {
  return textOf(
    children(article, "ELocationID").find(
      ({ attributes }) => attributes.EIdType === type && attributes.ValidYN !== "N",
    ),
  );
}

/** Some publishers send a DOI as a URL or behind "doi:". */
function bareDoi(written: string | null): string | null {
  return written?.match(/10\.\d.*\/.+/)?.[0] ?? null;
}

function historyDate(pubmedData: XmlElement | undefined, status: string): IsoDate | null {
  const dates = children(child(pubmedData, "History"), "PubMedPubDate");
  return readDate(dates.find((date) => date.attributes.PubStatus === status))?.date ?? null;
}
