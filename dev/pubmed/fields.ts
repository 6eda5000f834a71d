import type { DateSource, TextSource } from "./articleValues";

export interface TextField {
  /** The long name, as `querytranslation` prints it. It also works as a tag. */
  name: string;
  tags: string[];
  sources: TextSource[];
  /** A term must match a whole value rather than words inside one. */
  whole?: boolean;
}

export interface DateField {
  name: string;
  tags: string[];
  date: DateSource;
}

export type Field = TextField | DateField;

const TITLE_ABSTRACT: TextSource[] = ["title", "abstract", "keywords"];
const TEXT_WORDS: TextSource[] = [...TITLE_ABSTRACT, "headings", "types"];

export const ALL_FIELDS: TextField = {
  name: "All Fields",
  tags: ["all"],
  sources: [...TEXT_WORDS, "journal", "authors", "affiliations", "pmid", "articleIds"],
};

function wholeValue(name: string, tags: string[], ...sources: TextSource[]): TextField {
  return { name, tags, sources, whole: true };
}

export const FILTER = wholeValue(
  "Filter",
  ["sb", "subset"],
  "subsets",
  "types",
  "languages",
  "headings",
);

const FIELDS: Field[] = [
  ALL_FIELDS,
  FILTER,
  { name: "Title", tags: ["ti"], sources: ["title"] },
  { name: "Abstract", tags: ["ab"], sources: ["abstract"] },
  { name: "Title/Abstract", tags: ["tiab"], sources: TITLE_ABSTRACT },
  { name: "Text Word", tags: ["tw"], sources: TEXT_WORDS },
  { name: "Other Term", tags: ["ot"], sources: ["keywords"] },
  { name: "Affiliation", tags: ["ad"], sources: ["affiliations"] },
  wholeValue("MeSH Terms", ["mh", "mesh"], "headings"),
  wholeValue("MeSH Major Topic", ["majr"], "majorHeadings"),
  wholeValue("MeSH Subheading", ["sh", "subheading"], "subheadings"),
  wholeValue("Publication Type", ["pt", "ptyp"], "types"),
  wholeValue("Journal", ["ta", "jour", "jo", "is", "issn"], "journal"),
  wholeValue("Journal ID", ["jid"], "journalId"),
  wholeValue("Author", ["au", "fau", "cn"], "authors"),
  wholeValue("Author - First", ["1au"], "firstAuthor"),
  wholeValue("Author - Last", ["lastau"], "lastAuthor"),
  wholeValue("Author - Identifier", ["auid"], "orcids"),
  wholeValue("UID", ["pmid"], "pmid"),
  wholeValue("Publisher ID", ["aid", "doi", "pmc"], "articleIds"),
  wholeValue("Location ID", ["lid"], "articleIds"),
  wholeValue("Volume", ["vi"], "volume"),
  wholeValue("Issue", ["ip"], "issue"),
  wholeValue("Language", ["la", "lang"], "languages"),
  { name: "Date - Create", tags: ["crdt"], date: "created" },
  { name: "Date - Entry", tags: ["edat"], date: "created" },
  { name: "Date - MeSH", tags: ["mhda"], date: "indexed" },
  { name: "Date - Modification", tags: ["lr", "mdat"], date: "revised" },
  { name: "Date - Publication", tags: ["dp", "pdat", "epdat", "ppdat"], date: "published" },
];

const FIELDS_BY_TAG = new Map(
  FIELDS.flatMap((field) => [field.name, ...field.tags].map((tag) => [tag.toLowerCase(), field])),
);

export function fieldOfTag(tag: string): Field | undefined {
  return FIELDS_BY_TAG.get(tag.trim().toLowerCase());
}

export function allowsProximity(field: Field): boolean {
  return field.tags.some((tag) => ["ti", "tiab", "ad"].includes(tag));
}
