import { z } from "zod";

import { defineRoute } from "../route";

export const healthRoutes = {
  readHealth: defineRoute({
    method: "GET",
    path: "/health",
    summary: "Tell whether the server can reach its database",
    isPublic: true,
    response: z.object({ status: z.literal("ok") }),
  }),
};
