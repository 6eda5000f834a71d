import { defineRoute } from "../route";
import { paperParamsSchema } from "./papers";

export const audioRoutes = {
  readAudioClip: defineRoute({
    method: "GET",
    path: "/papers/:pmid/audio",
    summary: "Read a paper's spoken summary as MP3",
    params: paperParamsSchema,
    contentType: "audio/mpeg",
  }),
};
