import { z } from "zod";

import { momentSchema, orcidSchema, subspecialtyIdSchema } from "../fields";
import { PLANS } from "../plans";
import { defineRoute } from "../route";

export const ROLES = ["surgeon", "researcher", "student"] as const;
export type Role = (typeof ROLES)[number];

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  role: z.enum(ROLES).nullable(),
  /** Empty means that the feed uses the default subspecialties. */
  subspecialties: z.array(z.string()),
  orcidId: z.string().nullable(),
  /** The plan in force now: a lapsed Premium reads as free. */
  plan: z.enum(PLANS),
  planExpiresAt: momentSchema.nullable(),
  /** 0 is Sunday. The `digestSchedule` record sets these two. */
  digestDay: z.number(),
  digestHour: z.number(),
  onboarded: z.boolean(),
  createdAt: momentSchema,
});
export type User = z.infer<typeof userSchema>;

const ROLE_HINT = "Choose surgeon, researcher or student.";

export const userChangesSchema = z
  .object({
    role: z.string(ROLE_HINT).trim().toLowerCase().pipe(z.enum(ROLES, ROLE_HINT)).nullable(),
    subspecialties: z.array(subspecialtyIdSchema).max(100),
    orcidId: orcidSchema.nullable(),
  })
  .partial();
export type UserChanges = z.infer<typeof userChangesSchema>;

export const subspecialtySchema = z.object({
  id: z.string(),
  name: z.string(),
  order: z.number(),
  isDefault: z.boolean(),
});
export type Subspecialty = z.infer<typeof subspecialtySchema>;

export const accountRoutes = {
  readMe: defineRoute({
    method: "GET",
    path: "/me",
    summary: "Read the signed-in user",
    response: userSchema,
  }),
  updateMe: defineRoute({
    method: "PATCH",
    path: "/me",
    summary: "Change the profile. Sending subspecialties, even none, completes onboarding",
    body: userChangesSchema,
    response: userSchema,
  }),
  listSubspecialties: defineRoute({
    method: "GET",
    path: "/subspecialties",
    summary: "List the taxonomy in display order",
    response: z.object({ items: z.array(subspecialtySchema) }),
  }),
};
