import * as contract from "@lamella/contract";
import { z } from "zod";

export type JsonSchema = z.core.JSONSchema.BaseSchema;

interface ReplySchemas {
  /** Has the keys of the `schemas` argument. */
  byName: Record<string, JsonSchema>;
  components: Record<string, JsonSchema>;
}

function removeRedundantKeywords({ jsonSchema }: { jsonSchema: JsonSchema }): void {
  if (jsonSchema.format) delete jsonSchema.pattern;
  if (jsonSchema.minimum === Number.MIN_SAFE_INTEGER) delete jsonSchema.minimum;
  if (jsonSchema.maximum === Number.MAX_SAFE_INTEGER) delete jsonSchema.maximum;
  // A generated client must accept the fields that a later release adds.
  if (jsonSchema.additionalProperties === false) delete jsonSchema.additionalProperties;
}

/** Names each object schema that the contract exports: `paperSchema` becomes `Paper`. */
function createComponentRegistry(): z.core.$ZodRegistry<{ id: string }> {
  const registry = z.registry<{ id: string }>();
  for (const [exportName, value] of Object.entries(contract)) {
    if (!(value instanceof z.ZodObject)) continue;
    const name = exportName.replace(/Schema$/, "");
    registry.add(value, { id: name.charAt(0).toUpperCase() + name.slice(1) });
  }
  return registry;
}

/** Describes what a caller sends, before the server normalizes it. */
export function convertInputSchema(schema: z.ZodType): JsonSchema {
  const { $schema, ...jsonSchema } = z.toJSONSchema(schema, {
    io: "input",
    override: removeRedundantKeywords,
  });
  return jsonSchema;
}

/** Converts `schemas` together, so that they refer to one set of components. */
export function convertReplySchemas(schemas: Record<string, z.ZodType>): ReplySchemas {
  const combinedSchema = z.toJSONSchema(z.object(schemas), {
    metadata: createComponentRegistry(),
    override: removeRedundantKeywords,
  });
  const json = JSON.stringify(combinedSchema).replaceAll("#/$defs/", "#/components/schemas/");
  const { properties, $defs } = JSON.parse(json);
  return { byName: properties, components: $defs };
}
