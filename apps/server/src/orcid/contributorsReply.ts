import { z } from "zod";

import type { OrcidContributor } from "./orcidClient";
import { textSchema, wrappedTextSchema } from "./replySchemas";

const contributorSchema = z
  .object({
    "credit-name": wrappedTextSchema,
    "contributor-orcid": z.object({ path: textSchema }).nullish(),
    "contributor-attributes": z.object({ "contributor-sequence": textSchema }).nullish(),
  })
  .transform((contributor) => ({
    name: contributor["credit-name"],
    orcid: contributor["contributor-orcid"]?.path ?? null,
    sequence: contributor["contributor-attributes"]?.["contributor-sequence"],
  }));

const workSchema = z.object({
  "put-code": z.number(),
  "contributors": z.object({ contributor: z.array(contributorSchema).nullish() }).nullish(),
});

/** Maps each put-code to its first contributor. An item without `work` is an error item. */
export const firstContributorsReplySchema = z
  .object({ bulk: z.array(z.object({ work: workSchema.nullish() })) })
  .transform(({ bulk }) => {
    const firstContributors = new Map<string, OrcidContributor>();
    for (const work of bulk.flatMap((item) => item.work ?? [])) {
      const contributors = work.contributors?.contributor ?? [];
      const first = contributors.find(({ sequence }) => sequence === "first") ?? contributors[0];
      // A list that starts with an "additional" contributor omits the first author.
      if (!first || first.sequence === "additional") continue;
      firstContributors.set(String(work["put-code"]), { name: first.name, orcid: first.orcid });
    }
    return firstContributors;
  });
