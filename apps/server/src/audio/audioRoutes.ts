import { buildSpeechScript, type Paper, routes } from "@lamella/contract";
import { sql } from "drizzle-orm";

import { queryRows } from "../db/queryRows";
import { Refusal } from "../http/refusal";
import type { Serve } from "../http/serve";
import { paperJson } from "../papers/paperJson";
import type { Services } from "../services";
import type { Settings } from "../settings";
import { createClipProvider } from "./clipProvider";
import { fliteEngine } from "./fliteEngine";
import type { SpeechEngine } from "./speechEngine";
import { createSpeechServerEngine } from "./speechServerEngine";

function selectEngine(settings: Settings): SpeechEngine {
  if (!settings.SPEECH_URL) return fliteEngine;
  return createSpeechServerEngine({
    baseUrl: settings.SPEECH_URL,
    model: settings.SPEECH_MODEL,
    voice: settings.SPEECH_VOICE,
    apiKey: settings.SPEECH_API_KEY,
  });
}

export function serveAudio(serve: Serve, services: Services): void {
  const clips = createClipProvider(services, selectEngine(services.settings));

  serve(routes.readAudioClip, async ({ params, user }) => {
    const [row] = await queryRows<{ paper: Paper }>(
      services.db,
      sql`select ${paperJson} as paper from papers p where pmid = ${params.pmid}`,
    );
    if (!row) throw new Refusal("not_found", "Lamella doesn't hold that paper.");
    return clips.getClip(buildSpeechScript(row.paper), user.id);
  });
}
