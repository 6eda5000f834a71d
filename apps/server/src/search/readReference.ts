import { unescape } from "node:querystring";

export interface Reference {
  kind: "pmid" | "doi" | "pmcid";
  /** In lower case, longest first. A link doesn't show where its DOI ends, so it can give several. */
  ids: string[];
}

const MAX_DOI_SEGMENTS = 5;

/** A shorter number is more likely a year or a count. */
const BARE_PMID = /^[#([]?0*([1-9]\d{4,8})[)\].,;]*$/;
const LABELLED_PMID = /\b(?:pmid|pubmed(?: id|(?=:)))[\s:#=]*0*([1-9]\d{0,8})\b/;
const LINKED_PMID =
  /(?:pubmed[.-]ncbi[.-]nlm[.-]nih[.-]gov[\w.-]*|pubmed\.gov|\/pubmed|\/pmid|europepmc\.org\/\w+\/med)\/(?:\?term=(?=\d{5}))?([1-9]\d{0,8})\b/;
const PMC_ID = /\bpmc(?:id:? ?| (?=\d{5}))?(\d{1,9})\b/;
const DOI = /\b10\.\d{4,9}\/[^\s"“”?&\p{Cc}]+/u;

/** Drops the sentence's punctuation, and keeps a parenthesis that the DOI itself opened. */
function trimDoi(doi: string): string {
  const isUnopened = doi.endsWith(")") && doi.split(")").length > doi.split("(").length;
  return isUnopened || /[.,;:!'’>\]}/]$/.test(doi) ? trimDoi(doi.slice(0, -1)) : doi;
}

/** Publishers put "/full", ".pdf", a version or an id of their own after the DOI. */
function readingsOfLinkedDoi(written: string): string[] {
  const segments = written.replace(/#.+/, "").split("/").slice(0, MAX_DOI_SEGMENTS);
  const paths = segments
    .slice(1)
    .map((_, cut) => segments.slice(0, segments.length - cut).join("/"));
  const bare = (path: string): string =>
    path.replace(/(?:v\d+)?(?:\.(?:full|abstract|long|short|pdf|html))*$/, "");
  return [...new Set(paths.flatMap((path) => [path, bare(path)]))];
}

/** The paper that pasted text points at, or null where the text is words. */
export function readReference(pasted: string): Reference | null {
  const text = unescape(pasted)
    .normalize("NFKC")
    .replace(/\p{Cf}/gu, "")
    .replace(/\p{Pd}/gu, "-")
    .trim()
    .toLowerCase();

  const pmid = (BARE_PMID.exec(text) ?? LABELLED_PMID.exec(text) ?? LINKED_PMID.exec(text))?.[1];
  if (pmid) return { kind: "pmid", ids: [pmid] };

  const found = DOI.exec(text);
  const doi = trimDoi(found?.[0] ?? "");
  if (found && doi.includes("/")) {
    const isLinked = /[/=]/.test(text.charAt(found.index - 1));
    return { kind: "doi", ids: isLinked ? readingsOfLinkedDoi(doi) : [doi] };
  }

  const pmcNumber = PMC_ID.exec(text)?.[1];
  return pmcNumber ? { kind: "pmcid", ids: [`pmc${pmcNumber}`] } : null;
}
