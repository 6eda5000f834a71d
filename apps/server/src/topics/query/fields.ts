import type { Term } from "./tokenize";

/** PubMed's tags and their long names, the commonest first, by when a record gains the field. */
const TAGS = {
  /** The authors' own words, there from the first day. */
  text: "tiab, ti, ab, ot, tt, title/abstract, title, abstract, other term, transliterated title",
  heading: "mesh, mh, majr, mesh terms, mesh major topic",
  /** The authors' words and NLM's together. */
  mixed: "tw, all, word, text word, text words, all fields",
  /** Added or changed when NLM indexes the record. */
  indexed: `pt, sh, sb, nm, rn, pa, ps, si, gr, lr, ptyp, mhda, dcom, mdat, filter, subset,
    subheading, mesh subheading, publication type, supplementary concept, substance name,
    ec/rn number, pharmacological action, subject - personal name, personal name as subject,
    secondary source id, grant number, grants and funding, date - mesh, date - completion,
    date - modification`,
  citation: `au, ta, ad, la, dp, 1au, lastau, fau, auth, auid, cn, ed, ir, fir, affl, jour, jo, jid,
    is, issn, isbn, lang, pmid, uid, pmc, pmcid, doi, aid, lid, vi, ip, pg, pl, pubn, book, cois,
    pdat, epdat, ppdat, crdt, edat, author, author - first, author - last, author - full,
    author - corporate, author - identifier, full author name, first author name,
    last author name, corporate author, editor, investigator, investigator - full, affiliation,
    journal, language, publisher, publisher id, location id, volume, issue, pagination,
    place of publication, conflict of interest statements, date - publication, publication date,
    electronic publication date, print publication date, date - create, create date, date - entry,
    date - entrez, entry date`,
};

export type FieldKind = keyof typeof TAGS;

const KINDS_BY_TAG = new Map(
  Object.entries(TAGS).flatMap(([kind, tags]) =>
    tags.split(/,\s+/).map((tag) => [tag, kind as FieldKind] as const),
  ),
);

/** What other databases call a field. Keys hold letters only. */
const TAGS_BY_FOREIGN_NAME = new Map([
  ["tiabkw", "tiab"],
  ["kw", "ot"],
  ["keyword", "ot"],
  ["keywords", "ot"],
  ["year", "dp"],
  ["py", "dp"],
]);

export function isKnownTag(name: string): boolean {
  return KINDS_BY_TAG.has(name);
}

/** PubMed searches all fields when a tag is missing or unknown. */
export function fieldKindOf({ tag }: Term): FieldKind {
  return KINDS_BY_TAG.get(tag?.name ?? "all") ?? "mixed";
}

export function allowsProximity(name: string): boolean {
  return ["ti", "title", "tiab", "title/abstract", "ad", "affiliation"].includes(name);
}

function lettersOf(name: string): string[] {
  return name.match(/[a-z\d]/g) ?? [];
}

function withOneLetterDropped(name: string): string[] {
  const letters = lettersOf(name);
  return [letters, ...letters.map((_, at) => letters.toSpliced(at, 1))]
    .filter((form) => form.length > 2)
    .map((form) => form.join(""));
}

/** The tag with the same letters in another order, or else one that is a slip away. */
export function nearestTag(name: string): string | undefined {
  const known = [...KINDS_BY_TAG.keys()];
  const sorted = lettersOf(name).sort().join("");
  const slips = withOneLetterDropped(name);
  return (
    TAGS_BY_FOREIGN_NAME.get(lettersOf(name).join("")) ??
    known.find((tag) => lettersOf(tag).sort().join("") === sorted) ??
    known.find((tag) => withOneLetterDropped(tag).some((form) => slips.includes(form)))
  );
}
