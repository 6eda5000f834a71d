import { z } from "zod";

import { idSchema } from "../fields";
import { defineRoute } from "../route";

export const EXPORT_FORMATS = ["ris", "bibtex", "csv"] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export const exportFileSchema = z.object({
  fileName: z.string(),
  mimeType: z.string(),
  content: z.string(),
});
export type ExportFile = z.infer<typeof exportFileSchema>;

export const exportRoutes = {
  exportPapers: defineRoute({
    method: "POST",
    path: "/exports",
    summary: "Export a collection, or all saved papers, as a citation file",
    body: z.object({ format: z.enum(EXPORT_FORMATS), collectionId: idSchema.optional() }),
    response: exportFileSchema,
  }),
};
