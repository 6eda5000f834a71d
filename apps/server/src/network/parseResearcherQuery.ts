import { orcidSchema } from "@lamella/contract";

import { Refusal } from "../http/refusal";

const ORCID_FRAGMENT = /\d{4}|orcid\.org/i;
const INITIAL = /^\p{Script=Latin}$/u;
const TITLE_OR_SUFFIX = /^(dr|prof|phd|jr|sr|2nd|3rd)$/i;

/** Returns a normalized iD, or a name without initials and titles, which ORCID records often lack. */
export function parseResearcherQuery(text: string): string {
  if (ORCID_FRAGMENT.test(text)) {
    const orcid = orcidSchema.safeParse(text);
    if (orcid.success) return orcid.data;
    const message = orcid.error.issues.map((issue) => issue.message).join(" ");
    throw new Refusal("invalid_input", message, { field: "q" });
  }
  const words = text
    .split(/[\s.,]+/)
    .filter((word) => word !== "" && !INITIAL.test(word) && !TITLE_OR_SUFFIX.test(word));
  return words.length > 0 ? words.join(" ") : text;
}
