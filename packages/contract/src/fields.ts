import { z } from "zod";

import { hasValidOrcidChecksum, normalizeOrcid } from "./orcid";

/** One line of text: breaks and control characters become single spaces, invisible ones go. */
export function tidyLine(text: string): string {
  return text
    .replace(/[\u200b\ufeff\u00ad\p{Cs}]/gu, "")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim();
}

export function lineSchema(label: string, maxLength: number): z.ZodString {
  return z
    .string(`Enter a ${label}.`)
    .overwrite(tidyLine)
    .min(1, `Enter a ${label}.`)
    .max(maxLength, `Keep the ${label} to ${maxLength} characters or fewer.`);
}

/** A query parameter that holds several values, as in `levels=1,2`. */
export function commaListSchema<Item>(item: z.ZodType<Item, string>): z.ZodType<Item[], string> {
  return z
    .string()
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(item).max(20));
}

export const pmidSchema = z.string().regex(/^[1-9]\d{0,8}$/, "That is not a PubMed ID.");
export const journalIdSchema = z.string().regex(/^[\w-]{1,40}$/, "That is not a journal's id.");
export const idSchema = z.uuid("That is not a valid id.").toLowerCase();
export const dateSchema = z.iso
  .date("Give the date as YYYY-MM-DD.")
  .refine((date) => date >= "1000", "Give a date after the year 1000.");
export const momentSchema = z.iso.datetime();
export const subspecialtyIdSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[a-z0-9-]{1,40}$/, "That is not a known subspecialty.");

export const orcidSchema = z
  .string()
  .max(200)
  .transform(normalizeOrcid)
  .pipe(
    z
      .string("An ORCID iD has 16 digits, like 0000-0002-1825-0097.")
      .refine(hasValidOrcidChecksum, "That ORCID iD isn't valid. Check it for a mistyped digit."),
  );
