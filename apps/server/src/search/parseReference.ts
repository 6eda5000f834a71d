import { unescape } from "node:querystring";

export interface Reference {
  kind: "pmid" | "doi" | "pmcid";
  /** Lowercase candidates, longest first. A URL doesn't delimit its DOI, so it can yield several. */
  ids: string[];
}

const MAX_DOI_SEGMENTS = 5;

/** A shorter number is more likely a year or a count. */
const BARE_PMID = /^[#([]?0*([1-9]\d{4,8})[)\].,;]*$/;
const LABELLED_PMID = /\b(?:pmid|pubmed(?: id|(?=:)))[\s:#=]*0*([1-9]\d{0,8})\b/;
const URL_PMID =
  /(?:pubmed[.-]ncbi[.-]nlm[.-]nih[.-]gov[\w.-]*|pubmed\.gov|\/pubmed|\/pmid|europepmc\.org\/\w+\/med)\/(?:\?term=(?=\d{5}))?([1-9]\d{0,8})\b/;
const PMC_ID = /\bpmc(?:id:? ?| (?=\d{5}))?(\d{1,9})\b/;
const DOI = /\b10\.\d{4,9}\/[^\s"“”?&\p{Cc}]+/u;

/** Strips trailing punctuation, except a closing parenthesis that is balanced within `doi`. */
function trimDoi(doi: string): string {
  const isUnbalanced = doi.endsWith(")") && doi.split(")").length > doi.split("(").length;
  return isUnbalanced || /[.,;:!'’>\]}/]$/.test(doi) ? trimDoi(doi.slice(0, -1)) : doi;
}

/** Publisher URLs append "/full", ".pdf", a version or an internal ID to the DOI. */
function listDoiCandidates(urlPath: string): string[] {
  const segments = urlPath.replace(/#.+/, "").split("/").slice(0, MAX_DOI_SEGMENTS);
  const paths = segments
    .slice(1)
    .map((_, index) => segments.slice(0, segments.length - index).join("/"));
  const stripSuffix = (path: string): string =>
    path.replace(/(?:v\d+)?(?:\.(?:full|abstract|long|short|pdf|html))*$/, "");
  return [...new Set(paths.flatMap((path) => [path, stripSuffix(path)]))];
}

/** Extracts a PMID, DOI or PMC ID from `input`. Returns null if it contains none. */
export function parseReference(input: string): Reference | null {
  const text = unescape(input)
    .normalize("NFKC")
    .replace(/\p{Cf}/gu, "")
    .replace(/\p{Pd}/gu, "-")
    .trim()
    .toLowerCase();

  const pmid = (BARE_PMID.exec(text) ?? LABELLED_PMID.exec(text) ?? URL_PMID.exec(text))?.[1];
  if (pmid) return { kind: "pmid", ids: [pmid] };

  const doiMatch = DOI.exec(text);
  const doi = trimDoi(doiMatch?.[0] ?? "");
  if (doiMatch && doi.includes("/")) {
    const isInUrl = /[/=]/.test(text.charAt(doiMatch.index - 1));
    return { kind: "doi", ids: isInUrl ? listDoiCandidates(doi) : [doi] };
  }

  const pmcNumber = PMC_ID.exec(text)?.[1];
  return pmcNumber ? { kind: "pmcid", ids: [`pmc${pmcNumber}`] } : null;
}
