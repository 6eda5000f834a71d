import { onTestFinished } from "vitest";

import { startSpeechStandIn } from "../../../dev/speech/speechStandIn";
import { articleXml } from "../../support/articles";
import { startTestServer } from "../../support/testServer";

export async function startSpeechServer() {
  const speech = await startSpeechStandIn();
  onTestFinished(speech.close);
  return speech;
}

/** A server with papers 1 to 3, whose clips have equal sizes, and a signed-in user. */
export async function startAudioServer(env = {}) {
  const speech = await startSpeechServer();
  const server = await startTestServer({
    articles: [1, 2, 3].map((pmid) => articleXml({ pmid })),
    env: { ...speech.settings, ...env },
  });
  await server.tasks.ingest();
  const user = await server.signIn();
  const requestClip = (pmid, { token } = user) =>
    server.api.inject({
      url: `/papers/${pmid}/audio`,
      headers: { authorization: `Bearer ${token}` },
    });
  return { server, speech, requestClip };
}
