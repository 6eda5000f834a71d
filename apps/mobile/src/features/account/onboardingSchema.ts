import { tidyLine, orcidSchema, topicDraftSchema, userChangesSchema } from "@lamella/contract";
import { z } from "zod";

function blankOr(schema: z.ZodType<string, string>): z.ZodType<string | null, string> {
  return z
    .string()
    .transform((text) => tidyLine(text) || null)
    .pipe(schema.nullable());
}

/** Everything is optional, but half a topic is not a topic. */
export const onboardingSchema = userChangesSchema
  .pick({ role: true, subspecialties: true })
  .required()
  .extend({
    name: blankOr(topicDraftSchema.shape.name),
    query: blankOr(topicDraftSchema.shape.query),
    subspecialtyId: topicDraftSchema.shape.subspecialtyId,
    orcidId: blankOr(orcidSchema),
  })
  .superRefine(({ name, query }, context) => {
    if (Boolean(name) === Boolean(query)) return;
    const missing = name ? "query" : "name";
    const message = topicDraftSchema.shape[missing].safeParse("").error?.issues[0]?.message;
    context.addIssue({ code: "custom", path: [missing], message });
  });

export type OnboardingValues = z.input<typeof onboardingSchema>;
export type OnboardingAnswers = z.output<typeof onboardingSchema>;
