import { z } from "zod";

import type { OrcidWork } from "./orcidClient";
import { textSchema, wrappedTextSchema } from "./replySchemas";

/** Owners also enter identifiers as URLs or with a label. Group 1 is the bare identifier. */
const ID_PATTERNS = {
  doi: /\b(10\.\d{4,9}\/\S+)/,
  pmid: /^(?:pmid:? ?|https?:\/\/\S+\/)?([1-9]\d{0,8})\/?$/,
};
/** Publishers deposit titles with inline markup. */
const INLINE_TAG = /<\/?(?:i|b|u|em|strong|italic|bold|sub|sup|inf|scp)>/gi;
const YEAR = /^(?:19|20)\d\d$/;

const externalIdSchema = z.object({
  "external-id-type": textSchema,
  "external-id-value": textSchema,
  "external-id-normalized": wrappedTextSchema,
  "external-id-relationship": textSchema,
});

const summarySchema = z.object({
  "put-code": z.number(),
  "type": textSchema,
  "title": z.object({ title: wrappedTextSchema }).nullish(),
  "journal-title": wrappedTextSchema,
  "publication-date": z.object({ year: wrappedTextSchema }).nullish(),
  "external-ids": z.object({ "external-id": z.array(externalIdSchema).nullish() }).nullish(),
});
type Summary = z.infer<typeof summarySchema>;

/** Only a `self` identifier names the work. `part-of` names its journal or issue. */
function findOwnId(summary: Summary, type: keyof typeof ID_PATTERNS): string | null {
  const values = (summary["external-ids"]?.["external-id"] ?? [])
    .filter((id) => id["external-id-type"] === type && id["external-id-relationship"] === "self")
    .flatMap((id) => [id["external-id-normalized"], id["external-id-value"]]);
  return (
    values.map((value) => value?.toLowerCase().match(ID_PATTERNS[type])?.[1]).find(Boolean) ?? null
  );
}

function stripMarkup(text: string | null | undefined): string | null {
  return text?.replace(INLINE_TAG, "").replaceAll("&amp;", "&") || null;
}

function toWork(summary: Summary): OrcidWork {
  const year = summary["publication-date"]?.year ?? "";
  return {
    putCode: String(summary["put-code"]),
    type: summary.type ?? "other",
    title: stripMarkup(summary.title?.title) ?? "Untitled work",
    journal: stripMarkup(summary["journal-title"]),
    year: YEAR.test(year) ? Number(year) : null,
    doi: findOwnId(summary, "doi"),
    pmid: findOwnId(summary, "pmid"),
  };
}

/** Only copies of the same type fill the journal, year and DOI, since a preprint's differ. */
function mergeCopies([preferred, ...siblings]: OrcidWork[]): OrcidWork[] {
  if (!preferred) return [];
  const sameType = siblings.filter(({ type }) => type === preferred.type);
  return [
    {
      ...preferred,
      journal: preferred.journal ?? sameType.find(({ journal }) => journal)?.journal ?? null,
      year: preferred.year ?? sameType.find(({ year }) => year)?.year ?? null,
      doi: preferred.doi ?? sameType.find(({ doi }) => doi)?.doi ?? null,
      pmid: preferred.pmid ?? siblings.find(({ pmid }) => pmid)?.pmid ?? null,
    },
  ];
}

/** One work for each group. ORCID lists a group's preferred summary first. */
export const worksReplySchema = z
  .object({ group: z.array(z.object({ "work-summary": z.array(summarySchema) })) })
  .transform((reply) =>
    reply.group.flatMap((group) => mergeCopies(group["work-summary"].map(toWork))),
  );
