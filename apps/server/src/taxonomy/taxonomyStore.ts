import type { Subspecialty } from "@lamella/contract";
import { isNotNull } from "drizzle-orm";

import type { Queryable } from "../db/database";
import { journals, subspecialties } from "../db/schema/taxonomy";
import { Refusal } from "../http/refusal";
import type { JournalDefinition, Taxonomy } from "./taxonomy";

export async function loadTaxonomy(db: Queryable): Promise<Taxonomy> {
  const listed = await db.select().from(journals).where(isNotNull(journals.scope));
  return {
    subspecialties: await db.select().from(subspecialties).orderBy(subspecialties.order),
    journals: listed as JournalDefinition[],
  };
}

export function listSubspecialties(db: Queryable): Promise<Subspecialty[]> {
  const { id, name, order, isDefault } = subspecialties;
  return db.select({ id, name, order, isDefault }).from(subspecialties).orderBy(order, id);
}

export async function requireSubspecialties(
  db: Queryable,
  ids: string[],
  field: string,
): Promise<void> {
  if (ids.length === 0) return;
  const known = await listSubspecialties(db);
  const unknown = ids.find((id) => !known.some((subspecialty) => subspecialty.id === id));
  if (unknown) throw new Refusal("invalid_input", `"${unknown}" is not a subspecialty.`, { field });
}
