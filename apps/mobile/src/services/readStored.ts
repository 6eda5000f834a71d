import type { z } from "zod";

import type { KeyValueStorage } from "./appServices";

/** Null where the value is missing, unreadable or damaged. */
export async function readStored<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  try {
    const text = await storage.getItem(key);
    return text === null ? null : schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
