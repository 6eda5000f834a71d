import { z } from "zod";

import type { OrcidPerson, OrcidSearchResult } from "./orcidClient";
import { textSchema, wrappedTextSchema } from "./replySchemas";

function listDistinct(values: (string | null | undefined)[]): string[] {
  return [...new Set(values.flatMap((value) => value ?? []))];
}

function joinName(givenNames: string | null, familyName: string | null): string | null {
  return [givenNames, familyName].filter(Boolean).join(" ") || null;
}

/** Email addresses are absent from both schemas, so parsing drops them. */
export const personReplySchema = z
  .object({
    "name": z
      .object({
        "given-names": wrappedTextSchema,
        "family-name": wrappedTextSchema,
        "credit-name": wrappedTextSchema,
      })
      .nullable(),
    "other-names": z
      .object({ "other-name": z.array(z.object({ content: textSchema })).nullish() })
      .nullish(),
  })
  .transform((person): Omit<OrcidPerson, "orcid"> => {
    const givenNames = person.name?.["given-names"] ?? null;
    const familyName = person.name?.["family-name"] ?? null;
    const creditName = person.name?.["credit-name"] ?? null;
    const otherNames = person["other-names"]?.["other-name"] ?? [];
    return {
      name: joinName(givenNames, familyName) ?? creditName,
      givenNames,
      familyName,
      aliases: listDistinct([creditName, ...otherNames.map(({ content }) => content)]),
    };
  });

const searchResultSchema = z
  .object({
    "orcid-id": z.string(),
    "given-names": textSchema,
    "family-names": textSchema,
    "credit-name": textSchema,
    "institution-name": z.array(textSchema).nullish(),
  })
  .transform((result): OrcidSearchResult => ({
    orcid: result["orcid-id"],
    name: joinName(result["given-names"], result["family-names"]) ?? result["credit-name"],
    institutions: listDistinct(result["institution-name"] ?? []),
  }));

export const searchReplySchema = z
  .object({ "num-found": z.number(), "expanded-result": z.array(searchResultSchema).nullish() })
  .transform((reply) => reply["expanded-result"] ?? []);
