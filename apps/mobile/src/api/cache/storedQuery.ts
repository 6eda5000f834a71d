import { z } from "zod";

/** Android cannot read back a value over 2 MB, and a character takes up to three bytes. */
const MAX_VALUE_CHARACTERS = 600_000;

export const storedQuerySchema = z.object({
  queryKey: z.array(z.unknown()).readonly(),
  data: z.unknown().nonoptional(),
  updatedAt: z.number(),
});
export type StoredQuery = z.infer<typeof storedQuerySchema>;

const severalPagesSchema = z.object({
  pages: z.array(z.unknown()).min(2),
  pageParams: z.array(z.unknown()),
});

/** A list that is too long keeps its first pages. Null where nothing fits. */
export function serializeQuery(query: StoredQuery): string | null {
  const text = JSON.stringify(query);
  if (text.length <= MAX_VALUE_CHARACTERS) return text;

  const list = severalPagesSchema.safeParse(query.data).data;
  if (!list) return null;
  const half = Math.ceil(list.pages.length / 2);
  const data = { pages: list.pages.slice(0, half), pageParams: list.pageParams.slice(0, half) };
  return serializeQuery({ ...query, data });
}
