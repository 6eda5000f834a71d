import { hash } from "node:crypto";
import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { gunzipSync } from "node:zlib";

import { DAY_MS, type IsoDate, PAST_WEEKS, shiftDate, utcDateOf } from "@lamella/contract";
import { EntrySplitter } from "@lamella/server/pubmed/xml/entrySplitter";

const SPAN_DAYS = PAST_WEEKS * 7;
const OLD_DATES = /<(History|ArticleDate|DateRevised|DateCompleted)\b(?:\s*\/>|[^]*?<\/\1>)/g;

/** Each PMID has a fixed day in a cycle, so at midnight only the oldest day's papers move. */
function createDateOf(pmid: string, now: Date): IsoDate {
  const dayInCycle = hash("md5", pmid, "buffer").readUInt32BE() % SPAN_DAYS;
  const today = Math.floor(now.getTime() / DAY_MS);
  return shiftDate(utcDateOf(now), -((today - dayInCycle) % SPAN_DAYS));
}

function readPmid(xml: string): string {
  return /<PMID[^>]*>\s*(\d+)/.exec(xml)?.[1] ?? "";
}

/** Sets the create, indexing and publication dates of the article `xml` to `createDate`. */
export function setArticleDates(xml: string, createDate: IsoDate): string {
  const [year, month, day] = createDate.split("-");
  const date = `<Year>${year}</Year><Month>${month}</Month><Day>${day}</Day>`;
  const history = ["entrez", "pubmed", "medline"]
    .map((status) => `<PubMedPubDate PubStatus="${status}">${date}</PubMedPubDate>`)
    .join("");

  const withData = xml.includes("<PubmedData>")
    ? xml
    : xml.replace("</MedlineCitation>", "$&<PubmedData></PubmedData>");
  return withData
    .replace(OLD_DATES, "")
    .replace(/<PubDate>[^]*?<\/PubDate>/, `<PubDate>${date}</PubDate>`)
    .replace(/<Pubmed(?:Book)?Data>/, `$&<History>${history}</History>`);
}

async function readArticleFile(path: string): Promise<string[]> {
  try {
    const bytes = await readFile(path);
    const splitter = new EntrySplitter();
    const entries = [...splitter.split(String(/\.gz$/i.test(path) ? gunzipSync(bytes) : bytes))];
    splitter.finish();
    return entries.filter((xml) => xml.startsWith("<Pubmed"));
  } catch (cause) {
    throw new Error(`Cannot read ${path}. ${(cause as Error).message}`, { cause });
  }
}

/** The articles of a folder's `.xml` and `.xml.gz` files, dated over the 12 weeks up to `now`. */
export async function corpusArticles(folder: string, now: Date): Promise<string[]> {
  const names = (await readdir(folder)).filter((name) => /\.xml(\.gz)?$/i.test(name)).sort();
  if (names.length === 0) throw new Error(`${folder} holds no .xml or .xml.gz file.`);

  const files = await Promise.all(names.map((name) => readArticleFile(join(folder, name))));
  return files.flat().map((xml) => setArticleDates(xml, createDateOf(readPmid(xml), now)));
}
