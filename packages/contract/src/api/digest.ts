import { z } from "zod";

import { dateSchema, momentSchema } from "../fields";
import { defineRoute } from "../route";
import { conferenceSchema } from "./conferences";
import { feedItemSchema } from "./feed";

const TIME_ZONE_ERROR = "Give an IANA time zone, such as America/Chicago.";

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat("en-US", { timeZone });
    return true;
  } catch {
    return false;
  }
}

const digestSectionSchema = z.object({
  /** All of the section's papers in the period. */
  total: z.number(),
  /** How many of them are in `topItems`. */
  topCount: z.number(),
  /** The highest ranked of the others. */
  items: z.array(feedItemSchema),
});
export type DigestSection = z.infer<typeof digestSectionSchema>;

export const digestSchema = z.object({
  issuedAt: momentSchema,
  nextIssueAt: momentSchema,
  /** The period that the digest covers. Both dates are inclusive. */
  startDate: dateSchema,
  endDate: dateSchema,
  /** The number of papers that entered the user's feed in the period. */
  total: z.number(),
  topItems: z.array(feedItemSchema),
  topics: z.array(digestSectionSchema.extend({ id: z.string(), name: z.string() })),
  network: digestSectionSchema,
  deadlines: z.array(conferenceSchema),
});
export type Digest = z.infer<typeof digestSchema>;

export const digestRoutes = {
  readDigest: defineRoute({
    method: "GET",
    path: "/digest",
    summary: "Read the latest weekly digest",
    query: z.object({
      // Zone names are case-insensitive, and the date library caches a formatter for each spelling.
      timeZone: z.string(TIME_ZONE_ERROR).trim().toLowerCase().refine(isTimeZone, TIME_ZONE_ERROR),
    }),
    response: digestSchema,
  }),
};
