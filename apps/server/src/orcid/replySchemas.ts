import { tidyLine } from "@lamella/contract";
import { z } from "zod";

import { CallFailure } from "../outside/callFailure";

/** ORCID returns text as its owner typed it. Blank text becomes null. */
export const textSchema = z
  .string()
  .nullish()
  .transform((text) => tidyLine(text ?? "") || null);

/** ORCID wraps most values as `{ value }`, and either level can be null. */
export const wrappedTextSchema = z
  .object({ value: textSchema })
  .nullish()
  .transform((wrapper) => wrapper?.value ?? null);

/** Throws a `CallFailure` that omits `body`, which can contain a token or an email address. */
export function parseReply<Reply>(schema: z.ZodType<Reply>, body: string): Reply {
  try {
    return schema.parse(JSON.parse(body));
  } catch {
    throw new CallFailure("sent a malformed reply");
  }
}
