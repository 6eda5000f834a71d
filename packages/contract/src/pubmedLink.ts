const PUBMED_LINK =
  /^(https?:\/\/)?(www\.)?(pubmed\.ncbi\.nlm\.nih\.gov|ncbi\.nlm\.nih\.gov\/pubmed|pubmed\.gov)\b/i;

export function isPubmedLink(text: string): boolean {
  return PUBMED_LINK.test(text.trim());
}

/** The query in a link to a PubMed search. Null with sidebar filters, which the query alone would lose. */
export function queryOfPubmedLink(text: string): string | null {
  if (!isPubmedLink(text)) return null;
  const params = new URLSearchParams(/\?([^#]*)/.exec(text)?.[1]);
  return params.has("filter") ? null : params.get("term");
}
