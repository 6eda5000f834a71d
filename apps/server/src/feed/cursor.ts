import { dateSchema, pmidSchema, type IsoDate } from "@lamella/contract";
import { z } from "zod";

import { Refusal } from "../http/refusal";

/** The last item of a page. It names its week, so paging across Sunday midnight stays in one list. */
export interface Cursor {
  week: IsoDate;
  points: number;
  pubDate: IsoDate;
  pmid: string;
}

const partsSchema = z.tuple([
  dateSchema,
  z.coerce.number().pipe(z.int32()),
  dateSchema,
  pmidSchema,
]);

export function writeCursor({ week, points, pubDate, pmid }: Cursor): string {
  return [week, points, pubDate, pmid].join("_");
}

export function readCursor(text: string): Cursor {
  const parts = partsSchema.safeParse(text.split("_")).data;
  if (!parts) {
    throw new Refusal("invalid_input", "That cursor did not come from this feed.", {
      field: "cursor",
    });
  }
  const [week, points, pubDate, pmid] = parts;
  return { week, points, pubDate, pmid };
}
