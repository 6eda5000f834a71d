import { type Author, hasValidOrcidChecksum, normalizeOrcid } from "@lamella/contract";

import { child, children, type XmlElement } from "./element";
import { textOf } from "./plainText";

/** Leaves out editors, and names that an erratum withdrew. */
export function readAuthors(article: XmlElement | undefined): Author[] {
  const list = children(article, "AuthorList").find((each) => each.attributes.Type !== "editors");
  return children(list, "Author")
    .filter((author) => author.attributes.ValidYN !== "N")
    .map(readAuthor)
    .filter((author) => author.name !== "");
}

function readAuthor(author: XmlElement): Author {
  const lastName = textOf(child(author, "LastName"));
  const foreName = textOf(child(author, "ForeName"));
  const initials = textOf(child(author, "Initials"));
  const suffix = textOf(child(author, "Suffix"));
  const name =
    textOf(child(author, "CollectiveName")) ??
    [foreName ?? initials, lastName, suffix].filter(Boolean).join(" ");
  return { name, orcid: readOrcid(author), lastName, foreName, initials, suffix };
}

function readOrcid(author: XmlElement): string | null {
  const written = textOf(
    children(author, "Identifier").find((identifier) => identifier.attributes.Source === "ORCID"),
  );
  const orcid = written && normalizeOrcid(written);
  return orcid && hasValidOrcidChecksum(orcid) ? orcid : null;
}
